package account

import (
	"context"
	"time"

	"github.com/maypok86/otter/v2"

	"rankline/server/internal/domain"
)

const (
	maxCachedTokenCount = 100_000
	tokenCheckTimeout   = 10 * time.Second
)

// TokenChecker asks Google about an access token. CheckAccessToken fails with
// domain.CodeUnauthenticated unless the token is valid and was issued to us.
type TokenChecker interface {
	CheckAccessToken(ctx context.Context, accessToken string) (identity domain.Identity, expiresIn time.Duration, err error)
}

type verifiedToken struct {
	identity  domain.Identity
	expiresIn time.Duration
}

// TokenVerifier checks each access token once, and caches the result by the
// token's hash until the token expires.
type TokenVerifier struct {
	checker TokenChecker
	tokens  *otter.Cache[string, verifiedToken]
}

// NewTokenVerifier returns a verifier with an empty cache.
func NewTokenVerifier(checker TokenChecker) *TokenVerifier {
	return &TokenVerifier{
		checker: checker,
		tokens: otter.Must(&otter.Options[string, verifiedToken]{
			MaximumSize: maxCachedTokenCount,
			ExpiryCalculator: otter.ExpiryWritingFunc(func(entry otter.Entry[string, verifiedToken]) time.Duration {
				return entry.Value.expiresIn
			}),
		}),
	}
}

// VerifyCaller checks that accessToken belongs to the account accountID.
// Concurrent calls with one token share one check.
func (v *TokenVerifier) VerifyCaller(ctx context.Context, accessToken, accountID string) (domain.Caller, error) {
	checkToken := func(ctx context.Context, _ string) (verifiedToken, error) {
		// Other requests may wait for this check, so it outlives the one that started it.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), tokenCheckTimeout)
		defer cancel()
		identity, expiresIn, err := v.checker.CheckAccessToken(ctx, accessToken)
		return verifiedToken{identity: identity, expiresIn: expiresIn}, err
	}
	token, err := v.tokens.Get(ctx, string(hashSecret(accessToken)), otter.LoaderFunc[string, verifiedToken](checkToken))
	if err != nil {
		return domain.Caller{}, err
	}
	if token.identity.AccountID != accountID {
		return domain.Caller{}, domain.Errorf(domain.CodeAccountMismatch, "the access token does not belong to the account in X-Account-Id")
	}
	return domain.Caller{Identity: token.identity, AccessToken: accessToken}, nil
}

// cacheIdentity lets the first request with the access token of grant skip the call to Google.
func (v *TokenVerifier) cacheIdentity(grant domain.Grant, identity domain.Identity) {
	if grant.ExpiresIn > 0 {
		v.tokens.Set(string(hashSecret(grant.AccessToken)), verifiedToken{identity: identity, expiresIn: grant.ExpiresIn})
	}
}
