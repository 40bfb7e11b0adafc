package performance

import (
	"cmp"
	"slices"
	"sync"

	"rankline/server/internal/domain"
)

// rowOverheadBytes covers a row and its index entry, without the key's text.
const rowOverheadBytes = 140

// rowSet is a report in the default order. Requests share it, so it never changes.
type rowSet struct {
	rows        []domain.Row
	isTruncated bool
	// getIndex builds the index on first use, since only comparisons need it.
	getIndex func() map[domain.RowKey]*domain.Metrics
}

func newRowSet(report Report) *rowSet {
	rows := report.Rows
	slices.SortFunc(rows, compareByClicks)
	return &rowSet{
		rows:        rows,
		isTruncated: report.IsTruncated,
		getIndex: sync.OnceValue(func() map[domain.RowKey]*domain.Metrics {
			metricsByKey := make(map[domain.RowKey]*domain.Metrics, len(rows))
			for index := range rows {
				metricsByKey[rows[index].Key] = &rows[index].Metrics
			}
			return metricsByKey
		}),
	}
}

// compareByClicks is the default order: clicks, then impressions, then the key.
func compareByClicks(a, b domain.Row) int {
	if order := cmp.Or(b.Clicks-a.Clicks, b.Impressions-a.Impressions); order != 0 {
		return order
	}
	return slices.Compare(a.Key[:], b.Key[:])
}

// findMetrics returns zeros for an absent key, or nil if the key may be among
// the rows that were not read.
func (s *rowSet) findMetrics(key domain.RowKey) *domain.Metrics {
	if metrics, isFound := s.getIndex()[key]; isFound || s.isTruncated {
		return metrics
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
