package app_test

import (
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

func TestShutdownLetsAnOpenRequestFinish(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	isListenerClosed := func() bool {
		response, err := http.Get(server.URL + "/healthz")
		return err != nil || response.Body.Close() != nil
	}
	server.Google.Handle(googletest.SitesRoute, func(w http.ResponseWriter, r *http.Request) {
		go server.Stop()
		assert.Eventually(t, isListenerClosed, time.Minute, time.Millisecond)
		googletest.ReplyJSON(http.StatusOK, `{}`)(w, r)
	})

	response := server.NewClient("ana", "phone").Send(http.MethodGet, "/properties", nil)

	assert.Equal(t, http.StatusOK, response.Status)
}

func restartDuringOutage(t *testing.T) (server *apptest.Server, endOutage func()) {
	t.Helper()
	server = apptest.StartServer(t)
	server.Stop()
	endOutage = postgrestest.StartOutage(t, server.Database)
	return server.StartReplica(), endOutage
}

func TestAServerThatStartsWithoutPostgreSQLServesReports(t *testing.T) {
	t.Parallel()
	server, _ := restartDuringOutage(t)
	server.Google.Handle(googletest.SearchAnalyticsRoute, googletest.ReplyJSON(http.StatusOK, `{}`))

	response := server.NewClient("ana", "phone").Send(http.MethodPost, "/performance",
		`{"siteUrl":"sc-domain:example.com","range":{"startDate":"2027-01-01","endDate":"2027-01-06"},"dimensions":["date"]}`)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestAServerThatStartsWithoutPostgreSQLRunsJobsOnceItReturns(t *testing.T) {
	t.Parallel()
	server, endOutage := restartDuringOutage(t)
	server.Google.Handle(googletest.PageSpeedRoute, googletest.ReplyLighthouseError(http.StatusBadRequest, "NO_FCP."))
	client := server.NewClient("ana", "phone")

	endOutage()
	require.Eventually(t, func() bool {
		return client.Send(http.MethodPut, "/device/link", nil).Status == http.StatusNoContent
	}, time.Minute, 50*time.Millisecond)
	client.Send(http.MethodPost, "/speed", api.SpeedRunRequest{URL: "https://example.com/", Strategy: "mobile"})

	assert.Eventually(t, func() bool { return server.Google.CountCalls(googletest.PageSpeedRoute) > 0 }, time.Minute, 10*time.Millisecond)
}
