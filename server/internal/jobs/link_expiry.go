package jobs

import (
	"context"

	"github.com/riverqueue/river"

	"rankline/server/internal/account"
)

type linkExpiryArgs struct{}

func (linkExpiryArgs) Kind() string { return "link_expiry" }

// RegisterLinkExpiry deletes the expired device links once a day.
func (r *Runner) RegisterLinkExpiry(links *account.LinkService) {
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[linkExpiryArgs]) error {
		return links.DeleteExpiredLinks(ctx)
	}))
	r.schedulePeriodicJob("@daily", linkExpiryArgs{})
}
