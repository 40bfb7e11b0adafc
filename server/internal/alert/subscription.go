package alert

import (
	"slices"
	"time"

	"rankline/server/internal/domain"
)

// proofLifetime is how long a read with the user's own token lets the service
// account read that property for the user.
const proofLifetime = 14 * 24 * time.Hour

// Entitlement is the plan that the phone reported.
type Entitlement struct {
	IsPro bool
	// ExpiresAt is nil for the lifetime plan.
	ExpiresAt *time.Time
}

func (e Entitlement) isProAt(instant time.Time) bool {
	return e.IsPro && (e.ExpiresAt == nil || instant.Before(*e.ExpiresAt))
}

// Preferences apply to all properties of a device-account link.
type Preferences struct {
	Entitlement       Entitlement
	Schedule          Schedule
	MuteWeeklyPattern bool
}

// Rules are the alerts that a user turned on for one property.
type Rules struct {
	SiteURL        string
	Types          []Type
	WatchedQueries []string
}

func (r Rules) hasType(alertType Type) bool {
	return slices.Contains(r.Types, alertType)
}

// ActiveQueries returns the watched queries if a rule needs them, else none.
func (r Rules) ActiveQueries() []string {
	if !r.hasType(TypeReachedOne) {
		return nil
	}
	return r.WatchedQueries
}

// Settings are all alert settings of a device-account link.
type Settings struct {
	Preferences
	Properties []Rules
	// EmailEnabledAt identifies one opt-in, so that a phone that repeats its
	// settings does not undo an unsubscription. It is nil while emails are off.
	EmailEnabledAt *time.Time
}

// ServiceAccountState says whether the scheduler reads a property itself.
type ServiceAccountState string

// The service account states.
const (
	ServiceAccountNotAdded ServiceAccountState = "notAdded"
	ServiceAccountActive   ServiceAccountState = "active"
	ServiceAccountLapsed   ServiceAccountState = "lapsed"
)

// Subscription is one link's rules for one property, with the state of its checks.
type Subscription struct {
	ID   int64
	Link domain.Link
	Preferences
	Rules

	NextSummaryAt time.Time
	LastCheckedAt *time.Time
	Snapshot      Snapshot
	// ReachedOneDates holds each query's latest alert date on the link's device.
	ReachedOneDates map[string]domain.Date

	// AccessProvedAt is the time of the account's last read of the property
	// with its own token. It is nil before the first and after a refused one.
	AccessProvedAt        *time.Time
	HasLostAccess         bool
	IsServiceAccountAdded bool
}

// ProofExpiresAt returns nil if the account has not proved its access.
func (s Subscription) ProofExpiresAt() *time.Time {
	if s.AccessProvedAt == nil {
		return nil
	}
	return new(s.AccessProvedAt.Add(proofLifetime))
}

func (s Subscription) hasProofAt(instant time.Time) bool {
	expiresAt := s.ProofExpiresAt()
	return expiresAt != nil && instant.Before(*expiresAt)
}

func (s Subscription) createAlert(finding Alert, firedAt time.Time) Alert {
	finding.AccountID = s.Link.AccountID
	finding.SiteURL = s.SiteURL
	finding.FiredAt = firedAt.UTC()
	return finding
}
