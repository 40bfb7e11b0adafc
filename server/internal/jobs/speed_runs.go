package jobs

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"rankline/server/internal/speed"
)

const (
	// Runs have their own queue with many workers, because each only waits for Google.
	speedQueue       = "speed"
	speedWorkerCount = 100
	// speedStoreTimeout leaves a run time to record its own timeout.
	speedStoreTimeout = 15 * time.Second
)

type speedRunArgs struct {
	RunID string `json:"runId"`
}

func (speedRunArgs) Kind() string { return "speed_run" }

type speedRunExpiryArgs struct{}

func (speedRunExpiryArgs) Kind() string { return "speed_run_expiry" }

type speedRunWorker struct {
	river.WorkerDefaults[speedRunArgs]
	service *speed.Service
}

func (w *speedRunWorker) Work(ctx context.Context, job *river.Job[speedRunArgs]) error {
	return w.service.ExecuteRun(ctx, job.Args.RunID, job.Attempt == 1)
}

func (*speedRunWorker) Timeout(*river.Job[speedRunArgs]) time.Duration {
	return speed.MeasurementTimeout + speedStoreTimeout
}

// RegisterSpeedRuns works the jobs that EnqueueSpeedRun inserts, and deletes
// the expired runs every hour.
func (r *Runner) RegisterSpeedRuns(service *speed.Service) error {
	river.AddWorker(r.workers, &speedRunWorker{service: service})
	registerPeriodicTask[speedRunExpiryArgs](r, "@hourly", service.DeleteExpiredRuns)
	return r.client.Queues().Add(speedQueue, river.QueueConfig{MaxWorkers: speedWorkerCount})
}

// EnqueueSpeedRun inserts a job that starts once tx commits.
func (r *Runner) EnqueueSpeedRun(ctx context.Context, tx pgx.Tx, runID string) error {
	_, err := r.client.InsertTx(ctx, tx, speedRunArgs{RunID: runID}, &river.InsertOpts{Queue: speedQueue})
	return err
}
