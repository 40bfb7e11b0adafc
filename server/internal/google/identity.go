package google

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/maypok86/otter/v2"

	"rankline/server/internal/domain"
)

const (
	tokenInfoURL = "https://oauth2.googleapis.com/tokeninfo"
	keySetURL    = "https://www.googleapis.com/oauth2/v3/certs"

	keySetLifetime = 6 * time.Hour
	keySetTimeout  = 5 * time.Second
)

// tokenInfo is the reply of tokenInfoURL, in which every value is a string.
type tokenInfo struct {
	Audience      string `json:"aud"`
	Subject       string `json:"sub"`
	ExpiresIn     int    `json:"expires_in,string"`
	Email         string `json:"email"`
	EmailVerified string `json:"email_verified"`
}

type idTokenClaims struct {
	jwt.RegisteredClaims
	Email         string `json:"email"`
	EmailVerified bool   `json:"email_verified"`
}

// CheckAccessToken implements account.TokenChecker.
func (c *Client) CheckAccessToken(ctx context.Context, accessToken string) (domain.Identity, time.Duration, error) {
	info, err := callAPI(ctx, accessToken, func(ctx context.Context) (tokenInfo, error) {
		return fetchJSON[tokenInfo](ctx, c.httpClient, http.MethodPost, tokenInfoURL, nil)
	})
	// Google answers 400 for an expired or revoked token, which leaves info empty.
	if err != nil && domain.CodeOf(err) != domain.CodeInvalidRequest {
		return domain.Identity{}, 0, err
	}
	if info.Audience != c.oauth.ClientID || info.Subject == "" || info.ExpiresIn <= 0 {
		return domain.Identity{}, 0, domain.Errorf(domain.CodeUnauthenticated, "the access token is invalid, expired or issued to another OAuth client")
	}
	identity := domain.Identity{AccountID: info.Subject, Email: info.Email, IsEmailVerified: info.EmailVerified == "true"}
	return identity, time.Duration(info.ExpiresIn) * time.Second, nil
}

// VerifyIDToken checks the signature, audience, expiry and issuer of idToken.
func (c *Client) VerifyIDToken(ctx context.Context, idToken string) (domain.Identity, error) {
	var claims idTokenClaims
	findKey := func(token *jwt.Token) (any, error) { return c.findSigningKey(ctx, token) }
	_, err := jwt.ParseWithClaims(idToken, &claims, findKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Name}),
		jwt.WithAudience(c.oauth.ClientID),
		jwt.WithExpirationRequired(),
	)
	if domain.CodeOf(err) == domain.CodeGoogleUnavailable {
		return domain.Identity{}, err
	}
	if claims.Issuer != "https://accounts.google.com" && claims.Issuer != "accounts.google.com" {
		err = errors.Join(err, jwt.ErrTokenInvalidIssuer)
	}
	if err != nil {
		return domain.Identity{}, domain.Errorf(domain.CodeSignInFailed, "the ID token is invalid: %w", err)
	}
	return domain.Identity{AccountID: claims.Subject, Email: claims.Email, IsEmailVerified: claims.EmailVerified}, nil
}

// findSigningKey reloads the key set if it lacks the key, as after a rotation.
// ID tokens come only from Google, so callers cannot force reloads.
func (c *Client) findSigningKey(ctx context.Context, token *jwt.Token) (any, error) {
	if keySet, isCached := c.keySets.GetIfPresent(keySetURL); isCached {
		if key, err := keySet.Keyfunc(token); err == nil {
			return key, nil
		}
		c.keySets.Invalidate(keySetURL)
	}
	keySet, err := c.loadKeySet(ctx)
	if err != nil {
		return nil, classifyError(err)
	}
	return keySet.Keyfunc(token)
}

// prefetchKeySet overlaps the download with a token request. findSigningKey
// repeats and reports a failed download.
func (c *Client) prefetchKeySet(ctx context.Context) {
	go func() { _, _ = c.loadKeySet(ctx) }()
}

func (c *Client) loadKeySet(ctx context.Context) (keyfunc.Keyfunc, error) {
	return c.keySets.Get(ctx, keySetURL, otter.LoaderFunc[string, keyfunc.Keyfunc](c.downloadKeySet))
}

func (c *Client) downloadKeySet(ctx context.Context, url string) (keyfunc.Keyfunc, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), keySetTimeout)
	defer cancel()
	content, err := retryTransient(ctx, func(ctx context.Context) (json.RawMessage, error) {
		return fetchJSON[json.RawMessage](ctx, c.httpClient, http.MethodGet, url, nil)
	})
	if err != nil {
		return nil, err
	}
	return keyfunc.NewJWKSetJSON(content)
}

func newKeySetCache() *otter.Cache[string, keyfunc.Keyfunc] {
	return otter.Must(&otter.Options[string, keyfunc.Keyfunc]{
		ExpiryCalculator: otter.ExpiryWriting[string, keyfunc.Keyfunc](keySetLifetime),
	})
}
