package sitemap

import (
	"cmp"
	"context"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

const (
	defaultRowLimit = 100
	// detachedTimeout bounds work that continues after its caller disconnects.
	// It is below the routes' timeout of 60 seconds.
	detachedTimeout = 50 * time.Second
)

// GetCoverage returns the counts of target. It first queues a new count if the
// latest attempt has expired, or if isForced and none is pending.
func (s *Service) GetCoverage(ctx context.Context, accessToken string, target Target, isForced bool) (Coverage, error) {
	if _, err := parseProperty(target.SiteURL); err != nil {
		return Coverage{}, err
	}
	coverage, err := s.Coverage.GetCoverage(ctx, target, s.Now())
	if err != nil {
		return Coverage{}, err
	}
	if coverage.ExpiresAt.After(s.Now()) && (!isForced || coverage.Status == StatusPending) {
		return coverage, nil
	}

	err = s.requestCount(ctx, accessToken, target)
	isFinished := coverage.Status == StatusReady || coverage.Status == StatusFailed
	if isTemporaryGoogleFailure(err) && isFinished && !isForced {
		return coverage, nil
	}
	if err != nil {
		return Coverage{}, err
	}
	return s.Coverage.GetCoverage(ctx, target, s.Now())
}

// ListPages returns the pages of target that match query, in the file's order.
func (s *Service) ListPages(ctx context.Context, target Target, query PageQuery) (PageList, error) {
	query.RowLimit = cmp.Or(query.RowLimit, defaultRowLimit)
	query.Search = pageurl.ToSearchText(query.Search)
	return s.Coverage.ListPages(ctx, target, query)
}

func (s *Service) requestCount(ctx context.Context, accessToken string, target Target) error {
	// The app asks for all sitemaps of a property at once, and they share one refresh.
	result, err, _ := s.siteRefreshes.Do(target.AccountID+" "+target.SiteURL, func() (any, error) {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), detachedTimeout)
		defer cancel()
		return s.refreshSite(ctx, accessToken, target.Site)
	})
	if err != nil {
		return err
	}
	sitemaps, _ := result.([]Sitemap)
	index := slices.IndexFunc(sitemaps, func(listed Sitemap) bool { return listed.Path == target.Path })
	if index < 0 {
		return domain.Errorf(domain.CodeNotFound, "path must be a sitemap that Google lists for siteUrl, got %q", target.Path)
	}
	now := s.Now()
	if sitemaps[index].SubmittedCount > maxIndexURLs {
		failure := sitemapfile.Failure{Reason: sitemapfile.ReasonIndexTooLarge}
		return s.Coverage.RefuseCount(ctx, target, failure, now, now.Add(getFailureLifetime(failure)))
	}
	return s.Coverage.RequestCount(ctx, target, now, now.Add(pendingLifetime))
}

// refreshSite stores what the job cannot read without a token, and returns
// Google's list.
func (s *Service) refreshSite(ctx context.Context, accessToken string, site Site) ([]Sitemap, error) {
	var sitemaps []Sitemap
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.refreshImpressions(ctx, accessToken, site) })
	group.Go(func() (err error) {
		sitemaps, err = s.Google.ListSitemaps(ctx, accessToken, site.SiteURL)
		if err != nil {
			return err
		}
		listedPaths := make([]string, len(sitemaps))
		for index, listed := range sitemaps {
			listedPaths[index] = listed.Path
		}
		return s.Coverage.DeleteUnlistedCoverage(ctx, site, listedPaths)
	})
	err := group.Wait()
	return sitemaps, err
}

func isTemporaryGoogleFailure(err error) bool {
	code := domain.CodeOf(err)
	return code == domain.CodeGoogleUnavailable || code == domain.CodeQuotaExceeded
}
