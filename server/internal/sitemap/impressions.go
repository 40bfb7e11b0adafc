package sitemap

import (
	"context"
	"regexp"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/pageurl"
)

const (
	impressionDayCount = 28
	// impressionsLifetime lets the counts that start together share one report.
	impressionsLifetime = time.Minute
	parallelQueryCount  = 5
	maxExpressionLength = 4096
)

// Impressions lists, by URL hash, the pages that recently appeared in search.
type Impressions struct {
	// URLHashes is sorted.
	URLHashes []int64
	// SupersededHashes are the pages that appeared after they were inspected as not indexed.
	SupersededHashes []int64
	ReadAt           time.Time
}

// conflict is a page that has both impressions and an inspection that did not pass.
type conflict struct {
	urlHash     int64
	inspectedOn domain.Date
}

func (s *Service) refreshImpressions(ctx context.Context, accessToken string, site Site) error {
	isFresh, err := s.Evidence.HasImpressionsReadSince(ctx, site, s.Now().Add(-impressionsLifetime))
	if err != nil || isFresh {
		return err
	}
	unindexedTimes, err := s.Evidence.GetUnindexedTimes(ctx, site)
	if err != nil {
		return err
	}
	impressions, err := s.readImpressions(ctx, accessToken, site.SiteURL, unindexedTimes)
	if err != nil {
		return err
	}
	return s.Evidence.SaveImpressions(ctx, site, impressions)
}

func (s *Service) readImpressions(ctx context.Context, accessToken, siteURL string, unindexedTimes map[int64]time.Time) (Impressions, error) {
	impressions := Impressions{URLHashes: []int64{}, ReadAt: s.Now()}
	today := domain.DateOf(impressions.ReadAt)
	query := domain.ReportQuery{
		SiteURL:    siteURL,
		Period:     domain.Period{Start: today.AddDays(-impressionDayCount), End: today},
		Dimensions: []domain.Dimension{domain.DimensionPage},
	}
	report, err := s.Reports.ReadAllRows(ctx, accessToken, query)
	if err != nil {
		return Impressions{}, err
	}

	// The keys keep Google's spelling, which is the only one that its filters match.
	conflictsByPage := map[string]conflict{}
	var parser pageurl.Parser
	for _, row := range report.Rows {
		pageURL, err := parser.Parse(row.Key[0])
		if err != nil || row.Impressions == 0 {
			continue
		}
		urlHash := pageURL.Hash()
		impressions.URLHashes = append(impressions.URLHashes, urlHash)
		if inspectedAt, isUnindexed := unindexedTimes[urlHash]; isUnindexed {
			conflictsByPage[row.Key[0]] = conflict{urlHash: urlHash, inspectedOn: domain.DateOf(inspectedAt)}
		}
	}
	slices.Sort(impressions.URLHashes)
	impressions.SupersededHashes, err = s.findSupersededInspections(ctx, accessToken, query, conflictsByPage)
	return impressions, err
}

// findSupersededInspections reads the days on which the conflicting pages
// appeared. Impressions on the day of the inspection may precede it, so only
// later days count.
func (s *Service) findSupersededInspections(ctx context.Context, accessToken string, query domain.ReportQuery, conflictsByPage map[string]conflict) ([]int64, error) {
	expressions := buildPageExpressions(conflictsByPage)
	rowsByExpression := make([][]domain.Row, len(expressions))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(parallelQueryCount)
	for index, expression := range expressions {
		dailyQuery := query
		dailyQuery.Dimensions = []domain.Dimension{domain.DimensionPage, domain.DimensionDate}
		dailyQuery.Filters = []domain.Filter{{Dimension: domain.DimensionPage, Operator: domain.OperatorIncludingRegex, Expression: expression}}
		group.Go(func() error {
			report, err := s.Reports.ReadAllRows(ctx, accessToken, dailyQuery)
			rowsByExpression[index] = report.Rows
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}

	var supersededHashes []int64
	for _, row := range slices.Concat(rowsByExpression...) {
		page, isConflict := conflictsByPage[row.Key[0]]
		if isConflict && row.Impressions > 0 && domain.Date(row.Key[1]).After(page.inspectedOn) {
			supersededHashes = append(supersededHashes, page.urlHash)
		}
	}
	return supersededHashes, nil
}

// buildPageExpressions packs the pages into as few filter expressions as Google's limit allows.
func buildPageExpressions(conflictsByPage map[string]conflict) []string {
	var expressions []string
	for page := range conflictsByPage {
		alternative := "^" + regexp.QuoteMeta(page) + "$"
		if last := len(expressions) - 1; last >= 0 && len(expressions[last])+len(alternative) < maxExpressionLength {
			expressions[last] += "|" + alternative
		} else {
			expressions = append(expressions, alternative)
		}
	}
	return expressions
}
