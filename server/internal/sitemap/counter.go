package sitemap

import (
	"context"
	"errors"
	"io"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/sitemapfile"
)

const (
	// CountTimeout bounds the reading and storing of all files of one sitemap.
	CountTimeout = 30 * time.Minute
	// maxProcessingCounts bounds memory, CPU and database connections. A count
	// holds a slot to parse one file or store one chunk, and none to download.
	maxProcessingCounts = 4
)

// Downloader fetches a file, and reports a fault of its site as a sitemapfile.Failure.
type Downloader interface {
	Download(ctx context.Context, address string) (io.ReadCloser, error)
}

// Counter is the job that downloads a sitemap and stores its pages. It has no token.
type Counter struct {
	Downloader Downloader
	Store      SnapshotStore
	Now        func() time.Time
	// RenewalInterval is how often a running count renews its snapshot.
	RenewalInterval time.Duration

	limiter         countLimiter
	processingSlots *semaphore.Weighted
}

// NewCounter returns the Counter of one replica.
func NewCounter(downloader Downloader, store SnapshotStore, getNow func() time.Time) *Counter {
	return &Counter{
		Downloader:      downloader,
		Store:           store,
		Now:             getNow,
		RenewalInterval: pendingLifetime / 4,
		processingSlots: semaphore.NewWeighted(maxProcessingCounts),
	}
}

// CountSitemap finishes a pending snapshot. It returns only ErrBusy and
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
	accountID, err := c.Store.RenewSnapshot(ctx, snapshotID, c.Now().Add(pendingLifetime))
	if err != nil {
		return err
	}
	if !c.limiter.tryAcquireSlot(accountID) {
		return ErrBusy
	}
	defer c.limiter.releaseSlot(accountID)

	renewedContext, stopRenewal := c.startRenewal(ctx, snapshotID)
	defer stopRenewal()
	snapshot, err := c.Store.StartSnapshot(ctx, snapshotID)
	if err != nil {
		return err
	}
	return c.finishSnapshot(ctx, snapshot, c.fillSnapshot(renewedContext, snapshot), isLastAttempt)
}

// startRenewal renews the snapshot until stop is called. A failed renewal cancels
// the returned context, with its error as the cause.
func (c *Counter) startRenewal(ctx context.Context, snapshotID int64) (_ context.Context, stop func()) {
	ctx, cancel := context.WithCancelCause(ctx)
	var group sync.WaitGroup
	group.Go(func() {
		for ctx.Err() == nil {
			select {
			case <-ctx.Done():
			case <-time.After(c.RenewalInterval):
				if _, err := c.Store.RenewSnapshot(ctx, snapshotID, c.Now().Add(pendingLifetime)); err != nil {
					cancel(err)
				}
			}
		}
	})
	return ctx, func() {
		cancel(nil)
		group.Wait()
	}
}

func (c *Counter) fillSnapshot(ctx context.Context, snapshot Snapshot) error {
	property, err := parseProperty(snapshot.SiteURL)
	if err != nil {
		return err
	}
	spool, err := newPageSpool()
	if err != nil {
		return err
	}
	defer spool.Close()
	ctx, cancel := context.WithTimeoutCause(ctx, CountTimeout, sitemapfile.Failure{Reason: sitemapfile.ReasonTimeout})
	defer cancel()

	run := countRun{Counter: c, snapshot: snapshot, property: property, spool: spool}
	err = run.countPages(ctx)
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
