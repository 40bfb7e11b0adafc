package postgres

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/alert"
	"rankline/server/internal/domain"
	"rankline/server/internal/live"
	"rankline/server/internal/postgres/sqlc"
)

// RecordCheck stores the alerts together with the snapshot that marks their
// days as evaluated, so that an interrupted check is repeated in full.
func (s *AlertStore) RecordCheck(ctx context.Context, record alert.CheckRecord) error {
	snapshot, err := json.Marshal(record.Evaluation.Snapshot)
	if err != nil {
		return err
	}
	return s.database.runInTransaction(ctx, func(tx pgx.Tx, queries *sqlc.Queries) error {
		// Inserting first locks the link before its subscription, as DeleteLink does.
		if err := s.insertAlerts(ctx, tx, record.Subscription.Link.DeviceID, record.Evaluation.Alerts); err != nil {
			return err
		}
		return queries.UpdateAlertSnapshot(ctx, sqlc.UpdateAlertSnapshotParams{
			ID:                 record.Subscription.ID,
			Snapshot:           snapshot,
			CheckedAt:          record.CheckedAt,
			UsedServiceAccount: record.UsedServiceAccount,
		})
	})
}

// RecordLostAccess drops the proof and the snapshot on every link of the account.
func (s *AlertStore) RecordLostAccess(ctx context.Context, subscription alert.Subscription, checkedAt time.Time) error {
	return translateError(s.database.queries.MarkAlertAccessLost(ctx, sqlc.MarkAlertAccessLostParams{
		AccountID: subscription.Link.AccountID,
		SiteURL:   subscription.SiteURL,
		CheckedAt: checkedAt,
	}))
}

// RecordServiceAccountRefusal notes that the service account cannot read the property.
func (s *AlertStore) RecordServiceAccountRefusal(ctx context.Context, subscriptionID int64) error {
	return translateError(s.database.queries.MarkServiceAccountRefused(ctx, subscriptionID))
}

// RecordAlert stores an alert that no check produced.
func (s *AlertStore) RecordAlert(ctx context.Context, link domain.Link, finding alert.Alert) error {
	return s.database.runInTransaction(ctx, func(tx pgx.Tx, _ *sqlc.Queries) error {
		return s.insertAlerts(ctx, tx, link.DeviceID, []alert.Alert{finding})
	})
}

// RequestCheck asks the link's device to check, if it is connected.
func (s *AlertStore) RequestCheck(ctx context.Context, link domain.Link) error {
	update := live.Update{Type: live.UpdateCheckRequested, DeviceID: link.DeviceID, AccountID: link.AccountID}
	return translateError(publishUpdate(ctx, s.database.queries, update))
}

// ListDevicesWithDueSummaries returns the devices whose summary time is at or before now.
func (s *AlertStore) ListDevicesWithDueSummaries(ctx context.Context, now time.Time) ([]int64, error) {
	deviceIDs, err := s.database.queries.ListDevicesWithDueSummaries(ctx, now)
	return deviceIDs, translateError(err)
}

// RecordSummaries stores summaries together with each link's next summary time.
func (s *AlertStore) RecordSummaries(ctx context.Context, deviceID int64, summaries []alert.Alert, nextTimes map[int64]time.Time) error {
	return s.database.runInTransaction(ctx, func(tx pgx.Tx, queries *sqlc.Queries) error {
		if err := s.insertAlerts(ctx, tx, deviceID, summaries); err != nil {
			return err
		}
		for _, linkID := range slices.Sorted(maps.Keys(nextTimes)) {
			err := queries.UpdateNextSummaryTime(ctx, sqlc.UpdateNextSummaryTimeParams{LinkID: linkID, NextSummaryAt: nextTimes[linkID]})
			if err != nil {
				return err
			}
		}
		return nil
	})
}
