// Package reportlink publishes report images at unguessable addresses.
package reportlink

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"maps"
	"slices"
	"time"
)

const (
	linkLifetime       = 7 * 24 * time.Hour
	maxLinksPerAccount = 50
)

// Link is a published report. Whoever knows its ID can see it.
type Link struct {
	ID           string
	AccountID    string
	PropertyName string
	PeriodLabel  string
	ExpiresAt    time.Time
	// UploadHash is nil for a link that no later upload may reuse.
	UploadHash []byte
}

// Store keeps the links. A link is active until it expires.
type Store interface {
	// SaveLink inserts link, unless its account has an active link with the same
	// UploadHash. That one then takes link.ExpiresAt, and savedID is its ID.
	SaveLink(ctx context.Context, link Link, maxLinkCount int) (savedID string, err error)
	GetActiveLink(ctx context.Context, id string) (Link, error)
	ListActiveLinks(ctx context.Context, accountID string) ([]Link, error)
	FilterStoredIDs(ctx context.Context, ids []string) ([]string, error)
	DeleteLink(ctx context.Context, accountID, id string) error
	DeleteExpiredLinks(ctx context.Context) error
}

// Service keeps each link as a row and its image as a file. The row is written
// first, so a file without a row is an orphan and never an upload in progress.
type Service struct {
	store  Store
	images imageDirectory
}

// NewService creates the directory for the images inside uploadDirectory.
func NewService(store Store, uploadDirectory string) (*Service, error) {
	images, err := createImageDirectory(uploadDirectory)
	if err != nil {
		return nil, err
	}
	return &Service{store: store, images: images}, nil
}

// CreateLink validates and publishes upload.
func (s *Service) CreateLink(ctx context.Context, accountID string, upload Upload) (Link, error) {
	if err := validateUpload(upload); err != nil {
		return Link{}, err
	}
	link := Link{
		ID:           rand.Text(),
		AccountID:    accountID,
		PropertyName: upload.PropertyName,
		PeriodLabel:  upload.PeriodLabel,
		ExpiresAt:    time.Now().Add(linkLifetime),
	}
	if upload.ReuseLink {
		link.UploadHash = hashUpload(upload)
	}
	savedID, err := s.store.SaveLink(ctx, link, maxLinksPerAccount)
	if err != nil {
		return Link{}, err
	}
	if savedID != link.ID {
		link.ID = savedID
		// The earlier upload may have been interrupted between its row and its file.
		return link, s.images.writeImage(link, upload.Image)
	}
	if err := s.images.writeImage(link, upload.Image); err != nil {
		return Link{}, errors.Join(err, s.RevokeLink(ctx, accountID, link.ID))
	}
	return link, nil
}

// ListLinks returns the account's active links, newest first.
func (s *Service) ListLinks(ctx context.Context, accountID string) ([]Link, error) {
	return s.store.ListActiveLinks(ctx, accountID)
}

// GetLink fails with domain.CodeNotFound unless the link is active.
func (s *Service) GetLink(ctx context.Context, id string) (Link, error) {
	return s.store.GetActiveLink(ctx, id)
}

// OpenImage returns the PNG file of an active link. The caller closes it.
func (s *Service) OpenImage(ctx context.Context, id string) (io.ReadCloser, error) {
	link, err := s.store.GetActiveLink(ctx, id)
	if err != nil {
		return nil, err
	}
	return s.images.openImage(link)
}

// RevokeLink deletes the link and its image, if the account has such a link.
func (s *Service) RevokeLink(ctx context.Context, accountID, id string) error {
	if err := s.store.DeleteLink(ctx, accountID, id); err != nil {
		return err
	}
	return s.DeleteOrphanedImages(ctx, accountID)
}

// DeleteOrphanedImages deletes the account's images that no longer have a link.
func (s *Service) DeleteOrphanedImages(ctx context.Context, accountID string) error {
	return s.deleteOrphans(ctx, getAccountDirectoryName(accountID))
}

// DeleteExpiredLinks deletes the expired links and every orphaned image.
func (s *Service) DeleteExpiredLinks(ctx context.Context) error {
	if err := s.store.DeleteExpiredLinks(ctx); err != nil {
		return err
	}
	return s.deleteOrphans(ctx, "*")
}

func (s *Service) deleteOrphans(ctx context.Context, accountDirectoryPattern string) error {
	pathsByID, err := s.images.findImages(accountDirectoryPattern)
	if err != nil {
		return err
	}
	storedIDs, err := s.store.FilterStoredIDs(ctx, slices.Collect(maps.Keys(pathsByID)))
	if err != nil {
		return err
	}
	for _, id := range storedIDs {
		delete(pathsByID, id)
	}
	var failures []error
	for _, path := range pathsByID {
		failures = append(failures, deleteImage(path))
	}
	return errors.Join(failures...)
}
