package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/live"
)

const (
	livePingInterval    = 30 * time.Second
	liveStepTimeout     = 10 * time.Second
	maxLiveMessageBytes = 1024
)

// Any origin may connect, because no cookie authorizes the connection.
var liveUpgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// serveLiveConnection handles GET /live. It is not a generated strict handler,
// because an upgrade needs the request itself.
func (h *Handlers) serveLiveConnection(w http.ResponseWriter, r *http.Request) {
	socket, err := liveUpgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	defer socket.Close()

	err = h.streamUpdates(r.Context(), socket)
	closeCode := websocket.CloseTryAgainLater
	if domain.CodeOf(err) == domain.CodeLinkRequired {
		closeCode = websocket.ClosePolicyViolation
	}
	// This write fails only when the client has disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(liveStepTimeout))
}

func (h *Handlers) streamUpdates(ctx context.Context, socket *websocket.Conn) error {
	deviceID, err := h.authenticateSocket(ctx, socket)
	if err != nil {
		return err
	}
	updates, unsubscribe := h.LiveHub.Subscribe(deviceID)
	defer unsubscribe()
	go func() {
		readUntilDisconnected(socket)
		unsubscribe()
	}()

	pings := time.Tick(livePingInterval)
	for err == nil {
		select {
		case update, isOpen := <-updates:
			if !isOpen {
				return nil
			}
			err = h.sendUpdate(ctx, socket, update)
		case <-pings:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(liveStepTimeout))
		}
	}
	return err
}

func (h *Handlers) authenticateSocket(ctx context.Context, socket *websocket.Conn) (deviceID int64, err error) {
	socket.SetReadLimit(maxLiveMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(liveStepTimeout)); err != nil {
		return 0, err
	}
	var message api.LiveAuthentication
	if err := socket.ReadJSON(&message); err != nil {
		return 0, err
	}
	ctx, cancel := context.WithTimeout(ctx, liveStepTimeout)
	defer cancel()
	return h.Links.GetDeviceID(ctx, message.DeviceSecret)
}

// readUntilDisconnected processes control frames and discards messages. It
// returns when the client closes the connection or misses two pings.
func readUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error {
		return socket.SetReadDeadline(time.Now().Add(2*livePingInterval + liveStepTimeout))
	}
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
}

func (h *Handlers) sendUpdate(ctx context.Context, socket *websocket.Conn, update live.Update) error {
	if update.Type == live.UpdateAlert {
		return h.sendUnacknowledgedEvents(ctx, socket, update.DeviceID)
	}
	message := api.LiveMessage{Type: api.LiveMessageType(update.Type), AccountID: omitZero(update.AccountID), SpeedRunID: omitZero(update.SpeedRunID)}
	if err := sendLiveMessage(socket, message); err != nil || update.Type != live.UpdateReady {
		return err
	}
	return h.sendUnacknowledgedEvents(ctx, socket, update.DeviceID)
}

func (h *Handlers) sendUnacknowledgedEvents(ctx context.Context, socket *websocket.Conn, deviceID int64) error {
	ctx, cancel := context.WithTimeout(ctx, liveStepTimeout)
	defer cancel()
	events, err := h.AlertDelivery.ListUnacknowledgedEvents(ctx, deviceID)
	if err != nil || len(events) == 0 {
		return err
	}
	return sendLiveMessage(socket, api.LiveMessage{Type: api.LiveMessageTypeAlert, Events: new(mapSlice(events, encodeAlertEvent))})
}

func sendLiveMessage(socket *websocket.Conn, message api.LiveMessage) error {
	if err := socket.SetWriteDeadline(time.Now().Add(liveStepTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(message)
}
