package alert

import (
	"time"

	"rankline/server/internal/domain"
)

const (
	// maxEvaluatedDayCount bounds the days that one check catches up on.
	maxEvaluatedDayCount = 30
	// historyDayCount covers those days, the three weeks before them and
	// Google's reporting lag.
	historyDayCount = 70
)

// Snapshot is what a check keeps of a property. Its JSON form is stored.
type Snapshot struct {
	LatestFinalDate domain.Date `json:"latestFinalDate,omitzero"`
	IsBelowFloor    bool        `json:"isBelowFloor"`
	// Summaries is keyed by TypeDaily and TypeWeekly, and empty without data.
	Summaries map[Type]Summary `json:"summaries,omitempty"`
}

// Evaluation is the result of checking one subscription.
type Evaluation struct {
	Alerts   []Alert
	Snapshot Snapshot
}

// Evaluate applies the subscription's rules to the final days since its last
// check. It always includes the latest final day, which Google may revise and
// a new rule has not seen; DeduplicationKey identifies a repeated alert.
func Evaluate(subscription Subscription, data PropertyData, now time.Time) Evaluation {
	if data.LatestFinalDate.IsZero() {
		return Evaluation{Snapshot: Snapshot{IsBelowFloor: true}}
	}
	period := getEvaluationPeriod(subscription.Snapshot.LatestFinalDate, data.LatestFinalDate)

	var findings []Alert
	for date := period.Start; !date.After(period.End); date = date.AddDays(1) {
		if finding, isFound := findTrafficAlert(data.Totals, date); isFound {
			finding.IsMuted = finding.Traffic.IsUsual && subscription.MuteWeeklyPattern
			findings = append(findings, finding)
		}
	}
	for query, history := range data.Queries {
		findings = append(findings, findRankingAlerts(query, history, period, subscription.ReachedOneDates[query])...)
	}

	var alerts []Alert
	for _, finding := range findings {
		if subscription.hasType(finding.Type) {
			alerts = append(alerts, subscription.createAlert(finding, now))
		}
	}
	return Evaluation{Alerts: alerts, Snapshot: createSnapshot(data)}
}

func getEvaluationPeriod(lastEvaluatedDate, latestFinalDate domain.Date) domain.Period {
	if lastEvaluatedDate.IsZero() || !lastEvaluatedDate.Before(latestFinalDate) {
		return getPeriodEnding(latestFinalDate, 1)
	}
	period := getPeriodEnding(latestFinalDate, maxEvaluatedDayCount)
	if !lastEvaluatedDate.Before(period.Start) {
		period.Start = lastEvaluatedDate.AddDays(1)
	}
	return period
}

func createSnapshot(data PropertyData) Snapshot {
	return Snapshot{
		LatestFinalDate: data.LatestFinalDate,
		IsBelowFloor:    isBelowFloor(data.Totals, data.LatestFinalDate),
		Summaries: map[Type]Summary{
			TypeDaily:  summarizeDays(data, 1),
			TypeWeekly: summarizeDays(data, daysPerWeek),
		},
	}
}
