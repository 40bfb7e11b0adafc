package alert

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

// createRankingData gives "rye starter" one position a day, the last on
// latestDate. Position 0 is a row without impressions.
func createRankingData(positions ...float64) PropertyData {
	history := History{}
	for index, position := range positions {
		history[latestDate.AddDays(index+1-len(positions))] = domain.Metrics{Impressions: int(10 * position), Position: position}
	}
	return PropertyData{LatestFinalDate: latestDate, Queries: map[string]History{"rye starter": history}}
}

func TestReachedOneThreshold(t *testing.T) {
	for name, testCase := range map[string]struct {
		positions     []float64
		expectedCount int
	}{
		"from 1.51 to exactly 1.5":              {[]float64{1.51, 1.5}, 1},
		"to 1.51":                               {[]float64{4, 1.51}, 0},
		"from exactly 1.5":                      {[]float64{1.5, 1}, 0},
		"after days without impressions":        {[]float64{2.8, 0, 0, 1}, 1},
		"still first after a day without any":   {[]float64{1, 0, 1}, 0},
		"the position 0 of a row without views": {[]float64{2.8, 0}, 0},
		"with no earlier position":              {[]float64{1}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			evaluation := Evaluate(createSubscription(TypeReachedOne), createRankingData(testCase.positions...), testNow)

			assert.Len(t, evaluation.Alerts, testCase.expectedCount)
		})
	}
}

func TestReachedOneCarriesBothPositions(t *testing.T) {
	alerts := Evaluate(createSubscription(TypeReachedOne), createRankingData(2.8, 1.2), testNow).Alerts

	require.Len(t, alerts, 1)
	assert.Equal(t, &Ranking{Query: "rye starter", Position: 1.2, PreviousPosition: 2.8}, alerts[0].Ranking)
}

func TestReachedOneFiresAgainOnlyAfterSevenDays(t *testing.T) {
	for daysAgo, expectedCount := range map[int]int{6: 0, 7: 1} {
		subscription := createSubscription(TypeReachedOne)
		subscription.ReachedOneDates = map[string]domain.Date{"rye starter": latestDate.AddDays(-daysAgo)}

		assert.Len(t, Evaluate(subscription, createRankingData(3, 1), testNow).Alerts, expectedCount, "daysAgo %d", daysAgo)
	}
}

func TestReachedOneKeepsSevenDaysApartAmongMissedDays(t *testing.T) {
	subscription := createSubscription(TypeReachedOne)
	subscription.Snapshot.LatestFinalDate = latestDate.AddDays(-9)

	alerts := Evaluate(subscription, createRankingData(3, 1, 3, 1, 3, 1, 3, 1, 3, 1), testNow).Alerts

	assert.Equal(t, []string{"reachedOne 2027-01-01", "reachedOne 2027-01-09"}, describeAlerts(alerts))
}
