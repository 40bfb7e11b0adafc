package alert

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

var (
	testNow = time.Date(2027, time.January, 12, 18, 0, 0, 0, time.UTC)
	// latestDate is Saturday, 2027-01-09.
	latestDate = domain.DateOf(testNow).AddDays(-3)
)

func repeatClicks(clicks, dayCount int) []int {
	return slices.Repeat([]int{clicks}, dayCount)
}

// createData returns one row for each click count, the last on latestDate.
func createData(earlierClicks []int, laterClicks ...int) PropertyData {
	dailyClicks := slices.Concat(earlierClicks, laterClicks)
	totals := History{}
	for index, clicks := range dailyClicks {
		totals[latestDate.AddDays(index+1-len(dailyClicks))] = domain.Metrics{Clicks: clicks, Impressions: 10 * clicks, Position: 5}
	}
	return PropertyData{LatestFinalDate: latestDate, Totals: totals}
}

func createSubscription(types ...Type) Subscription {
	return Subscription{
		Link:        domain.Link{AccountID: "ana"},
		Preferences: Preferences{Entitlement: Entitlement{IsPro: true}, MuteWeeklyPattern: true},
		Rules:       Rules{SiteURL: "sc-domain:example.com", Types: types},
	}
}

// describeAlerts returns each alert as "<type> <date>".
func describeAlerts(alerts []Alert) []string {
	var descriptions []string
	for _, alert := range alerts {
		descriptions = append(descriptions, string(alert.Type)+" "+alert.Date.String())
	}
	return descriptions
}

func parseInstant(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant.UTC()
}

func createSchedule(t *testing.T, timeZone, summaryTime string) Schedule {
	t.Helper()
	schedule, err := ParseSchedule(timeZone, summaryTime)
	require.NoError(t, err)
	return schedule
}
