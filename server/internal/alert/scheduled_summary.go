package alert

import (
	"cmp"
	"context"
	"errors"
	"maps"
	"slices"
	"time"
)

// FireDueSummaries stores the summaries whose local time has come. Those of
// one device are stored together, so that they make one notification.
func (s *Service) FireDueSummaries(ctx context.Context) error {
	now := s.Now()
	deviceIDs, err := s.Store.ListDevicesWithDueSummaries(ctx, now)
	for _, deviceID := range deviceIDs {
		err = errors.Join(err, s.fireDeviceSummaries(ctx, deviceID, now))
	}
	return err
}

func (s *Service) fireDeviceSummaries(ctx context.Context, deviceID int64, now time.Time) error {
	subscriptions, err := s.Store.ListSubscriptions(ctx, deviceID)
	if err != nil {
		return err
	}
	nextTimes := map[int64]time.Time{}
	for _, subscription := range subscriptions {
		if !subscription.NextSummaryAt.After(now) {
			nextTimes[subscription.Link.ID] = subscription.Schedule.FindNextTime(now)
		}
	}
	if len(nextTimes) == 0 {
		return nil
	}
	summaries := slices.DeleteFunc(findDeviceSummaries(subscriptions), func(summary Alert) bool { return summary.FiredAt.After(now) })
	return s.Store.RecordSummaries(ctx, deviceID, summaries, nextTimes)
}

// findUpcomingSummaries returns what FireDueSummaries would store next if no
// further check ran, sorted by property.
func (s *Service) findUpcomingSummaries(ctx context.Context, deviceID int64, subscriptions []Subscription) ([]Alert, error) {
	summariesByKey := map[string]Alert{}
	for _, summary := range findDeviceSummaries(subscriptions) {
		summariesByKey[summary.DeduplicationKey()] = summary
	}
	storedKeys, err := s.Store.FindStoredKeys(ctx, deviceID, slices.Collect(maps.Keys(summariesByKey)))
	if err != nil {
		return nil, err
	}
	maps.DeleteFunc(summariesByKey, func(key string, summary Alert) bool {
		return slices.Contains(storedKeys, key) || !summary.FiredAt.After(s.Now())
	})
	return slices.SortedFunc(maps.Values(summariesByKey), func(a, b Alert) int {
		return cmp.Or(cmp.Compare(a.SiteURL, b.SiteURL), cmp.Compare(a.Type, b.Type))
	}), nil
}
