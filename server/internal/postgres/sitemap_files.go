package postgres

import (
	"context"
	"slices"

	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/sitemap"
)

func (s *SitemapStore) AddFiles(ctx context.Context, snapshot sitemap.Snapshot, files []sitemap.File) error {
	rows := make([]sqlc.CopySitemapFilesParams, len(files))
	for index, file := range files {
		rows[index] = sqlc.CopySitemapFilesParams{
			SnapshotID:    snapshot.ID,
			FileIndex:     int32(file.Index),
			ChildPath:     file.ChildPath,
			FirstPosition: int32(file.FirstPosition),
			URLCount:      int32(file.URLCount),
			SkippedCount:  int32(file.SkippedCount),
			FailureReason: string(file.Failure.Reason),
			HttpStatus:    int32(file.Failure.HTTPStatus),
			CountedAt:     encodeOptionalTime(file.CountedAt),
		}
	}
	return s.updateSnapshot(ctx, snapshot, func(transaction siteTransaction) error {
		_, err := transaction.CopySitemapFiles(ctx, rows)
		return err
	})
}

func (s *SitemapStore) AddPages(ctx context.Context, snapshot sitemap.Snapshot, chunk sitemap.PageChunk) error {
	return s.updateSnapshot(ctx, snapshot, func(transaction siteTransaction) error {
		rows, err := transaction.buildPageRows(ctx, snapshot, chunk)
		if err != nil {
			return err
		}
		if _, err := transaction.CopySitemapPages(ctx, rows); err != nil {
			return err
		}
		_, err = transaction.CopySitemapCounts(ctx, countPageRows(rows))
		return err
	})
}

func (t siteTransaction) buildPageRows(ctx context.Context, snapshot sitemap.Snapshot, chunk sitemap.PageChunk) ([]sqlc.CopySitemapPagesParams, error) {
	urlHashes := make([]int64, len(chunk.URLs))
	for index, pageURL := range chunk.URLs {
		urlHashes[index] = pageURL.Hash()
	}
	inspections, err := t.getInspections(ctx, urlHashes)
	if err != nil {
		return nil, err
	}
	duplicateHashes, err := t.findDuplicateHashes(ctx, snapshot, chunk.File, urlHashes)
	if err != nil {
		return nil, err
	}

	rows := make([]sqlc.CopySitemapPagesParams, len(chunk.URLs))
	for index, pageURL := range chunk.URLs {
		evidence := snapshot.GetEvidence(urlHashes[index], inspections)
		checkedAt := encodeOptionalTime(evidence.CheckedAt)
		_, isDuplicate := slices.BinarySearch(duplicateHashes, urlHashes[index])
		rows[index] = sqlc.CopySitemapPagesParams{
			SnapshotID:    snapshot.ID,
			FileIndex:     int32(chunk.File.Index),
			Position:      int32(chunk.FirstPosition + index),
			URL:           pageURL.Address,
			URLHash:       urlHashes[index],
			SearchText:    pageURL.GetSearchText(),
			IsDuplicate:   isDuplicate,
			State:         string(evidence.State),
			CoverageState: evidence.CoverageState,
			CheckedAt:     checkedAt,
			AttemptedAt:   checkedAt,
		}
	}
	return rows, nil
}

// findDuplicateHashes returns, sorted, those of urlHashes that a file before file lists.
func (t siteTransaction) findDuplicateHashes(ctx context.Context, snapshot sitemap.Snapshot, file sitemap.File, urlHashes []int64) ([]int64, error) {
	if file.FirstPosition == 0 {
		return nil, nil
	}
	storedHashes, err := t.ListStoredPageHashes(ctx, sqlc.ListStoredPageHashesParams{SnapshotID: snapshot.ID, URLHashes: urlHashes})
	slices.Sort(storedHashes)
	return storedHashes, err
}

func (t siteTransaction) getInspections(ctx context.Context, urlHashes []int64) (map[int64]sitemap.Evidence, error) {
	rows, err := t.ListInspectionsByHash(ctx, sqlc.ListInspectionsByHashParams{PropertyID: t.propertyID, URLHashes: urlHashes})
	inspections := make(map[int64]sitemap.Evidence, len(rows))
	for _, row := range rows {
		inspections[row.URLHash] = sitemap.Evidence{State: sitemap.State(row.State), CoverageState: row.CoverageState, CheckedAt: row.CheckedAt}
	}
	return inspections, err
}

func countPageRows(pages []sqlc.CopySitemapPagesParams) []sqlc.CopySitemapCountsParams {
	pageCounts := map[sqlc.CopySitemapCountsParams]int32{}
	for _, page := range pages {
		pageCounts[sqlc.CopySitemapCountsParams{
			SnapshotID:    page.SnapshotID,
			FileIndex:     page.FileIndex,
			IsDuplicate:   page.IsDuplicate,
			State:         page.State,
			CoverageState: page.CoverageState,
		}]++
	}
	var rows []sqlc.CopySitemapCountsParams
	for group, pageCount := range pageCounts {
		group.PageCount = pageCount
		rows = append(rows, group)
	}
	return rows
}
