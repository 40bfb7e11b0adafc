package performance

import "rankline/server/internal/domain"

// rowOverheadBytes covers a row and its index entry, without the key's text.
const rowOverheadBytes = 80

// rowSet is a cached report. Requests share it, so it never changes.
type rowSet struct {
	// rows is in Google's order.
	rows        []domain.Row
	index       *rowIndex
	isTruncated bool
}

func newRowSet(report Report) *rowSet {
	return &rowSet{rows: report.Rows, index: report.index, isTruncated: report.IsTruncated}
}

// findMetrics returns zeros for an absent key, or nil if the key may be among
// the rows that were not read.
func (s *rowSet) findMetrics(key domain.RowKey) *domain.Metrics {
	if row := s.index.findRow(key); row != nil {
		return &row.Metrics
	}
	if s.isTruncated {
		return nil
	}
	return &domain.Metrics{}
}

// hasTopRows reports whether no unread row can be among the first rowCount.
// An unread row has at most the clicks of the last row, but any impressions.
func (s *rowSet) hasTopRows(rowCount int) bool {
	return !s.isTruncated || rowCount < len(s.rows) && s.rows[rowCount-1].Clicks > s.rows[len(s.rows)-1].Clicks
}

func (s *rowSet) sumRows() Totals {
	totals := Totals{RowCount: len(s.rows)}
	for _, row := range s.rows {
		totals.Clicks += row.Clicks
		totals.Impressions += row.Impressions
	}
	return totals
}

func (s *rowSet) estimateBytes() int {
	byteCount := rowOverheadBytes * len(s.rows)
	for _, row := range s.rows {
		byteCount += len(row.Key[0]) + len(row.Key[1])
	}
	return byteCount
}
