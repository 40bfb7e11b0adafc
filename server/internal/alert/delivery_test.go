package alert_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/httpapi/api"
)

func waitForClose(connection apptest.LiveConnection) (err error) {
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	return err
}

func TestAlertReachesAPhoneThatIsConnectedToAnotherServer(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())
	connection := server.StartReplica().OpenLiveConnection("phone")
	connection.WaitForMessage(api.LiveMessageTypeReady)

	expected := checkAlerts(phone).Events

	assert.Equal(t, &expected, connection.WaitForMessage(api.LiveMessageTypeAlert).Events)
}

func TestNewConnectionCatchesUpOnUnacknowledgedEvents(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createSettings(createRules(bakeryURL, api.AlertTypeDrop, api.AlertTypeReachedOne)))
	events := checkAlerts(phone).Events
	acknowledgeEvent(t, phone, events[0])

	message := server.OpenLiveConnection("phone").WaitForMessage(api.LiveMessageTypeAlert)

	assert.Equal(t, events[1:], *message.Events)
}

func TestAlertStoredWhileTheListenerWasDisconnectedStillArrives(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())
	connection := server.OpenLiveConnection("phone")
	connection.WaitForMessage(api.LiveMessageTypeReady)
	waitForRow(t, server, `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'listen "live_updates"'`)

	checkAlerts(phone)

	assert.Len(t, *connection.WaitForMessage(api.LiveMessageTypeAlert).Events, 1)
}

func TestAnotherDeviceCannotAcknowledgeAnEvent(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := subscribeDevice(server, "ana", "phone", createDropSettings())

	acknowledgeEvent(t, server.SignIn("ana", "tablet"), checkAlerts(phone).Events[0])

	assert.False(t, listEvents(phone)[0].IsAcknowledged)
}

func TestSchedulerAsksAConnectedPhoneToCheck(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	subscribeDevice(server, "ana", "phone", createDropSettings())
	connection := server.OpenLiveConnection("phone")
	connection.WaitForMessage(api.LiveMessageTypeReady)

	startScheduledChecks(t, server)

	assert.Equal(t, new("ana"), connection.WaitForMessage(api.LiveMessageTypeCheckRequested).AccountID)
}

func TestUnknownDeviceSecretClosesTheConnection(t *testing.T) {
	t.Parallel()

	_, _, err := startServer(t).OpenLiveConnection("unknown").ReadMessage()

	assert.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation}, err)
}

func TestShutdownTellsThePhoneToReconnect(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.SignIn("ana", "phone")
	connection := server.OpenLiveConnection("phone")
	connection.WaitForMessage(api.LiveMessageTypeReady)

	server.Stop()

	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseTryAgainLater}, waitForClose(connection))
}
