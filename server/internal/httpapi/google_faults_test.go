package httpapi_test

import (
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

const (
	faultSitemapsPath = "/sitemaps?siteUrl=sc-domain:example.com&path=https://example.com/sitemap.xml"
	faultReportBody   = `{"siteUrl":"sc-domain:example.com","range":{"startDate":"2027-01-01","endDate":"2027-01-06"},
		"dimensions":["query"],"queries":["rye"],` + compareRangeField + `}`
)

// googleRequests has one request for each kind of route that waits for Google.
var googleRequests = []struct{ method, path, body, googleRoute string }{
	{http.MethodPost, "/auth/refresh", `{"refreshToken":"token"}`, googletest.TokenRoute},
	{http.MethodGet, "/properties", "", googletest.SitesRoute},
	{http.MethodPost, "/performance", faultReportBody, googletest.SearchAnalyticsRoute},
	{http.MethodPost, "/performance/movers", faultReportBody, googletest.SearchAnalyticsRoute},
	{http.MethodPost, "/performance/quick-wins", faultReportBody, googletest.SearchAnalyticsRoute},
	{http.MethodPost, "/performance/query-histories", faultReportBody, googletest.SearchAnalyticsRoute},
	{http.MethodGet, faultSitemapsPath, "", googletest.SitemapsRoute},
	{http.MethodPut, faultSitemapsPath, "", googletest.SitemapsRoute},
	{http.MethodPost, "/inspect", `{"siteUrl":"sc-domain:example.com","url":"https://example.com/"}`, googletest.InspectionRoute},
}

func hangUntilCancelled(_ http.ResponseWriter, r *http.Request) {
	_, _ = io.Copy(io.Discard, r.Body)
	<-r.Context().Done()
}

func sendTruncatedReply(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Length", "100")
	googletest.ReplyJSON(http.StatusOK, `{"rows":[`)(w, r)
}

func TestEveryRouteReportsAFaultOfGoogleWithItsCode(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]struct {
		handler      http.HandlerFunc
		timeoutMs    string
		expectedCode domain.Code
	}{
		"hang":             {hangUntilCancelled, "50", domain.CodeGoogleUnavailable},
		"truncated reply":  {sendTruncatedReply, "15000", domain.CodeGoogleUnavailable},
		"per-minute limit": {googletest.ReplyJSON(429, `{"error":{"message":"Quota exceeded for quota metric 'Queries'"}}`), "15000", domain.CodeQuotaExceeded},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apptest.StartServer(t)
			client := server.SignIn("ana", "phone")
			client.Header.Set("X-Timeout-Ms", fault.timeoutMs)

			var requests sync.WaitGroup
			for _, request := range googleRequests {
				server.Google.Handle(request.googleRoute, fault.handler)
				requests.Go(func() {
					actualCode := client.Send(request.method, request.path, request.body).GetErrorCode()
					assert.Equal(t, fault.expectedCode, actualCode, "%s %s", request.method, request.path)
				})
			}
			requests.Wait()
		})
	}
}

func TestAClientCanShortenTheTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.SitesRoute, googletest.ReplyJSON(http.StatusOK, `{}`))
	client := server.SignIn("ana", "phone")
	client.Header.Set("X-Timeout-Ms", "0")

	assert.Equal(t, domain.CodeGoogleUnavailable, client.Send(http.MethodGet, "/properties", nil).GetErrorCode())
}
