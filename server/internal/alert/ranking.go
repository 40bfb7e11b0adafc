package alert

import "rankline/server/internal/domain"

const (
	positionOneThreshold   = 1.5
	reachedOneCooldownDays = 7
)

// Ranking describes a watched query that reached position 1.
type Ranking struct {
	Query            string  `json:"query"`
	Position         float64 `json:"position"`
	PreviousPosition float64 `json:"previousPosition"`
}

// findRankingAlerts returns the days of period on which query reached position
// 1, at least seven days apart. lastAlertDate is zero if query has no alert yet.
func findRankingAlerts(query string, history History, period domain.Period, lastAlertDate domain.Date) []Alert {
	var alerts []Alert
	for date := period.Start; !date.After(period.End); date = date.AddDays(1) {
		if !lastAlertDate.IsZero() && date.Before(lastAlertDate.AddDays(reachedOneCooldownDays)) {
			continue
		}
		metrics := history[date]
		if metrics.Impressions == 0 || metrics.Position > positionOneThreshold {
			continue
		}
		previousPosition, isFound := history.findPreviousPosition(date)
		if !isFound || previousPosition <= positionOneThreshold {
			continue
		}
		ranking := Ranking{Query: query, Position: metrics.Position, PreviousPosition: previousPosition}
		alerts = append(alerts, Alert{Type: TypeReachedOne, Date: date, Ranking: &ranking})
		lastAlertDate = date
	}
	return alerts
}
