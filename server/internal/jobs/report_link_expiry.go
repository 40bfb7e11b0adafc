package jobs

import "rankline/server/internal/reportlink"

type reportLinkExpiryArgs struct{}

func (reportLinkExpiryArgs) Kind() string { return "report_link_expiry" }

// RegisterReportLinkExpiry deletes the expired report links and their images once an hour.
func (r *Runner) RegisterReportLinkExpiry(reportLinks *reportlink.Service) {
	registerPeriodicTask[reportLinkExpiryArgs](r, "@hourly", reportLinks.DeleteExpiredLinks)
}
