// Package performance reads search analytics, and sorts, searches and compares
// its rows, since Google orders them only by clicks.
package performance

import (
	"cmp"
	"context"
	"slices"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
)

// A report is truncated after maxRowCount rows.
const (
	maxRowCount  = 100_000
	maxPageCount = maxRowCount / domain.MaxPageSize
)

// Source makes one search analytics call.
type Source interface {
	QuerySearchAnalytics(ctx context.Context, accessToken string, query domain.ReportQuery, startRow, rowLimit int) (domain.ReportPage, error)
}

// Report holds each row of a report once.
type Report struct {
	Rows []domain.Row
	// IsTruncated is true if Google may have more rows than were read.
	IsTruncated bool
	// LatestFinalDate is set only by ReadDays.
	LatestFinalDate domain.Date

	firstIncompleteDate domain.Date
	// index is valid while Rows is in Google's order.
	index *rowIndex
}

// Reader reads whole reports from Google, without a cache.
type Reader struct {
	source Source
}

// NewReader returns a reader on source.
func NewReader(source Source) *Reader {
	return &Reader{source: source}
}

// ReadAllRows reads every page of query, up to maxRowCount rows, in Google's order.
func (r *Reader) ReadAllRows(ctx context.Context, accessToken string, query domain.ReportQuery) (Report, error) {
	return r.readReport(ctx, accessToken, query, 1, maxPageCount)
}

// ReadDays reads a query whose dimensions include the date, oldest day first.
// LatestFinalDate is set for the unfiltered totals of a property that has rows,
// and is correct only if the period reaches today.
func (r *Reader) ReadDays(ctx context.Context, accessToken string, query domain.ReportQuery) (Report, error) {
	report, err := r.ReadAllRows(ctx, accessToken, query)
	if err != nil {
		return Report{}, err
	}
	dateIndex := slices.Index(query.Dimensions, domain.DimensionDate)
	slices.SortStableFunc(report.Rows, func(a, b domain.Row) int { return cmp.Compare(a.Key[dateIndex], b.Key[dateIndex]) })
	if len(query.Dimensions) == 1 && len(query.Filters) == 0 {
		report.LatestFinalDate = findLatestFinalDate(report)
	}
	return report, nil
}

func findLatestFinalDate(days Report) domain.Date {
	if len(days.Rows) == 0 {
		return ""
	}
	if !days.firstIncompleteDate.IsZero() {
		return days.firstIncompleteDate.AddDays(-1)
	}
	return domain.Date(days.Rows[len(days.Rows)-1].Key[0])
}

// readReport takes at most two round trips, since Google gives no row count:
// expectedPageCount pages at once, then the rest if the last of them was full.
func (r *Reader) readReport(ctx context.Context, accessToken string, query domain.ReportQuery, expectedPageCount, pageLimit int) (Report, error) {
	pages := make([]domain.ReportPage, pageLimit)
	readPages := func(firstIndex, endIndex int) error {
		group, ctx := errgroup.WithContext(ctx)
		for index := firstIndex; index < endIndex; index++ {
			group.Go(func() (err error) {
				pages[index], err = r.source.QuerySearchAnalytics(ctx, accessToken, query, index*domain.MaxPageSize, domain.MaxPageSize)
				return err
			})
		}
		return group.Wait()
	}
	if err := readPages(0, expectedPageCount); err != nil {
		return Report{}, err
	}
	if !isLastPage(pages[expectedPageCount-1]) {
		if err := readPages(expectedPageCount, pageLimit); err != nil {
			return Report{}, err
		}
	}
	return joinPages(pages), nil
}

func isLastPage(page domain.ReportPage) bool {
	return len(page.Rows) < domain.MaxPageSize
}

// joinPages drops repeated rows: Google promises no order among equal clicks,
// so two pages can hold the same row.
func joinPages(pages []domain.ReportPage) Report {
	if lastIndex := slices.IndexFunc(pages, isLastPage); lastIndex >= 0 {
		pages = pages[:lastIndex+1]
	}
	index := newRowIndex(pages)
	return Report{
		Rows:                index.rows,
		IsTruncated:         !isLastPage(pages[len(pages)-1]),
		firstIncompleteDate: pages[0].FirstIncompleteDate,
		index:               index,
	}
}
