package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/postgres/postgrestest"
)

func TestDeletingALinkNeedsOnlyTheDeviceSecret(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	client.Header.Del("Authorization")

	response := client.Send(http.MethodDelete, "/device/links/ana", nil)

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, postgrestest.DumpTables(t, server.Database)["accounts"])
}

func TestAnotherDeviceCannotDeleteALink(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SignIn("ana", "phone")

	server.SignIn("ben", "tablet").Send(http.MethodDelete, "/device/links/ana", nil)

	assert.Len(t, postgrestest.DumpTables(t, server.Database)["device_links"], 2)
}

func TestDeletingAMissingLinkSucceeds(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).NewClient("ana", "phone")

	assert.Equal(t, http.StatusNoContent, client.Send(http.MethodDelete, "/device/links/ana", nil).Status)
}

func TestLinkingResumesAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	endOutage := postgrestest.StartOutage(t, server.Database)
	require.Equal(t, domain.CodeDatabaseUnavailable, client.Send(http.MethodPut, "/device/link", nil).GetErrorCode())

	endOutage()

	assert.Eventually(t, func() bool {
		return client.Send(http.MethodPut, "/device/link", nil).Status == http.StatusNoContent
	}, time.Minute, 10*time.Millisecond)
}
