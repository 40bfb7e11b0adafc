package sitemap

import (
	"errors"
	"sync"
)

// MaxCountsPerAccount keeps one account's slow sites from occupying every
// worker of a replica.
const MaxCountsPerAccount = 4

// ErrAccountBusy asks the caller to start the count later.
var ErrAccountBusy = errors.New("the snapshot's account already has MaxCountsPerAccount running counts")

// accountLimiter tracks the running counts of each account. Its zero value is ready to use.
type accountLimiter struct {
	mutex         sync.Mutex
	runningCounts map[string]int
}

// tryAcquireSlot reports whether a count may start. If so, the caller must call releaseSlot.
func (l *accountLimiter) tryAcquireSlot(accountID string) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.runningCounts[accountID] == MaxCountsPerAccount {
		return false
	}
	if l.runningCounts == nil {
		l.runningCounts = map[string]int{}
	}
	l.runningCounts[accountID]++
	return true
}

func (l *accountLimiter) releaseSlot(accountID string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.runningCounts[accountID]--
	if l.runningCounts[accountID] == 0 {
		delete(l.runningCounts, accountID)
	}
}
