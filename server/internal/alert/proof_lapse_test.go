package alert_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

// subscribeAgency subscribes two accounts on one phone to two properties each,
// all of which the service account can read.
func subscribeAgency(t *testing.T, server *apptest.Server) *apptest.Client {
	t.Helper()
	for _, accountID := range []string{"ana", "ben"} {
		subscribeDevice(server, accountID, "phone", enableEmail(createSettings(
			createRules("sc-domain:blog."+accountID+".example", api.AlertTypeSpike),
			createRules("sc-domain:shop."+accountID+".example", api.AlertTypeSpike),
		)))
	}
	executeSQL(t, server, "UPDATE alert_subscriptions SET is_service_account_added = true")
	return server.NewClient("ana", "phone")
}

func setPropertyProofAge(t *testing.T, server *apptest.Server, siteURL string, dayCount int) {
	t.Helper()
	const statement = "UPDATE alert_subscriptions SET access_proved_at = now() - $1 * interval '24 hours' WHERE site_url = $2"
	executeSQL(t, server, statement, dayCount, siteURL)
}

func TestLapsedProofsOfSeveralAccountsAndPropertiesMakeOneAlert(t *testing.T) {
	t.Parallel()
	server := startServer(t, withServiceAccount(t))
	phone := subscribeAgency(t, server)
	setProofAge(t, server, fourteenDays)

	runScheduledChecks(t, server)

	assert.Len(t, listEvents(phone), 1)
}

func TestLapsedProofsMakeOneEmailForEachAccount(t *testing.T) {
	t.Parallel()
	mailServer := startSMTPServer(t)
	server := startServer(t, withServiceAccount(t), mailServer.applySettings)
	subscribeAgency(t, server)
	setProofAge(t, server, fourteenDays)

	runScheduledChecks(t, server)
	waitForEmailJobs(t, server)

	recipients := []string{mailServer.waitForMessage(t).Header.Get("To"), mailServer.waitForMessage(t).Header.Get("To")}
	assert.ElementsMatch(t, []string{"<ana@mail.example>", "<ben@mail.example>"}, recipients)
	assert.Empty(t, mailServer.messages)
}

func TestSecondLapseIsReportedOnlyIfItsProofIsNewerThanTheFirstLapse(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		firstProofAgeDays  int
		expectedEventCount int
	}{
		"proof precedes the first lapse": {27, 1},
		"proof follows the first lapse":  {29, 2},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServer(t, withServiceAccount(t))
			phone := subscribeAgency(t, server)
			setPropertyProofAge(t, server, "sc-domain:blog.ana.example", testCase.firstProofAgeDays)
			runScheduledChecks(t, server)

			setPropertyProofAge(t, server, "sc-domain:blog.ben.example", 14)
			runScheduledChecks(t, server)

			assert.Len(t, listEvents(phone), testCase.expectedEventCount)
		})
	}
}

// startUpgradedServer migrates a database that has two reported lapses of one day.
func startUpgradedServer(t *testing.T) *apptest.Server {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	postgrestest.LoadFixtures(t, databaseURL, "testdata/lapses_by_property")
	return apptest.StartServerOnDatabase(t, postgrestest.OpenDatabase(t, databaseURL), withServiceAccount(t))
}

func TestLapseFromBeforeTheUpgradeIsNotReportedAgain(t *testing.T) {
	t.Parallel()
	server := startUpgradedServer(t)

	runScheduledChecks(t, server)

	tables := postgrestest.DumpTables(t, server.Database)
	assert.Len(t, tables["alert_events"], 2)
	assert.Len(t, tables["alert_emails"], 2)
}

func TestUndeliveredLapsesFromBeforeTheUpgradeAreDeliveredOnce(t *testing.T) {
	t.Parallel()

	events := listEvents(startUpgradedServer(t).NewClient("ana", "phone"))

	assert.ElementsMatch(t, []bool{false, true}, []bool{events[0].IsAcknowledged, events[1].IsAcknowledged})
}
