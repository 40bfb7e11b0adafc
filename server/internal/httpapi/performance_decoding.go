package httpapi

import (
	"cmp"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/performance"
)

const defaultRowLimit = 1000

func decodePerformanceRequest(body api.PerformanceRequest) performance.Request {
	search, sort := getValue(body.Search), getValue(body.Sort)
	request := performance.Request{
		Query: domain.ReportQuery{
			SiteURL:    body.SiteURL,
			Period:     decodePeriod(body.Range),
			Dimensions: mapSlice(body.Dimensions, func(dimension api.Dimension) domain.Dimension { return domain.Dimension(dimension) }),
			Filters:    mapSlice(getValue(body.Filters), decodeFilter),
			SearchType: decodeSearchType(body.SearchType),
		},
		TopRowCount: getValue(body.TopRowCount),
		Search:      performance.Search{Operator: domain.Operator(search.Operator), Expression: search.Expression},
		Sort:        performance.Sort{Metric: performance.Metric(sort.Metric), IsAscending: sort.Direction == api.RowSortDirectionAscending},
		Offset:      getValue(body.Offset),
		RowLimit:    cmp.Or(getValue(body.RowLimit), defaultRowLimit),
		IsRefresh:   getValue(body.Refresh),
	}
	if body.CompareRange != nil {
		request.ComparePeriod = new(decodePeriod(*body.CompareRange))
	}
	return request
}

func decodeMoversRequest(body api.MoversRequest) performance.Request {
	return decodePerformanceRequest(api.PerformanceRequest{
		SiteURL:      body.SiteURL,
		Range:        body.Range,
		CompareRange: &body.CompareRange,
		Dimensions:   []api.Dimension{cmp.Or(api.Dimension(getValue(body.Dimension)), api.DimensionQuery)},
		Filters:      body.Filters,
		SearchType:   body.SearchType,
		Search:       body.Search,
		Sort:         body.Sort,
		RowLimit:     body.RowLimit,
		Offset:       body.Offset,
		Refresh:      body.Refresh,
	})
}

func decodeQuickWinsRequest(body api.QuickWinsRequest) performance.Request {
	return decodePerformanceRequest(api.PerformanceRequest{
		SiteURL:      body.SiteURL,
		Range:        body.Range,
		CompareRange: body.CompareRange,
		Dimensions:   []api.Dimension{api.DimensionPage},
		Filters:      body.Filters,
		SearchType:   body.SearchType,
		Search:       body.Search,
		Sort:         body.Sort,
		RowLimit:     body.RowLimit,
		Offset:       body.Offset,
		Refresh:      body.Refresh,
	})
}

func decodePeriod(period api.ReportPeriod) domain.Period {
	return domain.Period{Start: period.StartDate, End: period.EndDate}
}

func decodeSearchType(searchType *api.SearchType) domain.SearchType {
	return cmp.Or(domain.SearchType(getValue(searchType)), domain.SearchTypeWeb)
}

func decodeFilter(filter api.DimensionFilter) domain.Filter {
	return domain.Filter{
		Dimension:  domain.Dimension(filter.Dimension),
		Operator:   domain.Operator(filter.Operator),
		Expression: filter.Expression,
	}
}
