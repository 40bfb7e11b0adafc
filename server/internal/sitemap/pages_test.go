package sitemap_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap"
)

func newCheckedFixture(t *testing.T) *fixture {
	f := newFixture(t, "/indexed", "/crawled", "/moved-1", "/moved-2")
	f.setUnindexedPages(map[string]string{"/crawled": crawledReason, "/moved-1": redirectReason, "/moved-2": redirectReason})
	f.countSitemap(target)
	f.checkPages(target, 0)
	return f
}

func TestUnindexedPagesAreGroupedByReasonLargestFirst(t *testing.T) {
	t.Parallel()
	f := newCheckedFixture(t)

	expected := []sitemap.Reason{{CoverageState: redirectReason, PageCount: 2}, {CoverageState: crawledReason, PageCount: 1}}
	assert.Equal(t, expected, f.getCoverage(target).Reasons)
}

func TestPagesAreFilteredByReason(t *testing.T) {
	t.Parallel()
	f := newCheckedFixture(t)

	list := f.listPages(target, sitemap.PageQuery{State: "not_indexed", CoverageState: redirectReason})

	assert.Equal(t, []string{"/moved-1", "/moved-2"}, getPagePaths(list))
}

func TestCursorSkipsNoPageWhenAnEarlierOneChangesState(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/d", "/c", "/b", "/a")
	f.countSitemap(target)
	first := f.listPages(target, sitemap.PageQuery{State: "unchecked", RowLimit: 2})
	f.inspectPage("/d")

	second := f.listPages(target, sitemap.PageQuery{State: "unchecked", RowLimit: 2, Cursor: first.NextCursor})

	assert.Equal(t, []string{"/b", "/a"}, getPagePaths(second))
	assert.Zero(t, second.NextCursor)
}

func TestSearchMatchesLiteralTextInAnyCaseOrEncoding(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/Caf%C3%A9", "/50%", "/a_b", "/axb")
	f.countSitemap(target)

	for search, expected := range map[string]string{" CAFÉ": "/Caf%C3%A9", "%c3%a9": "/Caf%C3%A9", "%": "/50%", "a_b": "/a_b"} {
		list := f.listPages(target, sitemap.PageQuery{State: "unchecked", Search: search})

		assert.Equal(t, []string{expected}, getPagePaths(list), search)
	}
}

func TestAnotherAccountCannotListThePages(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)

	_, err := f.service.ListPages(t.Context(), getAccountTarget("ben"), sitemap.PageQuery{State: "unchecked"})

	assert.Equal(t, domain.CodeNotFound, domain.CodeOf(err))
}
