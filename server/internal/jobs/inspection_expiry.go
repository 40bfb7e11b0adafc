package jobs

import "rankline/server/internal/sitemap"

type inspectionExpiryArgs struct{}

func (inspectionExpiryArgs) Kind() string { return "inspection_expiry" }

// RegisterInspectionExpiry clears the expired inspection results every hour.
func (r *Runner) RegisterInspectionExpiry(sitemaps *sitemap.Service) {
	registerPeriodicTask[inspectionExpiryArgs](r, "@hourly", sitemaps.ClearExpiredResults)
}
