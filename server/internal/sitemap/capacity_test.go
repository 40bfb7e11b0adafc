package sitemap_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

// smallStorageBytes is a little more than a count of newIndexFixture's sitemap needs.
const smallStorageBytes = 5000

func TestFullTemporaryStorageIsAServerFaultThatKeepsThePreviousCount(t *testing.T) {
	t.Parallel()
	for name, childContent := range map[string]string{
		"download": origin + "/post" + strings.Repeat("\n", smallStorageBytes),
		"spool":    formatURLs("%s", "\n", buildPaths("/", 100)),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newIndexFixture(t)
			f.createCounter(f.counter.Store, smallStorageBytes)
			f.countSitemap(target)
			f.serveFile("/posts.xml", http.StatusOK, childContent)
			f.advanceClock(day)
			f.getCoverage(target)

			require.ErrorIs(t, f.counter.CountSitemap(t.Context(), f.queuedIDs[0], true), sitemapfile.ErrStorageFull)

			coverage := f.getCoverage(target)
			assert.Equal(t, sitemapfile.ReasonInternal, coverage.Failure.Reason)
			assert.Equal(t, sitemap.Counts{"unchecked": 3}, coverage.Counts)
		})
	}
}

func TestFinishedCountFreesItsTemporaryStorage(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	storage := f.createCounter(f.counter.Store, smallStorageBytes)
	f.countSitemap(target)
	file, err := storage.CreateFile()
	require.NoError(t, err)
	defer file.Close()

	_, err = file.Write(make([]byte, smallStorageBytes))

	assert.NoError(t, err)
}

// blockingStore gives each snapshot its own account, and blocks in the method
// named blockedMethod until the context ends.
type blockingStore struct {
	sitemap.SnapshotStore
	blockedMethod    string
	blockedCallCount atomic.Int32
}

func (s *blockingStore) enterMethod(ctx context.Context, method string) error {
	if method == s.blockedMethod {
		s.blockedCallCount.Add(1)
		<-ctx.Done()
	}
	return ctx.Err()
}

func (*blockingStore) RenewSnapshot(_ context.Context, snapshotID int64, _ time.Time) (string, error) {
	return fmt.Sprint(snapshotID), nil
}

func (s *blockingStore) StartSnapshot(ctx context.Context, _ int64) (sitemap.Snapshot, error) {
	return sitemap.Snapshot{Target: target}, s.enterMethod(ctx, "StartSnapshot")
}

func (s *blockingStore) FailSnapshot(ctx context.Context, _ sitemap.Snapshot, _ sitemapfile.Failure, _, _ time.Time) error {
	return s.enterMethod(ctx, "FailSnapshot")
}

func TestHundredCountsRunAtMostFourTransactions(t *testing.T) {
	for _, method := range []string{"StartSnapshot", "FailSnapshot"} {
		synctest.Test(t, func(t *testing.T) {
			store := &blockingStore{blockedMethod: method}
			counter := sitemap.NewCounter(failingDownloader{}, sitemapfile.NewTemporaryStorage(0), store, time.Now)

			for snapshotID := range int64(100) {
				go func() { _ = counter.CountSitemap(t.Context(), snapshotID, true) }()
			}
			synctest.Wait()

			assert.EqualValues(t, 4, store.blockedCallCount.Load(), method)
		})
	}
}
