package google

import (
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"

	"google.golang.org/api/googleapi"
	"google.golang.org/api/searchconsole/v1"

	"rankline/server/internal/domain"
)

const (
	creatorProfilePrefix = "sc-creator-profile:"
	// searchAnalyticsFields leaves out ctr, which follows from the other metrics.
	searchAnalyticsFields = "rows(keys,clicks,impressions,position),metadata"
)

// QuerySearchAnalytics makes one call for up to rowLimit rows from startRow.
// Unfinished days are included.
func (c *Client) QuerySearchAnalytics(ctx context.Context, accessToken string, query domain.ReportQuery, startRow, rowLimit int) (domain.ReportPage, error) {
	body, err := json.Marshal(buildSearchAnalyticsRequest(query, startRow, rowLimit))
	if err != nil {
		return domain.ReportPage{}, err
	}
	page, err := callAPI(ctx, accessToken, func(ctx context.Context) (domain.ReportPage, error) {
		reply, err := openReply(ctx, c.httpClient, http.MethodPost, buildSearchAnalyticsURL(query.SiteURL), body)
		if err != nil {
			return domain.ReportPage{}, err
		}
		defer reply.Close()
		return decodeReportPage(ctx, reply, rowLimit)
	})
	if domain.CodeOf(err) == domain.CodeInvalidRequest && strings.HasPrefix(query.SiteURL, creatorProfilePrefix) {
		err = domain.Errorf(domain.CodeUnsupportedProperty, "siteUrl is a creator profile without this report: %w", err)
	}
	return page, err
}

func buildSearchAnalyticsURL(siteURL string) string {
	address := &url.URL{
		Scheme:   "https",
		Host:     "searchconsole.googleapis.com",
		Path:     "/webmasters/v3/sites/{siteUrl}/searchAnalytics/query",
		RawQuery: url.Values{"prettyPrint": {"false"}, "fields": {searchAnalyticsFields}}.Encode(),
	}
	googleapi.Expand(address, map[string]string{"siteUrl": siteURL})
	return address.String()
}

func buildSearchAnalyticsRequest(query domain.ReportQuery, startRow, rowLimit int) *searchconsole.SearchAnalyticsQueryRequest {
	request := &searchconsole.SearchAnalyticsQueryRequest{
		StartDate: query.Period.Start.String(),
		EndDate:   query.Period.End.String(),
		Type:      string(query.SearchType),
		DataState: "all",
		StartRow:  int64(startRow),
		RowLimit:  int64(rowLimit),
	}
	for _, dimension := range query.Dimensions {
		request.Dimensions = append(request.Dimensions, string(dimension))
	}
	if len(query.Filters) == 0 {
		return request
	}
	group := &searchconsole.ApiDimensionFilterGroup{GroupType: "and"}
	for _, filter := range query.Filters {
		group.Filters = append(group.Filters, &searchconsole.ApiDimensionFilter{
			Dimension:  string(filter.Dimension),
			Operator:   string(filter.Operator),
			Expression: filter.Expression,
		})
	}
	request.DimensionFilterGroups = []*searchconsole.ApiDimensionFilterGroup{group}
	return request
}
