package alert

import (
	"slices"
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
	if data.Totals.coversDate(weekBefore.Start) {
		summary.WeekBefore = new(data.Totals.sumPeriod(weekBefore))
	}
	return summary
}

// findDeviceSummaries returns the next summaries of one device's subscriptions.
// Where accounts share a property, it keeps only those with the newest data.
func findDeviceSummaries(subscriptions []Subscription) []Alert {
	type propertyKey struct {
		siteURL   string
		alertType Type
	}
	var summaries []Alert
	latestDates := map[propertyKey]domain.Date{}
	for _, subscription := range subscriptions {
		for _, summary := range findNextSummaries(subscription) {
			key := propertyKey{summary.SiteURL, summary.Type}
			latestDates[key] = max(latestDates[key], summary.Date)
			summaries = append(summaries, summary)
		}
	}
	return slices.DeleteFunc(summaries, func(summary Alert) bool {
		return summary.Date.Before(latestDates[propertyKey{summary.SiteURL, summary.Type}])
	})
}

// findNextSummaries returns the subscription's next daily and weekly summary,
// each with FiredAt at or after NextSummaryAt. It omits one that would fire
// after Pro has expired.
func findNextSummaries(subscription Subscription) []Alert {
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
