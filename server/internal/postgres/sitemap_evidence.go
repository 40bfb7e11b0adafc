package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/sitemap"
)

func (s *SitemapStore) HasImpressionsReadSince(ctx context.Context, site sitemap.Site, since time.Time) (bool, error) {
	isFresh, err := s.database.queries.HasImpressionsReadSince(ctx, sqlc.HasImpressionsReadSinceParams{
		AccountID: site.AccountID, SiteURL: site.SiteURL, Since: since,
	})
	return isFresh, translateError(err)
}

func (s *SitemapStore) SaveImpressions(ctx context.Context, site sitemap.Site, impressions sitemap.Impressions) error {
	return s.upsertSite(ctx, site, func(transaction siteTransaction) error {
		err := transaction.DeleteSupersededInspections(ctx, sqlc.DeleteSupersededInspectionsParams{
			PropertyID: transaction.propertyID, URLHashes: impressions.SupersededHashes, ReadAt: impressions.ReadAt,
		})
		if err != nil {
			return err
		}
		return transaction.SetImpressions(ctx, sqlc.SetImpressionsParams{
			PropertyID: transaction.propertyID, URLHashes: impressions.URLHashes, ReadAt: impressions.ReadAt,
		})
	})
}

func (s *SitemapStore) GetUnindexedTimes(ctx context.Context, site sitemap.Site) (map[int64]time.Time, error) {
	rows, err := s.database.queries.ListUnindexedInspections(ctx, sqlc.ListUnindexedInspectionsParams(site))
	timesByHash := make(map[int64]time.Time, len(rows))
	for _, row := range rows {
		timesByHash[row.URLHash] = row.CheckedAt
	}
	return timesByHash, translateError(err)
}

func (s *SitemapStore) SaveInspection(ctx context.Context, site sitemap.Site, urlHash int64, inspection sitemap.Inspection) error {
	evidence := inspection.ToEvidence()
	result, err := json.Marshal(inspection)
	if err != nil {
		return err
	}
	return s.upsertSite(ctx, site, func(transaction siteTransaction) error {
		snapshotIDs, err := transaction.ListSnapshotIDs(ctx, transaction.propertyID)
		if err != nil {
			return err
		}
		return transaction.SavePageInspection(ctx, sqlc.SavePageInspectionParams{
			PropertyID:    transaction.propertyID,
			SnapshotIds:   snapshotIDs,
			URLHash:       urlHash,
			State:         string(evidence.State),
			CoverageState: evidence.CoverageState,
			CheckedAt:     evidence.CheckedAt,
			Result:        result,
		})
	})
}

func (s *SitemapStore) FindInspection(ctx context.Context, site sitemap.Site, urlHash int64, checkedAfter time.Time) (*sitemap.Inspection, error) {
	result, err := s.database.queries.GetInspectionResult(ctx, sqlc.GetInspectionResultParams{
		AccountID: site.AccountID, SiteURL: site.SiteURL, URLHash: urlHash, CheckedAfter: checkedAfter,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, translateError(err)
	}
	var inspection *sitemap.Inspection
	err = json.Unmarshal(result, &inspection)
	return inspection, err
}

func (s *SitemapStore) ClearInspectionResults(ctx context.Context, checkedUntil time.Time) error {
	return translateError(s.database.queries.ClearInspectionResults(ctx, checkedUntil))
}

func (s *SitemapStore) SaveFailedAttempt(ctx context.Context, site sitemap.Site, urlHash int64, now time.Time) error {
	return s.updateSite(ctx, site, func(transaction siteTransaction) error {
		snapshotIDs, err := transaction.ListSnapshotIDs(ctx, transaction.propertyID)
		if err != nil {
			return err
		}
		return transaction.SetPageAttemptedAt(ctx, sqlc.SetPageAttemptedAtParams{SnapshotIds: snapshotIDs, URLHash: urlHash, AttemptedAt: now})
	})
}

func (s *SitemapStore) ReserveInspections(ctx context.Context, site sitemap.Site, now time.Time, decideCount func(sitemap.Usage) int) (int, error) {
	var reservedCount int
	err := s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) error {
		if err := queries.LockInspectionUsage(ctx, site.SiteURL); err != nil {
			return err
		}
		usage, err := getInspectionUsage(ctx, queries, site, now)
		if err != nil {
			return err
		}
		reservedCount = decideCount(usage)
		return addInspectionUsage(ctx, queries, site, now, reservedCount)
	})
	return reservedCount, err
}

func (s *SitemapStore) AddUsage(ctx context.Context, site sitemap.Site, usedAt time.Time, inspectionCount int) error {
	return translateError(addInspectionUsage(ctx, s.database.queries, site, usedAt, inspectionCount))
}

func getInspectionUsage(ctx context.Context, queries *sqlc.Queries, site sitemap.Site, now time.Time) (sitemap.Usage, error) {
	row, err := queries.GetInspectionUsage(ctx, sqlc.GetInspectionUsageParams{
		SiteURL: site.SiteURL, DayStart: now.Add(-sitemap.DailyQuotaWindow), MinuteStart: now.Add(-time.Minute),
	})
	return sitemap.Usage{LastDayCount: int(row.LastDayCount), LastMinuteCount: int(row.LastMinuteCount)}, err
}

func addInspectionUsage(ctx context.Context, queries *sqlc.Queries, site sitemap.Site, usedAt time.Time, inspectionCount int) error {
	return queries.AddInspectionUsage(ctx, sqlc.AddInspectionUsageParams{
		AccountID:       site.AccountID,
		SiteURL:         site.SiteURL,
		UsedAt:          usedAt,
		InspectionCount: int32(inspectionCount),
		DayStart:        usedAt.Add(-sitemap.DailyQuotaWindow),
	})
}
