package postgres

import (
	"context"
	"encoding/json"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/alert"
	"rankline/server/internal/postgres/sqlc"
)

// queueEmails stores a row for each alert that is new to an account with
// emails on, and queues one job for each notification.
func (s *AlertStore) queueEmails(ctx context.Context, tx pgx.Tx, deviceID int64, alerts []alert.Alert) error {
	type notificationKey struct{ accountID, notificationID string }
	emailIDs := map[notificationKey]string{}
	for _, finding := range alerts {
		if finding.IsMuted {
			continue
		}
		encoded, err := json.Marshal(finding)
		if err != nil {
			return err
		}
		insertedIDs, err := s.database.queries.WithTx(tx).InsertAlertEmail(ctx, sqlc.InsertAlertEmailParams{
			DeviceID:         deviceID,
			AccountID:        finding.AccountID,
			DeduplicationKey: finding.DeduplicationKey(),
			NotificationID:   finding.NotificationID(),
			Alert:            encoded,
		})
		if err != nil {
			return err
		}
		for _, emailID := range insertedIDs {
			emailIDs[notificationKey{finding.AccountID, finding.NotificationID()}] = emailID
		}
	}
	for _, emailID := range emailIDs {
		if err := s.emailQueue.EnqueueAlertEmail(ctx, tx, emailID); err != nil {
			return err
		}
	}
	return nil
}

// SendEmailOnce sends all unsent alerts of the email's notification. Their rows
// stay locked while mailer runs, and a failure leaves them unsent.
func (s *AlertStore) SendEmailOnce(ctx context.Context, emailID string, mailer alert.Mailer) error {
	return s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) error {
		rows, err := queries.MarkAlertEmailSent(ctx, emailID)
		if err != nil || len(rows) == 0 {
			return err
		}
		alerts := make([]alert.Alert, len(rows))
		for index, row := range rows {
			if err := json.Unmarshal(row.Alert, &alerts[index]); err != nil {
				return err
			}
		}
		return mailer.SendEmail(ctx, alert.Email{
			ID:             emailID,
			Address:        rows[0].EmailAddress,
			UnsubscribeKey: rows[0].UnsubscribeKey,
			Alerts:         alerts,
		})
	})
}

// IsEmailOn reports whether the link has an address to send to.
func (s *AlertStore) IsEmailOn(ctx context.Context, linkID int64) (bool, error) {
	isOn, err := s.database.queries.IsAlertEmailOn(ctx, linkID)
	return isOn, translateError(err)
}

// UnsubscribeAccount deletes the address from every link of the account that has key.
func (s *AlertStore) UnsubscribeAccount(ctx context.Context, key string) (isFound bool, err error) {
	linkCount, err := s.database.queries.UnsubscribeFromAlertEmails(ctx, key)
	return linkCount > 0, translateError(err)
}
