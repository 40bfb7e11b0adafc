package postgres

import (
	"context"
	"time"

	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/sitemap"
)

// pageRange locates the pages of a sitemap.Target in its ready snapshot.
type pageRange struct {
	sqlc.GetPageRangeRow
	// A child has all of its pages, while the index counts a shared page once.
	includesDuplicates bool
}

func getPageRange(ctx context.Context, queries *sqlc.Queries, target sitemap.Target) (pageRange, error) {
	row, err := queries.GetPageRange(ctx, sqlc.GetPageRangeParams{
		AccountID: target.AccountID, SiteURL: target.SiteURL, Path: target.Path, ChildPath: target.ChildPath,
	})
	return pageRange{GetPageRangeRow: row, includesDuplicates: target.ChildPath != ""}, err
}

func (s *SitemapStore) readPages(ctx context.Context, target sitemap.Target, read func(*sqlc.Queries, pageRange) error) error {
	return s.readConsistently(ctx, func(queries *sqlc.Queries) error {
		pages, err := getPageRange(ctx, queries, target)
		if err != nil {
			return err
		}
		return read(queries, pages)
	})
}

func (s *SitemapStore) ListPages(ctx context.Context, target sitemap.Target, query sitemap.PageQuery) (sitemap.PageList, error) {
	var rows []sqlc.ListSitemapPagesRow
	err := s.readPages(ctx, target, func(queries *sqlc.Queries, pages pageRange) (err error) {
		rows, err = queries.ListSitemapPages(ctx, sqlc.ListSitemapPagesParams{
			SnapshotID:         pages.SnapshotID,
			FirstPosition:      max(pages.FirstPosition, int32(query.Cursor)),
			EndPosition:        pages.EndPosition,
			IncludesDuplicates: pages.includesDuplicates,
			State:              string(query.State),
			CoverageState:      query.CoverageState,
			Search:             query.Search,
			RowLimit:           int32(query.RowLimit) + 1,
		})
		return err
	})

	var list sitemap.PageList
	if len(rows) > query.RowLimit {
		list.NextCursor = int(rows[query.RowLimit].Position)
		rows = rows[:query.RowLimit]
	}
	for _, row := range rows {
		evidence := sitemap.Evidence{State: query.State, CoverageState: row.CoverageState, CheckedAt: decodeOptionalTime(row.CheckedAt)}
		list.Pages = append(list.Pages, sitemap.Page{URL: row.URL, Evidence: evidence})
	}
	return list, err
}

func (s *SitemapStore) ListURLsToCheck(ctx context.Context, target sitemap.Target, limit int, now time.Time) ([]string, error) {
	var addresses []string
	err := s.readPages(ctx, target, func(queries *sqlc.Queries, pages pageRange) (err error) {
		addresses, err = queries.ListUnattemptedURLs(ctx, sqlc.ListUnattemptedURLsParams{
			SnapshotID: pages.SnapshotID, FirstPosition: pages.FirstPosition, EndPosition: pages.EndPosition,
			IncludesDuplicates: pages.includesDuplicates, RowLimit: int32(limit),
		})
		if err != nil {
			return err
		}
		attempted, err := queries.ListURLsToReattempt(ctx, sqlc.ListURLsToReattemptParams{
			SnapshotID: pages.SnapshotID, FirstPosition: pages.FirstPosition, EndPosition: pages.EndPosition,
			IncludesDuplicates: pages.includesDuplicates, RowLimit: int32(limit - len(addresses)),
			CheckedBefore: now.Add(-sitemap.RecheckAge),
		})
		addresses = append(addresses, attempted...)
		return err
	})
	return addresses, err
}

func (s *SitemapStore) GetCountedURLs(ctx context.Context, target sitemap.Target) (addresses []string, countedAt time.Time, err error) {
	err = s.readPages(ctx, target, func(queries *sqlc.Queries, pages pageRange) error {
		files, err := queries.ListSitemapFiles(ctx, sqlc.ListSitemapFilesParams{SnapshotID: pages.SnapshotID, ChildPath: target.ChildPath})
		if err != nil {
			return err
		}
		countedAt = decodeOptionalTime(files[0].CountedAt)
		addresses, err = queries.ListURLsInRange(ctx, sqlc.ListURLsInRangeParams(pages.GetPageRangeRow))
		return err
	})
	return addresses, countedAt, err
}
