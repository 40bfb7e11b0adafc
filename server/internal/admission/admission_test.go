package admission

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

func startLargeRequest(t *testing.T, limiter *Limiter) (ctx context.Context, release func()) {
	ctx, release = limiter.TrackRequest(t.Context())
	require.NoError(t, AcquireSlot(ctx))
	return ctx, release
}

func TestARequestHoldsAtMostOneSlot(t *testing.T) {
	ctx, _ := startLargeRequest(t, NewLimiter(1))

	assert.NoError(t, AcquireSlot(ctx))
}

func TestARequestQueuesUntilASlotIsReleased(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter(1)
		_, release := startLargeRequest(t, limiter)
		time.AfterFunc(time.Second, release)
		startTime := time.Now()

		startLargeRequest(t, limiter)

		assert.Equal(t, time.Second, time.Since(startTime))
	})
}

func TestARequestThatQueuesTooLongIsRateLimited(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter(1)
		startLargeRequest(t, limiter)
		ctx, _ := limiter.TrackRequest(t.Context())

		assert.Equal(t, domain.CodeRateLimited, domain.CodeOf(AcquireSlot(ctx)))
	})
}
