package performance

import (
	"cmp"
	"slices"
	"sync"

	"rankline/server/internal/domain"
)

// rowOverheadBytes covers a row in both orders and its index entry, without the
// key's text.
const rowOverheadBytes = 165

// rowSet is a cached report. Requests share it, so it never changes.
type rowSet struct {
	// rows is in Google's order.
	rows        []domain.Row
	indexByKey  map[string]int
	isTruncated bool
	// getSortedRows sorts by compareByClicks on first use. Comparisons, movers
	// and quick wins do without it.
	getSortedRows func() []domain.Row
}

func newRowSet(report Report) *rowSet {
	return &rowSet{
		rows:        report.Rows,
		indexByKey:  report.indexByKey,
		isTruncated: report.IsTruncated,
		getSortedRows: sync.OnceValue(func() []domain.Row {
			rows := slices.Clone(report.Rows)
			slices.SortFunc(rows, compareByClicks)
			return rows
		}),
	}
}

// joinKey returns key as one string, for which Go's maps are fastest.
func joinKey(key domain.RowKey) string {
	if key[1] == "" {
		return key[0]
	}
	return key[0] + "\x00" + key[1]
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
	if index, isFound := s.indexByKey[joinKey(key)]; isFound {
		return &s.rows[index].Metrics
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
