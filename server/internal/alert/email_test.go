package alert_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

type emailScenario struct {
	mailServer *smtpServer
	server     *apptest.Server
	phone      *apptest.Client
	settings   api.AlertSettings
}

func startEmailScenario(t *testing.T) emailScenario {
	t.Helper()
	mailServer := startSMTPServer(t)
	server := startServer(t, mailServer.applySettings)
	settings := enableEmail(createDropSettings())
	return emailScenario{mailServer, server, subscribeDevice(server, "ana", "phone", settings), settings}
}

// requestUnsubscribeLink causes an email and requests its link as a mail client does.
func (s emailScenario) requestUnsubscribeLink(t *testing.T, method string) {
	t.Helper()
	checkAlerts(s.phone)
	link := strings.Trim(s.mailServer.waitForMessage(t).Header.Get("List-Unsubscribe"), "<>")
	response := s.server.NewAnonymousClient().Send(method, strings.TrimPrefix(link, s.server.URL), "List-Unsubscribe=One-Click")
	require.Equal(t, http.StatusOK, response.Status)
}

func waitForEmailJobs(t *testing.T, server *apptest.Server) {
	t.Helper()
	waitForRow(t, server, "SELECT FROM river_job WHERE kind = 'alert_email' HAVING bool_and(state = 'completed')")
}

func TestTwoPhonesOnOneLoginCauseOneEmail(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)

	checkAlerts(scenario.phone)
	checkAlerts(subscribeDevice(scenario.server, "ana", "tablet", scenario.settings))
	waitForEmailJobs(t, scenario.server)

	assert.Len(t, scenario.mailServer.messages, 1)
}

func TestRefusedEmailIsRetriedWithoutStoringTheAddressInItsJob(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)
	scenario.mailServer.refusalCount.Store(1)

	checkAlerts(scenario.phone)
	waitForEmailJobs(t, scenario.server)

	assert.Len(t, scenario.mailServer.messages, 1)
	assert.NotContains(t, strings.Join(postgrestest.DumpTables(t, scenario.server.Database)["river_job"], ""), "example")
}

func TestUsualDropIsListedButNotEmailed(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)
	scenario.server.Google.Handle(googletest.SearchAnalyticsRoute, replyWithDaysUntil(latestFinalDate, 7, 14, 21))

	assert.Len(t, checkAlerts(scenario.phone).Events, 1)
	assert.Empty(t, postgrestest.DumpTables(t, scenario.server.Database)["alert_emails"])
}

func TestTurningEmailsOffDeletesTheAddress(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)
	require.Contains(t, dumpDatabase(t, scenario.server), "ana@mail.example")

	saveSettings(scenario.phone, createDropSettings())

	assert.NotContains(t, dumpDatabase(t, scenario.server), "ana@mail.example")
}

func TestUnverifiedAddressIsNotStored(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)
	const tokenInfo = `{"aud":"` + googletest.ClientID + `","sub":"ben","expires_in":"3599","email":"ben@mail.example","email_verified":"false"}`
	scenario.server.Google.Handle(googletest.TokenInfoRoute, googletest.ReplyJSON(http.StatusOK, tokenInfo))

	subscribeDevice(scenario.server, "ben", "tablet", scenario.settings)

	assert.NotContains(t, dumpDatabase(t, scenario.server), "ben@mail.example")
}

func TestOneClickDeletesTheAddressFromEveryPhonesSettings(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)
	subscribeDevice(scenario.server, "ana", "tablet", scenario.settings)

	scenario.requestUnsubscribeLink(t, http.MethodPost)

	assert.NotContains(t, dumpDatabase(t, scenario.server), "ana@mail.example")
}

func TestOpeningTheLinkDoesNotUnsubscribe(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)

	scenario.requestUnsubscribeLink(t, http.MethodGet)

	assert.True(t, getStatus(scenario.phone).IsEmailOn)
}

func TestOnlyANewOptInUndoesAnUnsubscription(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)

	scenario.requestUnsubscribeLink(t, http.MethodPost)

	assert.False(t, saveSettings(scenario.phone, scenario.settings).IsEmailOn)
	assert.True(t, saveSettings(scenario.phone, enableEmail(scenario.settings)).IsEmailOn)
}

func TestUnknownKeyUnsubscribesNobody(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)

	response := scenario.server.NewAnonymousClient().Send(http.MethodPost, "/alerts/unsubscribe?key=unknown", nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.True(t, getStatus(scenario.phone).IsEmailOn)
}
