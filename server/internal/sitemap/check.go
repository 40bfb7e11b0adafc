package sitemap

import (
	"cmp"
	"context"
	"errors"
	"time"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/pageurl"
)

const (
	// RecheckAge is the age at which a batch check repeats an inspection that did not pass.
	RecheckAge = 24 * time.Hour
	// At 7 seconds a batch, maxBatchSize stays just below the per-minute allowance.
	maxBatchSize      = 60
	inspectionTimeout = 30 * time.Second
	minuteLimitDelay  = 5 * time.Second
)

// CheckResult is the outcome of one batch.
type CheckResult struct {
	CheckedCount int
	FailedCount  int
	// IsLimitReached reports that the daily allowance or Google's quota is used up.
	IsLimitReached bool
	// RetryAfter is set while the per-minute allowance is used up.
	RetryAfter time.Duration
	Coverage   Coverage
}

type inspectionOutcome struct {
	urlHash    int64
	inspection Inspection
	err        error
}

// CheckPages inspects the next pages of target, at most maxCount unless that is 0.
func (s *Service) CheckPages(ctx context.Context, accessToken string, target Target, maxCount int) (CheckResult, error) {
	// A started inspection costs quota, so its result is saved even if the caller disconnects.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), detachedTimeout)
	defer cancel()

	addresses, err := s.Coverage.ListURLsToCheck(ctx, target, min(cmp.Or(maxCount, maxBatchSize), maxBatchSize), s.Now())
	if err != nil {
		return CheckResult{}, err
	}
	result, err := s.inspectWithinAllowance(ctx, accessToken, target.Site, parseStoredURLs(addresses))
	if err != nil {
		return CheckResult{}, err
	}
	if result.Coverage, err = s.Coverage.GetCoverage(ctx, target, s.Now()); err != nil {
		return CheckResult{}, err
	}
	if usage := result.Coverage.Usage; usage.GetDailyAllowance() == 0 {
		result.IsLimitReached = true
	} else if usage.getMinuteAllowance() == 0 {
		result.RetryAfter = minuteLimitDelay
	}
	return result, nil
}

// inspectWithinAllowance reserves its inspections first, so that concurrent
// batches cannot exceed the allowance, and releases the failed ones afterwards.
func (s *Service) inspectWithinAllowance(ctx context.Context, accessToken string, site Site, pageURLs []pageurl.URL) (CheckResult, error) {
	reservedAt := s.Now()
	reservedCount, err := s.Evidence.ReserveInspections(ctx, site, reservedAt, func(usage Usage) int {
		return min(len(pageURLs), usage.GetDailyAllowance(), usage.getMinuteAllowance())
	})
	if err != nil {
		return CheckResult{}, err
	}
	result, err := s.inspectInParallel(ctx, accessToken, site, pageURLs[:reservedCount])
	releaseError := s.Evidence.AddUsage(ctx, site, reservedAt, -result.FailedCount)
	return result, errors.Join(err, releaseError)
}

// inspectInParallel saves each outcome as it arrives. A failed inspection is an
// error only if the batch has nothing else to report.
func (s *Service) inspectInParallel(ctx context.Context, accessToken string, site Site, pageURLs []pageurl.URL) (CheckResult, error) {
	inspectionContext, cancel := context.WithTimeout(ctx, inspectionTimeout)
	defer cancel()
	outcomes := make(chan inspectionOutcome, len(pageURLs))
	for _, pageURL := range pageURLs {
		go func() {
			inspection, err := s.fetchInspection(inspectionContext, accessToken, site, pageURL)
			outcomes <- inspectionOutcome{urlHash: pageURL.Hash(), inspection: inspection, err: err}
		}()
	}

	var result CheckResult
	var inspectionError error
	for range pageURLs {
		outcome := <-outcomes
		if err := s.saveOutcome(ctx, site, outcome, &result); err != nil {
			return result, err
		}
		inspectionError = cmp.Or(inspectionError, outcome.err)
	}
	if result.CheckedCount > 0 || result.IsLimitReached {
		return result, nil
	}
	return result, inspectionError
}

func (s *Service) saveOutcome(ctx context.Context, site Site, outcome inspectionOutcome, result *CheckResult) error {
	if outcome.err == nil {
		result.CheckedCount++
		return s.Evidence.SaveInspection(ctx, site, outcome.urlHash, outcome.inspection)
	}
	result.FailedCount++
	switch domain.CodeOf(outcome.err) {
	case domain.CodeInspectionLimitReached:
		result.IsLimitReached = true
		return nil
	case domain.CodeUnauthenticated:
		return nil
	default:
		// The page itself may be the cause, so it moves behind the other pages.
		return s.Evidence.SaveFailedAttempt(ctx, site, outcome.urlHash, s.Now())
	}
}

// parseStoredURLs converts values of pageurl.URL.Address, which always parse.
func parseStoredURLs(addresses []string) []pageurl.URL {
	pageURLs := make([]pageurl.URL, len(addresses))
	for index, address := range addresses {
		pageURLs[index], _ = pageurl.Parse(address)
	}
	return pageURLs
}
