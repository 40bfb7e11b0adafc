// Package account signs users in, verifies their tokens and links their devices.
package account

import (
	"context"
	"crypto/sha256"
	"time"

	"rankline/server/internal/domain"
)

// DeviceSecretLength is the length of the secrets that SignIn issues.
const DeviceSecretLength = 26

const linkLifetime = 90 * 24 * time.Hour

// LinkStore keeps accounts, devices and their links. TouchLink and GetDeviceID
// fail with domain.CodeLinkRequired if there is no such link.
type LinkStore interface {
	SaveLink(ctx context.Context, secretHash []byte, accountID string) (domain.Link, error)
	TouchLink(ctx context.Context, secretHash []byte, accountID string) (domain.Link, error)
	GetDeviceID(ctx context.Context, secretHash []byte) (int64, error)
	DeleteLink(ctx context.Context, deviceID int64, accountID string) error
	DeleteLinksUnseenSince(ctx context.Context, cutoff time.Time) error
}

// LinkService manages links by device secret, of which only a hash is stored.
type LinkService struct {
	store LinkStore
}

// NewLinkService returns a service on store.
func NewLinkService(store LinkStore) *LinkService {
	return &LinkService{store: store}
}

// RenewLink creates the link or restarts its lifetime.
func (s *LinkService) RenewLink(ctx context.Context, deviceSecret, accountID string) error {
	_, err := s.store.SaveLink(ctx, hashSecret(deviceSecret), accountID)
	return err
}

// GetLink returns an existing link and restarts its lifetime.
func (s *LinkService) GetLink(ctx context.Context, deviceSecret, accountID string) (domain.Link, error) {
	return s.store.TouchLink(ctx, hashSecret(deviceSecret), accountID)
}

// GetDeviceID returns the id of a device that has at least one link.
func (s *LinkService) GetDeviceID(ctx context.Context, deviceSecret string) (int64, error) {
	return s.store.GetDeviceID(ctx, hashSecret(deviceSecret))
}

// DeleteLink deletes the link if it exists. An account's rows go with its last link.
func (s *LinkService) DeleteLink(ctx context.Context, deviceSecret, accountID string) error {
	deviceID, err := s.GetDeviceID(ctx, deviceSecret)
	if domain.CodeOf(err) == domain.CodeLinkRequired {
		return nil
	}
	if err != nil {
		return err
	}
	return s.store.DeleteLink(ctx, deviceID, accountID)
}

// DeleteExpiredLinks deletes the links that were not used within linkLifetime.
func (s *LinkService) DeleteExpiredLinks(ctx context.Context) error {
	return s.store.DeleteLinksUnseenSince(ctx, time.Now().Add(-linkLifetime))
}

// hashSecret needs no salt or key stretching, because secret is random.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
