package sitemap_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

// newIndexFixture serves an index of two children that share one page.
func newIndexFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.serveIndex("/posts.xml", "/tags.xml.gz")
	f.servePages("/posts.xml", "/post", "/shared")
	f.servePages("/tags.xml.gz", "/shared", "/tag")
	return f
}

func TestChildListedTwiceIsReadOnce(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	f.serveIndex("/posts.xml", "/posts.xml")

	assert.Len(t, f.countSitemap(target).Children, 1)
	assert.Equal(t, 1, f.google.CountCalls("GET /posts.xml"))
}

func TestMissingChildIsNamedAndTheOthersAreKept(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	f.serveIndex("/missing.xml", "/tags.xml.gz")

	coverage := f.countSitemap(target)

	failure := sitemapfile.Failure{Reason: "http_error", HTTPStatus: 404}
	assert.Contains(t, coverage.Children, sitemap.Child{Path: origin + "/missing.xml", Failure: failure, Counts: sitemap.Counts{}})
	assert.Equal(t, sitemap.Counts{"unchecked": 2}, coverage.Counts)
}

func TestIndexWithoutAReadableChildFailsInsteadOfCountingZero(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.serveIndex("/sitemap.xml")

	coverage := f.countSitemap(target)

	assert.Equal(t, sitemapfile.ReasonNestedIndex, coverage.Failure.Reason)
	assert.Zero(t, coverage.CountedAt)
}

func TestIndexWithoutChildrenCountsZero(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.serveIndex()

	coverage := f.countSitemap(target)

	assert.Equal(t, sitemap.StatusReady, coverage.Status)
	assert.Empty(t, coverage.Counts)
}

func TestSharedPageCountsOnceInTheIndexAndOnceInEachChild(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	f.countSitemap(target)
	f.inspectPage("/shared")

	coverage := f.getCoverage(target)

	assert.Equal(t, sitemap.Counts{"indexed": 1, "unchecked": 2}, coverage.Counts)
	require.Len(t, coverage.Children, 2)
	assert.Equal(t, sitemap.Counts{"indexed": 1, "unchecked": 1}, coverage.Children[0].Counts)
	assert.Equal(t, sitemap.Counts{"indexed": 1, "unchecked": 1}, coverage.Children[1].Counts)
}

func TestSharedPageIsListedOnceInTheIndexAndInALaterChild(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	f.countSitemap(target)
	query := sitemap.PageQuery{State: "unchecked"}

	assert.Equal(t, []string{"/post", "/shared", "/tag"}, getPagePaths(f.listPages(target, query)))
	assert.Equal(t, []string{"/shared", "/tag"}, getPagePaths(f.listPages(getChildTarget("/tags.xml.gz"), query)))
}

func TestChildThatKeepsFailingKeepsItsPagesWithTheirDate(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	f.countSitemap(target)
	f.serveFile("/tags.xml.gz", http.StatusBadGateway, "")
	for range 2 {
		f.advanceClock(day)
		f.countSitemap(target)
	}

	child := f.getCoverage(getChildTarget("/tags.xml.gz"))

	assert.Equal(t, sitemap.StatusFailed, child.Status)
	assert.Equal(t, sitemap.Counts{"unchecked": 2}, child.Counts)
	assert.Equal(t, startTime, child.CountedAt.UTC())
}

func TestCheckOfAChildInspectsOnlyItsPages(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	f.countSitemap(target)

	f.checkPages(getChildTarget("/tags.xml.gz"), 0)

	assert.Equal(t, []string{"/post"}, getPagePaths(f.listPages(target, sitemap.PageQuery{State: "unchecked"})))
}

func TestIndexForWhichGoogleReportsOverAMillionURLsIsRefusedWithoutAJob(t *testing.T) {
	t.Parallel()
	f := newIndexFixture(t)
	list := `{"sitemap":[{"path":"` + target.Path + `","contents":[{"type":"web","submitted":"1000001"}]}]}`
	f.google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, list))

	coverage := f.getCoverage(target)

	assert.Equal(t, sitemapfile.ReasonIndexTooLarge, coverage.Failure.Reason)
	assert.Empty(t, f.queuedIDs)
}

// Storing is the slow step, so an index past the URL limit must fail before it.
func TestNoPageIsStoredBeforeTheLastChildIsRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.serveIndex(buildPaths("/child-", 10)...)
	f.servePages("/child-0", "/a")
	storedPageCounts := make(chan int, 1)
	f.google.Handle("GET /child-9", func(http.ResponseWriter, *http.Request) {
		storedPageCounts <- len(postgrestest.DumpTables(t, f.database)["sitemap_pages"])
	})

	f.countSitemap(target)

	assert.Zero(t, <-storedPageCounts)
}

func TestChildrenKeepTheirOrderAcrossDownloadBatches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	childPaths := buildPaths("/", 5)
	f.serveIndex(childPaths...)
	for _, childPath := range childPaths {
		f.servePages(childPath, childPath+"/a")
	}

	f.countSitemap(target)

	list := f.listPages(target, sitemap.PageQuery{State: "unchecked"})
	assert.Equal(t, []string{"/0/a", "/1/a", "/2/a", "/3/a", "/4/a"}, getPagePaths(list))
}
