package performance

import (
	"cmp"
	"slices"
	"strings"

	"rankline/server/internal/domain"
)

// pageSelector finds one page of a sorted list without sorting the whole list:
// it keeps only the rows that can still be among the first offset + rowLimit.
type pageSelector struct {
	offset   int
	endIndex int
	// rowCount counts all added rows, including the discarded ones.
	rowCount   int
	candidates []candidate
	// isTrimmed is true once the first endIndex candidates are in order.
	isTrimmed bool
}

// candidate points to its row, so that sorting moves no rows.
type candidate struct {
	sortKey float64
	row     *domain.Row
}

// newPageSelector requires a rowLimit of at least 1.
func newPageSelector(offset, rowLimit int) *pageSelector {
	return &pageSelector{offset: offset, endIndex: offset + rowLimit}
}

// selectPage returns one page of rows in the order of sort.
func selectPage(rows []domain.Row, sort Sort, offset, rowLimit int) (page []domain.Row, hasMore bool) {
	selector := newPageSelector(offset, rowLimit)
	for index := range rows {
		selector.addRow(&rows[index], sort.getSortKey(rows[index].Metrics))
	}
	return selector.getPage()
}

func (s *pageSelector) addRow(row *domain.Row, sortKey float64) {
	s.rowCount++
	added := candidate{sortKey: sortKey, row: row}
	if s.isTrimmed && compareCandidates(added, s.candidates[s.endIndex-1]) > 0 {
		return
	}
	s.candidates = append(s.candidates, added)
	if len(s.candidates)/2 >= s.endIndex {
		s.candidates, s.isTrimmed = s.sortCandidates(), true
	}
}

func (s *pageSelector) getPage() (page []domain.Row, hasMore bool) {
	selected := s.sortCandidates()
	selected = selected[min(s.offset, len(selected)):]
	page = make([]domain.Row, len(selected))
	for index, candidate := range selected {
		page[index] = *candidate.row
	}
	return page, s.rowCount > s.endIndex
}

// sortCandidates returns the first endIndex candidates, in order.
func (s *pageSelector) sortCandidates() []candidate {
	slices.SortFunc(s.candidates, compareCandidates)
	return s.candidates[:min(s.endIndex, len(s.candidates))]
}

// compareCandidates orders by ascending sortKey, then by most clicks, most
// impressions and the row's key.
func compareCandidates(a, b candidate) int {
	if a.sortKey != b.sortKey {
		return cmp.Compare(a.sortKey, b.sortKey)
	}
	if order := cmp.Or(b.row.Clicks-a.row.Clicks, b.row.Impressions-a.row.Impressions); order != 0 {
		return order
	}
	return slices.CompareFunc(a.row.Key[:], b.row.Key[:], strings.Compare)
}
