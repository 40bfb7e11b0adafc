package httpapi_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/postgres/postgrestest"
)

// failWithRequestEcho answers with an error that the server logs, and that
// repeats the whole request.
func failWithRequestEcho(w http.ResponseWriter, r *http.Request) {
	body, _ := io.ReadAll(r.Body)
	message := fmt.Sprintln(r.URL, r.Header, string(body), googletest.GetEmail("ana"))
	reply := fmt.Sprintf(`{"error":{"code":403,"message":%q,"details":[{"reason":"SERVICE_DISABLED"}]}}`, message)
	googletest.ReplyJSON(http.StatusForbidden, reply)(w, r)
}

func (s *session) findTablesContaining(text string) []string {
	var tables []string
	for table, rows := range postgrestest.DumpTables(s.t, s.server.Database) {
		if strings.Contains(fmt.Sprint(rows), text) {
			tables = append(tables, table)
		}
	}
	return tables
}

func (s *session) assertNoLeak() {
	s.t.Helper()
	s.server.Stop()
	for _, text := range []string{googletest.SecretMarker, googletest.GetEmail("ana"), markedQueryText, "example.com", s.reportLinkID, s.unsubscribeKey} {
		assert.NotContains(s.t, s.server.ReadLog(), text)
	}
	assert.Empty(s.t, s.findTablesContaining(googletest.SecretMarker))
	assert.Empty(s.t, s.findTablesContaining(markedQueryText))
	assert.Equal(s.t, []string{"alert_settings"}, s.findTablesContaining(googletest.GetEmail("ana")))
}

// A new route fails this test until the session calls it.
func TestSessionSucceedsOnEveryRoute(t *testing.T) {
	t.Parallel()
	session := startSession(t)

	session.callDeletionRoutes()
	session.server.Stop()

	var successfulRoutes []string
	for line := range strings.Lines(session.server.ReadLog()) {
		var entry struct {
			Route  string
			Status int
		}
		require.NoError(t, json.Unmarshal([]byte(line), &entry))
		if entry.Status < http.StatusBadRequest {
			successfulRoutes = append(successfulRoutes, entry.Route)
		}
	}
	// The WebSocket has delivered a message, but is logged only after it closes.
	assert.Subset(t, append(successfulRoutes, "GET /live"), listContractRoutes(t, ""))
}

// A new table fails this test until the session writes to it.
func TestSessionWritesToEveryTable(t *testing.T) {
	t.Parallel()
	session := startSession(t)

	for table, rows := range postgrestest.DumpOwnTables(t, session.server.Database) {
		assert.NotEmpty(t, rows, table)
	}
}

func TestSuccessfulRequestsLeakNothing(t *testing.T) {
	t.Parallel()
	startSession(t).assertNoLeak()
}

func TestGoogleFailuresLeakNothing(t *testing.T) {
	t.Parallel()
	session := startSession(t)
	session.server.Google.Handle("/", failWithRequestEcho)
	session.server.Google.Handle(googletest.TokenRoute, failWithRequestEcho)

	session.sendRequests(session.requests...)
	session.waitForJobs()

	require.Contains(t, session.server.ReadLog(), "SERVICE_DISABLED")
	session.assertNoLeak()
}

func TestDatabaseFailuresLeakNothing(t *testing.T) {
	t.Parallel()
	session := startSession(t)
	endOutage := postgrestest.StartOutage(t, session.server.Database)

	session.sendRequests(session.requests...)
	session.callDeletionRoutes()
	endOutage()

	require.Contains(t, session.server.ReadLog(), "database_unavailable")
	session.assertNoLeak()
}

func TestRemovalWithoutATokenLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	session := startSession(t)
	session.client.Header.Del("Authorization")

	session.sendRequest("DELETE /device/links/ana")

	for table, rows := range postgrestest.DumpOwnTables(t, session.server.Database) {
		assert.Empty(t, rows, table)
	}
	uploadPaths, err := filepath.Glob(filepath.Join(session.server.UploadDirectory, "*", "*"))
	require.NoError(t, err)
	assert.Empty(t, uploadPaths)
}
