package alert

import (
	"context"
	"errors"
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
	finding := Alert{Type: TypeProofLapsed, Date: domain.DateOf(*subscription.ProofExpiresAt())}
	return s.Store.RecordAlert(ctx, subscription.Link, subscription.createAlert(finding, s.Now()))
}

func (s *Service) requestPhoneCheck(ctx context.Context, subscription Subscription) error {
	if subscription.LastCheckedAt != nil && s.Now().Sub(*subscription.LastCheckedAt) < recentCheckAge {
		return nil
	}
	return s.Store.RequestCheck(ctx, subscription.Link)
}
