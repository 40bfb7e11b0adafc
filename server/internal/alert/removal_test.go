package alert_test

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

func removeAccount(t *testing.T, client *apptest.Client, accountID string) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.Send(http.MethodDelete, "/device/links/"+accountID, nil).Status)
}

func subscribeTwoAccounts(server *apptest.Server, settings api.AlertSettings) (ana, ben *apptest.Client) {
	return subscribeDevice(server, "ana", "phone", settings), subscribeDevice(server, "ben", "phone", settings)
}

func TestRemovalDoesNotRepeatTheAlertOfASharedProperty(t *testing.T) {
	t.Parallel()
	ana, ben := subscribeTwoAccounts(startServer(t), createDropSettings())
	acknowledgeEvent(t, ana, checkAlerts(ana).Events[0])
	checkAlerts(ben)

	removeAccount(t, ana, "ana")

	assert.Empty(t, checkAlerts(ben).Events)
}

func TestRemovalDoesNotRepeatTheSummaryOfASharedProperty(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	ana, ben := subscribeTwoAccounts(server, createDailySettings(bakeryURL))
	checkAlerts(ana)
	runSummariesDueAt(t, server, time.Now())
	checkAlerts(ben)

	removeAccount(t, ana, "ana")

	assert.Empty(t, checkAlerts(ben).Status.UpcomingSummaries)
}

func TestRemovalTransfersAnUndeliveredAlertToTheOtherAccount(t *testing.T) {
	t.Parallel()
	ana, ben := subscribeTwoAccounts(startServer(t), createSettings(createRules(bakeryURL, api.AlertTypeReachedOne)))
	expected := checkAlerts(ana).Events
	expected[0].Alert.AccountID = "ben"
	checkAlerts(ben)

	removeAccount(t, ana, "ana")

	assert.Equal(t, expected, listEvents(ben))
}

func TestRemovalDeletesAnAlertThatNoOtherRuleOnThePhoneMatches(t *testing.T) {
	t.Parallel()
	rules := createRules(bakeryURL, api.AlertTypeReachedOne)
	for name, testCase := range map[string]struct {
		deviceName string
		rules      api.PropertyAlertRules
	}{
		"another phone":    {"tablet", rules},
		"another property": {"phone", createRules(trailsURL, api.AlertTypeReachedOne)},
		"another type":     {"phone", createRules(bakeryURL, api.AlertTypeSpike)},
		"another query":    {"phone", api.PropertyAlertRules{SiteURL: bakeryURL, Types: rules.Types, WatchedQueries: []string{"spelt"}}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServer(t)
			ana := subscribeDevice(server, "ana", "phone", createSettings(createRules(bakeryURL, api.AlertTypeDrop, api.AlertTypeReachedOne)))
			subscribeDevice(server, "ben", testCase.deviceName, createSettings(testCase.rules))
			require.Len(t, checkAlerts(ana).Events, 2)
			setProofAge(t, server, time.Hour)

			removeAccount(t, ana, "ana")

			assert.Empty(t, postgrestest.DumpTables(t, server.Database)["alert_events"])
		})
	}
}

func TestRemovalTransfersNoAlertToAnAccountThatNeverReadTheProperty(t *testing.T) {
	t.Parallel()
	ana, ben := subscribeTwoAccounts(startServer(t), createDropSettings())
	require.Len(t, checkAlerts(ana).Events, 1)

	removeAccount(t, ana, "ana")

	assert.Empty(t, listEvents(ben))
}

func TestRemovalTransfersNoAlertToAnAccountThatLostAccess(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	ana, ben := subscribeTwoAccounts(server, createDropSettings())
	require.Len(t, checkAlerts(ana).Events, 1)
	checkAlerts(ben)
	server.Google.Handle(googletest.SearchAnalyticsRoute, replyForbidden)
	checkAlerts(ben)

	removeAccount(t, ana, "ana")

	assert.Empty(t, listEvents(ben))
}

func TestATransferLeavesNoRowThatNamesTheRemovedAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t, startSMTPServer(t).applySettings)
	settings := enableEmail(createDropSettings())
	removed := subscribeDevice(server, "removed-account", "phone", settings)
	checkAlerts(removed)
	checkAlerts(subscribeDevice(server, "ben", "phone", settings))

	removeAccount(t, removed, "removed-account")

	assert.NotContains(t, dumpDatabase(t, server), "removed-account")
}

func TestRemovalDeletesAnEmailThatNoRuleOnAnotherPhoneMatches(t *testing.T) {
	t.Parallel()
	for name, tabletRules := range map[string]api.PropertyAlertRules{
		"another type":  createRules(bakeryURL, api.AlertTypeSpike),
		"another query": {SiteURL: bakeryURL, Types: []api.AlertType{api.AlertTypeReachedOne}, WatchedQueries: []string{"spelt"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			mailServer := startSMTPServer(t)
			server := startServer(t, mailServer.applySettings)
			phone := subscribeDevice(server, "ana", "phone", enableEmail(createSettings(createRules(bakeryURL, api.AlertTypeReachedOne))))
			subscribeDevice(server, "ana", "tablet", enableEmail(createSettings(tabletRules)))
			checkAlerts(phone)
			mailServer.waitForMessage(t)

			removeAccount(t, phone, "ana")

			assert.Empty(t, postgrestest.DumpTables(t, server.Database)["alert_emails"])
		})
	}
}

func TestRemovalFromOneOfTwoPhonesDoesNotRepeatAnEmail(t *testing.T) {
	t.Parallel()
	scenario := startEmailScenario(t)
	tablet := subscribeDevice(scenario.server, "ana", "tablet", scenario.settings)
	checkAlerts(scenario.phone)
	waitForEmailJobs(t, scenario.server)

	removeAccount(t, scenario.phone, "ana")
	checkAlerts(tablet)
	waitForEmailJobs(t, scenario.server)

	assert.Len(t, scenario.mailServer.messages, 1)
}
