package sitemap_test

import (
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

type failingDownloader struct{}

func (failingDownloader) Download(context.Context, string) (io.ReadCloser, error) {
	return nil, assert.AnError
}

func TestRefreshReplacesThePages(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a", "/b")
	f.countSitemap(target)
	f.servePages("/sitemap.xml", "/b", "/c")

	f.countSitemap(target)

	assert.Equal(t, []string{"/b", "/c"}, getPagePaths(f.listPages(target, sitemap.PageQuery{State: "unchecked"})))
}

func TestFailedDownloadKeepsThePreviousResultWithItsDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.advanceClock(day)
	f.serveFile("/sitemap.xml", http.StatusServiceUnavailable, "")

	coverage := f.countSitemap(target)

	assert.Equal(t, sitemap.StatusFailed, coverage.Status)
	assert.Equal(t, sitemapfile.Failure{Reason: "http_error", HTTPStatus: 503}, coverage.Failure)
	assert.Equal(t, sitemap.Counts{"unchecked": 1}, coverage.Counts)
	assert.Equal(t, startTime, coverage.CountedAt.UTC())
}

func TestFailedCountIsRetriedAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.serveFile("/sitemap.xml", http.StatusOK, "<html>")
	require.Equal(t, sitemap.StatusFailed, f.countSitemap(target).Status)

	f.advanceClock(15 * time.Minute)

	assert.Equal(t, sitemap.StatusPending, f.getCoverage(target).Status)
}

func TestEntriesThatAreInvalidOrOutsideThePropertyAreSkipped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.serveFile("/sitemap.xml", http.StatusOK, "https://example.com/a\n/relative\nhttps://other.test/a")

	coverage := f.countSitemap(target)

	assert.Equal(t, sitemap.Counts{"unchecked": 1}, coverage.Counts)
	assert.Equal(t, 2, coverage.SkippedCount)
}

func TestSitemapWithEveryPageOutsideThePropertyFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.serveFile("/sitemap.xml", http.StatusOK, "https://other.test/a")

	assert.Equal(t, sitemapfile.ReasonOutsideProperty, f.countSitemap(target).Failure.Reason)
}

func TestServerFaultOnTheLastAttemptFailsTheCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.counter.Downloader = failingDownloader{}
	f.getCoverage(target)

	err := f.counter.CountSitemap(t.Context(), f.queuedIDs[0], true)

	assert.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, sitemapfile.ReasonInternal, f.getCoverage(target).Failure.Reason)
}

func TestAccountRemovedDuringACountKeepsNoPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.google.Handle("GET /sitemap.xml", func(w http.ResponseWriter, _ *http.Request) {
		f.executeSQL("DELETE FROM accounts")
		_, _ = io.WriteString(w, origin+"/a")
	})
	f.getCoverage(target)

	f.runJobs()

	assert.Empty(t, postgrestest.DumpTables(t, f.database)["sitemap_pages"])
}

func TestPagesKeepTheirOrderAcrossChunks(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildPaths("/", 5002)...)
	f.countSitemap(target)

	list := f.listPages(target, sitemap.PageQuery{State: "unchecked", Cursor: 4999})

	assert.Equal(t, []string{"/4999", "/5000", "/5001"}, getPagePaths(list))
}
