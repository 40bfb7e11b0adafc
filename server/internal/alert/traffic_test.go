package alert

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func evaluateTraffic(data PropertyData) []Alert {
	return Evaluate(createSubscription(TypeDrop, TypeSpike), data, testNow).Alerts
}

// createWeeklyData returns three weeks of one Saturday and six other days, then the latest Saturday.
func createWeeklyData(saturdayClicks, otherClicks, latestClicks int) PropertyData {
	week := append([]int{saturdayClicks}, repeatClicks(otherClicks, 6)...)
	return createData(slices.Repeat(week, 3), latestClicks)
}

func TestTrafficThresholds(t *testing.T) {
	for name, testCase := range map[string]struct {
		data     PropertyData
		expected []string
	}{
		"exactly 30% lower is a drop":    {createData(repeatClicks(90, 7), 63), []string{"drop 2027-01-09"}},
		"one click more is no drop":      {createData(repeatClicks(90, 7), 64), nil},
		"exactly 50% higher is a spike":  {createData(repeatClicks(90, 7), 135), []string{"spike 2027-01-09"}},
		"one click fewer is no spike":    {createData(repeatClicks(90, 7), 134), nil},
		"an average of 20 is enough":     {createData(repeatClicks(20, 7), 0), []string{"drop 2027-01-09"}},
		"an average under 20 has none":   {createData(repeatClicks(20, 6), 19, 500), nil},
		"six days of history have none":  {createData(repeatClicks(900, 6), 0), nil},
		"the eighth day back is ignored": {createData(append([]int{9000}, repeatClicks(90, 7)...), 90), nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, describeAlerts(evaluateTraffic(testCase.data)))
		})
	}
}

func TestFinalDayWithoutRowIsADropToZero(t *testing.T) {
	data := createData(repeatClicks(90, 8))
	delete(data.Totals, latestDate)

	alerts := evaluateTraffic(data)

	require.Len(t, alerts, 1)
	assert.Equal(t, &Traffic{Clicks: 0, AverageClicks: 90}, alerts[0].Traffic)
}

func TestUnfinishedDayIsNotEvaluated(t *testing.T) {
	data := createData(repeatClicks(90, 8), 5)
	data.LatestFinalDate = latestDate.AddDays(-1)

	assert.Empty(t, evaluateTraffic(data))
}

func TestWeeklyPattern(t *testing.T) {
	for name, testCase := range map[string]struct {
		data     PropertyData
		expected bool
	}{
		"the same dip as every Saturday":         {createWeeklyData(400, 1000, 400), true},
		"25% under the usual dip":                {createWeeklyData(400, 1000, 300), true},
		"more than 25% under the usual dip":      {createWeeklyData(400, 1000, 299), false},
		"25% over the usual dip":                 {createWeeklyData(400, 1000, 500), true},
		"more than 25% over the usual dip":       {createWeeklyData(400, 1000, 501), false},
		"3 standard deviations under a small m":  {createWeeklyData(16, 100, 4), true},
		"over 3 standard deviations under it":    {createWeeklyData(16, 100, 3), false},
		"no clicks on any Saturday":              {createWeeklyData(0, 100, 0), true},
		"near a mean that is no drop itself":     {createWeeklyData(75, 100, 65), false},
		"the same peak as every Saturday":        {createWeeklyData(300, 100, 310), true},
		"a property with under 3 weeks of data":  {createData(repeatClicks(100, 7), 30), false},
		"a spike on the weekday that is the dip": {createWeeklyData(10, 30, 60), false},
	} {
		t.Run(name, func(t *testing.T) {
			alerts := evaluateTraffic(testCase.data)

			require.Len(t, alerts, 1)
			assert.Equal(t, testCase.expected, alerts[0].IsMuted)
		})
	}
}

func TestUsualDropNotifiesWhenMutingIsOff(t *testing.T) {
	subscription := createSubscription(TypeDrop)
	subscription.MuteWeeklyPattern = false

	alerts := Evaluate(subscription, createWeeklyData(400, 1000, 400), testNow).Alerts

	require.Len(t, alerts, 1)
	assert.True(t, alerts[0].Traffic.IsUsual)
	assert.False(t, alerts[0].IsMuted)
}
