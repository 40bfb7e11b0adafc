package alert

import (
	"context"
	"slices"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
)

const (
	// checkTimeout leaves time to reply within the app's 13 s, and within
	// the 30 s that iOS gives a background task.
	checkTimeout     = 10 * time.Second
	checkConcurrency = 10
)

// CheckProperties checks the link's properties with the caller's token, least
// recently checked first. A property that fails keeps its state for the next
// call, and one without reports is skipped. The first error is returned only if
// no property was checked.
func (s *Service) CheckProperties(ctx context.Context, caller Caller) error {
	subscriptions, err := s.listProSubscriptions(ctx, caller.Link)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()

	var hasSucceeded atomic.Bool
	var group errgroup.Group
	group.SetLimit(checkConcurrency)
	for _, subscription := range subscriptions {
		group.Go(func() error {
			err := s.checkAsUser(ctx, subscription, caller.AccessToken)
			if domain.CodeOf(err) == domain.CodeUnsupportedProperty {
				return nil
			}
			if err != nil {
				return err
			}
			hasSucceeded.Store(true)
			return nil
		})
	}
	if err := group.Wait(); !hasSucceeded.Load() {
		return err
	}
	return nil
}

// VerifyServiceAccount records whether the service account can read siteURL,
// after the caller has proved their own access to it.
func (s *Service) VerifyServiceAccount(ctx context.Context, caller Caller, siteURL string) error {
	if s.ServiceAccount == nil {
		return domain.Errorf(domain.CodeNotFound, "the server has no service account")
	}
	subscriptions, err := s.listProSubscriptions(ctx, caller.Link)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(subscriptions, func(subscription Subscription) bool { return subscription.SiteURL == siteURL })
	if index < 0 {
		return domain.Errorf(domain.CodeNotFound, "siteUrl has no active alert rule")
	}
	if err := s.checkAsUser(ctx, subscriptions[index], caller.AccessToken); err != nil {
		return err
	}
	subscription, err := s.Store.GetSubscription(ctx, subscriptions[index].ID)
	if err != nil {
		return err
	}
	_, err = s.checkAsServiceAccount(ctx, subscription)
	return err
}

func (s *Service) listProSubscriptions(ctx context.Context, link domain.Link) ([]Subscription, error) {
	subscriptions, err := s.Store.ListSubscriptions(ctx, link.DeviceID)
	return slices.DeleteFunc(subscriptions, func(subscription Subscription) bool {
		return subscription.Link != link || !subscription.Entitlement.isProAt(s.Now())
	}), err
}

func (s *Service) checkAsUser(ctx context.Context, subscription Subscription, accessToken string) error {
	record, err := s.evaluateProperty(ctx, subscription, accessToken)
	if domain.CodeOf(err) == domain.CodePermissionDenied {
		return s.Store.RecordLostAccess(ctx, subscription, s.Now())
	}
	if err != nil {
		return err
	}
	return s.Store.RecordCheck(ctx, record)
}

// checkAsServiceAccount is the only user of the service account's token. The
// account may read many owners' properties, so it requires the user's proof.
func (s *Service) checkAsServiceAccount(ctx context.Context, subscription Subscription) (isChecked bool, err error) {
	if s.ServiceAccount == nil || !subscription.hasProofAt(s.Now()) {
		return false, nil
	}
	accessToken, err := s.ServiceAccount.FetchAccessToken()
	if err != nil {
		return false, err
	}
	record, err := s.evaluateProperty(ctx, subscription, accessToken)
	if domain.CodeOf(err) == domain.CodePermissionDenied {
		return false, s.Store.RecordServiceAccountRefusal(ctx, subscription.ID)
	}
	if err != nil {
		return false, err
	}
	record.UsedServiceAccount = true
	return true, s.Store.RecordCheck(ctx, record)
}

func (s *Service) evaluateProperty(ctx context.Context, subscription Subscription, accessToken string) (CheckRecord, error) {
	now := s.Now()
	data, err := s.readPropertyData(ctx, accessToken, subscription.Rules)
	if err != nil {
		return CheckRecord{}, err
	}
	return CheckRecord{Subscription: subscription, Evaluation: Evaluate(subscription, data, now), CheckedAt: now}, nil
}
