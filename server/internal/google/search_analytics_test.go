package google_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

var minimalReportQuery = domain.ReportQuery{SiteURL: "sc-domain:example.com"}

func captureReportRequest(t *testing.T, query domain.ReportQuery) (request *http.Request, body []byte) {
	t.Helper()
	server := googletest.StartServer(t)
	server.Handle(googletest.SearchAnalyticsRoute, func(w http.ResponseWriter, r *http.Request) {
		request = r
		body, _ = io.ReadAll(r.Body)
		googletest.ReplyJSON(http.StatusOK, `{}`)(w, r)
	})
	_, err := server.NewClient(t).QuerySearchAnalytics(t.Context(), "token", query, 25_000, 100)
	require.NoError(t, err)
	return request, body
}

func TestAReportRequestHasGooglesShapeAndIncludesUnfinishedDays(t *testing.T) {
	t.Parallel()
	_, body := captureReportRequest(t, domain.ReportQuery{
		SiteURL:    "sc-domain:example.com",
		Period:     domain.Period{Start: "2027-01-01", End: "2027-01-06"},
		Dimensions: []domain.Dimension{domain.DimensionQuery},
		Filters:    []domain.Filter{{Dimension: domain.DimensionPage, Operator: domain.OperatorEquals, Expression: "/caf%C3%A9"}},
		SearchType: "image",
	})

	assert.JSONEq(t, `{
		"startDate": "2027-01-01", "endDate": "2027-01-06", "dimensions": ["query"], "type": "image",
		"dataState": "all", "startRow": 25000, "rowLimit": 100,
		"dimensionFilterGroups": [{"groupType":"and","filters":[{"dimension":"page","operator":"equals","expression":"/caf%C3%A9"}]}]
	}`, string(body))
}

func TestTheSiteURLIsOneEscapedPathSegment(t *testing.T) {
	t.Parallel()
	request, _ := captureReportRequest(t, domain.ReportQuery{SiteURL: "https://bücher.example/a%20b/"})

	assert.Equal(t, "/webmasters/v3/sites/https%3A%2F%2Fb%C3%BCcher.example%2Fa%2520b%2F/searchAnalytics/query", request.URL.EscapedPath())
}

func TestARequestAsksForGzipAsGoogleRequires(t *testing.T) {
	t.Parallel()
	request, _ := captureReportRequest(t, minimalReportQuery)

	assert.Contains(t, request.Header.Get("Accept-Encoding"), "gzip")
	assert.Contains(t, request.UserAgent(), "gzip")
}

func TestACreatorProfileWithoutReportsIsUnsupported(t *testing.T) {
	t.Parallel()
	server := googletest.StartServer(t)
	server.Handle(googletest.SearchAnalyticsRoute, googletest.ReplyJSON(http.StatusBadRequest, `{"error":{"code":400}}`))
	query := domain.ReportQuery{SiteURL: "sc-creator-profile:instagram.com/ana"}

	_, err := server.NewClient(t).QuerySearchAnalytics(t.Context(), "token", query, 0, 10)

	assert.Equal(t, domain.CodeUnsupportedProperty, domain.CodeOf(err))
}
