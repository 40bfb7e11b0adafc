package alert_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/httpapi/api"
)

func TestInvalidSettingsAreRefusedWithTheirCause(t *testing.T) {
	t.Parallel()
	phone := startServer(t).SignIn("ana", "phone")
	for expected, changeSettings := range map[string]func(*api.AlertSettings){
		"timeZone":       func(s *api.AlertSettings) { s.TimeZone = "Mars/Olympus" },
		"summaryTime":    func(s *api.AlertSettings) { s.SummaryTime = "8 am" },
		"properties":     func(s *api.AlertSettings) { s.Properties = slices.Repeat(s.Properties, 2) },
		"siteUrl":        func(s *api.AlertSettings) { s.Properties[0].SiteURL = "" },
		"NUL":            func(s *api.AlertSettings) { s.Properties[0].SiteURL = "\x00" },
		"types":          func(s *api.AlertSettings) { s.Properties[0].Types = []api.AlertType{"hourly"} },
		"watchedQueries": func(s *api.AlertSettings) { s.Properties[0].WatchedQueries = slices.Repeat([]string{"rye"}, 1001) },
	} {
		settings := createDropSettings()
		changeSettings(&settings)

		response := phone.Send(http.MethodPut, "/alerts/settings", settings)

		assert.Equal(t, http.StatusBadRequest, response.Status, expected)
		assert.Contains(t, response.Body, expected)
	}
}

func TestPropertyWithoutRulesIsDeleted(t *testing.T) {
	t.Parallel()
	phone := subscribeDevice(startServer(t), "ana", "phone", createDropSettings())

	assert.Empty(t, saveSettings(phone, createSettings(createRules(bakeryURL))).Properties)
}

func TestWatchedQueriesAreNotStoredWithoutTheirRule(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	subscribeDevice(server, "ana", "phone", createDropSettings())

	assert.NotContains(t, dumpDatabase(t, server), "rye starter")
}

func TestStatusOffersNeitherEmailNorServiceAccountByDefault(t *testing.T) {
	t.Parallel()

	status := saveSettings(startServer(t).SignIn("ana", "phone"), enableEmail(createDropSettings()))

	assert.Nil(t, status.ServiceAccountEmail)
	assert.False(t, status.IsEmailAvailable)
	assert.False(t, status.IsEmailOn)
}

func TestDeletingALinkDeletesItsAlertData(t *testing.T) {
	t.Parallel()
	server := startServer(t, startSMTPServer(t).applySettings)
	server.SignIn("ana", "tablet")
	phone := subscribeDevice(server, "ana", "phone", enableEmail(createDropSettings()))
	checkAlerts(phone)

	phone.Send(http.MethodDelete, "/device/links/ana", nil)

	assert.NotContains(t, dumpDatabase(t, server), "example")
}

func TestEventsExpireAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createSettings(createRules(bakeryURL, api.AlertTypeDrop), createRules(trailsURL, api.AlertTypeDrop)))
	checkAlerts(phone)
	const statement = "UPDATE alert_events SET created_at = now() - $1 * interval '1 day' WHERE alert ->> 'siteUrl' = $2"
	executeSQL(t, server, statement, 89, bakeryURL)
	executeSQL(t, server, statement, 91, trailsURL)

	insertJobs(t, server, "alert_expiry", "SELECT '{}'::jsonb")
	waitForInsertedJobs(t, server)

	assert.Equal(t, []string{"drop " + bakeryURL}, describeEvents(listEvents(phone)))
}
