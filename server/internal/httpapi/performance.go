package httpapi

import (
	"cmp"
	"context"
	"slices"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/performance"
)

func (h *Handlers) GetPerformance(ctx context.Context, request api.GetPerformanceRequestObject) (api.GetPerformanceResponseObject, error) {
	listRequest := decodePerformanceRequest(*request.Body)
	page, err := h.Performance.GetReport(ctx, getCaller(ctx), listRequest)
	if err != nil {
		return nil, err
	}
	encoder := rowEncoder{dimensions: listRequest.Query.Dimensions}
	report := encoder.encodePage(page)
	if listRequest.ComparePeriod != nil && slices.Contains(encoder.dimensions, domain.DimensionDate) {
		report.ComparisonRows = new(mapSlice(page.ComparisonRows, encoder.encodeRow))
	}
	return api.GetPerformance200JSONResponse(report), nil
}

func (h *Handlers) FindMovers(ctx context.Context, request api.FindMoversRequestObject) (api.FindMoversResponseObject, error) {
	listRequest := decodeMoversRequest(*request.Body)
	metric := cmp.Or(performance.Metric(getValue(request.Body.Metric)), performance.MetricPosition)
	movers, err := h.Performance.FindMovers(ctx, getCaller(ctx), listRequest, metric)
	if err != nil {
		return nil, err
	}
	encoder := rowEncoder{dimensions: listRequest.Query.Dimensions}
	return api.FindMovers200JSONResponse{
		Risers:      mapSlice(movers.Risers, encoder.encodeMover),
		Fallers:     mapSlice(movers.Fallers, encoder.encodeMover),
		RiserCount:  movers.RiserCount,
		FallerCount: movers.FallerCount,
		HasMore:     movers.HasMore,
		IsTruncated: movers.IsTruncated,
	}, nil
}

func (h *Handlers) FindQuickWins(ctx context.Context, request api.FindQuickWinsRequestObject) (api.FindQuickWinsResponseObject, error) {
	listRequest := decodeQuickWinsRequest(*request.Body)
	page, err := h.Performance.FindQuickWins(ctx, getCaller(ctx), listRequest)
	if err != nil {
		return nil, err
	}
	return api.FindQuickWins200JSONResponse(rowEncoder{dimensions: listRequest.Query.Dimensions}.encodePage(page)), nil
}

func (h *Handlers) GetQueryHistories(ctx context.Context, request api.GetQueryHistoriesRequestObject) (api.GetQueryHistoriesResponseObject, error) {
	histories, err := h.ReportReader.ReadQueryHistories(ctx, getCaller(ctx).AccessToken, performance.HistoryRequest{
		SiteURL:    request.Body.SiteURL,
		SearchType: decodeSearchType(request.Body.SearchType),
		Period:     decodePeriod(request.Body.Range),
		Queries:    request.Body.Queries,
	})
	if err != nil {
		return nil, err
	}
	return api.GetQueryHistories200JSONResponse{Histories: mapSlice(histories, encodeQueryHistory)}, nil
}
