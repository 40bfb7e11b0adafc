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
		// Many rows change in clicks, so rows in order save sortMovers most of its work.
		rows = slices.Concat(periods.current.getSortedRows(), listLostRows(periods))
		measureChange = newClickMeasure(request.Query.Period, *request.ComparePeriod)
	}
	if rows, err = searchRows(ctx, rows, matchKey); err != nil {
		return Movers{}, err
	}
	risers, fallers := splitMovers(rows, periods.comparison, measureChange)
	riserPage, hasMoreRisers := slicePage(sortMovers(risers, request.Sort), request)
	fallerPage, hasMoreFallers := slicePage(sortMovers(fallers, request.Sort), request)
	return Movers{
		Risers:      riserPage,
		Fallers:     fallerPage,
		RiserCount:  len(risers),
		FallerCount: len(fallers),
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

// listLostRows returns a zero row for each key that had clicks and is now absent.
// If the current period is truncated, no key is known to be absent from it.
func listLostRows(periods periodRows) []domain.Row {
	if periods.current.isTruncated {
		return nil
	}
	var lostRows []domain.Row
	for _, row := range periods.comparison.rows {
		if row.Clicks == 0 {
			continue
		}
		if _, isCurrent := periods.current.indexByKey[row.Key]; !isCurrent {
			lostRows = append(lostRows, domain.Row{Key: row.Key})
		}
	}
	slices.SortFunc(lostRows, compareByClicks)
	return lostRows
}

func splitMovers(rows []domain.Row, comparison *rowSet, measureChange changeMeasure) (risers, fallers []Mover) {
	for _, row := range rows {
		previous := comparison.findMetrics(row.Key)
		if previous == nil {
			continue
		}
		mover := Mover{Row: Row{Row: row, Comparison: previous}, Change: measureChange(row.Metrics, *previous)}
		if mover.Change > 0 {
			risers = append(risers, mover)
		} else if mover.Change < 0 {
			fallers = append(fallers, mover)
		}
	}
	return risers, fallers
}

func sortMovers(movers []Mover, sort Sort) []Mover {
	slices.SortFunc(movers, func(a, b Mover) int { return compareByClicks(a.Row.Row, b.Row.Row) })
	if sort == (Sort{}) {
		return sortByKey(movers, func(mover Mover) float64 { return -math.Abs(mover.Change) })
	}
	return sortByKey(movers, func(mover Mover) float64 { return sort.getSortKey(mover.Metrics) })
}
