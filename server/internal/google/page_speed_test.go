package google_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/speed"
)

const (
	scoredReport = `"lighthouseResult":{"categories":{"performance":{"score":1}}}`
	shiftMetrics = `"metrics":{"CUMULATIVE_LAYOUT_SHIFT_SCORE":{"percentile":12,"distributions":[{"proportion":0.7},{"proportion":0.2},{"proportion":0.1}]}}`
)

func measurePageWithKey(t *testing.T, apiKey string, handler http.HandlerFunc) (speed.Result, error) {
	t.Helper()
	server := googletest.StartServer(t)
	server.Handle(googletest.PageSpeedRoute, handler)
	pageSpeed, err := server.NewClient(t).NewPageSpeed(t.Context(), apiKey)
	require.NoError(t, err)
	return pageSpeed.MeasurePage(t.Context(), speed.Target{URL: "https://example.com/?a=1&b=2", Strategy: "mobile"})
}

func decodeSpeedReply(t *testing.T, body string) speed.Result {
	t.Helper()
	result, err := measurePageWithKey(t, "key", googletest.ReplyJSON(http.StatusOK, body))
	require.NoError(t, err)
	return result
}

func decodeAudit(t *testing.T, group, audit string) []speed.Fix {
	t.Helper()
	return decodeSpeedReply(t, fmt.Sprintf(`{"lighthouseResult":{
		"categories":{"performance":{"score":0.5,"auditRefs":[{"id":"audit","group":%q}]}},
		"audits":{"audit":%s}}}`, group, audit)).Fixes
}

func TestMeasurePageSendsTheKeyOnlyAsAHeader(t *testing.T) {
	t.Parallel()
	_, err := measurePageWithKey(t, "key", func(w http.ResponseWriter, r *http.Request) {
		assert.Equal(t, "key", r.Header.Get("X-Goog-Api-Key"))
		assert.Equal(t, "alt=json&locale=en&prettyPrint=false&strategy=MOBILE&url=https%3A%2F%2Fexample.com%2F%3Fa%3D1%26b%3D2", r.URL.RawQuery)
		googletest.ReplyJSON(http.StatusOK, "{"+scoredReport+"}")(w, r)
	})

	assert.NoError(t, err)
}

func TestMeasurePageRoundsTheScoreAndTheLabMetrics(t *testing.T) {
	t.Parallel()
	actual := decodeSpeedReply(t, `{"lighthouseResult":{
		"mainDocumentUrl":"https://www.example.com/",
		"categories":{"performance":{"score":0.57}},
		"audits":{
			"largest-contentful-paint":{"numericValue":3099.6},
			"cumulative-layout-shift":{"numericValue":0.02049},
			"total-blocking-time":{"numericValue":140},
			"first-contentful-paint":{"numericValue":1200.2},
			"speed-index":{"numericValue":2500.5}}}}`)

	expected := speed.Result{FinalURL: "https://www.example.com/", Score: 57, LCPMs: 3100, CLS: 0.02, TBTMs: 140, FCPMs: 1200, SpeedIndexMs: 2501}
	assert.Equal(t, expected, actual)
}

func TestMeasurePageTellsWhoseFieldDataItHas(t *testing.T) {
	t.Parallel()
	vitals := []speed.Vital{{Metric: "cls", Value: 0.12, GoodShare: 0.7, PoorShare: 0.1}}
	for experiences, expected := range map[string]*speed.FieldData{
		`"loadingExperience":{` + shiftMetrics + `}`:                        {Vitals: vitals},
		`"loadingExperience":{"origin_fallback":true,` + shiftMetrics + `}`: {IsSiteWide: true, Vitals: vitals},
		`"originLoadingExperience":{` + shiftMetrics + `}`:                  {IsSiteWide: true, Vitals: vitals},
		`"loadingExperience":{"initial_url":"https://example.com/"}`:        nil,
	} {
		assert.Equal(t, expected, decodeSpeedReply(t, "{"+scoredReport+","+experiences+"}").FieldData, experiences)
	}
}

