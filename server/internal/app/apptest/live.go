package apptest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/httpapi/api"
)

const liveMessageTimeout = time.Minute

// LiveConnection is a device's WebSocket.
type LiveConnection struct {
	*websocket.Conn

	t testing.TB
}

// OpenLiveConnection sends the device's secret. The connection ends with the test.
func (s *Server) OpenLiveConnection(deviceName string) LiveConnection {
	s.t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(s.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(s.t, err)
	defer response.Body.Close()
	s.t.Cleanup(func() { socket.Close() })
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(liveMessageTimeout)))
	require.NoError(s.t, socket.WriteJSON(api.LiveAuthentication{DeviceSecret: GetDeviceSecret(deviceName)}))
	return LiveConnection{Conn: socket, t: s.t}
}

// WaitForMessage skips the messages of other types.
func (c LiveConnection) WaitForMessage(messageType api.LiveMessageType) api.LiveMessage {
	c.t.Helper()
	for {
		var message api.LiveMessage
		require.NoError(c.t, c.ReadJSON(&message))
		if message.Type == messageType {
			return message
		}
	}
}
