package performance

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"github.com/maypok86/otter/v2"

	"rankline/server/internal/domain"
)

const (
	maxRecordedSizeCount = 50_000
	recordedSizeLifetime = 48 * time.Hour
	// growthAllowance covers the usual difference between two periods.
	growthAllowance = 1.15
)

type reportSize struct {
	rowCount int
	dayCount int
}

// pageEstimator predicts a report's page count from the last report of the same
// property and dimensions, so that all pages are requested in one round trip.
type pageEstimator struct {
	sizes *otter.Cache[string, reportSize]
}

func newPageEstimator() *pageEstimator {
	return &pageEstimator{sizes: otter.Must(&otter.Options[string, reportSize]{
		MaximumSize:      maxRecordedSizeCount,
		ExpiryCalculator: otter.ExpiryWriting[string, reportSize](recordedSizeLifetime),
	})}
}

// estimatePageCount returns 1 for a property of unknown size, since most lists fit
// on one page and an empty page also costs quota.
func (e *pageEstimator) estimatePageCount(query domain.ReportQuery) int {
	size, isKnown := e.sizes.GetIfPresent(buildSizeKey(query))
	if !isKnown {
		// The Dashboard has usually read the top queries, and many queries suggest many pages.
		queryList := query
		queryList.Dimensions = []domain.Dimension{domain.DimensionQuery}
		size, isKnown = e.sizes.GetIfPresent(buildSizeKey(queryList))
	}
	if !isKnown || !isUnboundedList(query) {
		return 1
	}
	lengthRatio := max(1, float64(query.Period.CountDays())/float64(size.dayCount))
	expectedRowCount := int(float64(size.rowCount) * lengthRatio * growthAllowance)
	return min(maxPageCount, expectedRowCount/domain.MaxPageSize+1)
}

func (e *pageEstimator) recordReport(query domain.ReportQuery, report Report) {
	if !isUnboundedList(query) {
		return
	}
	size := reportSize{rowCount: len(report.Rows), dayCount: query.Period.CountDays()}
	if report.IsTruncated {
		size.rowCount = maxRowCount
	}
	e.sizes.Set(buildSizeKey(query), size)
}

// isUnboundedList reports whether query lists all of a property's queries or pages.
func isUnboundedList(query domain.ReportQuery) bool {
	return len(query.Filters) == 0 &&
		(slices.Contains(query.Dimensions, domain.DimensionQuery) || slices.Contains(query.Dimensions, domain.DimensionPage))
}

// buildSizeKey returns a hash, because a size outlives the removal of its account.
func buildSizeKey(query domain.ReportQuery) string {
	hash := sha256.Sum256(fmt.Appendf(nil, "%q %q %q", query.SiteURL, query.SearchType, query.Dimensions))
	return string(hash[:])
}
