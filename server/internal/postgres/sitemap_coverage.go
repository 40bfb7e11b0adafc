package postgres

import (
	"cmp"
	"context"
	"slices"
	"time"

	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/sitemap"
)

func (s *SitemapStore) GetCoverage(ctx context.Context, target sitemap.Target, now time.Time) (sitemap.Coverage, error) {
	var coverage sitemap.Coverage
	err := s.readConsistently(ctx, func(queries *sqlc.Queries) error {
		snapshots, err := queries.ListSitemapSnapshots(ctx, sqlc.ListSitemapSnapshotsParams{
			AccountID: target.AccountID, SiteURL: target.SiteURL, Path: target.Path,
		})
		if err != nil || len(snapshots) == 0 {
			return err
		}
		latest := snapshots[len(snapshots)-1]
		coverage.Status = sitemap.Status(latest.Status)
		coverage.Failure = decodeSitemapFailure(latest.FailureReason, latest.HttpStatus)
		coverage.ExpiresAt = latest.ExpiresAt
		if coverage.Usage, err = getInspectionUsage(ctx, queries, target.Site, now); err != nil {
			return err
		}
		// Publishing deletes all earlier snapshots, so a ready one is the oldest.
		if oldest := snapshots[0]; sitemap.Status(oldest.Status) == sitemap.StatusReady {
			coverage.CountedAt = decodeOptionalTime(oldest.FinishedAt)
			return readCoverageResult(ctx, queries, target, now, &coverage)
		}
		return nil
	})
	return coverage, err
}

func readCoverageResult(ctx context.Context, queries *sqlc.Queries, target sitemap.Target, now time.Time, coverage *sitemap.Coverage) error {
	pages, err := getPageRange(ctx, queries, target)
	if err != nil {
		return err
	}
	files, err := queries.ListSitemapFiles(ctx, sqlc.ListSitemapFilesParams{SnapshotID: pages.SnapshotID, ChildPath: target.ChildPath})
	if err != nil {
		return err
	}
	countRows, err := queries.SumSitemapCounts(ctx, pages.SnapshotID)
	if err != nil {
		return err
	}
	recheckCount, err := queries.CountPagesToRecheck(ctx, sqlc.CountPagesToRecheckParams{
		SnapshotID: pages.SnapshotID, FirstPosition: pages.FirstPosition, EndPosition: pages.EndPosition,
		IncludesDuplicates: pages.includesDuplicates, CheckedBefore: now.Add(-sitemap.RecheckAge),
	})
	if err != nil {
		return err
	}
	coverage.RecheckCount = int(recheckCount)
	addPageCounts(coverage, addFiles(coverage, files), countRows, pages.includesDuplicates)
	if target.ChildPath != "" {
		coverage.NarrowToChild(coverage.Children[0])
	}
	return nil
}

// addFiles returns each file's empty counts by file index. The children of
// coverage share those maps.
func addFiles(coverage *sitemap.Coverage, files []sqlc.ListSitemapFilesRow) map[int32]sitemap.Counts {
	countsByFile := make(map[int32]sitemap.Counts, len(files))
	for _, file := range files {
		countsByFile[file.FileIndex] = sitemap.Counts{}
		coverage.SkippedCount += int(file.SkippedCount)
		if file.ChildPath != "" {
			coverage.Children = append(coverage.Children, sitemap.Child{
				Path:      file.ChildPath,
				Failure:   decodeSitemapFailure(file.FailureReason, file.HttpStatus),
				CountedAt: decodeOptionalTime(file.CountedAt),
				Counts:    countsByFile[file.FileIndex],
			})
		}
	}
	return countsByFile
}

func addPageCounts(coverage *sitemap.Coverage, countsByFile map[int32]sitemap.Counts, rows []sqlc.SumSitemapCountsRow, includesDuplicates bool) {
	coverage.Counts = sitemap.Counts{}
	countsByReason := map[string]int{}
	for _, row := range rows {
		fileCounts, isSelected := countsByFile[row.FileIndex]
		if !isSelected {
			continue
		}
		state, pageCount := sitemap.State(row.State), int(row.PageCount)
		fileCounts[state] += pageCount
		if row.IsDuplicate && !includesDuplicates {
			continue
		}
		coverage.Counts[state] += pageCount
		if state == sitemap.StateNotIndexed {
			countsByReason[row.CoverageState] += pageCount
		}
	}
	for coverageState, pageCount := range countsByReason {
		coverage.Reasons = append(coverage.Reasons, sitemap.Reason{CoverageState: coverageState, PageCount: pageCount})
	}
	slices.SortFunc(coverage.Reasons, func(a, b sitemap.Reason) int {
		return cmp.Or(cmp.Compare(b.PageCount, a.PageCount), cmp.Compare(a.CoverageState, b.CoverageState))
	})
}
