package httpapi_test

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/postgres/postgrestest"
)

const compareRangeField = `"compareRange":{"startDate":"2026-12-26","endDate":"2026-12-31"}`

// startServerWithReports answers with current for 2027 and with previous for 2026.
func startServerWithReports(t *testing.T, current, previous string) *apptest.Server {
	t.Helper()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.SearchAnalyticsRoute, func(w http.ResponseWriter, r *http.Request) {
		reply := previous
		if body, _ := io.ReadAll(r.Body); strings.Contains(string(body), `"startDate":"2027`) {
			reply = current
		}
		googletest.ReplyJSON(http.StatusOK, reply)(w, r)
	})
	return server
}

func requestReport(server *apptest.Server, path, fields string) apptest.Response {
	body := `{"siteUrl":"sc-domain:example.com","range":{"startDate":"2027-01-01","endDate":"2027-01-06"},` + fields + `}`
	return server.NewClient("ana", "phone").Send(http.MethodPost, path, body)
}

func TestAReportByDateHasNullRatiosForADayWithoutImpressions(t *testing.T) {
	t.Parallel()
	server := startServerWithReports(t, `{
		"rows": [{"keys":["2027-01-02"],"clicks":0,"impressions":0,"position":0}],
		"metadata": {"firstIncompleteDate":"2027-01-05"}}`, "")

	assert.JSONEq(t, `{
		"rows": [{"date":"2027-01-02","clicks":0,"impressions":0,"ctr":null,"position":null}],
		"hasMore": false, "isTruncated": false, "latestFinalDate": "2027-01-04"
	}`, requestReport(server, "/performance", `"dimensions":["date"]`).Body)
}

func TestAComparedListHasComparisonsAndTotals(t *testing.T) {
	t.Parallel()
	server := startServerWithReports(t, `{"rows":[{"keys":["rye"],"clicks":4,"impressions":16,"position":2.5}]}`, `{}`)

	assert.JSONEq(t, `{
		"rows": [{
			"query":"rye", "clicks":4, "impressions":16, "ctr":0.25, "position":2.5,
			"comparison": {"clicks":0,"impressions":0,"ctr":null,"position":null}}],
		"hasMore": false, "isTruncated": false, "matchCount": 1,
		"totals": {"rowCount":1,"clicks":4,"impressions":16}
	}`, requestReport(server, "/performance", `"dimensions":["query"],`+compareRangeField).Body)
}

func TestADiscoverRowHasNoPosition(t *testing.T) {
	t.Parallel()
	server := startServerWithReports(t, `{"rows":[{"clicks":4,"impressions":16}]}`, "")

	assert.Contains(t, requestReport(server, "/performance", `"dimensions":[],"searchType":"discover"`).Body, `"position":null`)
}

func TestMoversByClicksListALostPage(t *testing.T) {
	t.Parallel()
	server := startServerWithReports(t, `{}`, `{"rows":[{"keys":["/rye"],"clicks":4,"impressions":16,"position":8}]}`)

	assert.JSONEq(t, `{
		"risers": [],
		"fallers": [{
			"page":"/rye", "clicks":0, "impressions":0, "ctr":null, "position":null, "change":-4, "presence":"lost",
			"comparison": {"clicks":4,"impressions":16,"ctr":0.25,"position":8}}],
		"riserCount": 0, "fallerCount": 1, "hasMore": false, "isTruncated": false
	}`, requestReport(server, "/performance/movers", `"dimension":"page","metric":"clicks",`+compareRangeField).Body)
}

func TestMoversAndQuickWinsApplyTheListOptions(t *testing.T) {
	t.Parallel()
	server := startServerWithReports(t, `{"rows":[
		{"keys":["/rye-4"],"clicks":5,"impressions":500,"position":15},
		{"keys":["/rye-3"],"clicks":4,"impressions":400,"position":15},
		{"keys":["/rye-2"],"clicks":3,"impressions":300,"position":15},
		{"keys":["/rye-1"],"clicks":2,"impressions":200,"position":15},
		{"keys":["/oat"],"clicks":1,"impressions":100,"position":15}]}`, `{}`)
	fields := `"search":{"operator":"contains","expression":"rye"},"sort":{"metric":"clicks","direction":"ascending"},
		"offset":1,"rowLimit":1,"dimension":"page","metric":"clicks",` + compareRangeField

	for _, path := range []string{"/performance/movers", "/performance/quick-wins"} {
		pages := regexp.MustCompile(`/[\w-]+`).FindAllString(requestReport(server, path, fields).Body, -1)

		assert.Equal(t, []string{"/rye-2"}, pages, path)
	}
}

func TestEveryReportWorksWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	server := startServerWithReports(t, `{}`, `{}`)
	server.SignIn("ben", "phone")
	postgrestest.StartOutage(t, server.Database)

	for _, path := range []string{"/performance", "/performance/movers", "/performance/quick-wins", "/performance/query-histories"} {
		response := requestReport(server, path, `"dimensions":["query"],"queries":["rye"],`+compareRangeField)

		assert.Equal(t, http.StatusOK, response.Status, path)
	}
}

func TestAnInvalidReportRequestNamesTheCause(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for fields, expected := range map[string]string{
		`"rowLimit":40000`:                     "rowLimit must be at most 25000, got 40000",
		`"rowLimit":0`:                         "rowLimit must be at least 1, got 0",
		`"offset":-1`:                          "offset must be at least 0, got -1",
		`"siteUrl":""`:                         "siteUrl is required",
		`"dimensions":["hour"]`:                "dimensions[0] must be a value of its enum",
		`"dimensions":["date","query","page"]`: "dimensions must have a length of at most 2",
		`"sort":{"metric":"rank"}`:             "must be a value of its enum",

		`"filters":[{"dimension":"query","operator":"equals"}]`:     "expression is required",
		`"range":{"startDate":"2027-02-30","endDate":"2027-03-01"}`: "a date must be an existing day",
		`"range":{"startDate":"2027-01-06","endDate":"2027-01-01"}`: "endDate must not be before startDate 2027-01-06",
	} {
		response := requestReport(server, "/performance", fields)

		assert.Equal(t, domain.CodeInvalidRequest, response.GetErrorCode(), fields)
		assert.Contains(t, response.Body, expected)
	}
}

func TestMoversRequireACompareRange(t *testing.T) {
	t.Parallel()
	response := requestReport(apptest.StartServer(t), "/performance/movers", `"rowLimit":10`)

	assert.Equal(t, domain.CodeInvalidRequest, response.GetErrorCode())
}
