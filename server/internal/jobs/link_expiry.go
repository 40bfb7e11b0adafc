package jobs

import "rankline/server/internal/account"

type linkExpiryArgs struct{}

func (linkExpiryArgs) Kind() string { return "link_expiry" }

// RegisterLinkExpiry deletes the expired device links once a day.
func (r *Runner) RegisterLinkExpiry(links *account.LinkService) {
	registerPeriodicTask[linkExpiryArgs](r, "@daily", links.DeleteExpiredLinks)
}
