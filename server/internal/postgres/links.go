package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"rankline/server/internal/domain"
	"rankline/server/internal/postgres/sqlc"
)

var errLinkRequired = domain.Errorf(domain.CodeLinkRequired, "the device-account link does not exist; call PUT /device/link")

// LinkStore implements account.LinkStore. Its transactions lock the account
// before the device, so that they cannot deadlock with each other.
type LinkStore struct {
	database *Database
}

// NewLinkStore returns a store on database.
func NewLinkStore(database *Database) *LinkStore {
	return &LinkStore{database: database}
}

// SaveLink creates the link with its account and device, or marks it as seen.
func (s *LinkStore) SaveLink(ctx context.Context, secretHash []byte, accountID string) (domain.Link, error) {
	var link sqlc.UpsertLinkRow
	err := s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) error {
		if err := queries.UpsertAccount(ctx, accountID); err != nil {
			return err
		}
		deviceID, err := queries.UpsertDevice(ctx, secretHash)
		if err != nil {
			return err
		}
		link, err = queries.UpsertLink(ctx, sqlc.UpsertLinkParams{DeviceID: deviceID, AccountID: accountID})
		return err
	})
	return domain.Link(link), err
}

// TouchLink marks an existing link as seen and returns it.
func (s *LinkStore) TouchLink(ctx context.Context, secretHash []byte, accountID string) (domain.Link, error) {
	link, err := s.database.queries.TouchLink(ctx, sqlc.TouchLinkParams{SecretHash: secretHash, AccountID: accountID})
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Link{}, errLinkRequired
	}
	return domain.Link(link), translateError(err)
}

// GetDeviceID returns the device that has secretHash.
func (s *LinkStore) GetDeviceID(ctx context.Context, secretHash []byte) (int64, error) {
	deviceID, err := s.database.queries.GetDeviceID(ctx, secretHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, errLinkRequired
	}
	return deviceID, translateError(err)
}

// DeleteLink deletes the link, and its account and device if it was their last.
func (s *LinkStore) DeleteLink(ctx context.Context, deviceID int64, accountID string) error {
	return s.database.runInTransaction(ctx, func(_ pgx.Tx, queries *sqlc.Queries) error {
		if err := queries.LockAccount(ctx, accountID); err != nil {
			return err
		}
		if err := queries.LockDevice(ctx, deviceID); err != nil {
			return err
		}
		if err := transferAlerts(ctx, queries, deviceID, accountID); err != nil {
			return err
		}
		if err := queries.DeleteLink(ctx, sqlc.DeleteLinkParams{DeviceID: deviceID, AccountID: accountID}); err != nil {
			return err
		}
		if err := queries.DeleteUnlinkedAccount(ctx, accountID); err != nil {
			return err
		}
		return queries.DeleteUnlinkedDevice(ctx, deviceID)
	})
}

// DeleteLinksUnseenSince applies DeleteLink to the links last seen before cutoff.
func (s *LinkStore) DeleteLinksUnseenSince(ctx context.Context, cutoff time.Time) error {
	links, err := s.database.queries.ListLinksUnseenSince(ctx, cutoff)
	if err != nil {
		return translateError(err)
	}
	for _, link := range links {
		if err := s.DeleteLink(ctx, link.DeviceID, link.AccountID); err != nil {
			return err
		}
	}
	return nil
}
