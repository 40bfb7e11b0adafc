package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

// slowSitemapCount exceeds the counts that one account runs at a time.
const slowSitemapCount = 5

// startSlowCounts requests counts whose downloads hang until finishDownloads is called.
func startSlowCounts(t *testing.T, server *apptest.Server, client *apptest.Client) (requests []api.SitemapCoverageRequest, finishDownloads func()) {
	t.Helper()
	finished := make(chan struct{})
	finishDownloads = sync.OnceFunc(func() { close(finished) })
	t.Cleanup(finishDownloads)
	server.Google.Handle("GET /slow.txt", func(w http.ResponseWriter, _ *http.Request) {
		<-finished
		_, _ = io.WriteString(w, "https://slow.example/a")
	})

	var entries []string
	for index := range slowSitemapCount {
		path := fmt.Sprint("https://slow.example/slow.txt?part=", index)
		entries = append(entries, fmt.Sprintf(`{"path":%q}`, path))
		requests = append(requests, api.SitemapCoverageRequest{SiteURL: "https://slow.example/", Path: path})
	}
	server.Google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{"sitemap":[`+strings.Join(entries, ",")+`]}`))
	server.Google.Handle(googletest.SearchAnalyticsRoute, googletest.ReplyJSON(http.StatusOK, "{}"))
	for _, request := range requests {
		client.Send(http.MethodPost, "/sitemaps/coverage", request)
	}
	return requests, finishDownloads
}

func TestSlowSitemapsOfThreeAccountsDoNotDelayAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for _, accountID := range []string{"ana", "cleo", "dan"} {
		startSlowCounts(t, server, server.SignIn(accountID, "phone"))
	}

	coverage := countSitemap(t, server, server.SignIn("ben", "tablet"), "https://example.com/")

	assert.Equal(t, api.CoverageStatusReady, coverage.Status)
}

func TestCountsOverTheAccountLimitRunAfterTheOthers(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	requests, finishDownloads := startSlowCounts(t, server, client)

	finishDownloads()

	for _, request := range requests {
		assert.Equal(t, api.CoverageStatusReady, waitForCount(t, client, request).Status)
	}
}
