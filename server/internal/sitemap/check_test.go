package sitemap_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/sitemap"
)

// newCountedFixture has counted the unchecked pages /0, /1 and so on.
func newCountedFixture(t *testing.T, pageCount int) *fixture {
	f := newFixture(t, buildPaths("/", pageCount)...)
	f.countSitemap(target)
	return f
}

func TestBatchesOf60CheckEveryPageOnce(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 70)
	f.setUnindexedPages(map[string]string{"/3": crawledReason, "/68": redirectReason})

	for _, expected := range []int{60, 10, 0} {
		assert.Equal(t, expected, f.checkPages(target, 0).CheckedCount)
	}
	assert.Equal(t, sitemap.Counts{"indexed": 68, "not_indexed": 2}, f.getCoverage(target).Counts)
}

func TestBatchRunsItsInspectionsInParallel(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 10)
	var barrier sync.WaitGroup
	barrier.Add(10)
	f.handleInspections(func(string) (int, string) {
		barrier.Done()
		barrier.Wait()
		return http.StatusOK, indexedReply
	})

	assert.Equal(t, 10, f.checkPages(target, 0).CheckedCount)
}

func TestBatchInspectsAtMostMaxCountPages(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 10)

	f.checkPages(target, 3)

	assert.Equal(t, 3, f.google.CountCalls(googletest.InspectionRoute))
}

func TestBatchTakesUncheckedPagesAndThenTheOldestUnindexed(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 3)
	f.setUnindexedPages(map[string]string{"/0": crawledReason, "/1": crawledReason})
	for _, pagePath := range []string{"/1", "/0"} {
		f.inspectPage(pagePath)
		f.advanceClock(day)
	}
	f.setUnindexedPages(nil)

	result := f.checkPages(target, 2)

	assert.Equal(t, []string{"/1", "/2"}, getPagePaths(f.listPages(target, sitemap.PageQuery{State: "indexed"})))
	assert.Equal(t, 1, result.Coverage.RecheckCount)
}

func TestBatchSavesItsResultsAfterTheCallerDisconnects(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 2)
	ctx, disconnect := context.WithCancel(t.Context())
	f.handleInspections(func(string) (int, string) {
		disconnect()
		return http.StatusOK, indexedReply
	})

	_, err := f.service.CheckPages(ctx, accessToken, target, 0)

	require.NoError(t, err)
	assert.Equal(t, sitemap.Counts{"indexed": 2}, f.getCoverage(target).Counts)
}

func TestPageThatFailsStaysUncheckedAndUsesNoAllowance(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 3)
	f.failInspection("/1", http.StatusInternalServerError)

	result := f.checkPages(target, 0)

	assert.Equal(t, 1, result.FailedCount)
	assert.Equal(t, sitemap.Counts{"indexed": 2, "unchecked": 1}, result.Coverage.Counts)
	assert.Equal(t, 1798, result.Coverage.Usage.GetDailyAllowance())
}

func TestPageThatAlwaysFailsDoesNotBlockTheOthers(t *testing.T) {
	t.Parallel()
	f := newCountedFixture(t, 2)
	f.failInspection("/0", http.StatusForbidden)
	_, err := f.service.CheckPages(t.Context(), accessToken, target, 1)
	require.Equal(t, domain.CodePermissionDenied, domain.CodeOf(err))

	assert.Equal(t, 1, f.checkPages(target, 1).CheckedCount)
}
