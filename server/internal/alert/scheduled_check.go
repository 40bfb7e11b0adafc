package alert

import (
	"context"
	"errors"
	"slices"
	"time"

	"rankline/server/internal/domain"
)

// CheckInterval is the time between two scheduled checks of a subscription.
const CheckInterval = 6 * time.Hour

// A phone checks all of an account's properties at once, so one request is
// enough for the scheduled checks that follow within recentCheckAge.
const recentCheckAge = CheckInterval / 2

// RunScheduledCheck checks a subscription with the service account if it may,
// and otherwise asks the phone to check.
func (s *Service) RunScheduledCheck(ctx context.Context, subscriptionID int64) error {
	subscription, err := s.Store.GetSubscription(ctx, subscriptionID)
	if domain.CodeOf(err) == domain.CodeNotFound {
		return nil
	}
	if err != nil || !subscription.Entitlement.isProAt(s.Now()) {
		return err
	}
	isChecked, err := s.checkAsServiceAccount(ctx, subscription)
	if isChecked {
		return err
	}
	return errors.Join(err, s.reportLapsedProof(ctx, subscription), s.requestPhoneCheck(ctx, subscription))
}

func (s *Service) reportLapsedProof(ctx context.Context, subscription Subscription) error {
	if s.getServiceAccountState(subscription) != ServiceAccountLapsed {
		return nil
	}
	deviceSubscriptions, err := s.Store.ListSubscriptions(ctx, subscription.Link.DeviceID)
	if err != nil {
		return err
	}
	lapseTime := s.findFirstLapseTime(subscription, deviceSubscriptions)
	finding := Alert{Type: TypeProofLapsed, Date: domain.DateOf(lapseTime)}
	return s.Store.RecordAlert(ctx, subscription.Link, subscription.createAlert(finding, s.Now()))
}

// findFirstLapseTime returns the device's first lapse after the proof of lapsed
// was made, so that proofs that expire on different days make one alert.
func (s *Service) findFirstLapseTime(lapsed Subscription, deviceSubscriptions []Subscription) time.Time {
	lapseTimes := []time.Time{*lapsed.ProofExpiresAt()}
	for _, other := range deviceSubscriptions {
		if s.getServiceAccountState(other) == ServiceAccountLapsed && other.ProofExpiresAt().After(*lapsed.AccessProvedAt) {
			lapseTimes = append(lapseTimes, *other.ProofExpiresAt())
		}
	}
	return slices.MinFunc(lapseTimes, time.Time.Compare)
}

func (s *Service) requestPhoneCheck(ctx context.Context, subscription Subscription) error {
	if subscription.LastCheckedAt != nil && s.Now().Sub(*subscription.LastCheckedAt) < recentCheckAge {
		return nil
	}
	return s.Store.RequestCheck(ctx, subscription.Link)
}
