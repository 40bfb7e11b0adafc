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
	// maxImpressionRows keeps the report within one request. Later pages stay unchecked.
	maxImpressionRows   = 500_000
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
	impressions := Impressions{URLHashes: []int64{}, ReadAt: s.Now()}
	isFresh, err := s.Evidence.HasImpressionsReadSince(ctx, site, impressions.ReadAt.Add(-impressionsLifetime))
	if err != nil || isFresh {
		return err
	}
	unindexedTimes, err := s.Evidence.GetUnindexedTimes(ctx, site)
	if err != nil {
		return err
	}

	today := domain.DateOf(impressions.ReadAt)
	query := domain.ReportQuery{SiteURL: site.SiteURL, Period: domain.Period{Start: today.AddDays(-impressionDayCount), End: today}}
	conflictsByPage := map[string]conflict{}
	err = s.visitPagesWithImpressions(ctx, accessToken, query, func(page string, urlHash int64) {
		impressions.URLHashes = append(impressions.URLHashes, urlHash)
		if inspectedAt, isUnindexed := unindexedTimes[urlHash]; isUnindexed {
			conflictsByPage[page] = conflict{urlHash: urlHash, inspectedOn: domain.DateOf(inspectedAt)}
		}
	})
	if err != nil {
		return err
	}
	slices.Sort(impressions.URLHashes)
	impressions.SupersededHashes, err = s.findSupersededInspections(ctx, accessToken, query, conflictsByPage)
	if err != nil {
		return err
	}
	return s.Evidence.SaveImpressions(ctx, site, impressions)
}

// visitPagesWithImpressions passes each page to visit in Google's spelling. Most
// sites need one call, so only the calls after the first run in parallel.
func (s *Service) visitPagesWithImpressions(ctx context.Context, accessToken string, query domain.ReportQuery, visit func(page string, urlHash int64)) error {
	query.Dimensions = []domain.Dimension{domain.DimensionPage}
	for startRow, callCount := 0, 1; startRow < maxImpressionRows; callCount = parallelQueryCount {
		rows, err := queryInParallel(ctx, callCount, func(ctx context.Context, index int) (domain.ReportPage, error) {
			return s.Google.QuerySearchAnalytics(ctx, accessToken, query, startRow+index*domain.MaxPageSize, domain.MaxPageSize)
		})
		if err != nil {
			return err
		}
		for _, row := range rows {
			if pageURL, err := pageurl.Parse(row.Key[0]); err == nil && row.Impressions > 0 {
				visit(row.Key[0], pageURL.Hash())
			}
		}
		if len(rows) < callCount*domain.MaxPageSize {
			break
		}
		startRow += len(rows)
	}
	return nil
}

// findSupersededInspections reads the days on which the conflicting pages
// appeared. Impressions on the day of the inspection may precede it, so only
// later days count.
func (s *Service) findSupersededInspections(ctx context.Context, accessToken string, query domain.ReportQuery, conflictsByPage map[string]conflict) ([]int64, error) {
	query.Dimensions = []domain.Dimension{domain.DimensionPage, domain.DimensionDate}
	expressions := buildPageExpressions(conflictsByPage)
	rows, err := queryInParallel(ctx, len(expressions), func(ctx context.Context, index int) (domain.ReportPage, error) {
		filtered := query
		filtered.Filters = []domain.Filter{{Dimension: domain.DimensionPage, Operator: domain.OperatorIncludingRegex, Expression: expressions[index]}}
		return s.Google.QuerySearchAnalytics(ctx, accessToken, filtered, 0, domain.MaxPageSize)
	})
	var supersededHashes []int64
	for _, row := range rows {
		page, isConflict := conflictsByPage[row.Key[0]]
		if isConflict && row.Impressions > 0 && domain.Date(row.Key[1]).After(page.inspectedOn) {
			supersededHashes = append(supersededHashes, page.urlHash)
		}
	}
	return supersededHashes, err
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

func queryInParallel(ctx context.Context, callCount int, runQuery func(ctx context.Context, index int) (domain.ReportPage, error)) ([]domain.Row, error) {
	rowsByCall := make([][]domain.Row, callCount)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(parallelQueryCount)
	for index := range callCount {
		group.Go(func() error {
			reply, err := runQuery(ctx, index)
			rowsByCall[index] = reply.Rows
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(rowsByCall...), nil
}
