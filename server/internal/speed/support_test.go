package speed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

const pageURL = "https://example.com/gear"

var (
	replyScore = googletest.ReplyJSON(http.StatusOK, `{"lighthouseResult":{
		"categories":{"performance":{"score":0.84}},
		"audits":{"largest-contentful-paint":{"numericValue":3100},"total-blocking-time":{"numericValue":0}}}}`)
	replyCrash = googletest.ReplyLighthouseError(http.StatusInternalServerError, "Something went wrong.")
)

// startServer answers each PageSpeed call with the next of replies, and repeats the last.
func startServer(t *testing.T, replies ...http.HandlerFunc) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.PageSpeedRoute, func(w http.ResponseWriter, r *http.Request) {
		replies[min(countGoogleCalls(server), len(replies))-1](w, r)
	})
	return server, server.SignIn("ana", "phone")
}

// delayReply answers with a score once release is closed.
func delayReply(release <-chan struct{}) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		<-release
		replyScore(w, r)
	}
}

func countGoogleCalls(server *apptest.Server) int {
	return server.Google.CountCalls(googletest.PageSpeedRoute)
}

func requestRun(client *apptest.Client, strategy api.SpeedStrategy) apptest.Response {
	return client.Send(http.MethodPost, "/speed", api.SpeedRunRequest{URL: pageURL, Strategy: strategy})
}

func startRun(client *apptest.Client) (runID string) {
	return apptest.DecodeBody[api.SpeedRun](requestRun(client, api.SpeedStrategyMobile)).ID
}

func getRun(client *apptest.Client, runID string) apptest.Response {
	return client.Send(http.MethodGet, "/speed/"+runID, nil)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 50*time.Millisecond)
}

func waitForOutcome(t *testing.T, client *apptest.Client, runID string) api.SpeedRun {
	t.Helper()
	var run api.SpeedRun
	waitUntil(t, func() bool {
		run = apptest.DecodeBody[api.SpeedRun](getRun(client, runID))
		return run.Status != api.SpeedStatusRunning
	})
	return run
}

// insertFinishedRuns stores runCount runs of Ana, whose ids are "<age>-1" and so on.
func insertFinishedRuns(t *testing.T, server *apptest.Server, runCount int, age string) {
	t.Helper()
	_, err := server.Database.Pool.Exec(t.Context(), `
		INSERT INTO speed_runs (id, account_id, url, strategy, created_at, outcome)
		SELECT $2::text || '-' || number, 'ana', $3, 'mobile', now() - $2::text::interval, '{"failureReason":"timeout"}'
		FROM generate_series(1, $1::int) AS number`, runCount, age, pageURL)
	require.NoError(t, err)
}
