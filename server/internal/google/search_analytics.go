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

// searchAnalyticsReply replaces the generated client's type, whose custom
// unmarshalers parse every row and number a second time.
type searchAnalyticsReply struct {
	Rows []struct {
		Keys        domain.RowKey `json:"keys"`
		Clicks      float64       `json:"clicks"`
		Impressions float64       `json:"impressions"`
		Position    float64       `json:"position"`
	} `json:"rows"`
	Metadata struct {
		FirstIncompleteDate domain.Date `json:"firstIncompleteDate"`
	} `json:"metadata"`
}

// QuerySearchAnalytics makes one call for up to rowLimit rows from startRow.
// Unfinished days are included.
func (c *Client) QuerySearchAnalytics(ctx context.Context, accessToken string, query domain.ReportQuery, startRow, rowLimit int) (domain.ReportPage, error) {
	body, err := json.Marshal(buildSearchAnalyticsRequest(query, startRow, rowLimit))
	if err != nil {
		return domain.ReportPage{}, err
	}
	reply, err := callAPI(ctx, accessToken, func(ctx context.Context) (searchAnalyticsReply, error) {
		return fetchJSON[searchAnalyticsReply](ctx, c.httpClient, http.MethodPost, buildSearchAnalyticsURL(query.SiteURL), body)
	})
	if domain.CodeOf(err) == domain.CodeInvalidRequest && strings.HasPrefix(query.SiteURL, creatorProfilePrefix) {
		err = domain.Errorf(domain.CodeUnsupportedProperty, "siteUrl is a creator profile without this report: %w", err)
	}
	if err != nil {
		return domain.ReportPage{}, err
	}
	rows := make([]domain.Row, len(reply.Rows))
	for index, row := range reply.Rows {
		metrics := domain.Metrics{Clicks: int(row.Clicks), Impressions: int(row.Impressions), Position: row.Position}
		rows[index] = domain.Row{Key: row.Keys, Metrics: metrics}
	}
	return domain.ReportPage{Rows: rows, FirstIncompleteDate: reply.Metadata.FirstIncompleteDate}, nil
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
