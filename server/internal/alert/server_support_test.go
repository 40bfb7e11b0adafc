package alert_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

const (
	bakeryURL         = "sc-domain:bakery.example"
	trailsURL         = "https://trails.example/"
	creatorProfileURL = "sc-creator-profile:instagram.com/ana"

	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

func startServer(t *testing.T, options ...apptest.Option) *apptest.Server {
	t.Helper()
	server := apptest.StartServer(t, options...)
	handleDefaultRoutes(server.Google)
	return server
}

func createRules(siteURL string, types ...api.AlertType) api.PropertyAlertRules {
	return api.PropertyAlertRules{SiteURL: siteURL, Types: types, WatchedQueries: []string{"rye starter"}}
}

func createSettings(properties ...api.PropertyAlertRules) api.AlertSettings {
	return api.AlertSettings{Properties: properties, IsPro: true, TimeZone: "Europe/Berlin", SummaryTime: "08:00", MuteWeeklyPattern: true}
}

func createDropSettings() api.AlertSettings {
	return createSettings(createRules(bakeryURL, api.AlertTypeDrop))
}

func enableEmail(settings api.AlertSettings) api.AlertSettings {
	settings.EmailEnabledAt = new(time.Now())
	return settings
}

func subscribeDevice(server *apptest.Server, accountID, deviceName string, settings api.AlertSettings) *apptest.Client {
	client := server.SignIn(accountID, deviceName)
	saveSettings(client, settings)
	return client
}

func saveSettings(client *apptest.Client, settings api.AlertSettings) api.AlertStatus {
	return apptest.DecodeBody[api.AlertStatus](client.Send(http.MethodPut, "/alerts/settings", settings))
}

func getStatus(client *apptest.Client) api.AlertStatus {
	return apptest.DecodeBody[api.AlertStatus](client.Send(http.MethodGet, "/alerts/status", nil))
}

func checkAlerts(client *apptest.Client) api.AlertCheckResult {
	return apptest.DecodeBody[api.AlertCheckResult](client.Send(http.MethodPost, "/alerts/check", nil))
}

func listEvents(client *apptest.Client) []api.AlertEvent {
	return apptest.DecodeBody[api.AlertEventList](client.Send(http.MethodGet, "/alerts/events", nil)).Events
}

func acknowledgeEvent(t *testing.T, client *apptest.Client, event api.AlertEvent) {
	t.Helper()
	response := client.Send(http.MethodPost, "/alerts/acknowledgements", api.AlertAcknowledgement{EventIds: []string{event.ID}})
	require.Equal(t, http.StatusNoContent, response.Status)
}

// describeEvents returns each event as "<type> <siteUrl>".
func describeEvents(events []api.AlertEvent) []string {
	var descriptions []string
	for _, event := range events {
		descriptions = append(descriptions, string(event.Alert.Type)+" "+event.Alert.SiteURL)
	}
	return descriptions
}

func executeSQL(t *testing.T, server *apptest.Server, statement string, arguments ...any) {
	t.Helper()
	_, err := server.Database.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

func waitForRow(t *testing.T, server *apptest.Server, query string, arguments ...any) {
	t.Helper()
	require.Eventually(t, func() bool {
		result, err := server.Database.Pool.Exec(t.Context(), query, arguments...)
		return err == nil && result.RowsAffected() > 0
	}, waitTimeout, pollInterval, query)
}

// setProofAge stands in for a check with the user's token that ran age ago.
func setProofAge(t *testing.T, server *apptest.Server, age time.Duration) {
	t.Helper()
	executeSQL(t, server, "UPDATE alert_subscriptions SET access_proved_at = $1, last_checked_at = $1", time.Now().Add(-age))
}

// insertJobs queues a job of kind for each row of argumentsQuery, ahead of its schedule.
func insertJobs(t *testing.T, server *apptest.Server, kind, argumentsQuery string) {
	t.Helper()
	executeSQL(t, server, "INSERT INTO river_job (kind, max_attempts, tags, args) SELECT $1, 5, '{test}', * FROM ("+argumentsQuery+") AS arguments", kind)
}

func waitForInsertedJobs(t *testing.T, server *apptest.Server) {
	t.Helper()
	waitForRow(t, server, "SELECT FROM river_job WHERE tags = '{test}' HAVING bool_and(state = 'completed')")
}

func startScheduledChecks(t *testing.T, server *apptest.Server) {
	t.Helper()
	insertJobs(t, server, "alert_check", "SELECT jsonb_build_object('subscriptionId', id) FROM alert_subscriptions")
}

func runScheduledChecks(t *testing.T, server *apptest.Server) {
	t.Helper()
	startScheduledChecks(t, server)
	waitForInsertedJobs(t, server)
}

// runSummariesDueAt runs the summary job as if dueTime were every link's summary time.
func runSummariesDueAt(t *testing.T, server *apptest.Server, dueTime time.Time) {
	t.Helper()
	executeSQL(t, server, "UPDATE alert_settings SET next_summary_at = $1", dueTime)
	insertJobs(t, server, "alert_summaries", "SELECT '{}'::jsonb")
	waitForInsertedJobs(t, server)
}

func dumpDatabase(t *testing.T, server *apptest.Server) string {
	t.Helper()
	return fmt.Sprint(postgrestest.DumpTables(t, server.Database))
}
