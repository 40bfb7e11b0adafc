package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

func (s *SitemapStore) RequestCount(ctx context.Context, target sitemap.Target, now, expiresAt time.Time) error {
	return s.insertSnapshot(ctx, target, now, expiresAt, func(transaction siteTransaction, snapshotID int64) error {
		return s.queue.EnqueueSitemapCount(ctx, transaction.tx, snapshotID)
	})
}

func (s *SitemapStore) RefuseCount(ctx context.Context, target sitemap.Target, failure sitemapfile.Failure, now, expiresAt time.Time) error {
	return s.insertSnapshot(ctx, target, now, expiresAt, func(transaction siteTransaction, snapshotID int64) error {
		return transaction.failSnapshot(ctx, sitemap.Snapshot{ID: snapshotID, Target: target}, failure, now, expiresAt)
	})
}

// insertSnapshot adds a pending snapshot and runs work, unless an unexpired one exists.
func (s *SitemapStore) insertSnapshot(ctx context.Context, target sitemap.Target, now, expiresAt time.Time, work func(siteTransaction, int64) error) error {
	return s.upsertSite(ctx, target.Site, func(transaction siteTransaction) error {
		err := transaction.DeleteExpiredPendingSnapshot(ctx, sqlc.DeleteExpiredPendingSnapshotParams{
			PropertyID: transaction.propertyID, Path: target.Path, Now: now,
		})
		if err != nil {
			return err
		}
		snapshotID, err := transaction.InsertPendingSnapshot(ctx, sqlc.InsertPendingSnapshotParams{
			PropertyID: transaction.propertyID, Path: target.Path, ExpiresAt: expiresAt,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil // A count is already pending.
		}
		if err != nil {
			return err
		}
		return work(transaction, snapshotID)
	})
}

func (s *SitemapStore) ExpireCoverage(ctx context.Context, target sitemap.Target, now time.Time) error {
	return s.upsertSite(ctx, target.Site, func(transaction siteTransaction) error {
		return transaction.ExpireFinishedSnapshots(ctx, sqlc.ExpireFinishedSnapshotsParams{
			PropertyID: transaction.propertyID, Path: target.Path, Now: now,
		})
	})
}

func (s *SitemapStore) DeleteCoverage(ctx context.Context, target sitemap.Target) error {
	return s.upsertSite(ctx, target.Site, func(transaction siteTransaction) error {
		return transaction.deleteSnapshotsByStatus(ctx, target.Path, sitemap.StatusPending, sitemap.StatusReady, sitemap.StatusFailed)
	})
}

func (s *SitemapStore) DeleteUnlistedCoverage(ctx context.Context, site sitemap.Site, listedPaths []string) error {
	return s.upsertSite(ctx, site, func(transaction siteTransaction) error {
		return transaction.DeleteUnlistedSnapshots(ctx, sqlc.DeleteUnlistedSnapshotsParams{
			PropertyID: transaction.propertyID, ListedPaths: listedPaths,
		})
	})
}

func (s *SitemapStore) RenewSnapshot(ctx context.Context, snapshotID int64, expiresAt time.Time) (string, error) {
	accountID, err := s.database.queries.RenewPendingSnapshot(ctx, sqlc.RenewPendingSnapshotParams{ID: snapshotID, ExpiresAt: expiresAt})
	return accountID, translateError(err)
}

func (s *SitemapStore) StartSnapshot(ctx context.Context, snapshotID int64) (sitemap.Snapshot, error) {
	row, err := s.database.queries.GetSnapshotInput(ctx, snapshotID)
	if err != nil {
		return sitemap.Snapshot{}, translateError(err)
	}
	snapshot := sitemap.Snapshot{
		ID:               snapshotID,
		Target:           sitemap.Target{Site: sitemap.Site{AccountID: row.AccountID, SiteURL: row.SiteURL}, Path: row.Path},
		ImpressionHashes: row.ImpressionHashes,
	}
	return snapshot, s.updateSnapshot(ctx, snapshot, func(transaction siteTransaction) error {
		return transaction.ClearSnapshot(ctx, snapshotID)
	})
}

func (s *SitemapStore) PublishSnapshot(ctx context.Context, snapshot sitemap.Snapshot, now, expiresAt time.Time) error {
	return s.updateSnapshot(ctx, snapshot, func(transaction siteTransaction) error {
		if err := transaction.deleteSnapshotsByStatus(ctx, snapshot.Path, sitemap.StatusReady, sitemap.StatusFailed); err != nil {
			return err
		}
		return transaction.FinishSnapshot(ctx, sqlc.FinishSnapshotParams{
			ID: snapshot.ID, Status: string(sitemap.StatusReady), FinishedAt: now, ExpiresAt: expiresAt,
		})
	})
}

func (s *SitemapStore) FailSnapshot(ctx context.Context, snapshot sitemap.Snapshot, failure sitemapfile.Failure, now, expiresAt time.Time) error {
	return s.updateSnapshot(ctx, snapshot, func(transaction siteTransaction) error {
		if err := transaction.ClearSnapshot(ctx, snapshot.ID); err != nil {
			return err
		}
		return transaction.failSnapshot(ctx, snapshot, failure, now, expiresAt)
	})
}

func (t siteTransaction) failSnapshot(ctx context.Context, snapshot sitemap.Snapshot, failure sitemapfile.Failure, now, expiresAt time.Time) error {
	if err := t.deleteSnapshotsByStatus(ctx, snapshot.Path, sitemap.StatusFailed); err != nil {
		return err
	}
	return t.FinishSnapshot(ctx, sqlc.FinishSnapshotParams{
		ID:            snapshot.ID,
		Status:        string(sitemap.StatusFailed),
		FailureReason: string(failure.Reason),
		HttpStatus:    int32(failure.HTTPStatus),
		FinishedAt:    now,
		ExpiresAt:     expiresAt,
	})
}

// updateSnapshot is updateSite for the site of snapshot. A snapshot that is no
// longer pending gives not_found.
func (s *SitemapStore) updateSnapshot(ctx context.Context, snapshot sitemap.Snapshot, work func(siteTransaction) error) error {
	return s.updateSite(ctx, snapshot.Site, func(transaction siteTransaction) error {
		if _, err := transaction.GetPendingSnapshotID(ctx, snapshot.ID); err != nil {
			return err
		}
		return work(transaction)
	})
}

func (t siteTransaction) deleteSnapshotsByStatus(ctx context.Context, path string, statuses ...sitemap.Status) error {
	parameters := sqlc.DeleteSnapshotsParams{PropertyID: t.propertyID, Path: path}
	for _, status := range statuses {
		parameters.Statuses = append(parameters.Statuses, string(status))
	}
	return t.DeleteSnapshots(ctx, parameters)
}
