package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/alert"
	"rankline/server/internal/live"
	"rankline/server/internal/postgres/sqlc"
)

// insertAlerts stores the alerts that are new to the device, and starts their
// delivery when tx commits.
func (s *AlertStore) insertAlerts(ctx context.Context, tx pgx.Tx, deviceID int64, alerts []alert.Alert) error {
	queries := s.database.queries.WithTx(tx)
	hasNewEvent := false
	for _, finding := range alerts {
		encoded, err := json.Marshal(finding)
		if err != nil {
			return err
		}
		insertedCount, err := queries.InsertAlertEvent(ctx, sqlc.InsertAlertEventParams{
			DeviceID:         deviceID,
			AccountID:        finding.AccountID,
			DeduplicationKey: finding.DeduplicationKey(),
			Alert:            encoded,
		})
		if err != nil {
			return err
		}
		hasNewEvent = hasNewEvent || insertedCount > 0
	}
	if err := s.queueEmails(ctx, tx, deviceID, alerts); err != nil || !hasNewEvent {
		return err
	}
	return publishUpdate(ctx, queries, live.Update{Type: live.UpdateAlert, DeviceID: deviceID})
}

// transferAlerts precedes a link's deletion. An event is stored once for a
// device and an email once for an account, so another link whose rules match
// them must take them over, or it would produce them again.
func transferAlerts(ctx context.Context, queries *sqlc.Queries, deviceID int64, accountID string) error {
	// insertAlerts also locks the link before its events.
	linkID, err := queries.LockLink(ctx, sqlc.LockLinkParams{DeviceID: deviceID, AccountID: accountID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := queries.TransferAlertEvents(ctx, linkID); err != nil {
		return err
	}
	return queries.TransferAlertEmails(ctx, linkID)
}

// ListEvents returns the device's latest events, newest first.
func (s *AlertStore) ListEvents(ctx context.Context, deviceID int64) ([]alert.Event, error) {
	return s.queryEvents(ctx, sqlc.ListAlertEventsParams{DeviceID: deviceID, IncludeAcknowledged: true})
}

// ListUnacknowledgedEvents returns the events to deliver, newest first.
func (s *AlertStore) ListUnacknowledgedEvents(ctx context.Context, deviceID int64) ([]alert.Event, error) {
	return s.queryEvents(ctx, sqlc.ListAlertEventsParams{DeviceID: deviceID})
}

func (s *AlertStore) queryEvents(ctx context.Context, params sqlc.ListAlertEventsParams) ([]alert.Event, error) {
	rows, err := s.database.queries.ListAlertEvents(ctx, params)
	if err != nil {
		return nil, translateError(err)
	}
	events := make([]alert.Event, len(rows))
	for index, row := range rows {
		events[index] = alert.Event{ID: row.ID, IsAcknowledged: row.IsAcknowledged}
		if err := json.Unmarshal(row.Alert, &events[index].Alert); err != nil {
			return nil, err
		}
	}
	return events, nil
}

// FindStoredKeys returns the deduplication keys that the device has events for.
func (s *AlertStore) FindStoredKeys(ctx context.Context, deviceID int64, keys []string) ([]string, error) {
	storedKeys, err := s.database.queries.FindStoredAlertKeys(ctx, sqlc.FindStoredAlertKeysParams{DeviceID: deviceID, Keys: keys})
	return storedKeys, translateError(err)
}

// AcknowledgeEvents ignores the ids of other devices' events.
func (s *AlertStore) AcknowledgeEvents(ctx context.Context, deviceID int64, eventIDs []string) error {
	params := sqlc.AcknowledgeAlertEventsParams{DeviceID: deviceID, EventIds: eventIDs}
	return translateError(s.database.queries.AcknowledgeAlertEvents(ctx, params))
}

// DeleteAlertsBefore deletes the events and emails that were created before cutoff.
func (s *AlertStore) DeleteAlertsBefore(ctx context.Context, cutoff time.Time) error {
	queries := s.database.queries
	return translateError(errors.Join(queries.DeleteAlertEventsBefore(ctx, cutoff), queries.DeleteAlertEmailsBefore(ctx, cutoff)))
}
