package alert

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

// createCheckedSubscription has its next summary on Wednesday at 08:00 in Auckland.
func createCheckedSubscription(t *testing.T, data PropertyData, types ...Type) Subscription {
	t.Helper()
	subscription := createSubscription(types...)
	subscription.Schedule = createSchedule(t, "Pacific/Auckland", "08:00")
	subscription.NextSummaryAt = parseInstant(t, "2027-01-13T08:00:00+13:00")
	subscription.Snapshot = Evaluate(subscription, data, testNow).Snapshot
	return subscription
}

func findOnlySummary(t *testing.T, data PropertyData, alertType Type) Alert {
	t.Helper()
	summaries := findNextSummaries(createCheckedSubscription(t, data, alertType))
	require.Len(t, summaries, 1)
	return summaries[0]
}

func TestDailySummaryComparesTheLatestFinalDayWithAWeekBefore(t *testing.T) {
	actual := findOnlySummary(t, createData([]int{40, 1, 1, 1, 1, 1, 1, 50}), TypeDaily).Summary

	assert.Equal(t, &Summary{
		Period:     domain.Period{Start: latestDate, End: latestDate},
		Current:    domain.Metrics{Clicks: 50, Impressions: 500, Position: 5},
		WeekBefore: &domain.Metrics{Clicks: 40, Impressions: 400, Position: 5},
	}, actual)
}

func TestWeeklyDigestComparesSevenDaysWithTheSevenBefore(t *testing.T) {
	actual := findOnlySummary(t, createData(repeatClicks(10, 20), repeatClicks(20, 7)...), TypeWeekly).Summary

	assert.Equal(t, []int{140, 70}, []int{actual.Current.Clicks, actual.WeekBefore.Clicks})
}

func TestWeeklyDigestWeightsPositionByImpressions(t *testing.T) {
	data := PropertyData{LatestFinalDate: latestDate, Totals: History{
		latestDate.AddDays(-1): {Clicks: 10, Impressions: 200, Position: 3},
		latestDate:             {Clicks: 1, Impressions: 2, Position: 40},
	}}

	assert.InDelta(t, 3.37, findOnlySummary(t, data, TypeWeekly).Summary.Current.Position, 0.005)
}

func TestSummaryHasNoComparisonBeforeTheFirstData(t *testing.T) {
	assert.Nil(t, findOnlySummary(t, createData(repeatClicks(10, 13)), TypeWeekly).Summary.WeekBefore)
}

func TestWeeklyDigestFiresOnTheLocalMonday(t *testing.T) {
	actual := findOnlySummary(t, createData(repeatClicks(10, 14)), TypeWeekly).FiredAt

	assert.Equal(t, parseInstant(t, "2027-01-18T08:00:00+13:00"), actual)
}

func TestNoSummaryFiresAfterProExpires(t *testing.T) {
	subscription := createCheckedSubscription(t, createData(repeatClicks(10, 14)), TypeDaily, TypeWeekly)
	subscription.Entitlement.ExpiresAt = new(parseInstant(t, "2027-01-15T00:00:00Z"))

	assert.Equal(t, []string{"daily 2027-01-09"}, describeAlerts(findNextSummaries(subscription)))
}

func TestPropertyWithoutDataHasNoSummary(t *testing.T) {
	assert.Empty(t, findNextSummaries(createCheckedSubscription(t, PropertyData{}, TypeDaily, TypeWeekly)))
}

func TestSharedPropertyIsSummarizedFromItsNewestData(t *testing.T) {
	data := createData(repeatClicks(10, 14))
	current := createCheckedSubscription(t, data, TypeDaily)
	data.LatestFinalDate = latestDate.AddDays(-1)
	stale := createCheckedSubscription(t, data, TypeDaily)

	assert.Equal(t, []string{"daily 2027-01-09"}, describeAlerts(findDeviceSummaries([]Subscription{stale, current})))
}
