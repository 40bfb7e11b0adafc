package app_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

const fixtureSiteURL = "https://trails.example/"

func assertEncodesAs(t *testing.T, expectedJSON string, actual any) {
	t.Helper()
	actualJSON, err := json.Marshal(actual)
	require.NoError(t, err)
	assert.JSONEq(t, expectedJSON, string(actualJSON))
}

// startUpgradedServer migrates the fixtures' database to the latest version.
func startUpgradedServer(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	postgrestest.LoadFixtures(t, databaseURL, "testdata/database")
	server := apptest.StartServerOnDatabase(t, postgrestest.OpenDatabase(t, databaseURL))
	return server, server.NewClient("ana", "phone")
}

func TestUpgradedDatabaseHasRowsInEveryTable(t *testing.T) {
	t.Parallel()
	server, _ := startUpgradedServer(t)

	for table, rows := range postgrestest.DumpOwnTables(t, server.Database) {
		assert.NotEmpty(t, rows, "table %s lost its rows, or testdata/database has none for it", table)
	}
}

func TestUpgradeKeepsSitemapCoverage(t *testing.T) {
	t.Parallel()
	_, client := startUpgradedServer(t)

	request := api.SitemapCoverageRequest{SiteURL: fixtureSiteURL, Path: fixtureSiteURL + "sitemap.xml"}
	coverage := apptest.DecodeBody[api.SitemapCoverage](client.Send(http.MethodPost, "/sitemaps/coverage", request))

	assert.Equal(t, []int{3, 1, 1, 1}, []int{coverage.URLCount, coverage.IndexedCount, coverage.NotIndexedCount, coverage.UncheckedCount})
}

func TestUpgradeKeepsPageHashesValid(t *testing.T) {
	t.Parallel()
	server, client := startUpgradedServer(t)
	server.Google.Handle(googletest.InspectionRoute, googletest.ReplyJSON(http.StatusOK, `{"inspectionResult":{"indexStatusResult":{"verdict":"PASS"}}}`))

	client.Send(http.MethodPost, "/inspect", api.InspectionRequest{SiteURL: fixtureSiteURL, URL: fixtureSiteURL + "maps"})

	request := api.SitemapPagesRequest{SiteURL: fixtureSiteURL, Path: fixtureSiteURL + "sitemap.xml", State: "indexed"}
	pages := apptest.DecodeBody[api.SitemapPageList](client.Send(http.MethodPost, "/sitemaps/pages", request)).Pages
	require.Len(t, pages, 2)
	assert.Equal(t, fixtureSiteURL+"maps", pages[1].URL)
}

func TestInspectionFromBeforeTheUpgradeHasNoStoredResult(t *testing.T) {
	t.Parallel()
	_, client := startUpgradedServer(t)
	request := api.SitemapPagesRequest{SiteURL: fixtureSiteURL, Path: fixtureSiteURL + "sitemap.xml", State: "not_indexed"}
	pages := apptest.DecodeBody[api.SitemapPageList](client.Send(http.MethodPost, "/sitemaps/pages", request)).Pages

	response := client.Send(http.MethodPost, "/inspect/stored", api.InspectionRequest{SiteURL: fixtureSiteURL, URL: pages[0].URL})

	assert.JSONEq(t, `{}`, response.Body)
}

func TestUpgradeKeepsTheNextSummary(t *testing.T) {
	t.Parallel()
	_, client := startUpgradedServer(t)

	status := apptest.DecodeBody[api.AlertStatus](client.Send(http.MethodGet, "/alerts/status", nil))

	require.Len(t, status.UpcomingSummaries, 1)
	assertEncodesAs(t, `{
		"period": {"startDate": "2027-01-06", "endDate": "2027-01-06"},
		"current": {"clicks": 60, "impressions": 2000, "ctr": 0.03, "position": 8.4},
		"weekBefore": {"clicks": 100, "impressions": 2500, "ctr": 0.04, "position": 7.9}
	}`, status.UpcomingSummaries[0].Summary)
}

func TestUpgradeKeepsAlertEvents(t *testing.T) {
	t.Parallel()
	_, client := startUpgradedServer(t)

	assert.JSONEq(t, `{"events": [
		{"id": "event-2", "isAcknowledged": false, "alert": {
			"notificationId": "drop-2027-01-06-93dd9566421d4bc7a7e5dd7a", "type": "drop", "accountId": "ana",
			"siteUrl": "https://trails.example/", "date": "2027-01-06", "firedAt": "2027-01-09T06:00:00Z", "isMuted": false,
			"traffic": {"clicks": 60, "averageClicks": 100, "isUsual": false}
		}},
		{"id": "event-1", "isAcknowledged": true, "alert": {
			"notificationId": "reachedOne-2027-01-05-46cb31b002abce4e77f4d3e5", "type": "reachedOne", "accountId": "ana",
			"siteUrl": "https://trails.example/", "date": "2027-01-05", "firedAt": "2027-01-08T06:00:00Z", "isMuted": false,
			"ranking": {"query": "winter hikes", "position": 1.2, "previousPosition": 2.6}
		}}
	]}`, client.Send(http.MethodGet, "/alerts/events", nil).Body)
}

func TestUpgradeKeepsSpeedRuns(t *testing.T) {
	t.Parallel()
	_, client := startUpgradedServer(t)

	run := apptest.DecodeBody[api.SpeedRun](client.Send(http.MethodGet, "/speed/run-1", nil))

	assertEncodesAs(t, `{
		"id": "run-1", "url": "https://trails.example/gear", "strategy": "mobile", "status": "done",
		"ranAt": "`+run.RanAt.Format(time.RFC3339Nano)+`", "finalUrl": "https://trails.example/gear/", "score": 84,
		"lcpMs": 3100, "cls": 0.02, "tbtMs": 140, "fcpMs": 1200, "speedIndexMs": 2900,
		"fieldData": {"isSiteWide": true, "vitals": [{"metric": "lcpMs", "value": 2400, "goodShare": 0.77, "poorShare": 0.08}]},
		"fixes": [{
			"title": "Improve image delivery", "description": "Serve smaller images.", "guideUrl": "https://guide.example/images",
			"savedMs": 450, "savedBytes": 182000, "savedCls": 0
		}]
	}`, run)
}

func TestUpgradeKeepsReportLinks(t *testing.T) {
	t.Parallel()
	_, client := startUpgradedServer(t)

	links := apptest.DecodeBody[api.ReportLinkList](client.Send(http.MethodGet, "/report-links", nil)).Links

	require.Len(t, links, 1)
	assert.Equal(t, []string{"REPORT1", "trails.example", "Jan 1 – Jan 6, 2027"}, []string{links[0].ID, links[0].PropertyName, links[0].PeriodLabel})
}
