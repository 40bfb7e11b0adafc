package sitemap

import (
	"cmp"
	"context"
	"log/slog"
	"slices"
	"time"

	"golang.org/x/sync/singleflight"

	"rankline/server/internal/domain"
	"rankline/server/internal/performance"
	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

// optionalWriteTimeout lets a 7-second inspection answer within its route's
// timeout while PostgreSQL hangs.
const optionalWriteTimeout = 5 * time.Second

// SearchConsole is the part of Google's API that Service calls.
type SearchConsole interface {
	ListSitemaps(ctx context.Context, accessToken, siteURL string) ([]Sitemap, error)
	SubmitSitemap(ctx context.Context, accessToken, siteURL, path string) error
	DeleteSitemap(ctx context.Context, accessToken, siteURL, path string) error
	InspectURL(ctx context.Context, accessToken, siteURL, pageURL string) (Inspection, error)
}

// CoverageStore holds the counts of sitemaps. A Target that has no count, or
// whose ChildPath is unknown, gives not_found unless a method says otherwise.
type CoverageStore interface {
	// GetCoverage returns a Coverage without CountedAt for a sitemap that has no count.
	GetCoverage(ctx context.Context, target Target, now time.Time) (Coverage, error)
	ListPages(ctx context.Context, target Target, query PageQuery) (PageList, error)
	// ListURLsToCheck returns pages that were never attempted, then the other
	// unchecked pages and those due for a recheck, oldest attempt first.
	ListURLsToCheck(ctx context.Context, target Target, limit int, now time.Time) ([]string, error)
	// RequestCount queues a count, unless an unexpired one is pending.
	RequestCount(ctx context.Context, target Target, now, expiresAt time.Time) error
	// RefuseCount records a failed count without queuing one, unless an unexpired one is pending.
	RefuseCount(ctx context.Context, target Target, failure sitemapfile.Failure, now, expiresAt time.Time) error
	ExpireCoverage(ctx context.Context, target Target, now time.Time) error
	DeleteCoverage(ctx context.Context, target Target) error
	DeleteUnlistedCoverage(ctx context.Context, site Site, listedPaths []string) error
}

// EvidenceStore holds impressions, inspections and the use of the inspection quota.
type EvidenceStore interface {
	HasImpressionsReadSince(ctx context.Context, site Site, since time.Time) (bool, error)
	SaveImpressions(ctx context.Context, site Site, impressions Impressions) error
	// GetUnindexedTimes maps the hash of each page inspected as not indexed to that time.
	GetUnindexedTimes(ctx context.Context, site Site) (map[int64]time.Time, error)
	// SaveInspection also updates every sitemap of site that lists the page.
	SaveInspection(ctx context.Context, site Site, urlHash int64, inspection Inspection) error
	// FindInspection returns nil unless the page has a result from after checkedAfter.
	FindInspection(ctx context.Context, site Site, urlHash int64, checkedAfter time.Time) (*Inspection, error)
	ClearInspectionResults(ctx context.Context, checkedUntil time.Time) error
	SaveFailedAttempt(ctx context.Context, site Site, urlHash int64, now time.Time) error
	// ReserveInspections adds decideCount's result to the usage, atomically, and returns it.
	ReserveInspections(ctx context.Context, site Site, now time.Time, decideCount func(Usage) int) (int, error)
	AddUsage(ctx context.Context, site Site, usedAt time.Time, inspectionCount int) error
}

// Service does the work that needs the user's token, and reads the counts.
type Service struct {
	Google   SearchConsole
	Reports  *performance.Reader
	Coverage CoverageStore
	Evidence EvidenceStore
	Logger   *slog.Logger
	Now      func() time.Time

	siteRefreshes singleflight.Group
}

// ListSitemaps returns Google's list, most recently submitted first.
func (s *Service) ListSitemaps(ctx context.Context, accessToken, siteURL string) ([]Sitemap, error) {
	if _, err := parseProperty(siteURL); err != nil {
		return nil, err
	}
	sitemaps, err := s.Google.ListSitemaps(ctx, accessToken, siteURL)
	slices.SortFunc(sitemaps, func(a, b Sitemap) int {
		return cmp.Or(b.LastSubmitted.Compare(a.LastSubmitted), cmp.Compare(a.Path, b.Path))
	})
	return sitemaps, err
}

// SubmitSitemap submits target. If Google lists it under another spelling, that
// entry is resubmitted instead. The next request for its coverage counts again.
func (s *Service) SubmitSitemap(ctx context.Context, accessToken string, target Target) error {
	sitemapURL, err := parseURLInProperty(target.SiteURL, "path", target.Path)
	if err != nil {
		return err
	}
	sitemaps, err := s.Google.ListSitemaps(ctx, accessToken, target.SiteURL)
	if err != nil {
		return err
	}
	target.Path = sitemapURL.Address
	for _, listed := range sitemaps {
		if listedURL, err := pageurl.Parse(listed.Path); err == nil && listedURL.Key == sitemapURL.Key {
			target.Path = listed.Path
		}
	}
	if err := s.Google.SubmitSitemap(ctx, accessToken, target.SiteURL, target.Path); err != nil {
		return err
	}
	s.runOptionalWrite(ctx, func(ctx context.Context) error { return s.Coverage.ExpireCoverage(ctx, target, s.Now()) })
	return nil
}

// DeleteSitemap succeeds if Google does not list target, so that it can be repeated.
func (s *Service) DeleteSitemap(ctx context.Context, accessToken string, target Target) error {
	err := s.Google.DeleteSitemap(ctx, accessToken, target.SiteURL, target.Path)
	if err != nil && domain.CodeOf(err) != domain.CodeNotFound {
		return err
	}
	s.runOptionalWrite(ctx, func(ctx context.Context) error { return s.Coverage.DeleteCoverage(ctx, target) })
	return nil
}

// runOptionalWrite logs the error of write instead of returning it, because
// the call to Google before it has already succeeded.
func (s *Service) runOptionalWrite(ctx context.Context, write func(context.Context) error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), optionalWriteTimeout)
	defer cancel()
	if err := write(ctx); err != nil {
		s.Logger.WarnContext(ctx, "sitemap coverage was not updated", "error", err)
	}
}

func parseProperty(siteURL string) (pageurl.Property, error) {
	property, err := pageurl.ParseProperty(siteURL)
	if err != nil {
		return pageurl.Property{}, domain.Errorf(domain.CodeUnsupportedProperty, "%w, got %q", err, siteURL)
	}
	return property, nil
}

func parseURLInProperty(siteURL, parameterName, rawURL string) (pageurl.URL, error) {
	property, err := parseProperty(siteURL)
	if err != nil {
		return pageurl.URL{}, err
	}
	parsed, err := pageurl.Parse(rawURL)
	if err != nil {
		return pageurl.URL{}, domain.Errorf(domain.CodeInvalidRequest, "%s %w", parameterName, err)
	}
	if !property.Contains(parsed) {
		return pageurl.URL{}, domain.Errorf(domain.CodeURLOutsideProperty, "%s must be inside siteUrl %q, got %q", parameterName, siteURL, rawURL)
	}
	return parsed, nil
}
