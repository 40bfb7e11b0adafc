package google_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/sitemap"
)

func inspectWithReply(t *testing.T, status int, body string) (sitemap.Inspection, error) {
	server := googletest.StartServer(t)
	server.Handle(googletest.InspectionRoute, googletest.ReplyJSON(status, body))
	return server.NewClient(t).InspectURL(t.Context(), "token", "sc-domain:example.com", "https://example.com/a")
}

func TestListSitemapsSeparatesPagesFromMedia(t *testing.T) {
	t.Parallel()
	server := googletest.StartServer(t)
	server.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{"sitemap":[{
		"path":"https://example.com/index.xml","lastSubmitted":"2026-10-28T09:00:00.000Z","isSitemapsIndex":true,
		"warnings":"2","errors":"1","contents":[
			{"type":"web","submitted":"248","indexed":"0"},{"type":"image","submitted":"515","indexed":"0"},
			{"type":"VIDEO","submitted":"7"},{"type":"news","submitted":"3"}]}]}`))

	actual, err := server.NewClient(t).ListSitemaps(t.Context(), "token", "https://example.com/")

	require.NoError(t, err)
	assert.Equal(t, []sitemap.Sitemap{{
		Path: "https://example.com/index.xml", LastSubmitted: time.Date(2026, time.October, 28, 9, 0, 0, 0, time.UTC), IsIndex: true,
		SubmittedCount: 248, ImageCount: 515, VideoCount: 7, NewsCount: 3, WarningCount: 2, ErrorCount: 1,
	}}, actual)
}

func TestInspectURLOmitsUnspecifiedValues(t *testing.T) {
	t.Parallel()

	actual, err := inspectWithReply(t, http.StatusOK, `{"inspectionResult":{"indexStatusResult":{"verdict":"NEUTRAL",
		"crawledAs":"CRAWLING_USER_AGENT_UNSPECIFIED","indexingState":"INDEXING_STATE_UNSPECIFIED"}}}`)

	require.NoError(t, err)
	assert.Equal(t, sitemap.Inspection{URL: "https://example.com/a", Verdict: "NEUTRAL"}, actual)
}

func TestInspectURLTreatsAReplyWithoutAVerdictAsAFailure(t *testing.T) {
	t.Parallel()
	for _, body := range []string{`{}`, `{"inspectionResult":{}}`, `{"inspectionResult":{"indexStatusResult":{"verdict":"VERDICT_UNSPECIFIED"}}}`} {
		_, err := inspectWithReply(t, http.StatusOK, body)

		assert.Equal(t, domain.CodeGoogleUnavailable, domain.CodeOf(err), body)
	}
}

func TestInspectURLReportsGooglesQuotaAsTheInspectionLimit(t *testing.T) {
	t.Parallel()

	_, err := inspectWithReply(t, http.StatusTooManyRequests, `{"error":{"code":429,"status":"RESOURCE_EXHAUSTED"}}`)

	assert.Equal(t, domain.CodeInspectionLimitReached, domain.CodeOf(err))
}
