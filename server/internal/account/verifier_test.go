package account

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

// countingChecker accepts every token for an hour, after a second of virtual time.
type countingChecker struct{ checkCount atomic.Int32 }

func (c *countingChecker) CheckAccessToken(ctx context.Context, _ string) (domain.Identity, time.Duration, error) {
	c.checkCount.Add(1)
	<-time.After(time.Second)
	return domain.Identity{AccountID: "ana"}, time.Hour, ctx.Err()
}

// countChecks verifies one token after each of delays, on a virtual clock.
func countChecks(t *testing.T, delays ...time.Duration) int {
	var checker countingChecker
	synctest.Test(t, func(t *testing.T) {
		verifier := NewTokenVerifier(&checker)
		defer verifier.tokens.StopAllGoroutines()
		var requests sync.WaitGroup
		for _, delay := range delays {
			requests.Go(func() {
				<-time.After(delay)
				_, err := verifier.VerifyCaller(t.Context(), "token", "ana")
				assert.NoError(t, err)
			})
		}
		requests.Wait()
	})
	return int(checker.checkCount.Load())
}

func TestConcurrentRequestsShareOneTokenCheck(t *testing.T) {
	assert.Equal(t, 1, countChecks(t, 0, 0, 0, 0))
}

func TestATokenIsRememberedUntilItExpires(t *testing.T) {
	assert.Equal(t, 1, countChecks(t, 0, 59*time.Minute))
}

func TestAnExpiredTokenIsCheckedAgain(t *testing.T) {
	assert.Equal(t, 2, countChecks(t, 0, 61*time.Minute))
}

func TestACanceledRequestDoesNotFailOneThatSharesItsTokenCheck(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		verifier := NewTokenVerifier(&countingChecker{})
		defer verifier.tokens.StopAllGoroutines()
		firstContext, cancelFirst := context.WithCancel(t.Context())
		go func() { _, _ = verifier.VerifyCaller(firstContext, "token", "ana") }()
		synctest.Wait()
		cancelFirst()

		_, err := verifier.VerifyCaller(t.Context(), "token", "ana")

		assert.NoError(t, err)
	})
}
