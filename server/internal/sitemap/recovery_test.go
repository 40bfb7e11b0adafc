package sitemap_test

import (
	"context"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// interruptCount stops the count of target after it has stored its pages.
func (f *fixture) interruptCount() {
	ctx, cancel := context.WithCancel(f.t.Context())
	f.observeStoredPages(cancel)
	f.getCoverage(target)
	require.ErrorIs(f.t, f.counter.CountSitemap(ctx, f.queuedIDs[0], false), context.Canceled)
}

// startHangingCounts returns once each job waits for a file below /slow/, which never arrives.
func (f *fixture) startHangingCounts(snapshotIDs []int64) (results <-chan error) {
	f.google.Handle("GET /slow/", func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
	countErrors := make(chan error, len(snapshotIDs))
	var group sync.WaitGroup
	f.t.Cleanup(group.Wait)
	for _, snapshotID := range snapshotIDs {
		group.Go(func() { countErrors <- f.counter.CountSitemap(f.t.Context(), snapshotID, false) })
	}
	require.Eventually(f.t, func() bool { return f.google.CountCalls("GET /slow/") == len(snapshotIDs) }, waitTimeout, pollInterval)
	return countErrors
}

// queueSlowCounts returns the last of the sitemaps.
func (f *fixture) queueSlowCounts(sitemapCount int) (lastTarget sitemap.Target) {
	filePaths := buildPaths("/slow/", sitemapCount)
	f.setListedSitemaps(filePaths...)
	for _, filePath := range filePaths {
		lastTarget = sitemap.Target{Site: site, Path: origin + filePath}
		f.getCoverage(lastTarget)
	}
	return lastTarget
}

func TestInterruptedCountStartsOverWhenItsJobIsRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a", "/b")
	f.interruptCount()

	f.runJobs()

	assert.Equal(t, sitemap.Counts{"unchecked": 2}, f.getCoverage(target).Counts)
}

func TestCountOfACrashedReplicaIsReplacedAfterAMinute(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a", "/b")
	f.interruptCount()
	f.queuedIDs = nil

	f.advanceClock(time.Minute)

	assert.Equal(t, sitemap.Counts{"unchecked": 2}, f.countSitemap(target).Counts)
}

func TestCountWhoseJobCrashedBeforeItsFirstWriteIsReplacedAfterAMinute(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.getCoverage(target)
	f.queuedIDs = nil
	f.advanceClock(time.Minute)

	f.getCoverage(target)
	f.runJobs()

	assert.Equal(t, sitemap.StatusReady, f.getCoverage(target).Status)
}

func TestCountThatWaitsForASlotIsNotReplaced(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	waitingTarget := f.queueSlowCounts(5)
	f.advanceClock(time.Hour)
	f.startHangingCounts(f.queuedIDs[:4])
	require.ErrorIs(t, f.counter.CountSitemap(t.Context(), f.queuedIDs[4], false), sitemap.ErrBusy)

	f.getCoverage(waitingTarget)

	assert.Len(t, f.queuedIDs, 5)
}

func TestCountThatWaitsForItsSiteRenewsItsSnapshot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.counter.RenewalInterval = pollInterval
	slowTarget := f.queueSlowCounts(1)
	f.startHangingCounts(f.queuedIDs)

	f.executeSQL("UPDATE sitemap_snapshots SET expires_at = 'epoch'")

	assert.Eventually(t, func() bool {
		coverage, err := f.service.Coverage.GetCoverage(t.Context(), slowTarget, startTime)
		return err == nil && coverage.ExpiresAt.After(startTime)
	}, waitTimeout, pollInterval)
}

func TestCountStopsWaitingForItsSiteWhenItsAccountIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.counter.RenewalInterval = pollInterval
	f.queueSlowCounts(1)
	results := f.startHangingCounts(f.queuedIDs)

	f.executeSQL("DELETE FROM accounts")

	require.Eventually(t, func() bool { return len(results) == 1 }, waitTimeout, pollInterval)
	assert.NoError(t, <-results)
}

func TestLateJobDoesNotChangeTheResultOfItsReplacement(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/old")
	f.getCoverage(target)
	lateCounter, lateID := f.counter, f.queuedIDs[0]
	f.createCounter(lateCounter.Store, sitemapfile.MaxTemporaryBytes)
	f.queuedIDs = nil
	lateCounter.Store = observedStore{SnapshotStore: lateCounter.Store, onPagesAdded: func() {
		f.advanceClock(time.Minute)
		f.servePages("/sitemap.xml", "/a", "/b")
		f.countSitemap(target)
	}}

	require.NoError(t, lateCounter.CountSitemap(t.Context(), lateID, true))

	coverage := f.getCoverage(target)
	assert.Equal(t, sitemap.StatusReady, coverage.Status)
	assert.Equal(t, sitemap.Counts{"unchecked": 2}, coverage.Counts)
}

// renewalStore counts the renewals that fail.
type renewalStore struct {
	sitemap.SnapshotStore
	failureCount atomic.Int32
}

func (s *renewalStore) RenewSnapshot(ctx context.Context, snapshotID int64, expiresAt time.Time) (string, error) {
	accountID, err := s.SnapshotStore.RenewSnapshot(ctx, snapshotID, expiresAt)
	if err != nil {
		s.failureCount.Add(1)
	}
	return accountID, err
}

func TestCountContinuesAfterADatabaseOutageDuringItsDownload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	store := &renewalStore{SnapshotStore: f.counter.Store}
	f.counter.Store, f.counter.RenewalInterval = store, pollInterval
	f.google.Handle("GET /sitemap.xml", func(w http.ResponseWriter, _ *http.Request) {
		endOutage := postgrestest.StartOutage(t, f.database)
		assert.Eventually(t, func() bool { return store.failureCount.Load() > 0 }, waitTimeout, pollInterval)
		endOutage()
		_, _ = io.WriteString(w, origin+"/a")
	})

	assert.Equal(t, sitemap.Counts{"unchecked": 1}, f.countSitemap(target).Counts)
}
