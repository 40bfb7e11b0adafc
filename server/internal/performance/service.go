package performance

import (
	"context"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

// largeRowCount is the size from which working on rows needs an admission slot.
const largeRowCount = 5_000

// Service answers list requests from cached reports.
type Service struct {
	reader *Reader
	cache  *rowCache
}

// NewService returns a service with an empty cache.
func NewService(reader *Reader) *Service {
	return &Service{reader: reader, cache: newRowCache(reader)}
}

// GetReport returns one page of the report that request describes.
func (s *Service) GetReport(ctx context.Context, caller domain.Caller, request Request) (Page, error) {
	matchKey, err := s.prepareRequest(caller, request)
	if err != nil {
		return Page{}, err
	}
	if slices.Contains(request.Query.Dimensions, domain.DimensionDate) {
		return s.getDays(ctx, caller, request)
	}
	periods, err := s.loadPeriods(ctx, caller, request, request.countNeededRows())
	if err != nil {
		return Page{}, err
	}
	rows := periods.current.rows
	if request.TopRowCount > 0 {
		rows, _ = selectPage(rows, Sort{}, 0, request.TopRowCount)
	}
	if rows, err = searchRows(ctx, rows, matchKey); err != nil {
		return Page{}, err
	}
	return buildPage(rows, periods, request), nil
}

// getDays uses no cache, because the phone stores daily history itself.
func (s *Service) getDays(ctx context.Context, caller domain.Caller, request Request) (Page, error) {
	var current, comparison Report
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		current, err = s.reader.ReadDays(ctx, caller.AccessToken, request.Query)
		return err
	})
	if request.ComparePeriod != nil {
		group.Go(func() (err error) {
			comparison, err = s.reader.ReadDays(ctx, caller.AccessToken, request.buildComparisonQuery())
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return Page{}, err
	}
	rows, hasMoreRows := slicePage(current.Rows, request)
	comparisonRows, hasMoreComparisonRows := slicePage(comparison.Rows, request)
	return Page{
		Rows:            attachComparisons(rows, nil),
		ComparisonRows:  comparisonRows,
		HasMore:         hasMoreRows || hasMoreComparisonRows,
		IsTruncated:     current.IsTruncated || comparison.IsTruncated,
		LatestFinalDate: current.LatestFinalDate,
	}, nil
}

// prepareRequest refuses bad expressions, and then applies request.IsRefresh.
func (s *Service) prepareRequest(caller domain.Caller, request Request) (keyMatcher, error) {
	if err := validateFilters(request.Query.Filters); err != nil {
		return nil, err
	}
	matchKey, err := compileSearch(request.Search)
	if err != nil {
		return nil, err
	}
	if request.IsRefresh {
		s.cache.discardRows(caller, request.Query)
		if request.ComparePeriod != nil {
			s.cache.discardRows(caller, request.buildComparisonQuery())
		}
	}
	return matchKey, nil
}

// periodRows holds the rows of a request's periods.
type periodRows struct {
	current *rowSet
	// isPartial is true if current has only the report's top rows.
	isPartial bool
	// comparison is nil for no comparison.
	comparison *rowSet
}

// loadPeriods reads both periods concurrently. The comparison is read in full,
// because a top row can have any rank in it.
func (s *Service) loadPeriods(ctx context.Context, caller domain.Caller, request Request, neededRowCount int) (periodRows, error) {
	var periods periodRows
	// After one period has arrived, the other may depend on another request's read.
	yieldSlotOnce := sync.OnceFunc(func() { admission.YieldSlot(ctx) })
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		defer yieldSlotOnce()
		periods.current, periods.isPartial, err = s.cache.getTopRows(groupContext, caller, request.Query, neededRowCount)
		return err
	})
	group.Go(func() (err error) {
		defer yieldSlotOnce()
		if request.ComparePeriod != nil {
			periods.comparison, err = s.cache.getAllRows(groupContext, caller, request.buildComparisonQuery())
		}
		return err
	})
	if err := group.Wait(); err != nil {
		return periodRows{}, err
	}
	if min(neededRowCount, len(periods.current.rows)) >= largeRowCount {
		return periods, admission.AcquireSlot(ctx)
	}
	return periods, nil
}

func buildPage(rows []domain.Row, periods periodRows, request Request) Page {
	pageRows, hasMore := selectPage(rows, request.Sort, request.Offset, request.RowLimit)
	page := Page{Rows: attachComparisons(pageRows, periods.comparison), HasMore: hasMore}
	if !periods.isPartial {
		page.IsTruncated = periods.current.isTruncated
		page.MatchCount = new(len(rows))
		page.Totals = new(periods.current.sumRows())
	}
	return page
}

func attachComparisons(rows []domain.Row, comparison *rowSet) []Row {
	comparedRows := make([]Row, len(rows))
	for index, row := range rows {
		comparedRows[index].Row = row
		if comparison != nil {
			comparedRows[index].Comparison = comparison.findMetrics(row.Key)
		}
	}
	return comparedRows
}
