package jobs

import (
	"context"

	"github.com/riverqueue/river"

	"rankline/server/internal/reportlink"
)

type reportLinkExpiryArgs struct{}

func (reportLinkExpiryArgs) Kind() string { return "report_link_expiry" }

// RegisterReportLinkExpiry deletes the expired report links and their images once an hour.
func (r *Runner) RegisterReportLinkExpiry(reportLinks *reportlink.Service) {
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[reportLinkExpiryArgs]) error {
		return reportLinks.DeleteExpiredLinks(ctx)
	}))
	r.schedulePeriodicJob("@hourly", reportLinkExpiryArgs{})
}
