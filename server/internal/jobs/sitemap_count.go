package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"rankline/server/internal/sitemap"
)

const (
	// Counts have their own queue, so that slow sites delay no other job.
	sitemapQueue = "sitemap"
	// The spare workers let a job that gets no slot renew its snapshot.
	sitemapWorkerCount  = sitemap.MaxRunningCounts + 20
	sitemapAttemptCount = 3
	busyCounterDelay    = 500 * time.Millisecond
)

type sitemapCountArgs struct {
	SnapshotID int64 `json:"snapshotId"`
}

func (sitemapCountArgs) Kind() string { return "sitemap_count" }

type sitemapCountWorker struct {
	river.WorkerDefaults[sitemapCountArgs]
	counter *sitemap.Counter
}

func (w *sitemapCountWorker) Work(ctx context.Context, job *river.Job[sitemapCountArgs]) error {
	err := w.counter.CountSitemap(ctx, job.Args.SnapshotID, job.Attempt >= job.MaxAttempts)
	if errors.Is(err, sitemap.ErrBusy) {
		// A snooze frees the worker and uses no attempt.
		return river.JobSnooze(busyCounterDelay)
	}
	return err
}

// Timeout leaves the counter time to record its own timeout.
func (*sitemapCountWorker) Timeout(*river.Job[sitemapCountArgs]) time.Duration {
	return sitemap.CountTimeout + time.Minute
}

// RegisterSitemapCount works the jobs that EnqueueSitemapCount inserts.
func (r *Runner) RegisterSitemapCount(counter *sitemap.Counter) error {
	river.AddWorker(r.workers, &sitemapCountWorker{counter: counter})
	return r.client.Queues().Add(sitemapQueue, river.QueueConfig{MaxWorkers: sitemapWorkerCount})
}

// EnqueueSitemapCount inserts a job that starts once tx commits.
func (r *Runner) EnqueueSitemapCount(ctx context.Context, tx pgx.Tx, snapshotID int64) error {
	options := &river.InsertOpts{Queue: sitemapQueue, MaxAttempts: sitemapAttemptCount}
	_, err := r.client.InsertTx(ctx, tx, sitemapCountArgs{SnapshotID: snapshotID}, options)
	return err
}
