package speed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

func TestARunIsAcceptedBeforeGoogleAnswers(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, delayReply(t.Context().Done()))

	response := requestRun(client, api.SpeedStrategyMobile)

	assert.Equal(t, http.StatusAccepted, response.Status)
	assert.Equal(t, api.SpeedStatusRunning, apptest.DecodeBody[api.SpeedRun](response).Status)
}

func TestADoneRunHasItsScoreAndKeepsAMetricOfZero(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, replyScore)

	run := waitForOutcome(t, client, startRun(client))

	assert.Equal(t, api.SpeedStatusDone, run.Status)
	assert.Equal(t, []*int{new(84), new(3100), new(0)}, []*int{run.Score, run.LcpMs, run.TbtMs})
}

func TestAPageThatGoogleCannotLoadFailsWithoutAScoreOrARetry(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, googletest.ReplyLighthouseError(http.StatusBadRequest, "FAILED_DOCUMENT_REQUEST. No connection."), replyScore)

	run := waitForOutcome(t, client, startRun(client))

	assert.Equal(t, api.SpeedStatusFailed, run.Status)
	assert.Equal(t, new(api.SpeedFailureReasonPageUnreachable), run.FailureReason)
	assert.Nil(t, run.Score)
}

func TestAnIncompleteReplyIsRetried(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, googletest.ReplyJSON(http.StatusOK, `{"lighthouseResult":`), replyScore)

	assert.Equal(t, new(84), waitForOutcome(t, client, startRun(client)).Score)
}

func TestATransientFailureIsRetriedOnlyOnce(t *testing.T) {
	t.Parallel()
	server, client := startServer(t, replyCrash)

	run := waitForOutcome(t, client, startRun(client))

	assert.Equal(t, new(api.SpeedFailureReasonGoogleUnavailable), run.FailureReason)
	assert.Equal(t, 2, countGoogleCalls(server))
}

func TestARepeatedRequestJoinsOnlyTheRunningRunOfItsStrategy(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, delayReply(t.Context().Done()))
	runID := startRun(client)

	assert.Equal(t, runID, startRun(client))
	assert.NotEqual(t, runID, apptest.DecodeBody[api.SpeedRun](requestRun(client, api.SpeedStrategyDesktop)).ID)
}

func TestAnUnknownStrategyIsRefused(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, replyScore)

	assert.Equal(t, domain.CodeInvalidRequest, requestRun(client, "tablet").GetErrorCode())
}

func TestAnotherAccountCannotReadARun(t *testing.T) {
	t.Parallel()
	server, client := startServer(t, replyScore)

	assert.Equal(t, domain.CodeNotFound, getRun(server.SignIn("ben", "phone"), startRun(client)).GetErrorCode())
}

func TestARemovedAccountCannotStartARun(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, replyScore)
	client.Send(http.MethodDelete, "/device/links/ana", nil)

	assert.Equal(t, domain.CodeLinkRequired, requestRun(client, api.SpeedStrategyMobile).GetErrorCode())
}

func TestEachAccountMayStart60RunsAnHour(t *testing.T) {
	t.Parallel()
	server, client := startServer(t, replyScore)
	insertFinishedRuns(t, server, 59, "59m")
	insertFinishedRuns(t, server, 1, "61m")

	assert.Equal(t, http.StatusAccepted, requestRun(client, api.SpeedStrategyMobile).Status)
	assert.Equal(t, domain.CodeRateLimited, requestRun(client, api.SpeedStrategyDesktop).GetErrorCode())
	assert.Equal(t, http.StatusAccepted, requestRun(server.SignIn("ben", "phone"), api.SpeedStrategyDesktop).Status)
}

func TestRunsAreDeletedAfterSevenDays(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t, replyScore)
	server.Stop()
	insertFinishedRuns(t, server, 1, "167h")
	insertFinishedRuns(t, server, 1, "169h")

	client := server.StartReplica().NewClient("ana", "phone")

	waitUntil(t, func() bool { return getRun(client, "169h-1").GetErrorCode() == domain.CodeNotFound })
	assert.Equal(t, http.StatusOK, getRun(client, "167h-1").Status)
}

func TestASecondServerFinishesTheRunOfAStoppedOneExactlyOnce(t *testing.T) {
	t.Parallel()
	firstServer, client := startServer(t, delayReply(t.Context().Done()), replyScore)
	runID := startRun(client)
	waitUntil(t, func() bool { return countGoogleCalls(firstServer) == 1 })
	secondServer := firstServer.StartReplica()
	connection := secondServer.OpenLiveConnection("phone")
	connection.WaitForMessage(api.LiveMessageTypeReady)

	firstServer.Stop()

	assert.Equal(t, &runID, connection.WaitForMessage(api.LiveMessageTypeSpeedRun).SpeedRunID)
	assert.Equal(t, new(84), apptest.DecodeBody[api.SpeedRun](getRun(secondServer.NewClient("ana", "phone"), runID)).Score)
	assert.Len(t, postgrestest.DumpTables(t, secondServer.Database)["speed_runs"], 1)
	assert.Equal(t, 2, countGoogleCalls(secondServer))
}

func TestASecondServerFinishesTheRunOfACrashedOneExactlyOnce(t *testing.T) {
	t.Parallel()
	firstServer, client := startServer(t, delayReply(t.Context().Done()), replyScore)
	runID := startRun(client)
	waitUntil(t, func() bool { return countGoogleCalls(firstServer) == 1 })

	firstServer.SimulateCrash()
	secondServer := firstServer.StartReplica()

	assert.Equal(t, new(84), waitForOutcome(t, secondServer.NewClient("ana", "phone"), runID).Score)
	assert.Equal(t, 2, countGoogleCalls(secondServer))
}
