package alert

import (
	"context"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
	"rankline/server/internal/performance"
)

// PropertyData is what Google reports about a property's web search traffic.
type PropertyData struct {
	// LatestFinalDate is zero if the property has no data.
	LatestFinalDate domain.Date
	Totals          History
	Queries         map[string]History
}

// readPropertyData reads the totals and the watched queries in parallel.
func (s *Service) readPropertyData(ctx context.Context, accessToken string, rules Rules) (PropertyData, error) {
	period := getPeriodEnding(domain.DateOf(s.Now()), historyDayCount)
	data := PropertyData{Queries: map[string]History{}}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		query := domain.ReportQuery{SiteURL: rules.SiteURL, Period: period, Dimensions: []domain.Dimension{domain.DimensionDate}}
		report, err := s.Reader.ReadDays(ctx, accessToken, query)
		data.LatestFinalDate, data.Totals = report.LatestFinalDate, createHistory(report.Rows)
		return err
	})
	group.Go(func() error {
		request := performance.HistoryRequest{SiteURL: rules.SiteURL, Period: period, Queries: rules.WatchedQueries}
		histories, err := s.Reader.ReadQueryHistories(ctx, accessToken, request)
		for _, history := range histories {
			data.Queries[history.Query] = createHistory(history.Rows)
		}
		return err
	})
	err := group.Wait()
	return data, err
}

func createHistory(rows []domain.Row) History {
	history := make(History, len(rows))
	for _, row := range rows {
		history[domain.Date(row.Key[0])] = row.Metrics
	}
	return history
}
