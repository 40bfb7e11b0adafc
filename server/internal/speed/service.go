package speed

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"rankline/server/internal/domain"
)

const (
	// MeasurementTimeout bounds one call to Google.
	MeasurementTimeout = 120 * time.Second

	maxRunsPerHour = 60
	runRetention   = 7 * 24 * time.Hour
)

// Measurer has Google load a page. An error is a Failure if its cause is known.
type Measurer interface {
	MeasurePage(ctx context.Context, target Target) (Result, error)
}

// RateLimit allows an account MaxRunCount runs after Since.
type RateLimit struct {
	MaxRunCount int
	Since       time.Time
}

// Store keeps the runs. Its getters fail with not_found.
type Store interface {
	// QueueRun returns the account's running run of target, or stores a new one
	// together with its job. A new run beyond limit fails with rate_limited.
	QueueRun(ctx context.Context, accountID string, target Target, limit RateLimit) (Run, error)
	GetRun(ctx context.Context, accountID, runID string) (Run, error)
	GetRunningRun(ctx context.Context, runID string) (Run, error)
	// FinishRun stores outcome and tells the account's devices, unless the run
	// already has an outcome.
	FinishRun(ctx context.Context, runID string, outcome Outcome) error
	DeleteRunsBefore(ctx context.Context, cutoff time.Time) error
}

// Service starts runs for requests and executes them for jobs.
type Service struct {
	Store    Store
	Measurer Measurer
	Logger   *slog.Logger
}

// StartRun queues a run and returns without waiting for it.
func (s *Service) StartRun(ctx context.Context, accountID, rawURL string, strategy Strategy) (Run, error) {
	pageURL, err := normalizePublicURL(rawURL)
	if err != nil {
		return Run{}, err
	}
	limit := RateLimit{MaxRunCount: maxRunsPerHour, Since: time.Now().Add(-time.Hour)}
	return s.Store.QueueRun(ctx, accountID, Target{URL: pageURL, Strategy: strategy}, limit)
}

// GetRun fails with not_found for another account's run.
func (s *Service) GetRun(ctx context.Context, accountID, runID string) (Run, error) {
	return s.Store.GetRun(ctx, accountID, runID)
}

// ExecuteRun measures the page and stores the outcome. An error leaves the run
// running for another attempt. A transient failure of Google is such an error
// if isFirstAttempt, and the run's outcome otherwise.
func (s *Service) ExecuteRun(ctx context.Context, runID string, isFirstAttempt bool) error {
	run, err := s.Store.GetRunningRun(ctx, runID)
	if domain.CodeOf(err) == domain.CodeNotFound {
		return nil // The run has finished, or its account was removed.
	}
	if err != nil {
		return err
	}
	outcome := s.measureTarget(ctx, run.Target)
	if ctx.Err() != nil {
		return ctx.Err() // The server is stopping.
	}
	if isFirstAttempt && outcome.FailureReason.isTransient() {
		return Failure{Reason: outcome.FailureReason}
	}
	return s.Store.FinishRun(ctx, runID, outcome)
}

// DeleteExpiredRuns deletes the runs that are older than runRetention.
func (s *Service) DeleteExpiredRuns(ctx context.Context) error {
	return s.Store.DeleteRunsBefore(ctx, time.Now().Add(-runRetention))
}

func (s *Service) measureTarget(ctx context.Context, target Target) Outcome {
	ctx, cancel := context.WithTimeout(ctx, MeasurementTimeout)
	defer cancel()
	result, err := s.Measurer.MeasurePage(ctx, target)
	if err != nil {
		s.Logger.InfoContext(ctx, "speed measurement failed", "error", err)
		return Outcome{FailureReason: getFailureReason(err)}
	}
	result.Fixes = selectTopFixes(result.Fixes)
	return Outcome{Result: &result}
}

func getFailureReason(err error) FailureReason {
	if failure, isFailure := errors.AsType[Failure](err); isFailure {
		return failure.Reason
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return ReasonTimeout
	}
	return ReasonGoogleUnavailable
}
