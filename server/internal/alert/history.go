package alert

import "rankline/server/internal/domain"

const daysPerWeek = 7

// History holds metrics by day. An absent day after the first had no traffic.
type History map[domain.Date]domain.Metrics

// coversDate reports whether the history starts on or before date.
func (h History) coversDate(date domain.Date) bool {
	for rowDate := range h {
		if !rowDate.After(date) {
			return true
		}
	}
	return false
}

// findPreviousPosition returns the position on the last day before date that
// had impressions.
func (h History) findPreviousPosition(date domain.Date) (position float64, isFound bool) {
	for offset := 1; offset <= historyDayCount; offset++ {
		if metrics := h[date.AddDays(-offset)]; metrics.Impressions > 0 {
			return metrics.Position, true
		}
	}
	return 0, false
}

// sumPeriod returns the period's totals, with position weighted by impressions.
func (h History) sumPeriod(period domain.Period) domain.Metrics {
	var total domain.Metrics
	for date := period.Start; !date.After(period.End); date = date.AddDays(1) {
		total.Clicks += h[date].Clicks
		total.Impressions += h[date].Impressions
		total.Position += h[date].Position * float64(h[date].Impressions)
	}
	if total.Impressions > 0 {
		total.Position /= float64(total.Impressions)
	}
	return total
}

func getPeriodEnding(end domain.Date, dayCount int) domain.Period {
	return domain.Period{Start: end.AddDays(1 - dayCount), End: end}
}
