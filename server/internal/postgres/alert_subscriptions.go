package postgres

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/alert"
	"rankline/server/internal/domain"
	"rankline/server/internal/postgres/sqlc"
)

// EmailQueue schedules the sending of an email, as part of tx.
type EmailQueue interface {
	EnqueueAlertEmail(ctx context.Context, tx pgx.Tx, emailID string) error
}

// AlertStore implements alert.Store.
type AlertStore struct {
	database   *Database
	emailQueue EmailQueue
}

// NewAlertStore returns a store on database.
func NewAlertStore(database *Database, emailQueue EmailQueue) *AlertStore {
	return &AlertStore{database: database, emailQueue: emailQueue}
}

// SaveSettings keeps the check state of the properties that remain.
func (s *AlertStore) SaveSettings(ctx context.Context, update alert.SettingsUpdate) error {
	settings := update.Settings
	return s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) error {
		err := queries.UpsertAlertSettings(ctx, sqlc.UpsertAlertSettingsParams{
			LinkID:            update.Link.ID,
			IsPro:             settings.Entitlement.IsPro,
			ProExpiresAt:      settings.Entitlement.ExpiresAt,
			TimeZone:          settings.Schedule.TimeZone(),
			SummaryTime:       settings.Schedule.SummaryTime(),
			NextSummaryAt:     update.NextSummaryAt,
			MuteWeeklyPattern: settings.MuteWeeklyPattern,
			EmailAddress:      update.EmailAddress,
			EmailEnabledAt:    settings.EmailEnabledAt,
		})
		if err != nil {
			return err
		}
		return replaceSubscriptions(ctx, queries, update.Link.ID, settings.Properties)
	})
}

func replaceSubscriptions(ctx context.Context, queries *sqlc.Queries, linkID int64, properties []alert.Rules) error {
	siteURLs := make([]string, len(properties))
	for index, rules := range properties {
		siteURLs[index] = rules.SiteURL
		err := queries.UpsertAlertSubscription(ctx, sqlc.UpsertAlertSubscriptionParams{
			LinkID:         linkID,
			SiteURL:        rules.SiteURL,
			Types:          convertStrings[string](rules.Types),
			WatchedQueries: rules.ActiveQueries(),
		})
		if err != nil {
			return err
		}
	}
	return queries.DeleteOtherAlertSubscriptions(ctx, sqlc.DeleteOtherAlertSubscriptionsParams{LinkID: linkID, SiteUrls: siteURLs})
}

// GetSubscription fails with domain.CodeNotFound for a deleted subscription.
func (s *AlertStore) GetSubscription(ctx context.Context, subscriptionID int64) (alert.Subscription, error) {
	row, err := s.database.queries.GetAlertSubscription(ctx, subscriptionID)
	if err != nil {
		return alert.Subscription{}, translateError(err)
	}
	return decodeSubscription(row)
}

// ListSubscriptions returns the device's subscriptions, least recently checked first.
func (s *AlertStore) ListSubscriptions(ctx context.Context, deviceID int64) ([]alert.Subscription, error) {
	rows, err := s.database.queries.ListAlertSubscriptions(ctx, deviceID)
	if err != nil {
		return nil, translateError(err)
	}
	subscriptions := make([]alert.Subscription, len(rows))
	for index, row := range rows {
		if subscriptions[index], err = decodeSubscription(row); err != nil {
			return nil, err
		}
	}
	return subscriptions, nil
}

// ListProSubscriptionIDs returns the ids in a stable order.
func (s *AlertStore) ListProSubscriptionIDs(ctx context.Context) ([]int64, error) {
	subscriptionIDs, err := s.database.queries.ListProAlertSubscriptionIDs(ctx)
	return subscriptionIDs, translateError(err)
}

func decodeSubscription(row sqlc.AlertSubscriptionDetail) (alert.Subscription, error) {
	schedule, scheduleError := alert.ParseSchedule(row.TimeZone, row.SummaryTime)
	subscription := alert.Subscription{
		ID:   row.ID,
		Link: domain.Link{ID: row.LinkID, DeviceID: row.DeviceID, AccountID: row.AccountID},
		Preferences: alert.Preferences{
			Entitlement:       alert.Entitlement{IsPro: row.IsPro, ExpiresAt: row.ProExpiresAt},
			Schedule:          schedule,
			MuteWeeklyPattern: row.MuteWeeklyPattern,
		},
		Rules:                 alert.Rules{SiteURL: row.SiteURL, Types: convertStrings[alert.Type](row.Types), WatchedQueries: row.WatchedQueries},
		NextSummaryAt:         row.NextSummaryAt,
		LastCheckedAt:         row.LastCheckedAt,
		AccessProvedAt:        row.AccessProvedAt,
		HasLostAccess:         row.HasLostAccess,
		IsServiceAccountAdded: row.IsServiceAccountAdded,
	}
	err := errors.Join(
		scheduleError,
		json.Unmarshal(row.Snapshot, &subscription.Snapshot),
		json.Unmarshal(row.ReachedOneDates, &subscription.ReachedOneDates),
	)
	return subscription, err
}

func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
