package sitemap

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

// acquireAllSlots returns how many slots the accounts "0", "1" and so on got.
func acquireAllSlots(limiter *countLimiter, accountCount int) int {
	slotCount := 0
	for index := range accountCount {
		for limiter.tryAcquireSlot(fmt.Sprint(index)) {
			slotCount++
		}
	}
	return slotCount
}

func TestAccountRunsAtMostFourCounts(t *testing.T) {
	assert.Equal(t, 4, acquireAllSlots(&countLimiter{}, 1))
}

func TestReplicaRunsAtMostAHundredCounts(t *testing.T) {
	assert.Equal(t, 100, acquireAllSlots(&countLimiter{}, 500))
}

func TestSixtyNineBusyAccountsLeaveASlotForAnother(t *testing.T) {
	var limiter countLimiter
	acquireAllSlots(&limiter, 69)

	assert.True(t, limiter.tryAcquireSlot("ben"))
}

func TestReleasedSlotGoesToAnAccountWithoutACount(t *testing.T) {
	var limiter countLimiter
	acquireAllSlots(&limiter, 500)

	limiter.releaseSlot("0")

	assert.False(t, limiter.tryAcquireSlot("0"))
	assert.True(t, limiter.tryAcquireSlot("ben"))
}
