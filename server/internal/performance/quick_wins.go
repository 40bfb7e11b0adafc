package performance

import (
	"cmp"
	"context"

	"rankline/server/internal/domain"
)

const (
	bestQuickWinPosition   = 11
	worstQuickWinPosition  = 20
	minQuickWinImpressions = 100
)

// FindQuickWins lists the rows that rank just off the first page of results, by
// default with the most impressions first.
func (s *Service) FindQuickWins(ctx context.Context, caller domain.Caller, request Request) (Page, error) {
	matchKey, err := s.prepareRequest(caller, request)
	if err != nil {
		return Page{}, err
	}
	periods, err := s.loadPeriods(ctx, caller, request, maxRowCount)
	if err != nil {
		return Page{}, err
	}
	var rows []domain.Row
	for _, row := range periods.current.rows {
		if isQuickWin(row.Metrics) {
			rows = append(rows, row)
		}
	}
	if rows, err = searchRows(ctx, rows, matchKey); err != nil {
		return Page{}, err
	}
	request.Sort = cmp.Or(request.Sort, Sort{Metric: MetricImpressions})
	return buildPage(rows, periods, request), nil
}

func isQuickWin(metrics domain.Metrics) bool {
	return metrics.Impressions >= minQuickWinImpressions &&
		metrics.Position >= bestQuickWinPosition &&
		metrics.Position <= worstQuickWinPosition
}
