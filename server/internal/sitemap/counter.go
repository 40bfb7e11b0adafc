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
	// holds a slot to parse one file or run one transaction, and none to download.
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

	storage         *sitemapfile.TemporaryStorage
	limiter         countLimiter
	processingSlots *semaphore.Weighted
}

// NewCounter returns the Counter of one replica.
func NewCounter(downloader Downloader, storage *sitemapfile.TemporaryStorage, store SnapshotStore, getNow func() time.Time) *Counter {
	return &Counter{
		Downloader:      downloader,
		Store:           store,
		Now:             getNow,
		RenewalInterval: pendingLifetime / 4,
		storage:         storage,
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
	var snapshot Snapshot
	err = c.runInProcessingSlot(ctx, func() (err error) {
		snapshot, err = c.Store.StartSnapshot(ctx, snapshotID)
		return err
	})
	if err != nil {
		return err
	}
	readError := c.fillSnapshot(renewedContext, snapshot)
	return c.runInProcessingSlot(ctx, func() error { return c.finishSnapshot(ctx, snapshot, readError, isLastAttempt) })
}

// runInProcessingSlot waits for one of maxProcessingCounts slots. work must not wait for another.
func (c *Counter) runInProcessingSlot(ctx context.Context, work func() error) error {
	if err := c.processingSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer c.processingSlots.Release(1)
	return work()
}

// startRenewal renews the snapshot until stop is called, and cancels the returned
// context once the snapshot is deleted or replaced. Other errors are safe to
// ignore, because each write checks that the snapshot is still pending.
func (c *Counter) startRenewal(ctx context.Context, snapshotID int64) (_ context.Context, stop func()) {
	ctx, cancel := context.WithCancelCause(ctx)
	var group sync.WaitGroup
	group.Go(func() {
		for ctx.Err() == nil {
			select {
			case <-ctx.Done():
			case <-time.After(c.RenewalInterval):
				_, err := c.Store.RenewSnapshot(ctx, snapshotID, c.Now().Add(pendingLifetime))
				if domain.CodeOf(err) == domain.CodeNotFound {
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
	ctx, cancel := context.WithTimeoutCause(ctx, CountTimeout, sitemapfile.Failure{Reason: sitemapfile.ReasonTimeout})
	defer cancel()

	err = c.newCountRun(snapshot, property).countPages(ctx)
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
