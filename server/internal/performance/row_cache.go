package performance

import (
	"context"
	"fmt"
	"time"

	"github.com/maypok86/otter/v2"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

const (
	cacheLifetime      = 15 * time.Minute
	cacheCapacityBytes = 96 << 20
	entryOverheadBytes = 512
)

type cacheKey struct {
	accountID   string
	query       string
	isFirstPage bool
}

// rowCache keeps successful reads, and merges identical concurrent ones.
type rowCache struct {
	reader    *Reader
	estimator *pageEstimator
	sets      *otter.Cache[cacheKey, *rowSet]
}

func newRowCache(reader *Reader) *rowCache {
	return &rowCache{
		reader:    reader,
		estimator: newPageEstimator(),
		sets: otter.Must(&otter.Options[cacheKey, *rowSet]{
			MaximumWeight: cacheCapacityBytes,
			Weigher: func(key cacheKey, set *rowSet) uint32 {
				return uint32(entryOverheadBytes + len(key.query) + set.estimateBytes())
			},
			ExpiryCalculator: otter.ExpiryWriting[cacheKey, *rowSet](cacheLifetime),
		}),
	}
}

// getTopRows returns a set that holds the report's top rowCount rows. It reads
// only Google's first page if that settles them, and isPartial then says whether
// getAllRows would read more.
func (c *rowCache) getTopRows(ctx context.Context, caller domain.Caller, query domain.ReportQuery, rowCount int) (set *rowSet, isPartial bool, err error) {
	firstPageKey, allPagesKey := buildCacheKeys(caller, query)
	if _, isCached := c.sets.GetIfPresent(allPagesKey); !isCached && rowCount < domain.MaxPageSize {
		set, err = c.loadRows(ctx, firstPageKey, caller, query)
		if err != nil {
			return nil, false, err
		}
		if set.hasTopRows(rowCount) {
			return set, set.isTruncated, nil
		}
	}
	set, err = c.getAllRows(ctx, caller, query)
	return set, false, err
}

// getAllRows returns the report up to maxPageCount pages.
func (c *rowCache) getAllRows(ctx context.Context, caller domain.Caller, query domain.ReportQuery) (*rowSet, error) {
	firstPageKey, allPagesKey := buildCacheKeys(caller, query)
	if set, isCached := c.sets.GetIfPresent(firstPageKey); isCached && !set.isTruncated {
		return set, nil
	}
	return c.loadRows(ctx, allPagesKey, caller, query)
}

// discardRows leaves a read in progress alone, since its rows are fresh.
func (c *rowCache) discardRows(caller domain.Caller, query domain.ReportQuery) {
	firstPageKey, allPagesKey := buildCacheKeys(caller, query)
	for _, key := range []cacheKey{firstPageKey, allPagesKey} {
		if _, isCached := c.sets.GetIfPresent(key); isCached {
			c.sets.Invalidate(key)
		}
	}
}

func (c *rowCache) loadRows(ctx context.Context, key cacheKey, caller domain.Caller, query domain.ReportQuery) (*rowSet, error) {
	admission.YieldSlot(ctx)
	return c.sets.Get(ctx, key, otter.LoaderFunc[cacheKey, *rowSet](func(ctx context.Context, key cacheKey) (*rowSet, error) {
		defer admission.TrackRead(ctx)()
		expectedPageCount, pageLimit := 1, 1
		if !key.isFirstPage {
			expectedPageCount, pageLimit = c.estimator.estimatePageCount(query), maxPageCount
		}
		report, err := c.reader.readReport(ctx, caller.AccessToken, query, expectedPageCount, pageLimit)
		if err != nil {
			return nil, err
		}
		c.estimator.recordReport(query, report)
		return newRowSet(report), nil
	}))
}

func buildCacheKeys(caller domain.Caller, query domain.ReportQuery) (firstPage, allPages cacheKey) {
	// Every field of query is text, so quoting makes the encoding unambiguous.
	encodedQuery := fmt.Sprintf("%q", query)
	return cacheKey{caller.AccountID, encodedQuery, true}, cacheKey{caller.AccountID, encodedQuery, false}
}
