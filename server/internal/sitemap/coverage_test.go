package sitemap_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/sitemap"
)

func TestSitemapThatGoogleDoesNotListIsNotCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.setListedSitemaps("/other.xml")

	_, err := f.service.GetCoverage(t.Context(), accessToken, target, false)

	assert.Equal(t, domain.CodeNotFound, domain.CodeOf(err))
	assert.Empty(t, f.queuedIDs)
}

func TestForcedRefreshJoinsAPendingCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.getCoverage(target)

	_, err := f.service.GetCoverage(t.Context(), accessToken, target, true)

	require.NoError(t, err)
	assert.Len(t, f.queuedIDs, 1)
}

func TestCountYoungerThanADayNeedsNoCallToGoogle(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.advanceClock(day - time.Second)

	assert.Equal(t, sitemap.StatusReady, f.getCoverage(target).Status)
	assert.Equal(t, 1, f.google.CountCalls(googletest.SitemapsRoute))
}

func TestDayOldCountStaysVisibleWhileItRefreshes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.advanceClock(day)

	coverage := f.getCoverage(target)

	assert.Equal(t, sitemap.StatusPending, coverage.Status)
	assert.Equal(t, sitemap.Counts{"unchecked": 1}, coverage.Counts)
}

func TestDayOldCountStaysVisibleWhileGoogleIsOutOfQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.setImpressions("2026-10-20", "/a")
	f.countSitemap(target)
	f.advanceClock(day)
	f.google.Handle(googletest.SearchAnalyticsRoute, googletest.ReplyJSON(http.StatusTooManyRequests, "{}"))

	assert.Equal(t, sitemap.Counts{"indexed": 1}, f.getCoverage(target).Counts)
	assert.Empty(t, f.queuedIDs)
}

func TestSitemapsOfOnePropertyShareOneReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.setListedSitemaps("/sitemap.xml", "/news.xml")

	f.getCoverage(target)
	f.getCoverage(sitemap.Target{Site: site, Path: origin + "/news.xml"})

	assert.Equal(t, 1, f.google.CountCalls(googletest.SearchAnalyticsRoute))
}

func TestResubmittedSitemapIsCountedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.google.Handle(googletest.SubmitSitemapRoute, googletest.ReplyJSON(http.StatusNoContent, ""))

	require.NoError(t, f.service.SubmitSitemap(t.Context(), accessToken, target))

	assert.Equal(t, sitemap.StatusPending, f.getCoverage(target).Status)
}

func TestDeletedSitemapLeavesNoPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.google.Handle(googletest.DeleteSitemapRoute, googletest.ReplyJSON(http.StatusNoContent, ""))

	require.NoError(t, f.service.DeleteSitemap(t.Context(), accessToken, target))

	assert.Empty(t, postgrestest.DumpTables(t, f.database)["sitemap_pages"])
}

func TestSitemapDeletedElsewhereLosesItsPagesAtTheNextRefresh(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.setListedSitemaps("/news.xml")

	f.getCoverage(sitemap.Target{Site: site, Path: origin + "/news.xml"})

	assert.Empty(t, postgrestest.DumpTables(t, f.database)["sitemap_pages"])
}
