package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"rankline/server/internal/app"
	"rankline/server/internal/app/apptest"
	"rankline/server/internal/config"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

const (
	markedQueryText    = "private search"
	markedSiteURL      = "https://example.com/"
	markedPageURL      = markedSiteURL + "page"
	markedSitemapURL   = markedSiteURL + "sitemap.xml"
	markedSitemapQuery = "?siteUrl=" + markedSiteURL + "&path=" + markedSitemapURL
)

// markedBody has the required fields of every JSON request.
var markedBody = map[string]any{
	"code":           googletest.SecretMarker + "-code",
	"codeVerifier":   validCodeVerifier,
	"deviceSecret":   apptest.GetDeviceSecret("phone"),
	"refreshToken":   googletest.SecretMarker + "-refresh",
	"siteUrl":        markedSiteURL,
	"url":            markedPageURL,
	"path":           markedSitemapURL,
	"state":          "indexed",
	"strategy":       "mobile",
	"refresh":        true,
	"range":          map[string]string{"startDate": "2027-01-01", "endDate": "2027-01-06"},
	"compareRange":   map[string]string{"startDate": "2026-12-26", "endDate": "2026-12-31"},
	"dimensions":     []string{"query"},
	"filters":        []map[string]string{{"dimension": "query", "operator": "equals", "expression": markedQueryText}},
	"queries":        []string{markedQueryText},
	"isPro":          true,
	"timeZone":       "Europe/Berlin",
	"summaryTime":    "08:00",
	"emailEnabledAt": "2027-01-01T00:00:00Z",
	"properties":     []api.PropertyAlertRules{{SiteURL: markedSiteURL, Types: []api.AlertType{api.AlertTypeDrop}, WatchedQueries: []string{markedQueryText}}},
	"eventIds":       []string{"event-1"},
}

// session is one account's use of the whole API, with marker values in every request.
type session struct {
	t      *testing.T
	server *apptest.Server
	client *apptest.Client
	// requests holds the method and path of each JSON request so far.
	requests       []string
	reportLinkID   string
	unsubscribeKey string
}

// startSession calls every route except those of callDeletionRoutes.
func startSession(t *testing.T) *session {
	t.Helper()
	server := startServerWithGrant(t, readScopes, func(settings *config.Config, dependencies *app.Dependencies) {
		settings.ServiceAccountKey = googletest.CreateServiceAccountKey(t)
		settings.MailFrom = "alerts@rankline.test"
		dependencies.MailSender = discardingSender{}
	})
	server.Google.Handle("/", newSessionGoogle().ServeHTTP)
	s := &session{t: t, server: server, client: server.NewClient("ana", "phone")}

	s.sendRequests(
		"GET /healthz",
		"GET /auth/authorize?state=s1&code_challenge="+codeChallenge+"&login_hint="+googletest.GetEmail("ana"),
		"GET /auth/callback?state=s1&code="+googletest.SecretMarker,
		"POST /auth/exchange", "POST /auth/refresh", "PUT /device/link", "GET /properties",
		"POST /performance", "POST /performance/movers", "POST /performance/quick-wins", "POST /performance/query-histories",
		"PUT /sitemaps"+markedSitemapQuery, "GET /sitemaps"+markedSitemapQuery, "POST /sitemaps/coverage",
		"PUT /alerts/settings", "POST /alerts/check", "GET /alerts/status", "GET /alerts/events", "POST /alerts/acknowledgements",
		"POST /alerts/service-account/verification?siteUrl="+markedSiteURL,
	)
	server.OpenLiveConnection("phone").WaitForMessage(api.LiveMessageTypeAlert)
	speedRunID := apptest.DecodeBody[api.SpeedRun](s.sendRequest("POST /speed")).ID
	s.reportLinkID = apptest.DecodeBody[api.ReportLink](s.client.UploadReport(apptest.CreateReportUpload(t))).ID
	require.NoError(t, server.Database.Pool.QueryRow(t.Context(), "SELECT unsubscribe_key FROM accounts").Scan(&s.unsubscribeKey))
	s.waitForJobs()
	s.sendRequests(
		"POST /sitemaps/check", "POST /sitemaps/pages", "POST /inspect", "POST /inspect/stored", "GET /speed/"+speedRunID,
		"GET /report-links", "GET /reports/"+s.reportLinkID, "GET /reports/"+s.reportLinkID+"/report.png",
		"GET /alerts/unsubscribe?key="+s.unsubscribeKey,
	)
	return s
}

func (s *session) callDeletionRoutes() {
	s.sendRequests(
		"DELETE /sitemaps"+markedSitemapQuery, "DELETE /report-links/"+s.reportLinkID,
		"POST /alerts/unsubscribe?key="+s.unsubscribeKey, "POST /auth/revoke", "DELETE /device/links/ana",
	)
}

func (s *session) sendRequest(request string) apptest.Response {
	s.requests = append(s.requests, request)
	method, path, _ := strings.Cut(request, " ")
	return s.client.Send(method, path, markedBody)
}

func (s *session) sendRequests(requests ...string) {
	for _, request := range requests {
		s.sendRequest(request)
	}
}

func (s *session) waitForJobs() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		result, err := s.server.Database.Pool.Exec(s.t.Context(), "SELECT FROM river_job WHERE state IN ('available', 'running')")
		return err == nil && result.RowsAffected() == 0
	}, time.Minute, 20*time.Millisecond)
}

type discardingSender struct{}

func (discardingSender) DialAndSendWithContext(context.Context, ...*gomail.Msg) error { return nil }

// newSessionGoogle answers for Google and for the user's site.
func newSessionGoogle() *http.ServeMux {
	mux := http.NewServeMux()
	for pattern, body := range map[string]string{
		"/":                        `{}`,
		"GET /sitemap.xml":         "<urlset><url><loc>" + markedSiteURL + "unvisited</loc></url></urlset>",
		googletest.SitemapsRoute:   `{"sitemap":[{"path":"` + markedSitemapURL + `"}]}`,
		googletest.InspectionRoute: `{"inspectionResult":{"indexStatusResult":{"verdict":"PASS"}}}`,
	} {
		mux.Handle(pattern, googletest.ReplyJSON(http.StatusOK, body))
	}
	mux.HandleFunc(googletest.SearchAnalyticsRoute, replyWithClickDrop)
	return mux
}

// replyWithClickDrop reports seven days of 100 clicks, then a final day of 10.
func replyWithClickDrop(w http.ResponseWriter, r *http.Request) {
	var request struct{ Dimensions []string }
	_ = json.NewDecoder(r.Body).Decode(&request)
	firstDate := domain.DateOf(time.Now()).AddDays(-10)
	var rows []map[string]any
	for dayIndex, clicks := range []int{100, 100, 100, 100, 100, 100, 100, 10} {
		values := map[string]string{"date": firstDate.AddDays(dayIndex).String(), "query": markedQueryText, "page": markedPageURL}
		var keys []string
		for _, dimension := range request.Dimensions {
			keys = append(keys, values[dimension])
		}
		rows = append(rows, map[string]any{"keys": keys, "clicks": clicks, "impressions": 2000, "position": 12})
	}
	metadata := map[string]any{"firstIncompleteDate": firstDate.AddDays(len(rows))}
	_ = json.NewEncoder(w).Encode(map[string]any{"rows": rows, "metadata": metadata})
}
