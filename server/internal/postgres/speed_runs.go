package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/domain"
	"rankline/server/internal/live"
	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/speed"
)

// SpeedQueue inserts the job that executes a run, as part of tx.
type SpeedQueue interface {
	EnqueueSpeedRun(ctx context.Context, tx pgx.Tx, runID string) error
}

// SpeedStore implements speed.Store.
type SpeedStore struct {
	database *Database
	queue    SpeedQueue
}

// NewSpeedStore returns a store on database.
func NewSpeedStore(database *Database, queue SpeedQueue) *SpeedStore {
	return &SpeedStore{database: database, queue: queue}
}

func (s *SpeedStore) QueueRun(ctx context.Context, accountID string, target speed.Target, limit speed.RateLimit) (speed.Run, error) {
	newRun := sqlc.InsertSpeedRunParams{AccountID: accountID, URL: target.URL, Strategy: string(target.Strategy)}
	var row sqlc.SpeedRun
	err := s.database.runInTransaction(ctx, func(tx pgx.Tx, queries *sqlc.Queries) (err error) {
		// The lock keeps concurrent requests from doubling a run or exceeding limit.
		if err = queries.LockAccountForSpeedRun(ctx, accountID); err != nil {
			return err
		}
		row, err = queries.FindRunningSpeedRun(ctx, sqlc.FindRunningSpeedRunParams(newRun))
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if err = checkSpeedRateLimit(ctx, queries, accountID, limit); err != nil {
			return err
		}
		if row, err = queries.InsertSpeedRun(ctx, newRun); err != nil {
			return err
		}
		return s.queue.EnqueueSpeedRun(ctx, tx, row.ID)
	})
	return decodeSpeedRun(row, err)
}

func (s *SpeedStore) GetRun(ctx context.Context, accountID, runID string) (speed.Run, error) {
	return decodeSpeedRun(s.database.queries.GetSpeedRun(ctx, sqlc.GetSpeedRunParams{ID: runID, AccountID: accountID}))
}

func (s *SpeedStore) GetRunningRun(ctx context.Context, runID string) (speed.Run, error) {
	return decodeSpeedRun(s.database.queries.GetRunningSpeedRun(ctx, runID))
}

func (s *SpeedStore) FinishRun(ctx context.Context, runID string, outcome speed.Outcome) error {
	encodedOutcome, err := json.Marshal(outcome)
	if err != nil {
		return err
	}
	return s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) error {
		deviceIDs, err := queries.FinishSpeedRun(ctx, sqlc.FinishSpeedRunParams{ID: runID, Outcome: encodedOutcome})
		if err != nil {
			return err
		}
		for _, deviceID := range deviceIDs {
			update := live.Update{Type: live.UpdateSpeedRun, DeviceID: deviceID, SpeedRunID: runID}
			if err := publishUpdate(ctx, queries, update); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *SpeedStore) DeleteRunsBefore(ctx context.Context, cutoff time.Time) error {
	return translateError(s.database.queries.DeleteSpeedRunsBefore(ctx, cutoff))
}

func checkSpeedRateLimit(ctx context.Context, queries *sqlc.Queries, accountID string, limit speed.RateLimit) error {
	runCount, err := queries.CountSpeedRuns(ctx, sqlc.CountSpeedRunsParams{AccountID: accountID, Since: limit.Since})
	if err != nil {
		return err
	}
	if int(runCount) >= limit.MaxRunCount {
		return domain.Errorf(domain.CodeRateLimited, "the account has reached its limit of %d speed runs since %s", limit.MaxRunCount, limit.Since.UTC().Format(time.RFC3339))
	}
	return nil
}

// decodeSpeedRun takes both results of a query.
func decodeSpeedRun(row sqlc.SpeedRun, err error) (speed.Run, error) {
	if err != nil {
		return speed.Run{}, translateError(err)
	}
	run := speed.Run{ID: row.ID, Target: speed.Target{URL: row.URL, Strategy: speed.Strategy(row.Strategy)}, CreatedAt: row.CreatedAt}
	if row.Outcome != nil {
		err = json.Unmarshal(row.Outcome, &run.Outcome)
	}
	return run, err
}
