package alert

import (
	"time"

	"rankline/server/internal/domain"
)

// Summary describes the latest final day or week of a property.
type Summary struct {
	Period  domain.Period  `json:"period"`
	Current domain.Metrics `json:"current"`
	// WeekBefore covers the same weekdays one week earlier. It is nil if the
	// property's data does not reach back that far.
	WeekBefore *domain.Metrics `json:"weekBefore,omitempty"`
}

func summarizeDays(data PropertyData, dayCount int) Summary {
	period := getPeriodEnding(data.LatestFinalDate, dayCount)
	summary := Summary{Period: period, Current: data.Totals.sumPeriod(period)}
	weekBefore := getPeriodEnding(period.End.AddDays(-daysPerWeek), dayCount)
	if data.Totals.covers(weekBefore.Start) {
		summary.WeekBefore = new(data.Totals.sumPeriod(weekBefore))
	}
	return summary
}

// FindNextSummaries returns the subscription's next daily and weekly summary,
// each with FiredAt at or after NextSummaryAt. It omits one that would fire
// after Pro has expired.
func FindNextSummaries(subscription Subscription) []Alert {
	fireTimes := map[Type]time.Time{
		TypeDaily:  subscription.NextSummaryAt,
		TypeWeekly: subscription.Schedule.findDigestTime(subscription.NextSummaryAt),
	}
	var alerts []Alert
	for _, alertType := range []Type{TypeDaily, TypeWeekly} {
		summary, hasData := subscription.Snapshot.Summaries[alertType]
		if hasData && subscription.hasType(alertType) && subscription.Entitlement.isProAt(fireTimes[alertType]) {
			finding := Alert{Type: alertType, Date: summary.Period.End, Summary: &summary}
			alerts = append(alerts, subscription.createAlert(finding, fireTimes[alertType]))
		}
	}
	return alerts
}
