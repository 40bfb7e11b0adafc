package sitemap_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/sitemap"
)

// newInspectedFixture has a sitemap whose only page, /a, passed a batch check.
func newInspectedFixture(t *testing.T) *fixture {
	f := newFixture(t, "/a")
	f.countSitemap(target)
	f.checkPages(target, 0)
	return f
}

func (f *fixture) findStoredInspection(site sitemap.Site, pagePath string) *sitemap.Inspection {
	f.t.Helper()
	inspection, err := f.service.FindStoredInspection(f.t.Context(), site, origin+pagePath)
	require.NoError(f.t, err)
	return inspection
}

func TestStoredInspectionIsTheLatestInAnySpelling(t *testing.T) {
	t.Parallel()
	f := newInspectedFixture(t)
	f.setUnindexedPages(map[string]string{"/a": redirectReason})
	f.inspectPage("/a")

	assert.Equal(t, redirectReason, f.findStoredInspection(site, "/%61#top").CoverageState)
}

func TestStoredInspectionIsKeptForADay(t *testing.T) {
	t.Parallel()
	f := newInspectedFixture(t)
	f.advanceClock(day - time.Second)

	require.NoError(t, f.service.ClearExpiredResults(t.Context()))

	assert.NotNil(t, f.findStoredInspection(site, "/a"))
}

func TestDayOldInspectionIsNotReturned(t *testing.T) {
	t.Parallel()
	f := newInspectedFixture(t)

	f.advanceClock(day)

	assert.Nil(t, f.findStoredInspection(site, "/a"))
}

func TestStoredInspectionStaysWithItsAccount(t *testing.T) {
	t.Parallel()

	assert.Nil(t, newInspectedFixture(t).findStoredInspection(getAccountTarget("ben").Site, "/a"))
}

func TestExpiredInspectionLosesItsURLsAndRemainsEvidence(t *testing.T) {
	t.Parallel()
	f := newInspectedFixture(t)
	f.advanceClock(day)

	require.NoError(t, f.service.ClearExpiredResults(t.Context()))

	assert.NotContains(t, fmt.Sprint(postgrestest.DumpTables(t, f.database)["page_inspections"]), origin)
	assert.Equal(t, sitemap.Counts{"indexed": 1}, f.countSitemap(target).Counts)
}
