package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/domain"
	"rankline/server/internal/postgres/sqlc"
	"rankline/server/internal/reportlink"
)

// ReportLinkStore implements reportlink.Store.
type ReportLinkStore struct {
	database *Database
}

// NewReportLinkStore returns a store on database.
func NewReportLinkStore(database *Database) *ReportLinkStore {
	return &ReportLinkStore{database: database}
}

// SaveLink locks the account, so that concurrent calls can neither exceed
// maxLinkCount nor store one UploadHash twice.
func (s *ReportLinkStore) SaveLink(ctx context.Context, link reportlink.Link, maxLinkCount int) (savedID string, err error) {
	err = s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) (err error) {
		if err := queries.LockAccount(ctx, link.AccountID); err != nil {
			return err
		}
		savedID, err = queries.RenewReportLink(ctx, sqlc.RenewReportLinkParams{
			AccountID:  link.AccountID,
			UploadHash: link.UploadHash,
			ExpiresAt:  link.ExpiresAt,
		})
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		savedID = link.ID
		return insertReportLink(ctx, queries, link, maxLinkCount)
	})
	return savedID, err
}

func insertReportLink(ctx context.Context, queries *sqlc.Queries, link reportlink.Link, maxLinkCount int) error {
	activeLinks, err := queries.ListActiveReportLinks(ctx, link.AccountID)
	if err != nil {
		return err
	}
	if len(activeLinks) >= maxLinkCount {
		return domain.Errorf(domain.CodeReportLinkLimitReached, "an account can have at most %d active report links", maxLinkCount)
	}
	return queries.InsertReportLink(ctx, sqlc.InsertReportLinkParams(link))
}

// GetActiveLink fails with domain.CodeNotFound for a missing or expired link.
func (s *ReportLinkStore) GetActiveLink(ctx context.Context, id string) (reportlink.Link, error) {
	row, err := s.database.queries.GetActiveReportLink(ctx, id)
	return reportlink.Link(row), translateError(err)
}

// ListActiveLinks returns the account's unexpired links, newest first.
func (s *ReportLinkStore) ListActiveLinks(ctx context.Context, accountID string) ([]reportlink.Link, error) {
	rows, err := s.database.queries.ListActiveReportLinks(ctx, accountID)
	links := make([]reportlink.Link, len(rows))
	for index, row := range rows {
		links[index] = reportlink.Link(row)
	}
	return links, translateError(err)
}

// FilterStoredIDs returns those of ids that have a row.
func (s *ReportLinkStore) FilterStoredIDs(ctx context.Context, ids []string) ([]string, error) {
	storedIDs, err := s.database.queries.FilterReportLinkIDs(ctx, ids)
	return storedIDs, translateError(err)
}

// DeleteLink deletes the link if it belongs to accountID.
func (s *ReportLinkStore) DeleteLink(ctx context.Context, accountID, id string) error {
	return translateError(s.database.queries.DeleteReportLink(ctx, sqlc.DeleteReportLinkParams{AccountID: accountID, ID: id}))
}

// DeleteExpiredLinks deletes the expired links of all accounts.
func (s *ReportLinkStore) DeleteExpiredLinks(ctx context.Context) error {
	return translateError(s.database.queries.DeleteExpiredReportLinks(ctx))
}
