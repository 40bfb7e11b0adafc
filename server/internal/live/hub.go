// Package live routes updates to the devices that are connected to this
// server. An update can be published on any server; PostgreSQL relays it to all.
package live

import "sync"

// A connection that is this many updates behind is closed, and catches up
// when it reconnects.
const maxQueuedUpdateCount = 256

// UpdateType equals the type of the message that the device receives.
type UpdateType string

// The update types. UpdateReady tells the device to catch up.
const (
	UpdateReady          UpdateType = "ready"
	UpdateAlert          UpdateType = "alert"
	UpdateCheckRequested UpdateType = "checkRequested"
	UpdateSpeedRun       UpdateType = "speedRun"
)

// Update tells a device that something changed. It carries only ids, because
// PostgreSQL limits a notification to 8,000 bytes.
type Update struct {
	Type       UpdateType `json:"type"`
	DeviceID   int64      `json:"deviceId"`
	AccountID  string     `json:"accountId,omitempty"`
	SpeedRunID string     `json:"speedRunId,omitempty"`
}

// Hub holds this server's connections. The zero value is ready for use.
type Hub struct {
	mutex    sync.Mutex
	channels map[int64]map[chan Update]struct{}
}

// Subscribe returns the device's updates, starting with UpdateReady. The
// channel is closed when the device must reconnect.
func (h *Hub) Subscribe(deviceID int64) (updates <-chan Update, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.channels == nil {
		h.channels = map[int64]map[chan Update]struct{}{}
	}
	if h.channels[deviceID] == nil {
		h.channels[deviceID] = map[chan Update]struct{}{}
	}
	channel := make(chan Update, maxQueuedUpdateCount)
	channel <- Update{Type: UpdateReady, DeviceID: deviceID}
	h.channels[deviceID][channel] = struct{}{}
	return channel, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeChannel(deviceID, channel)
	}
}

// DispatchUpdate hands update to its device's subscribers without blocking.
func (h *Hub) DispatchUpdate(update Update) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.queueUpdate(update)
}

// BroadcastReady makes every device catch up, after updates may have been lost.
func (h *Hub) BroadcastReady() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for deviceID := range h.channels {
		h.queueUpdate(Update{Type: UpdateReady, DeviceID: deviceID})
	}
}

func (h *Hub) queueUpdate(update Update) {
	for channel := range h.channels[update.DeviceID] {
		select {
		case channel <- update:
		default:
			h.removeChannel(update.DeviceID, channel)
		}
	}
}

// CloseSubscriptions ends all current subscriptions.
func (h *Hub) CloseSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for deviceID, channels := range h.channels {
		for channel := range channels {
			h.removeChannel(deviceID, channel)
		}
	}
}

func (h *Hub) removeChannel(deviceID int64, channel chan Update) {
	if _, isOpen := h.channels[deviceID][channel]; !isOpen {
		return
	}
	close(channel)
	delete(h.channels[deviceID], channel)
	if len(h.channels[deviceID]) == 0 {
		delete(h.channels, deviceID)
	}
}
