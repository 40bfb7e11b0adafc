package postgres

import (
	"context"
	"slices"
	"time"

	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/pageurl"
)

// pageChunkSize bounds the rows that are held in memory for one COPY.
const pageChunkSize = 5000

func (s *SitemapStore) AddFile(ctx context.Context, snapshot sitemap.Snapshot, file sitemap.File, expiresAt time.Time) error {
	// Each chunk has its own transaction, so that an inspection waits only briefly for the lock.
	position := file.FirstPosition
	for pageURLs := range slices.Chunk(file.URLs, pageChunkSize) {
		rows := buildPageRows(snapshot.ID, file.Index, position, pageURLs)
		err := s.updateSnapshot(ctx, snapshot, expiresAt, func(transaction siteTransaction) error {
			return transaction.insertPages(ctx, snapshot, rows)
		})
		if err != nil {
			return err
		}
		position += len(pageURLs)
	}
	return s.updateSnapshot(ctx, snapshot, expiresAt, func(transaction siteTransaction) error {
		return transaction.InsertSitemapFile(ctx, sqlc.InsertSitemapFileParams{
			SnapshotID:    snapshot.ID,
			FileIndex:     int32(file.Index),
			ChildPath:     file.ChildPath,
			FirstPosition: int32(file.FirstPosition),
			URLCount:      int32(len(file.URLs)),
			SkippedCount:  int32(file.SkippedCount),
			FailureReason: string(file.Failure.Reason),
			HttpStatus:    int32(file.Failure.HTTPStatus),
			CountedAt:     encodeOptionalTime(file.CountedAt),
		})
	})
}

func buildPageRows(snapshotID int64, fileIndex, firstPosition int, pageURLs []pageurl.URL) []sqlc.CopySitemapPagesParams {
	rows := make([]sqlc.CopySitemapPagesParams, len(pageURLs))
	for index, pageURL := range pageURLs {
		rows[index] = sqlc.CopySitemapPagesParams{
			SnapshotID: snapshotID,
			FileIndex:  int32(fileIndex),
			Position:   int32(firstPosition + index),
			URL:        pageURL.Address,
			URLHash:    pageURL.Hash(),
			SearchText: pageURL.GetSearchText(),
		}
	}
	return rows
}

func (t siteTransaction) insertPages(ctx context.Context, snapshot sitemap.Snapshot, rows []sqlc.CopySitemapPagesParams) error {
	if err := t.classifyPages(ctx, snapshot, rows); err != nil {
		return err
	}
	if _, err := t.CopySitemapPages(ctx, rows); err != nil {
		return err
	}
	_, err := t.CopySitemapCounts(ctx, countPageRows(rows))
	return err
}

// classifyPages sets each row's evidence, and whether an earlier file lists it.
func (t siteTransaction) classifyPages(ctx context.Context, snapshot sitemap.Snapshot, rows []sqlc.CopySitemapPagesParams) error {
	urlHashes := make([]int64, len(rows))
	for index, row := range rows {
		urlHashes[index] = row.URLHash
	}
	inspections, err := t.getInspections(ctx, urlHashes)
	if err != nil {
		return err
	}
	storedHashes, err := t.ListStoredPageHashes(ctx, sqlc.ListStoredPageHashesParams{SnapshotID: snapshot.ID, URLHashes: urlHashes})
	if err != nil {
		return err
	}
	slices.Sort(storedHashes)

	for index := range rows {
		row := &rows[index]
		_, row.IsDuplicate = slices.BinarySearch(storedHashes, row.URLHash)
		evidence := snapshot.GetEvidence(row.URLHash, inspections)
		row.State, row.CoverageState = string(evidence.State), evidence.CoverageState
		row.CheckedAt = encodeOptionalTime(evidence.CheckedAt)
		row.AttemptedAt = row.CheckedAt
	}
	return nil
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
