package live

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// readUntilClosed returns only if updates has been closed.
func readUntilClosed(updates <-chan Update) []Update {
	var received []Update
	for update := range updates {
		received = append(received, update)
	}
	return received
}

func TestUpdateReachesOnlyItsDevice(t *testing.T) {
	var hub Hub
	updates, unsubscribe := hub.Subscribe(1)

	hub.DispatchUpdate(Update{Type: UpdateAlert, DeviceID: 1})
	hub.DispatchUpdate(Update{Type: UpdateAlert, DeviceID: 2})
	unsubscribe()

	assert.Equal(t, []Update{{Type: UpdateReady, DeviceID: 1}, {Type: UpdateAlert, DeviceID: 1}}, readUntilClosed(updates))
}

func TestSubscriberThatFallsBehindIsClosed(t *testing.T) {
	var hub Hub
	updates, unsubscribe := hub.Subscribe(1)
	defer unsubscribe()

	for range 300 {
		hub.DispatchUpdate(Update{Type: UpdateAlert, DeviceID: 1})
	}

	assert.Len(t, readUntilClosed(updates), 256)
}
