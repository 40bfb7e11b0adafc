package performance

import "rankline/server/internal/domain"

// Request selects one page of a list.
type Request struct {
	Query domain.ReportQuery
	// ComparePeriod is nil for no comparison.
	ComparePeriod *domain.Period
	// TopRowCount, unless 0, cuts the report to its top rows before Search and Sort.
	TopRowCount int
	Search      Search
	Sort        Sort
	Offset      int
	RowLimit    int
	// IsRefresh discards the cached rows first.
	IsRefresh bool
}

// Row is a row of the requested period.
type Row struct {
	domain.Row
	// Comparison is nil if it was not requested or is unknown.
	Comparison *domain.Metrics
}

// Totals sums a report's rows, which leave out the queries that Google hides.
type Totals struct {
	RowCount    int
	Clicks      int
	Impressions int
}

// Page is one page of a list.
type Page struct {
	Rows        []Row
	HasMore     bool
	IsTruncated bool
	// MatchCount and Totals are nil if the page needed only the report's top rows.
	MatchCount *int
	Totals     *Totals

	// LatestFinalDate and ComparisonRows are set only for a report by date.
	LatestFinalDate domain.Date
	ComparisonRows  []domain.Row
}

func (r Request) buildComparisonQuery() domain.ReportQuery {
	query := r.Query
	query.Period = *r.ComparePeriod
	return query
}

// countNeededRows returns how many of the report's top rows determine the page.
func (r Request) countNeededRows() int {
	if r.TopRowCount > 0 {
		return r.TopRowCount
	}
	if r.Sort.isDefaultOrder() && r.Search.Expression == "" {
		return r.Offset + r.RowLimit
	}
	return maxRowCount
}

func slicePage[T any](items []T, request Request) (page []T, hasMore bool) {
	start := min(request.Offset, len(items))
	end := min(start+request.RowLimit, len(items))
	return items[start:end], end < len(items)
}