func TestMeasurePageReadsTheSavingsOfAuditsAndInsights(t *testing.T) {
	t.Parallel()
	for audit, expected := range map[string]speed.Fix{
		`{"score":0,"details":{"overallSavingsMs":120,"overallSavingsBytes":2047.8,"items":[]}}`: {SavedMs: 120, SavedBytes: 2048},
		`{"score":0.5,"details":{"debugData":{"wastedBytes":900},"items":{"noRedirects":{}}}}`:   {SavedBytes: 900},
		`{"score":0,"metricSavings":{"LCP":100,"FCP":250}}`:                                      {SavedMs: 250},
		`{"score":0,"metricSavings":{"CLS":0.21}}`:                                               {SavedCLS: 0.21},
	} {
		assert.Equal(t, []speed.Fix{expected}, decodeAudit(t, "insights", audit), audit)
	}
}

func TestMeasurePageOmitsPassedAndHiddenAudits(t *testing.T) {
	t.Parallel()
	assert.Empty(t, decodeAudit(t, "insights", `{"score":1,"metricSavings":{"LCP":50}}`))
	assert.Empty(t, decodeAudit(t, "hidden", `{"score":0,"metricSavings":{"LCP":50}}`))
}

func TestMeasurePageTurnsMarkdownIntoTextAndAGuideLink(t *testing.T) {
	t.Parallel()
	actual := decodeAudit(t, "insights", `{"score":0,"title":"Set a `+"`width`"+`",
		"description":"Use [sizes](https://example.com/sizes) on images. [Learn more](https://example.com/guide)."}`)

	assert.Equal(t, []speed.Fix{{Title: "Set a width", Description: "Use sizes on images.", GuideURL: "https://example.com/guide"}}, actual)
}

func TestMeasurePageNamesTheReasonOfAFailure(t *testing.T) {
	t.Parallel()
	for index, test := range []struct {
		reply    http.HandlerFunc
		expected speed.FailureReason
	}{
		{googletest.ReplyLighthouseError(400, "FAILED_DOCUMENT_REQUEST. No connection."), speed.ReasonPageUnreachable},
		{googletest.ReplyLighthouseError(400, "ERRORED_DOCUMENT_REQUEST. Status code: 404."), speed.ReasonPageError},
		{googletest.ReplyLighthouseError(400, "NO_FCP. No content."), speed.ReasonPageBlank},
		{googletest.ReplyLighthouseError(500, "Something went wrong."), speed.ReasonGoogleUnavailable},
		{googletest.ReplyJSON(502, `<html>Bad Gateway</html>`), speed.ReasonGoogleUnavailable},
		{googletest.ReplyJSON(429, `{"error":{"code":429}}`), speed.ReasonQuotaExceeded},
		{googletest.ReplyJSON(400, `{"error":{"code":400,"details":[{"reason":"API_KEY_INVALID"}]}}`), speed.ReasonNotConfigured},
		{googletest.ReplyJSON(403, `{"error":{"code":403,"details":[{"reason":"SERVICE_DISABLED"}]}}`), speed.ReasonNotConfigured},
		{googletest.ReplyJSON(200, `{"lighthouseResult":{"runtimeError":{"code":"NOT_HTML"}}}`), speed.ReasonNotHTML},
		{googletest.ReplyJSON(200, `{"lighthouseResult":{"categories":{"performance":{"score":null}}}}`), speed.ReasonNoScore},
		{googletest.ReplyJSON(200, `{}`), speed.ReasonGoogleUnavailable},
	} {
		_, err := measurePageWithKey(t, "key", test.reply)

		assert.ErrorIs(t, err, speed.Failure{Reason: test.expected}, "case %d", index)
	}
}

func TestMeasurePageFailsWithoutAKey(t *testing.T) {
	t.Parallel()
	_, err := measurePageWithKey(t, "", googletest.ReplyJSON(http.StatusOK, "{"+scoredReport+"}"))

	assert.ErrorIs(t, err, speed.Failure{Reason: speed.ReasonNotConfigured})
}
