package sitemap_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/sitemap"
)

func TestBatchLeaves200InspectionsForManualUse(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 10)
	f.addUsage(time.Hour, 1797)

	result := f.checkPages(target, 0)

	assert.Equal(t, 3, result.CheckedCount)
	assert.True(t, result.IsLimitReached)
}

func TestManualInspectionMayUseTheReserve(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 1)
	f.addUsage(time.Hour, 1800)

	f.inspectPage("/0")

	assert.Equal(t, sitemap.Counts{"indexed": 1}, f.getCoverage(target).Counts)
}

func TestAllowanceReturns24HoursAfterEachUse(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 10)
	f.addUsage(23*time.Hour, 4)
	f.addUsage(time.Hour, 1796)

	f.advanceClock(time.Hour)

	assert.Equal(t, 4, f.checkPages(target, 0).CheckedCount)
}

func TestAccountsShareTheAllowanceOfAProperty(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")

	f.inspectPage("/a")

	assert.Equal(t, 1799, f.countSitemap(getAccountTarget("ben")).Usage.GetDailyAllowance())
}

func TestConcurrentBatchesStayWithinTheAllowance(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 20)
	f.addUsage(time.Hour, 1795)

	var batches errgroup.Group
	for range 4 {
		batches.Go(func() error {
			_, err := f.service.CheckPages(t.Context(), accessToken, target, 0)
			return err
		})
	}

	require.NoError(t, batches.Wait())
	assert.Equal(t, 5, f.google.CountCalls(googletest.InspectionRoute))
}

func TestBatchPausesAtThePerMinuteLimit(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 10)
	f.addUsage(59*time.Second, 538)

	result := f.checkPages(target, 0)

	assert.Equal(t, 2, result.CheckedCount)
	assert.Equal(t, 5*time.Second, result.RetryAfter)
	assert.False(t, result.IsLimitReached)
}

func TestGooglesRefusalEndsTheCheckAndKeepsTheOtherResults(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 2)
	f.failInspection("/1", http.StatusTooManyRequests)

	result := f.checkPages(target, 0)

	assert.True(t, result.IsLimitReached)
	assert.Equal(t, sitemap.Counts{"indexed": 1, "unchecked": 1}, result.Coverage.Counts)
}
