package httpapi

import (
	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/performance"
)

// rowEncoder names the values of each row's key after dimensions.
type rowEncoder struct {
	dimensions []domain.Dimension
}

func (e rowEncoder) encodePage(page performance.Page) api.PerformanceReport {
	report := api.PerformanceReport{
		Rows:            mapSlice(page.Rows, e.encodeComparedRow),
		HasMore:         page.HasMore,
		IsTruncated:     page.IsTruncated,
		MatchCount:      page.MatchCount,
		LatestFinalDate: omitZero(page.LatestFinalDate),
	}
	if totals := page.Totals; totals != nil {
		report.Totals = &api.ListTotals{RowCount: totals.RowCount, Clicks: totals.Clicks, Impressions: totals.Impressions}
	}
	return report
}

func (e rowEncoder) encodeMover(mover performance.Mover) api.PerformanceRow {
	encoded := e.encodeComparedRow(mover.Row)
	encoded.Change = new(mover.Change)
	encoded.Presence = omitZero(api.RowPresence(mover.GetPresence()))
	return encoded
}

func (e rowEncoder) encodeComparedRow(row performance.Row) api.PerformanceRow {
	encoded := e.encodeRow(row.Row)
	if row.Comparison != nil {
		encoded.Comparison = new(encodeMetrics(*row.Comparison))
	}
	return encoded
}

func (e rowEncoder) encodeRow(row domain.Row) api.PerformanceRow {
	metrics := encodeMetrics(row.Metrics)
	encoded := api.PerformanceRow{Clicks: metrics.Clicks, Impressions: metrics.Impressions, Ctr: metrics.Ctr, Position: metrics.Position}
	for index, dimension := range e.dimensions {
		value := row.Key[index]
		switch dimension {
		case domain.DimensionDate:
			encoded.Date = new(domain.Date(value))
		case domain.DimensionQuery:
			encoded.Query = &value
		case domain.DimensionPage:
			encoded.Page = &value
		case domain.DimensionCountry:
			encoded.Country = &value
		case domain.DimensionDevice:
			encoded.Device = &value
		}
	}
	return encoded
}

func encodeMetrics(metrics domain.Metrics) api.Metrics {
	encoded := api.Metrics{Clicks: metrics.Clicks, Impressions: metrics.Impressions}
	if ctr, isDefined := metrics.GetCTR(); isDefined {
		encoded.Ctr = &ctr
	}
	if metrics.HasPosition() {
		encoded.Position = new(metrics.Position)
	}
	return encoded
}

func encodeQueryHistory(history performance.QueryHistory) api.QueryHistory {
	encoder := rowEncoder{dimensions: []domain.Dimension{domain.DimensionDate}}
	return api.QueryHistory{Query: history.Query, Rows: mapSlice(history.Rows, encoder.encodeRow)}
}
