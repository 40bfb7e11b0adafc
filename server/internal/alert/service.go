package alert

import (
	"context"
	"slices"
	"time"

	"rankline/server/internal/domain"
	"rankline/server/internal/performance"
)

// Service runs checks and summaries. ServiceAccount and Mailer may be nil.
type Service struct {
	Store          Store
	Reader         *performance.Reader
	ServiceAccount ServiceAccount
	Mailer         Mailer
	Now            func() time.Time
}

// Caller is a verified account on one device.
type Caller struct {
	domain.Caller
	Link domain.Link
}

// Status is the state of one link's alerts.
type Status struct {
	Properties []PropertyStatus
	// UpcomingSummaries covers all accounts on the link's device.
	UpcomingSummaries   []Alert
	ServiceAccountEmail string
	IsEmailAvailable    bool
	IsEmailOn           bool
}

// PropertyStatus is the state of one property's checks.
type PropertyStatus struct {
	Subscription
	ServiceAccountState ServiceAccountState
}

// SaveSettings replaces the settings of the caller's link.
func (s *Service) SaveSettings(ctx context.Context, caller Caller, settings Settings) error {
	// After an outage, the phone has shown summaries that are not stored yet.
	// A new schedule would repeat them.
	if err := s.fireDeviceSummaries(ctx, caller.Link.DeviceID, s.Now()); err != nil {
		return err
	}
	settings.Properties = slices.DeleteFunc(slices.Clone(settings.Properties), func(rules Rules) bool {
		return len(rules.Types) == 0
	})
	update := SettingsUpdate{Link: caller.Link, Settings: settings, NextSummaryAt: settings.Schedule.FindNextTime(s.Now())}
	if settings.EmailEnabledAt != nil && s.canEmailCaller(caller) {
		update.EmailAddress = caller.Email
	}
	return s.Store.SaveSettings(ctx, update)
}

// GetStatus returns the state of the caller's link, without calling Google.
func (s *Service) GetStatus(ctx context.Context, caller Caller) (Status, error) {
	subscriptions, err := s.Store.ListSubscriptions(ctx, caller.Link.DeviceID)
	if err != nil {
		return Status{}, err
	}
	status := Status{IsEmailAvailable: s.canEmailCaller(caller)}
	if status.IsEmailOn, err = s.Store.IsEmailOn(ctx, caller.Link.ID); err != nil {
		return Status{}, err
	}
	if status.UpcomingSummaries, err = s.findUpcomingSummaries(ctx, caller.Link.DeviceID, subscriptions); err != nil {
		return Status{}, err
	}
	if s.ServiceAccount != nil {
		status.ServiceAccountEmail = s.ServiceAccount.Email()
	}
	for _, subscription := range subscriptions {
		if subscription.Link == caller.Link {
			status.Properties = append(status.Properties, PropertyStatus{subscription, s.getServiceAccountState(subscription)})
		}
	}
	return status, nil
}

// SendEmail sends a queued email, unless it was sent or emails are now off.
func (s *Service) SendEmail(ctx context.Context, emailID string) error {
	if s.Mailer == nil {
		return nil
	}
	return s.Store.SendEmailOnce(ctx, emailID, s.Mailer)
}

func (s *Service) canEmailCaller(caller Caller) bool {
	return s.Mailer != nil && caller.IsEmailVerified
}

func (s *Service) getServiceAccountState(subscription Subscription) ServiceAccountState {
	switch {
	case s.ServiceAccount == nil || !subscription.IsServiceAccountAdded || subscription.AccessProvedAt == nil:
		return ServiceAccountNotAdded
	case subscription.hasProofAt(s.Now()):
		return ServiceAccountActive
	default:
		return ServiceAccountLapsed
	}
}
