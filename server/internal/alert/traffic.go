package alert

import "rankline/server/internal/domain"

// The rules compare sums, not means, so that no rounding moves a boundary.
const (
	dropPercent      = 30
	spikePercent     = 50
	minAverageClicks = 20

	patternWeekCount          = 3
	patternTolerancePercent   = 25
	patternStandardDeviations = 3
)

// Traffic describes a drop or spike.
type Traffic struct {
	Clicks        int     `json:"clicks"`
	AverageClicks float64 `json:"averageClicks"`
	IsUsual       bool    `json:"isUsual"`
}

// findTrafficAlert returns the drop or spike on date, if there is one.
func findTrafficAlert(totals History, date domain.Date) (Alert, bool) {
	if isBelowFloor(totals, date) {
		return Alert{}, false
	}
	clicks := totals[date].Clicks
	trailingClicks := sumTrailingClicks(totals, date)
	alertType, isFound := classifyClicks(clicks, 1, trailingClicks)
	if !isFound {
		return Alert{}, false
	}
	return Alert{Type: alertType, Date: date, Traffic: &Traffic{
		Clicks:        clicks,
		AverageClicks: float64(trailingClicks) / daysPerWeek,
		IsUsual:       isWeeklyPattern(totals, date, alertType),
	}}, true
}

// isBelowFloor reports whether the seven days before date are incomplete or
// average fewer than minAverageClicks.
func isBelowFloor(totals History, date domain.Date) bool {
	return !totals.coversDate(date.AddDays(-daysPerWeek)) ||
		sumTrailingClicks(totals, date) < minAverageClicks*daysPerWeek
}

func sumTrailingClicks(totals History, date domain.Date) int {
	return totals.sumPeriod(getPeriodEnding(date.AddDays(-1), daysPerWeek)).Clicks
}

// classifyClicks compares clicks/dayCount with trailingClicks/7.
func classifyClicks(clicks, dayCount, trailingClicks int) (Type, bool) {
	scaledClicks := 100 * daysPerWeek * clicks
	scaledAverage := dayCount * trailingClicks
	switch {
	case scaledClicks <= (100-dropPercent)*scaledAverage:
		return TypeDrop, true
	case scaledClicks >= (100+spikePercent)*scaledAverage:
		return TypeSpike, true
	default:
		return "", false
	}
}

// isWeeklyPattern reports whether m, the mean of date's weekday over the three
// weeks before, is itself an alertType, and date is within max(25% of m, 3√m)
// of m. The second term allows for the random variation of small counts.
func isWeeklyPattern(totals History, date domain.Date, alertType Type) bool {
	if !totals.coversDate(date.AddDays(-patternWeekCount * daysPerWeek)) {
		return false
	}
	weekdayClicks := 0
	for week := 1; week <= patternWeekCount; week++ {
		weekdayClicks += totals[date.AddDays(-week*daysPerWeek)].Clicks
	}
	weekdayType, _ := classifyClicks(weekdayClicks, patternWeekCount, sumTrailingClicks(totals, date))
	if weekdayType != alertType {
		return false
	}

	// deviation is patternWeekCount times the distance from m.
	difference := patternWeekCount*totals[date].Clicks - weekdayClicks
	deviation := max(difference, -difference)
	variance := patternWeekCount * weekdayClicks
	return 100*deviation <= patternTolerancePercent*weekdayClicks ||
		deviation*deviation <= patternStandardDeviations*patternStandardDeviations*variance
}
