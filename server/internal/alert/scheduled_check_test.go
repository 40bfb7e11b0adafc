package alert_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

const fourteenDays = 14 * 24 * time.Hour

func verifyServiceAccount(client *apptest.Client) api.ServiceAccountState {
	response := client.Send(http.MethodPost, "/alerts/service-account/verification?siteUrl="+bakeryURL, nil)
	return apptest.DecodeBody[api.AlertStatus](response).Properties[0].ServiceAccountState
}

func TestSchedulerAloneEmailsAnAlertThroughTheServiceAccount(t *testing.T) {
	t.Parallel()
	mailServer := startSMTPServer(t)
	server := startServer(t, mailServer.applySettings)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyByCaller(replyWithDaysUntil(latestFinalDate.AddDays(-1)), replyWithDrop))
	require.Empty(t, checkAlerts(subscribeDevice(server, "ana", "phone", enableEmail(createDropSettings()))).Events)
	server.Stop()
	// Without the record of this period's round, the next server starts one.
	executeSQL(t, server, "DELETE FROM river_job")

	server.StartReplica(mailServer.applySettings, withServiceAccount(t))

	message := mailServer.waitForMessage(t)
	assert.Equal(t, "<ana@mail.example>", message.Header.Get("To"))
	assert.Equal(t, "Clicks fell 40% on bakery.example", message.Header.Get("Subject"))
}

func TestServiceAccountReadsOnlyWithACurrentProof(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		proofAge           time.Duration
		expectedEventCount int
	}{
		"just under 14 days": {fourteenDays - 10*time.Minute, 1},
		"14 days":            {fourteenDays, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServer(t, withServiceAccount(t))
			phone := subscribeDevice(server, "ana", "phone", createDropSettings())
			setProofAge(t, server, testCase.proofAge)

			runScheduledChecks(t, server)

			assert.Len(t, listEvents(phone), testCase.expectedEventCount)
		})
	}
}

func TestServiceAccountDoesNotReadOnTheProofOfAnotherAccountOrProperty(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	require.Equal(t, api.ServiceAccountStateActive, verifyServiceAccount(subscribeDevice(server, "ana", "phone", createDropSettings())))
	tablet := subscribeDevice(server, "ben", "tablet", createSettings(createRules(trailsURL, api.AlertTypeSpike)))
	checkAlerts(tablet)
	saveSettings(tablet, createSettings(createRules(trailsURL, api.AlertTypeSpike), createRules(bakeryURL, api.AlertTypeDrop)))

	runScheduledChecks(t, server)

	assert.Empty(t, listEvents(tablet))
	assert.Equal(t, api.PropertyAlertStatus{SiteURL: bakeryURL, ServiceAccountState: api.ServiceAccountStateNotAdded}, getStatus(tablet).Properties[0])
}

func TestVerificationDoesNotUseTheServiceAccountForAUserWithoutAccess(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyByCaller(replyForbidden, replyWithDrop))

	verifyServiceAccount(subscribeDevice(server, "ana", "phone", createDropSettings()))

	assert.Zero(t, server.Google.CountCalls(googletest.TokenRoute))
}

func TestVerificationReportsAServiceAccountThatWasNotAdded(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyByCaller(replyWithDrop, replyForbidden))

	assert.Equal(t, api.ServiceAccountStateNotAdded, verifyServiceAccount(subscribeDevice(server, "ana", "phone", createDropSettings())))
}

func TestRefusalOnOnePhoneEndsTheProofOnTheOther(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	tablet := subscribeDevice(server, "ana", "tablet", createDropSettings())
	verifyServiceAccount(tablet)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyByCaller(replyForbidden, replyWithDrop))

	checkAlerts(subscribeDevice(server, "ana", "phone", createDropSettings()))

	assert.Nil(t, getStatus(tablet).Properties[0].ProofExpiresAt)
}

func TestServiceAccountReadDoesNotExtendTheProof(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())
	expected := checkAlerts(phone).Status.Properties[0].ProofExpiresAt

	runScheduledChecks(t, server)

	assert.Equal(t, expected, getStatus(phone).Properties[0].ProofExpiresAt)
}

func TestLapsedProofIsReportedOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	phone := subscribeDevice(server, "ana", "phone", createSettings(createRules(bakeryURL, api.AlertTypeSpike)))
	verifyServiceAccount(phone)
	setProofAge(t, server, fourteenDays)

	runScheduledChecks(t, server)
	runScheduledChecks(t, server)

	assert.Equal(t, []string{"proofLapsed " + bakeryURL}, describeEvents(listEvents(phone)))
	assert.Equal(t, api.ServiceAccountStateLapsed, getStatus(phone).Properties[0].ServiceAccountState)
}

func TestQuotaErrorPostponesAScheduledCheck(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyByCaller(replyWithDrop, replyQuotaExceeded))
	checkAlerts(subscribeDevice(server, "ana", "phone", createDropSettings()))

	startScheduledChecks(t, server)

	waitForRow(t, server, "SELECT FROM river_job WHERE tags = '{test}' AND scheduled_at > now() + interval '14 minutes'")
}

// startServerMidCheck returns a server whose scheduled check waits for Google.
// Later reads report a drop.
func startServerMidCheck(t *testing.T, options ...apptest.Option) *apptest.Server {
	t.Helper()
	server := startServer(t, options...)
	startedReads := make(chan struct{}, 10)
	server.Google.Handle(googletest.SearchAnalyticsRoute, func(_ http.ResponseWriter, r *http.Request) {
		_, _ = io.Copy(io.Discard, r.Body)
		startedReads <- struct{}{}
		<-r.Context().Done()
	})
	subscribeDevice(server, "ana", "phone", enableEmail(createDropSettings()))
	setProofAge(t, server, time.Hour)
	startScheduledChecks(t, server)
	receiveValue(t, startedReads)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDrop)
	return server
}

func TestCheckOfAStoppedServerIsFinishedOnceByAnother(t *testing.T) {
	t.Parallel()
	mailServer := startSMTPServer(t)
	options := []apptest.Option{mailServer.applySettings, withServiceAccount(t)}
	first := startServerMidCheck(t, options...)
	second := first.StartReplica(options...)

	first.Stop()
	waitForInsertedJobs(t, second)
	waitForEmailJobs(t, second)

	assert.Len(t, listEvents(second.NewClient("ana", "phone")), 1)
	assert.Len(t, mailServer.messages, 1)
}

func TestCheckOfACrashedServerIsFinishedOnceByAnother(t *testing.T) {
	t.Parallel()
	mailServer := startSMTPServer(t)
	options := []apptest.Option{mailServer.applySettings, withServiceAccount(t)}
	first := startServerMidCheck(t, options...)

	first.SimulateCrash()
	second := first.StartReplica(options...)
	waitForInsertedJobs(t, second)
	waitForEmailJobs(t, second)

	assert.Len(t, listEvents(second.NewClient("ana", "phone")), 1)
	assert.Len(t, mailServer.messages, 1)
}
