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

// interruptCount stops a count of two pages after it has stored the first.
func (f *fixture) interruptCount() {
	ctx, cancel := context.WithCancel(f.t.Context())
	f.serveIndex(buildPaths("/child-", 10)...)
	f.servePages("/child-0", "/a")
	f.google.Handle("GET /child-9", func(http.ResponseWriter, *http.Request) { cancel() })
	f.getCoverage(target)
	require.ErrorIs(f.t, f.counter.CountSitemap(ctx, f.queuedIDs[0], false), context.Canceled)
	f.servePages("/child-9", "/b")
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

func TestInterruptedCountStartsOverWhenItsJobIsRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.interruptCount()

	f.runJobs()

	assert.Equal(t, sitemap.Counts{"unchecked": 2}, f.getCoverage(target).Counts)
}

func TestCountOfACrashedReplicaIsReplacedAfterTwoMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.interruptCount()
	f.queuedIDs = nil

	f.advanceClock(2 * time.Minute)

	assert.Equal(t, sitemap.Counts{"unchecked": 2}, f.countSitemap(target).Counts)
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
