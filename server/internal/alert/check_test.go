package alert_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

func TestCheckReturnsADropWithItsFigures(t *testing.T) {
	t.Parallel()
	phone := subscribeDevice(startServer(t), "ana", "phone", createDropSettings())

	events := checkAlerts(phone).Events

	require.Equal(t, []string{"drop " + bakeryURL}, describeEvents(events))
	assert.Equal(t, "ana", events[0].Alert.AccountID)
	assert.Equal(t, latestFinalDate, events[0].Alert.Date)
	assert.Equal(t, &api.AlertTraffic{Clicks: 60, AverageClicks: 100}, events[0].Alert.Traffic)
}

func TestRepeatedCheckFiresNothingNew(t *testing.T) {
	t.Parallel()
	phone := subscribeDevice(startServer(t), "ana", "phone", createDropSettings())
	acknowledgeEvent(t, phone, checkAlerts(phone).Events[0])

	assert.Empty(t, checkAlerts(phone).Events)
}

func TestCheckSeesADayThatJustBecameFinal(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDaysUntil(latestFinalDate.AddDays(-1)))
	require.Empty(t, checkAlerts(phone).Events)

	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDrop)

	assert.Len(t, checkAlerts(phone).Events, 1)
}

func TestQueryThatReachesPositionOneTwiceInAWeekFiresOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createSettings(createRules(bakeryURL, api.AlertTypeReachedOne)))
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDaysUntil(latestFinalDate.AddDays(-2)))
	checkAlerts(phone)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDrop)

	events := checkAlerts(phone).Events

	require.Len(t, events, 1)
	assert.Equal(t, latestFinalDate.AddDays(-2), events[0].Alert.Date)
}

func TestTwoAccountsThatShareAPropertyGetOneAlert(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	checkAlerts(subscribeDevice(server, "ana", "phone", createDropSettings()))

	assert.Len(t, checkAlerts(subscribeDevice(server, "ben", "phone", createDropSettings())).Events, 1)
}

func TestTwoPhonesOnOneLoginEachGetTheAlertsOfTheirOwnRules(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())
	tablet := subscribeDevice(server, "ana", "tablet", createSettings(createRules(bakeryURL, api.AlertTypeDrop, api.AlertTypeReachedOne)))

	assert.Equal(t, []string{"drop " + bakeryURL, "reachedOne " + bakeryURL}, describeEvents(checkAlerts(tablet).Events))
	assert.Equal(t, []string{"drop " + bakeryURL}, describeEvents(checkAlerts(phone).Events))
}

func TestExpiredProIsNotChecked(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	settings := createDropSettings()
	settings.ProExpiresAt = new(time.Now().Add(-time.Second))

	checkAlerts(subscribeDevice(server, "ana", "phone", settings))

	assert.Zero(t, server.Google.CountCalls(googletest.SearchAnalyticsRoute))
}

func TestLostAccessIsReportedAndEndsSummaries(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createSettings(createRules(bakeryURL, api.AlertTypeDaily)))
	checkAlerts(phone)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyForbidden)

	status := checkAlerts(phone).Status

	assert.True(t, status.Properties[0].HasLostAccess)
	assert.Empty(t, status.UpcomingSummaries)
}

func TestQuotaErrorFailsTheCheckWithoutLosingAccess(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyQuotaExceeded)

	assert.Equal(t, domain.CodeQuotaExceeded, phone.Send(http.MethodPost, "/alerts/check", nil).GetErrorCode())
	assert.False(t, getStatus(phone).Properties[0].HasLostAccess)
}

func TestCheckOfOnlyACreatorProfileSucceedsWithoutProvingAccess(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyBadRequest)
	phone := subscribeDevice(server, "ana", "phone", createSettings(createRules(creatorProfileURL, api.AlertTypeDrop)))

	expected := []api.PropertyAlertStatus{{SiteURL: creatorProfileURL, ServiceAccountState: api.ServiceAccountStateNotAdded}}
	assert.Equal(t, expected, checkAlerts(phone).Status.Properties)
}

func TestCreatorProfileDoesNotHideTheFailureOfAllOtherProperties(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyBadRequest)
	server.Google.Handle("POST /webmasters/v3/sites/"+bakeryURL+"/searchAnalytics/query", replyQuotaExceeded)
	phone := subscribeDevice(server, "ana", "phone", createDailySettings(creatorProfileURL, bakeryURL))

	assert.Equal(t, domain.CodeQuotaExceeded, phone.Send(http.MethodPost, "/alerts/check", nil).GetErrorCode())
}

func TestOneFailingPropertyDoesNotStopFortyOthers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.Google.Handle("POST /webmasters/v3/sites/"+bakeryURL+"/searchAnalytics/query", replyQuotaExceeded)
	settings := createDropSettings()
	for index := range 40 {
		settings.Properties = append(settings.Properties, createRules(fmt.Sprintf("sc-domain:%d.example", index), api.AlertTypeDrop))
	}

	assert.Len(t, checkAlerts(subscribeDevice(server, "ana", "phone", settings)).Events, 40)
}

func TestPropertiesAreOrderedLeastRecentlyCheckedFirst(t *testing.T) {
	t.Parallel()
	phone := subscribeDevice(startServer(t), "ana", "phone", createDropSettings())
	checkAlerts(phone)

	status := saveSettings(phone, createSettings(createRules(bakeryURL, api.AlertTypeDrop), createRules(trailsURL, api.AlertTypeDrop)))

	assert.Equal(t, trailsURL, status.Properties[0].SiteURL)
	assert.NotNil(t, status.Properties[1].LastCheckedAt)
}
