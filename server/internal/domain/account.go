package domain

import "time"

// The Search Console OAuth scopes. ScopeWrite includes reading.
const (
	ScopeRead  = "https://www.googleapis.com/auth/webmasters.readonly"
	ScopeWrite = "https://www.googleapis.com/auth/webmasters"
)

// Identity is the Google account that a token belongs to. It stays in memory.
type Identity struct {
	AccountID       string
	Email           string
	IsEmailVerified bool
}

// Caller is a verified identity with the access token that proved it.
type Caller struct {
	Identity
	AccessToken string
}

// Grant is the reply of Google's token endpoint.
type Grant struct {
	AccessToken string
	// RefreshToken is empty unless Google issued a new one.
	RefreshToken string
	IDToken      string
	ExpiresIn    time.Duration
	Scopes       []string
}

// Link ties an install of the app to an account that signed in on it.
type Link struct {
	ID        int64
	DeviceID  int64
	AccountID string
}

// PermissionLevel is an account's rights on a property.
type PermissionLevel string

const (
	PermissionOwner      PermissionLevel = "owner"
	PermissionFull       PermissionLevel = "full"
	PermissionRestricted PermissionLevel = "restricted"
	PermissionUnverified PermissionLevel = "unverified"
)

// Property is a Search Console property. SiteURL is exactly as Google lists it.
type Property struct {
	SiteURL         string
	PermissionLevel PermissionLevel
}
