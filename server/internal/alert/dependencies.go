package alert

import (
	"context"
	"time"

	"rankline/server/internal/domain"
)

// ServiceAccount is the operator's Google service account.
type ServiceAccount interface {
	Email() string
	FetchAccessToken() (string, error)
}

// Email holds the alerts of one notification, for one recipient.
type Email struct {
	ID             string
	Address        string
	UnsubscribeKey string
	Alerts         []Alert
}

// Mailer sends alerts by email.
type Mailer interface {
	SendEmail(ctx context.Context, email Email) error
}

// SettingsUpdate replaces the settings of Link.
type SettingsUpdate struct {
	Link     domain.Link
	Settings Settings
	// EmailAddress is empty unless the user asks for emails and can get them.
	EmailAddress string
	// NextSummaryAt applies only if the schedule differs from the stored one,
	// so that a summary that is already due still fires.
	NextSummaryAt time.Time
}

// CheckRecord is a finished check of Subscription.
type CheckRecord struct {
	Subscription       Subscription
	Evaluation         Evaluation
	CheckedAt          time.Time
	UsedServiceAccount bool
}

// Store keeps subscriptions and events. A method that takes alerts stores the
// new ones, and starts their delivery, in the transaction of its other writes.
type Store interface {
	SaveSettings(ctx context.Context, update SettingsUpdate) error
	IsEmailOn(ctx context.Context, linkID int64) (bool, error)
	// GetSubscription fails with domain.CodeNotFound for a deleted subscription.
	GetSubscription(ctx context.Context, subscriptionID int64) (Subscription, error)
	// ListSubscriptions returns the least recently checked first.
	ListSubscriptions(ctx context.Context, deviceID int64) ([]Subscription, error)
	ListProSubscriptionIDs(ctx context.Context) ([]int64, error)

	RecordCheck(ctx context.Context, record CheckRecord) error
	// RecordLostAccess applies to every link of the subscription's account.
	RecordLostAccess(ctx context.Context, subscription Subscription, checkedAt time.Time) error
	RecordServiceAccountRefusal(ctx context.Context, subscriptionID int64) error
	RecordAlert(ctx context.Context, link domain.Link, alert Alert) error
	RequestCheck(ctx context.Context, link domain.Link) error
	// SendEmailOnce marks the email as sent if mailer succeeds.
	SendEmailOnce(ctx context.Context, emailID string, mailer Mailer) error
	DeleteAlertsBefore(ctx context.Context, cutoff time.Time) error

	ListDevicesWithDueSummaries(ctx context.Context, now time.Time) ([]int64, error)
	// RecordSummaries also stores nextTimes, which is keyed by link id.
	RecordSummaries(ctx context.Context, deviceID int64, summaries []Alert, nextTimes map[int64]time.Time) error
	// FindStoredKeys returns the deduplication keys that the device has events for.
	FindStoredKeys(ctx context.Context, deviceID int64, keys []string) ([]string, error)
}
