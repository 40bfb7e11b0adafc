package sitemap_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap"
)

func TestPagesWithImpressionsAreIndexedAndTheRestUnchecked(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a", "/b", "/c")
	f.setImpressions("2026-10-20", "/a", "/not-in-the-sitemap")

	assert.Equal(t, sitemap.Counts{"indexed": 1, "unchecked": 2}, f.countSitemap(target).Counts)
}

func TestImpressionsStopCountingAfter28Days(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.setImpressions("2026-10-04", "/a")
	assert.Equal(t, sitemap.Counts{"indexed": 1}, f.countSitemap(target).Counts)

	f.advanceClock(day)

	assert.Equal(t, sitemap.Counts{"unchecked": 1}, f.countSitemap(target).Counts)
}

func TestEvidenceMatchesAPageInAnySpelling(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/café", "/%7eana")
	f.setImpressions("2026-10-20", "/caf%C3%A9#menu")
	f.inspectPage(":443/~ana")

	assert.Equal(t, sitemap.Counts{"indexed": 2}, f.countSitemap(target).Counts)
}

func TestNewestEvidenceWinsForAPageInspectedAsUnindexedOnNovember1(t *testing.T) {
	t.Parallel()
	for impressionDate, expected := range map[string]sitemap.Counts{
		"2026-10-30": {"not_indexed": 1},
		"2026-11-01": {"not_indexed": 1},
		"2026-11-05": {"indexed": 1},
	} {
		t.Run(impressionDate, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, "/a")
			f.setUnindexedPages(map[string]string{"/a": crawledReason})
			f.inspectPage("/a")
			f.advanceClock(7 * day)
			f.setImpressions(impressionDate, "/a")

			assert.Equal(t, expected, f.countSitemap(target).Counts)
		})
	}
}

func TestInspectionUpdatesEverySitemapThatListsThePage(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a", "/b")
	news := sitemap.Target{Site: site, Path: origin + "/news.xml"}
	f.servePages("/news.xml", "/a")
	f.setListedSitemaps("/sitemap.xml", "/news.xml")
	f.countSitemap(target)
	f.countSitemap(news)

	f.inspectPage("/a")

	assert.Equal(t, sitemap.Counts{"indexed": 1, "unchecked": 1}, f.getCoverage(target).Counts)
	assert.Equal(t, sitemap.Counts{"indexed": 1}, f.getCoverage(news).Counts)
}

func TestInspectionDuringACountReachesItsResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.observeStoredPages(func() { f.inspectPage("/a") })

	assert.Equal(t, sitemap.Counts{"indexed": 1}, f.countSitemap(target).Counts)
}

func TestFailedInspectionIsNoEvidence(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.failInspection("/a", http.StatusInternalServerError)

	_, err := f.service.InspectURL(t.Context(), accessToken, site, origin+"/a")

	assert.Equal(t, domain.CodeGoogleUnavailable, domain.CodeOf(err))
	assert.Equal(t, sitemap.Counts{"unchecked": 1}, f.getCoverage(target).Counts)
}

func TestEvidenceStaysWithItsAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "/a", "/b")
	f.inspectPage("/a")
	f.countSitemap(getAccountTarget("ben"))
	f.inspectPage("/b")

	assert.Equal(t, sitemap.Counts{"unchecked": 2}, f.getCoverage(getAccountTarget("ben")).Counts)
}
