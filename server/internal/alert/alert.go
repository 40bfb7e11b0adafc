// Package alert decides which alerts a property's search data calls for, and
// when. Evaluate and the summary functions are pure; Service connects them to
// Google, storage and email.
package alert

import (
	"crypto/sha256"
	"fmt"
	"time"

	"rankline/server/internal/domain"
)

// Retention is how long events and the records of sent emails are kept.
const Retention = 90 * 24 * time.Hour

// Type identifies the rule that produced an alert.
type Type string

// The alert types. TypeProofLapsed is the only one that users cannot turn off.
const (
	TypeDrop        Type = "drop"
	TypeSpike       Type = "spike"
	TypeReachedOne  Type = "reachedOne"
	TypeDaily       Type = "daily"
	TypeWeekly      Type = "weekly"
	TypeProofLapsed Type = "proofLapsed"
)

// Alert is one finding about one property. Its JSON form is stored.
type Alert struct {
	Type      Type        `json:"type"`
	AccountID string      `json:"accountId"`
	SiteURL   string      `json:"siteUrl"`
	Date      domain.Date `json:"date"`
	FiredAt   time.Time   `json:"firedAt"`
	IsMuted   bool        `json:"isMuted"`
	Traffic   *Traffic    `json:"traffic,omitempty"`
	Ranking   *Ranking    `json:"ranking,omitempty"`
	Summary   *Summary    `json:"summary,omitempty"`
}

// Event is a stored alert, which is delivered until it is acknowledged.
type Event struct {
	ID             string
	IsAcknowledged bool
	Alert          Alert
}

// DeduplicationKey is equal for alerts that report the same finding, whichever
// account, check or server produced them.
func (a Alert) DeduplicationKey() string {
	if a.Type == TypeProofLapsed {
		// Opening the app renews the proofs of all properties.
		return fmt.Sprintf("%s-%s", a.Type, a.Date)
	}
	query := ""
	if a.Ranking != nil {
		query = a.Ranking.Query
	}
	hash := sha256.Sum256([]byte(a.SiteURL + "\n" + query))
	return fmt.Sprintf("%s-%s-%x", a.Type, a.Date, hash[:12])
}

// NotificationID is equal for alerts that make one notification or email: the
// summaries of one type that fire at the same time.
func (a Alert) NotificationID() string {
	if a.Summary != nil {
		return fmt.Sprintf("%s-%d", a.Type, a.FiredAt.Unix())
	}
	return a.DeduplicationKey()
}
