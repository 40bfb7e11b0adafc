package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

const redirectInspection = `{"inspectionResult":{"inspectionResultLink":"https://console.test/inspect","indexStatusResult":{
	"verdict":"NEUTRAL","coverageState":"Page with redirect","crawledAs":"DESKTOP","lastCrawlTime":"2026-11-03T04:12:00Z",
	"robotsTxtState":"ALLOWED","indexingState":"BLOCKED_BY_META_TAG","pageFetchState":"SUCCESSFUL",
	"googleCanonical":"https://example.com/new","userCanonical":"https://example.com/old"}}}`

func sendInspection(server *apptest.Server, rawURL string) apptest.Response {
	server.Google.Handle(googletest.InspectionRoute, googletest.ReplyJSON(http.StatusOK, redirectInspection))
	return server.NewClient("ana", "phone").Send(http.MethodPost, "/inspect", api.InspectionRequest{SiteURL: "sc-domain:example.com", URL: rawURL})
}

func assertIsRedirectInspection(t *testing.T, expectedURL string, actual api.Inspection) {
	t.Helper()
	assert.NotZero(t, actual.CheckedAt)
	assert.Equal(t, api.Inspection{
		URL: expectedURL, Verdict: "NEUTRAL", CoverageState: "Page with redirect", CheckedAt: actual.CheckedAt,
		CrawledAs: new("DESKTOP"), LastCrawlTime: new(time.Date(2026, time.November, 3, 4, 12, 0, 0, time.UTC)),
		RobotsTxtState: new("ALLOWED"), IndexingState: new("BLOCKED_BY_META_TAG"), PageFetchState: new("SUCCESSFUL"),
		GoogleCanonical: new("https://example.com/new"), UserCanonical: new("https://example.com/old"),
		SearchConsoleURL: new("https://console.test/inspect"),
	}, actual)
}

func TestInspectionReturnsGooglesFields(t *testing.T) {
	t.Parallel()

	actual := apptest.DecodeBody[api.Inspection](sendInspection(apptest.StartServer(t), " HTTPS://Example.com/old#top"))

	assertIsRedirectInspection(t, "https://example.com/old", actual)
}

func findStoredInspection(client *apptest.Client, pageURL string) *api.Inspection {
	request := api.InspectionRequest{SiteURL: "https://example.com/", URL: pageURL}
	return apptest.DecodeBody[api.StoredInspection](client.Send(http.MethodPost, "/inspect/stored", request)).Inspection
}

func TestPageOfABatchCheckOpensWithoutAnotherInspection(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	countSitemap(t, server, client, "https://example.com/")
	client.Send(http.MethodPost, "/sitemaps/check", `{`+sitemapFields+`,"maxCount":1}`)

	actual := findStoredInspection(client, "https://example.com/b")

	require.NotNil(t, actual)
	assertIsRedirectInspection(t, "https://example.com/b", *actual)
	assert.Equal(t, 1, server.Google.CountCalls(googletest.InspectionRoute))
}

func TestPageThatWasNeverInspectedHasNoStoredInspection(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")

	assert.Nil(t, findStoredInspection(client, "https://example.com/b"))
}

func TestInspectionAnswersWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	countSitemap(t, server, server.SignIn("ana", "phone"), "https://example.com/")
	postgrestest.StartOutage(t, server.Database)

	assert.Equal(t, http.StatusOK, sendInspection(server, "https://example.com/old").Status)
}

func TestInspectionRefusesABadURLBeforeCallingGoogle(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for rawURL, expected := range map[string]domain.Code{
		"https://example.com@other.test/": domain.CodeURLOutsideProperty,
		"ftp://example.com/":              domain.CodeInvalidRequest,
	} {
		assert.Equal(t, expected, sendInspection(server, rawURL).GetErrorCode())
	}
	assert.Zero(t, server.Google.CountCalls(googletest.InspectionRoute))
}
