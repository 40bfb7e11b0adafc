package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app"
	"rankline/server/internal/app/apptest"
	"rankline/server/internal/config"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

const sitemapFields = `"siteUrl":"https://example.com/","path":"https://example.com/sitemap.txt"`

// countSitemap counts a sitemap of the pages /a, /b and /c, of which /a has impressions.
func countSitemap(t *testing.T, server *apptest.Server, client *apptest.Client, siteURL string) api.SitemapCoverage {
	t.Helper()
	request := api.SitemapCoverageRequest{SiteURL: siteURL, Path: siteURL + "sitemap.txt"}
	server.Google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{"sitemap":[{"path":"`+request.Path+`"}]}`))
	server.Google.Handle(googletest.SearchAnalyticsRoute, googletest.ReplyJSON(http.StatusOK, `{"rows":[{"keys":["`+siteURL+`a"],"impressions":3}]}`))
	server.Google.Handle(googletest.InspectionRoute, googletest.ReplyJSON(http.StatusOK, redirectInspection))
	server.Google.Handle("GET /sitemap.txt", func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, siteURL+"a\n"+siteURL+"b\n"+siteURL+"c")
	})
	return waitForCount(t, client, request)
}

func waitForCount(t *testing.T, client *apptest.Client, request api.SitemapCoverageRequest) api.SitemapCoverage {
	t.Helper()
	var coverage api.SitemapCoverage
	require.Eventually(t, func() bool {
		coverage = apptest.DecodeBody[api.SitemapCoverage](client.Send(http.MethodPost, "/sitemaps/coverage", request))
		return coverage.Status != api.CoverageStatusPending
	}, 30*time.Second, 100*time.Millisecond)
	return coverage
}

func TestCoverageIsCountedByAJob(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	actual := countSitemap(t, server, server.SignIn("ana", "phone"), "https://example.com/")

	assert.NotNil(t, actual.CountedAt)
	assert.Equal(t, api.SitemapCoverage{
		Status: "ready", CountedAt: actual.CountedAt, URLCount: 3, IndexedCount: 1, UncheckedCount: 2,
		RemainingAllowance: 1800, Reasons: []api.CoverageReason{}, Children: []api.ChildSitemap{},
	}, actual)
}

func TestCheckedPageIsListedWithItsReason(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	countSitemap(t, server, client, "https://example.com/")

	client.Send(http.MethodPost, "/sitemaps/check", `{`+sitemapFields+`,"maxCount":1}`)

	list := apptest.DecodeBody[api.SitemapPageList](client.Send(http.MethodPost, "/sitemaps/pages", `{`+sitemapFields+`,"state":"not_indexed"}`))
	require.Len(t, list.Pages, 1)
	assert.Equal(t, "https://example.com/b", list.Pages[0].URL)
	assert.Equal(t, new("Page with redirect"), list.Pages[0].CoverageState)
}

func TestRemovedAccountLeavesNoSitemapDataInAnyTable(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("removed-account", "phone")
	countSitemap(t, server, client, "https://example.com/")
	client.Send(http.MethodPost, "/sitemaps/check", `{`+sitemapFields+`}`)

	client.Send(http.MethodDelete, "/device/links/removed-account", nil)

	for table, rows := range postgrestest.DumpTables(t, server.Database) {
		assert.NotRegexp(t, "example|removed-account|property_id|snapshot_id", fmt.Sprint(rows), table)
	}
}

func TestReleaseDoesNotDownloadFromLoopback(t *testing.T) {
	t.Parallel()
	privateSite := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(privateSite.Close)
	server := apptest.StartServer(t, func(settings *config.Config, dependencies *app.Dependencies) {
		dependencies.SiteTransport = app.NewDependencies(*settings).SiteTransport
	})

	coverage := countSitemap(t, server, server.SignIn("ana", "phone"), privateSite.URL+"/")

	assert.Equal(t, &api.SitemapFailure{Reason: "blocked_address"}, coverage.Failure)
}
