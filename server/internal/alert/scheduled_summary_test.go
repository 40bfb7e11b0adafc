package alert_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

func createDailySettings(siteURLs ...string) api.AlertSettings {
	settings := createSettings()
	for _, siteURL := range siteURLs {
		settings.Properties = append(settings.Properties, createRules(siteURL, api.AlertTypeDaily))
	}
	return settings
}

func TestUpcomingSummaryFollowsAChangedSchedule(t *testing.T) {
	t.Parallel()
	settings := createDailySettings(bakeryURL)
	phone := subscribeDevice(startServer(t), "ana", "phone", settings)
	checkAlerts(phone)
	settings.TimeZone, settings.SummaryTime = "Asia/Tokyo", "18:30"

	upcoming := saveSettings(phone, settings).UpcomingSummaries

	require.Len(t, upcoming, 1)
	assert.Equal(t, "09:30", upcoming[0].FiredAt.UTC().Format("15:04"))
	assert.Equal(t, fmt.Sprint("daily-", upcoming[0].FiredAt.Unix()), upcoming[0].NotificationID)
}

func TestSummariesOfTwoAccountsShareOneNotification(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	checkAlerts(subscribeDevice(server, "ana", "phone", createDailySettings(bakeryURL)))
	phone := subscribeDevice(server, "ben", "phone", createDailySettings(bakeryURL, trailsURL))
	require.Len(t, checkAlerts(phone).Status.UpcomingSummaries, 2)
	dueTime := time.Now()

	runSummariesDueAt(t, server, dueTime)

	events := listEvents(phone)
	require.Len(t, events, 2)
	for _, event := range events {
		assert.Equal(t, fmt.Sprint("daily-", dueTime.Unix()), event.Alert.NotificationID)
	}
}

func TestDayIsSummarizedOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDailySettings(bakeryURL))
	checkAlerts(phone)

	runSummariesDueAt(t, server, time.Now().Add(-24*time.Hour))
	runSummariesDueAt(t, server, time.Now())

	assert.Len(t, listEvents(phone), 1)
	assert.Empty(t, getStatus(phone).UpcomingSummaries)
}

func TestScheduleChangeDoesNotRepeatASummaryThatAnOutageDelayed(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	waitForRow(t, server, "SELECT FROM river_job WHERE kind = 'alert_summaries' AND state = 'completed'")
	settings := createDailySettings(bakeryURL)
	phone := subscribeDevice(server, "ana", "phone", settings)
	checkAlerts(phone)
	executeSQL(t, server, "UPDATE alert_settings SET next_summary_at = now() - interval '1 hour'")
	settings.TimeZone = "Asia/Tokyo"

	assert.Empty(t, saveSettings(phone, settings).UpcomingSummaries)
	assert.Equal(t, []string{"daily " + bakeryURL}, describeEvents(listEvents(phone)))
}

func TestNextFinalDayIsUpcomingAfterASummaryFired(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDaysUntil(latestFinalDate.AddDays(-1)))
	phone := subscribeDevice(server, "ana", "phone", createDailySettings(bakeryURL))
	checkAlerts(phone)
	runSummariesDueAt(t, server, time.Now())
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDrop)

	upcoming := checkAlerts(phone).Status.UpcomingSummaries

	require.Len(t, upcoming, 1)
	assert.Equal(t, latestFinalDate, upcoming[0].Date)
	assert.Equal(t, []int{60, 100}, []int{upcoming[0].Summary.Current.Clicks, upcoming[0].Summary.WeekBefore.Clicks})
}

func TestSummariesOfSeveralPropertiesMakeOneEmail(t *testing.T) {
	t.Parallel()
	mailServer := startSMTPServer(t)
	server := startServer(t, mailServer.applySettings)
	checkAlerts(subscribeDevice(server, "ana", "phone", enableEmail(createDailySettings(bakeryURL, trailsURL))))

	runSummariesDueAt(t, server, time.Now())

	assert.Equal(t, "Daily summary for 2 properties", mailServer.waitForMessage(t).Header.Get("Subject"))
}
