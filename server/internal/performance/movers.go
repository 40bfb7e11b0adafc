package performance

import (
	"context"
	"math"
	"slices"

	"rankline/server/internal/domain"
)

const (
	minPositionChange   = 3
	minMoverImpressions = 10
	// positionTolerance absorbs rounding: 4.1 - 1.1 is just under 3 in floating point.
	positionTolerance = 1e-9
)

// Presence marks a row that exists in only one of the two periods.
type Presence string

const (
	PresenceNew  Presence = "new"
	PresenceLost Presence = "lost"
)

// Mover is a row that changed between the periods.
type Mover struct {
	Row
	// Change is the positions or clicks gained, and is negative for a loss.
	Change float64
}

// Movers holds the same page of both lists, by default the largest change first.
type Movers struct {
	Risers      []Mover
	Fallers     []Mover
	RiserCount  int
	FallerCount int
	HasMore     bool
	IsTruncated bool
}

// changeMeasure returns the gain from previous to current, or 0 for no mover.
type changeMeasure func(current, previous domain.Metrics) float64

// GetPresence returns "" for a row that exists in both periods.
func (m Mover) GetPresence() Presence {
	switch {
	case m.Comparison.Impressions == 0:
		return PresenceNew
	case m.Impressions == 0:
		return PresenceLost
	default:
		return ""
	}
}

// FindMovers lists the rows whose metric, MetricPosition or MetricClicks,
// changed. request.ComparePeriod must be set.
func (s *Service) FindMovers(ctx context.Context, caller domain.Caller, request Request, metric Metric) (Movers, error) {
	matchKey, err := s.prepareRequest(caller, request)
	if err != nil {
		return Movers{}, err
	}
	periods, err := s.loadPeriods(ctx, caller, request, maxRowCount)
	if err != nil {
		return Movers{}, err
	}
	rows, measureChange := periods.current.rows, changeMeasure(measurePositionChange)
	if metric == MetricClicks {
		rows, measureChange = listRowsWithClicks(periods), newClickMeasure(request.Query.Period, *request.ComparePeriod)
	}
	if rows, err = searchRows(ctx, rows, matchKey); err != nil {
		return Movers{}, err
	}
	risers, fallers := splitMovers(rows, periods.comparison, measureChange, request)
	riserPage, hasMoreRisers := risers.getPage()
	fallerPage, hasMoreFallers := fallers.getPage()
	return Movers{
		Risers:      attachChanges(riserPage, periods.comparison, measureChange),
		Fallers:     attachChanges(fallerPage, periods.comparison, measureChange),
		RiserCount:  risers.rowCount,
		FallerCount: fallers.rowCount,
		HasMore:     hasMoreRisers || hasMoreFallers,
		IsTruncated: periods.current.isTruncated || periods.comparison.isTruncated,
	}, nil
}

func measurePositionChange(current, previous domain.Metrics) float64 {
	change := previous.Position - current.Position
	if min(current.Impressions, previous.Impressions) < minMoverImpressions || math.Abs(change) < minPositionChange-positionTolerance {
		return 0
	}
	return change
}

// newClickMeasure scales the earlier clicks to the length of period, so that
// periods of unequal length compare their daily averages.
func newClickMeasure(period, comparePeriod domain.Period) changeMeasure {
	lengthRatio := float64(period.CountDays()) / float64(comparePeriod.CountDays())
	return func(current, previous domain.Metrics) float64 {
		return math.Round(float64(current.Clicks) - float64(previous.Clicks)*lengthRatio)
	}
}

// listRowsWithClicks returns the current row of each key that has clicks in either
// period. An absent key gets a zero row, unless the current period is truncated.
func listRowsWithClicks(periods periodRows) []domain.Row {
	rows := slices.DeleteFunc(slices.Clone(periods.current.rows), func(row domain.Row) bool { return row.Clicks == 0 })
	for _, previous := range periods.comparison.rows {
		if previous.Clicks == 0 {
			continue
		}
		if current := periods.current.findMetrics(previous.Key); current != nil && current.Clicks == 0 {
			rows = append(rows, domain.Row{Key: previous.Key, Metrics: *current})
		}
	}
	return rows
}

func splitMovers(rows []domain.Row, comparison *rowSet, measureChange changeMeasure, request Request) (risers, fallers *pageSelector) {
	risers, fallers = newPageSelector(request.Offset, request.RowLimit), newPageSelector(request.Offset, request.RowLimit)
	for index := range rows {
		row := &rows[index]
		previous := comparison.findMetrics(row.Key)
		if previous == nil {
			continue
		}
		change := measureChange(row.Metrics, *previous)
		sortKey := -math.Abs(change)
		if request.Sort != (Sort{}) {
			sortKey = request.Sort.getSortKey(row.Metrics)
		}
		if change > 0 {
			risers.addRow(row, sortKey)
		} else if change < 0 {
			fallers.addRow(row, sortKey)
		}
	}
	return risers, fallers
}

func attachChanges(rows []domain.Row, comparison *rowSet, measureChange changeMeasure) []Mover {
	movers := make([]Mover, len(rows))
	for index, row := range attachComparisons(rows, comparison) {
		movers[index] = Mover{Row: row, Change: measureChange(row.Metrics, *row.Comparison)}
	}
	return movers
}
