package sitemap

import (
	"errors"
	"sync"
)

const (
	// MaxRunningCounts is high because a count that waits for its site costs
	// little. maxProcessingCounts bounds the rest of the work.
	MaxRunningCounts    = 100
	maxCountsPerAccount = 4
	// reservedSlotCount slots go only to accounts that have no running count.
	reservedSlotCount = 60
)

// ErrBusy asks the caller to start the count later.
var ErrBusy = errors.New("this replica has no free slot for the snapshot's account")

// countLimiter keeps the slow sites of some accounts from delaying the others.
// Its zero value is ready to use.
type countLimiter struct {
	mutex           sync.Mutex
	totalCount      int
	countsByAccount map[string]int
}

// tryAcquireSlot reports whether a count may start. If so, the caller must call releaseSlot.
func (l *countLimiter) tryAcquireSlot(accountID string) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !l.hasSlot(accountID) {
		return false
	}
	if l.countsByAccount == nil {
		l.countsByAccount = map[string]int{}
	}
	l.totalCount++
	l.countsByAccount[accountID]++
	return true
}

func (l *countLimiter) hasSlot(accountID string) bool {
	freeCount, accountCount := MaxRunningCounts-l.totalCount, l.countsByAccount[accountID]
	if accountCount == 0 {
		return freeCount > 0
	}
	return freeCount > reservedSlotCount && accountCount < maxCountsPerAccount
}

func (l *countLimiter) releaseSlot(accountID string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.totalCount--
	l.countsByAccount[accountID]--
	if l.countsByAccount[accountID] == 0 {
		delete(l.countsByAccount, accountID)
	}
}
