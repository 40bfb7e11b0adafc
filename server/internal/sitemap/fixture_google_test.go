package sitemap_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/google/googletest"
)

const (
	indexedReply   = `{"inspectionResult":{"indexStatusResult":{"verdict":"PASS","coverageState":"Submitted and indexed"}}}`
	unindexedReply = `{"inspectionResult":{"indexStatusResult":{"verdict":"NEUTRAL","coverageState":%q}}}`
	redirectReason = "Page with redirect"
	crawledReason  = "Crawled - currently not indexed"
)

// formatURLs formats the absolute URL of each path, and joins the results.
func formatURLs(format, separator string, paths []string) string {
	items := make([]string, len(paths))
	for index, path := range paths {
		items[index] = fmt.Sprintf(format, origin+path)
	}
	return strings.Join(items, separator)
}

func buildPaths(prefix string, pathCount int) []string {
	paths := make([]string, pathCount)
	for index := range paths {
		paths[index] = fmt.Sprint(prefix, index)
	}
	return paths
}

func (f *fixture) serveFile(filePath string, status int, content string) {
	f.google.Handle("GET "+filePath, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, content)
	})
}

func (f *fixture) servePages(filePath string, pagePaths ...string) {
	f.serveFile(filePath, http.StatusOK, "<urlset>"+formatURLs("<url><loc>%s</loc></url>", "\n", pagePaths)+"</urlset>")
}

func (f *fixture) serveIndex(childPaths ...string) {
	entries := formatURLs("<sitemap><loc>%s</loc></sitemap>", "\n", childPaths)
	f.serveFile("/sitemap.xml", http.StatusOK, "<sitemapindex>"+entries+"</sitemapindex>")
}

func (f *fixture) setListedSitemaps(filePaths ...string) {
	f.google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{"sitemap":[`+formatURLs(`{"path":%q}`, ",", filePaths)+`]}`))
}

// setImpressions gives each of pagePaths one impression on date.
func (f *fixture) setImpressions(date string, pagePaths ...string) {
	f.google.Handle(googletest.SearchAnalyticsRoute, func(w http.ResponseWriter, r *http.Request) {
		var query struct {
			StartDate          string
			Dimensions         []string
			StartRow, RowLimit int
		}
		assert.NoError(f.t, json.NewDecoder(r.Body).Decode(&query))
		rowPaths := pagePaths[min(query.StartRow, len(pagePaths)):min(query.StartRow+query.RowLimit, len(pagePaths))]
		if date < query.StartDate {
			rowPaths = nil
		}
		keys := strings.Join([]string{"%q", `"` + date + `"`}[:len(query.Dimensions)], ",")
		googletest.ReplyJSON(http.StatusOK, `{"rows":[`+formatURLs(`{"keys":[`+keys+`],"impressions":1}`, ",", rowPaths)+`]}`)(w, r)
	})
}

func (f *fixture) handleInspections(getReply func(pagePath string) (status int, body string)) {
	f.google.Handle(googletest.InspectionRoute, func(w http.ResponseWriter, r *http.Request) {
		var request struct{ InspectionURL string }
		assert.NoError(f.t, json.NewDecoder(r.Body).Decode(&request))
		googletest.ReplyJSON(getReply(strings.TrimPrefix(request.InspectionURL, origin)))(w, r)
	})
}

// setUnindexedPages makes every other page pass its inspection.
func (f *fixture) setUnindexedPages(reasonsByPath map[string]string) {
	f.handleInspections(func(pagePath string) (int, string) {
		if reason, isUnindexed := reasonsByPath[pagePath]; isUnindexed {
			return http.StatusOK, fmt.Sprintf(unindexedReply, reason)
		}
		return http.StatusOK, indexedReply
	})
}

// failInspection makes every page but failingPath pass its inspection.
func (f *fixture) failInspection(failingPath string, status int) {
	f.handleInspections(func(pagePath string) (int, string) {
		if pagePath == failingPath {
			return status, "{}"
		}
		return http.StatusOK, indexedReply
	})
}
