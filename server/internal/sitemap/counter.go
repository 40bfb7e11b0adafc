package sitemap

import (
	"context"
	"errors"
	"io"
	"time"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/sitemapfile"
)

// CountTimeout bounds the reading of all files of one sitemap.
const CountTimeout = 30 * time.Minute

// Downloader fetches a file, and reports a fault of its site as a sitemapfile.Failure.
type Downloader interface {
	Download(ctx context.Context, address string) (io.ReadCloser, error)
}

// Counter is the job that downloads a sitemap and stores its pages. It has no token.
type Counter struct {
	Downloader Downloader
	Store      SnapshotStore
	Now        func() time.Time

	limiter accountLimiter
}

// CountSitemap finishes a pending snapshot. It returns only ErrAccountBusy and
// faults of this server, which a retry may fix. If isLastAttempt, such a fault
// also fails the snapshot, so that the app stops waiting.
func (c *Counter) CountSitemap(ctx context.Context, snapshotID int64, isLastAttempt bool) error {
	err := c.countSnapshot(ctx, snapshotID, isLastAttempt)
	if domain.CodeOf(err) == domain.CodeNotFound {
		// The sitemap or its account was removed.
		return nil
	}
	return err
}

func (c *Counter) countSnapshot(ctx context.Context, snapshotID int64, isLastAttempt bool) error {
	accountID, err := c.Store.GetSnapshotAccountID(ctx, snapshotID)
	if err != nil {
		return err
	}
	if !c.limiter.tryAcquireSlot(accountID) {
		return ErrAccountBusy
	}
	defer c.limiter.releaseSlot(accountID)

	snapshot, err := c.Store.StartSnapshot(ctx, snapshotID, c.Now().Add(runningLifetime))
	if err != nil {
		return err
	}
	return c.finishSnapshot(ctx, snapshot, c.readFiles(ctx, snapshot), isLastAttempt)
}

func (c *Counter) readFiles(ctx context.Context, snapshot Snapshot) error {
	property, err := parseProperty(snapshot.SiteURL)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeoutCause(ctx, CountTimeout, sitemapfile.Failure{Reason: sitemapfile.ReasonTimeout})
	defer cancel()

	run := countRun{Counter: c, snapshot: snapshot, property: property}
	err = run.readSitemap(ctx)
	if ctx.Err() != nil {
		return context.Cause(ctx)
	}
	return err
}

func (c *Counter) finishSnapshot(ctx context.Context, snapshot Snapshot, readError error, isLastAttempt bool) error {
	now := c.Now()
	if readError == nil {
		return c.Store.PublishSnapshot(ctx, snapshot, now, now.Add(readyLifetime))
	}
	if failure, isFailure := errors.AsType[sitemapfile.Failure](readError); isFailure {
		return c.Store.FailSnapshot(ctx, snapshot, failure, now, now.Add(getFailureLifetime(failure)))
	}
	if !isLastAttempt {
		return readError
	}
	failure := sitemapfile.Failure{Reason: sitemapfile.ReasonInternal}
	return errors.Join(readError, c.Store.FailSnapshot(ctx, snapshot, failure, now, now.Add(failedLifetime)))
}
