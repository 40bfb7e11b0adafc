package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"rankline/server/internal/alert"
	"rankline/server/internal/domain"
)

const (
	alertCheckQueue = "alert_checks"
	alertEmailQueue = "alert_emails"
	// alertWorkerCount bounds a backlog's load on Google's quota and the SMTP server.
	alertWorkerCount = 4

	// quotaRetryDelay is the pause that Google advises after a quota error.
	quotaRetryDelay   = 15 * time.Minute
	alertEmailTimeout = 45 * time.Second
)

type alertRoundArgs struct{}

func (alertRoundArgs) Kind() string { return "alert_round" }

func (alertRoundArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{UniqueOpts: river.UniqueOpts{ByPeriod: alert.CheckInterval}}
}

type alertCheckArgs struct {
	SubscriptionID int64 `json:"subscriptionId"`
}

func (alertCheckArgs) Kind() string { return "alert_check" }

func (alertCheckArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: alertCheckQueue, MaxAttempts: 5}
}

type alertEmailArgs struct {
	EmailID string `json:"emailId"`
}

func (alertEmailArgs) Kind() string { return "alert_email" }

// InsertOpts allows retries for about 11 hours.
func (alertEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: alertEmailQueue, MaxAttempts: 12}
}

type alertSummariesArgs struct{}

func (alertSummariesArgs) Kind() string { return "alert_summaries" }

// InsertOpts allows no retry, because the next minute's job does the same work.
func (alertSummariesArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

type alertExpiryArgs struct{}

func (alertExpiryArgs) Kind() string { return "alert_expiry" }

// RegisterAlerts schedules checks, summaries and the deletion of old alerts,
// and sends emails.
func (r *Runner) RegisterAlerts(alerts *alert.Service) error {
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[alertRoundArgs]) error {
		return r.enqueueAlertChecks(ctx, alerts.Store)
	}))
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[alertCheckArgs]) error {
		err := alerts.RunScheduledCheck(ctx, job.Args.SubscriptionID)
		isSuperseded := time.Since(job.CreatedAt) > 2*alert.CheckInterval
		if domain.CodeOf(err) == domain.CodeQuotaExceeded && !isSuperseded {
			return river.JobSnooze(quotaRetryDelay)
		}
		return err
	}))
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[alertEmailArgs]) error {
		// A shutdown between sending and committing would send the email twice.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), alertEmailTimeout)
		defer cancel()
		return alerts.SendEmail(ctx, job.Args.EmailID)
	}))
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[alertSummariesArgs]) error {
		return alerts.FireDueSummaries(ctx)
	}))
	river.AddWorker(r.workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[alertExpiryArgs]) error {
		return alerts.Store.DeleteAlertsBefore(ctx, time.Now().Add(-alert.Retention))
	}))

	r.schedulePeriodicJob("CRON_TZ=UTC 0 */6 * * *", alertRoundArgs{})
	r.schedulePeriodicJob("* * * * *", alertSummariesArgs{})
	r.schedulePeriodicJob("@daily", alertExpiryArgs{})
	return errors.Join(
		r.client.Queues().Add(alertCheckQueue, river.QueueConfig{MaxWorkers: alertWorkerCount}),
		r.client.Queues().Add(alertEmailQueue, river.QueueConfig{MaxWorkers: alertWorkerCount}),
	)
}

// EnqueueAlertEmail implements postgres.EmailQueue.
func (r *Runner) EnqueueAlertEmail(ctx context.Context, tx pgx.Tx, emailID string) error {
	_, err := r.client.InsertTx(ctx, tx, alertEmailArgs{EmailID: emailID}, nil)
	return err
}

func (r *Runner) enqueueAlertChecks(ctx context.Context, store alert.Store) error {
	subscriptionIDs, err := store.ListProSubscriptionIDs(ctx)
	if err != nil || len(subscriptionIDs) == 0 {
		return err
	}
	_, err = r.client.InsertMany(ctx, spreadAlertChecks(subscriptionIDs, time.Now()))
	return err
}

// spreadAlertChecks schedules the checks at even intervals, because they all
// draw on the service account's single per-user quota.
func spreadAlertChecks(subscriptionIDs []int64, startTime time.Time) []river.InsertManyParams {
	interval := alert.CheckInterval / time.Duration(len(subscriptionIDs))
	checks := make([]river.InsertManyParams, len(subscriptionIDs))
	for index, subscriptionID := range subscriptionIDs {
		checks[index] = river.InsertManyParams{
			Args:       alertCheckArgs{SubscriptionID: subscriptionID},
			InsertOpts: &river.InsertOpts{ScheduledAt: startTime.Add(time.Duration(index) * interval)},
		}
	}
	return checks
}
