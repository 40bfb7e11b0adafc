package sitemap

import "time"

// Google's inspection quotas for one property, and the part of each that batch
// checks leave for manual inspections.
const (
	dailyQuota    = 2000
	dailyReserve  = 200
	minuteQuota   = 600
	minuteReserve = 60
)

// DailyQuotaWindow is rolling, because Google names no time at which the quota resets.
const DailyQuotaWindow = 24 * time.Hour

// Usage counts the inspections of one property by all accounts, which share its quota.
type Usage struct {
	LastDayCount    int
	LastMinuteCount int
}

// GetDailyAllowance returns how many more inspections batch checks may use.
func (u Usage) GetDailyAllowance() int {
	return max(0, dailyQuota-dailyReserve-u.LastDayCount)
}

func (u Usage) getMinuteAllowance() int {
	return max(0, minuteQuota-minuteReserve-u.LastMinuteCount)
}
