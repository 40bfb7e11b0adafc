// Package jobs runs queued and periodic work on River. Each feature has a file
// with its arguments, its workers and a Register method.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"
	"github.com/robfig/cron/v3"

	"rankline/server/internal/logging"
)

const (
	defaultWorkerCount = 10
	// rescueDelay is when the job of a crashed replica runs again, unless its
	// worker has a longer timeout.
	rescueDelay       = 2 * time.Minute
	finishedRetention = 24 * time.Hour
)

// Timing holds the waits that tests shorten.
type Timing struct {
	// PollInterval is how often a queue looks for jobs that have become due.
	PollInterval time.Duration
	// SoftStopTimeout is how long a shutdown waits before it cancels running
	// jobs, which then run again.
	SoftStopTimeout time.Duration
}

// DefaultTiming is the timing of a release.
var DefaultTiming = Timing{PollInterval: time.Second, SoftStopTimeout: 5 * time.Second}

// Runner inserts and works jobs. Register every worker before calling Start.
type Runner struct {
	client  *river.Client[pgx.Tx]
	workers *river.Workers
}

// NewRunner returns a runner that has River's default queue and no workers.
func NewRunner(pool *pgxpool.Pool, logger *slog.Logger, timing Timing) (*Runner, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Logger:                      logger,
		Workers:                     workers,
		Queues:                      map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: defaultWorkerCount}},
		Middleware:                  []rivertype.Middleware{river.WorkerMiddlewareFunc(redactJobError)},
		SoftStopTimeout:             timing.SoftStopTimeout,
		FetchPollInterval:           timing.PollInterval,
		RescueStuckJobsAfter:        rescueDelay,
		CancelledJobRetentionPeriod: finishedRetention,
		CompletedJobRetentionPeriod: finishedRetention,
		DiscardedJobRetentionPeriod: finishedRetention,
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return &Runner{client: client, workers: workers}, nil
}

// Start works jobs until Stop is called. It fails if PostgreSQL is unreachable,
// whereas a started runner outlasts an outage.
func (r *Runner) Start(ctx context.Context) error {
	if err := r.client.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start River client: %w", err)
	}
	return nil
}

// Stop returns when the running jobs have ended.
func (r *Runner) Stop() error {
	return r.client.Stop(context.Background())
}

// schedulePeriodicJob makes the leading replica insert args at each time that
// cronExpression names, and on its election, in case that time had no leader.
// It panics if cronExpression is invalid.
func (r *Runner) schedulePeriodicJob(cronExpression string, args river.JobArgs) {
	schedule, err := cron.ParseStandard(cronExpression)
	if err != nil {
		panic(err)
	}
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return args, nil }
	r.client.PeriodicJobs().Add(river.NewPeriodicJob(schedule, buildJob, &river.PeriodicJobOpts{RunOnStart: true}))
}

// registerPeriodicTask runs task as a periodic job of the kind of Args.
func registerPeriodicTask[Args river.JobArgs](r *Runner, cronExpression string, task func(context.Context) error) {
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[Args]) error {
		return task(ctx)
	}))
	var args Args
	r.schedulePeriodicJob(cronExpression, args)
}

// redactJobError keeps users' data out of the errors that River stores.
func redactJobError(ctx context.Context, _ *rivertype.JobRow, work func(context.Context) error) error {
	if err := work(ctx); err != nil {
		return redactedError{cause: err}
	}
	return nil
}

type redactedError struct{ cause error }

func (e redactedError) Error() string { return logging.Redact(e.cause.Error()) }
func (e redactedError) Unwrap() error { return e.cause }
