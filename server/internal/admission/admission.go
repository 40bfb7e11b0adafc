// Package admission bounds memory by limiting how many requests hold large data
// at once. A request takes a slot only when its data turns out to be large, so
// that small requests never wait.
package admission

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/sync/semaphore"

	"rankline/server/internal/domain"
)

const queueTimeout = 30 * time.Second

type reservationKey struct{}

// reservation is one request's claim on a slot.
type reservation struct {
	slots  *semaphore.Weighted
	mutex  sync.Mutex
	isHeld bool
	// readCount counts the shared reads that this request is running itself.
	readCount atomic.Int32
}

// Limiter hands out a fixed number of slots, in order of arrival.
type Limiter struct {
	slots *semaphore.Weighted
}

// NewLimiter returns a limiter with slotCount slots.
func NewLimiter(slotCount int64) *Limiter {
	return &Limiter{slots: semaphore.NewWeighted(slotCount)}
}

// TrackRequest returns a context for AcquireSlot. Call release when the request ends.
func (l *Limiter) TrackRequest(ctx context.Context) (tracked context.Context, release func()) {
	request := &reservation{slots: l.slots}
	return context.WithValue(ctx, reservationKey{}, request), request.releaseSlot
}

// AcquireSlot waits until the request of ctx holds a slot, and fails with
// domain.CodeRateLimited after queueTimeout. It does nothing outside a request.
func AcquireSlot(ctx context.Context) error {
	request, isTracked := ctx.Value(reservationKey{}).(*reservation)
	if !isTracked {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	request.mutex.Lock()
	defer request.mutex.Unlock()
	if request.isHeld {
		return nil
	}
	if err := request.slots.Acquire(ctx, 1); err != nil {
		return domain.Errorf(domain.CodeRateLimited, "the server is busy with other large reports: %w", err)
	}
	request.isHeld = true
	return nil
}

// TrackRead makes YieldSlot keep the slot of the request of ctx until endRead is called.
func TrackRead(ctx context.Context) (endRead func()) {
	request, isTracked := ctx.Value(reservationKey{}).(*reservation)
	if !isTracked {
		return func() {}
	}
	request.readCount.Add(1)
	return func() { request.readCount.Add(-1) }
}

// YieldSlot releases the slot of a request that runs no read itself. Call it
// before waiting for another request's read, which may be queued for that slot.
func YieldSlot(ctx context.Context) {
	if request, isTracked := ctx.Value(reservationKey{}).(*reservation); isTracked && request.readCount.Load() == 0 {
		request.releaseSlot()
	}
}

func (r *reservation) releaseSlot() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isHeld {
		r.slots.Release(1)
		r.isHeld = false
	}
}
