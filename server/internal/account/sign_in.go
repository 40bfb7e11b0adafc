package account

import (
	"cmp"
	"context"
	"crypto/rand"
	"slices"
	"time"

	"rankline/server/internal/domain"
)

// linkTimeout bounds how long an unresponsive database delays a sign-in.
const linkTimeout = 2 * time.Second

var defaultScopes = []string{"openid", "email", domain.ScopeRead}

// Authorizer is Google's OAuth service.
type Authorizer interface {
	BuildConsentURL(request ConsentRequest) string
	ExchangeCode(ctx context.Context, code, codeVerifier string) (domain.Grant, error)
	RefreshGrant(ctx context.Context, refreshToken string) (domain.Grant, error)
	VerifyIDToken(ctx context.Context, idToken string) (domain.Identity, error)
}

// ConsentRequest holds the parameters of the consent page that the app chooses.
type ConsentRequest struct {
	State         string
	CodeChallenge string
	LoginHint     string
	Scopes        []string
}

// SignInRequest is the result of a consent. The last two fields may be empty.
type SignInRequest struct {
	Code              string
	CodeVerifier      string
	DeviceSecret      string
	ExpectedAccountID string
}

// SignInResult is what the app keeps after a sign-in.
type SignInResult struct {
	Identity     domain.Identity
	Grant        domain.Grant
	DeviceSecret string
}

// SignInService obtains tokens for the app and stores none of them.
type SignInService struct {
	Authorizer Authorizer
	Verifier   *TokenVerifier
	Links      *LinkService
}

// BuildConsentURL asks for defaultScopes, and for write access if request names it.
func (s *SignInService) BuildConsentURL(request ConsentRequest) (string, error) {
	for _, scope := range request.Scopes {
		if scope != domain.ScopeWrite && !slices.Contains(defaultScopes, scope) {
			return "", domain.Errorf(domain.CodeInvalidRequest, "scope %q is not allowed", scope)
		}
	}
	scopes := slices.Clone(defaultScopes)
	if slices.Contains(request.Scopes, domain.ScopeWrite) {
		scopes = append(scopes, domain.ScopeWrite)
	}
	request.Scopes = scopes
	return s.Authorizer.BuildConsentURL(request), nil
}

// SignIn exchanges the code, and links the device if the user granted access to
// Search Console.
func (s *SignInService) SignIn(ctx context.Context, request SignInRequest) (SignInResult, error) {
	grant, err := s.Authorizer.ExchangeCode(ctx, request.Code, request.CodeVerifier)
	if err != nil {
		return SignInResult{}, err
	}
	identity, err := s.Authorizer.VerifyIDToken(ctx, grant.IDToken)
	if err != nil {
		return SignInResult{}, err
	}
	if request.ExpectedAccountID != "" && request.ExpectedAccountID != identity.AccountID {
		return SignInResult{}, domain.Errorf(domain.CodeAccountMismatch, "the account that consented is not expectedAccountId")
	}
	s.Verifier.cacheIdentity(grant, identity)

	result := SignInResult{Identity: identity, Grant: grant, DeviceSecret: cmp.Or(request.DeviceSecret, rand.Text())}
	if !slices.Contains(grant.Scopes, domain.ScopeRead) && !slices.Contains(grant.Scopes, domain.ScopeWrite) {
		return result, nil
	}
	return result, s.linkDevice(ctx, result)
}

// RefreshGrant renews an access token.
func (s *SignInService) RefreshGrant(ctx context.Context, refreshToken string) (domain.Grant, error) {
	grant, err := s.Authorizer.RefreshGrant(ctx, refreshToken)
	if err != nil {
		return domain.Grant{}, err
	}
	// Without a valid ID token, the access token is checked on its first use.
	if identity, err := s.Authorizer.VerifyIDToken(ctx, grant.IDToken); err == nil {
		s.Verifier.cacheIdentity(grant, identity)
	}
	return grant, nil
}

// linkDevice ignores a database outage, after which the app renews the link.
func (s *SignInService) linkDevice(ctx context.Context, result SignInResult) error {
	ctx, cancel := context.WithTimeout(ctx, linkTimeout)
	defer cancel()
	err := s.Links.RenewLink(ctx, result.DeviceSecret, result.Identity.AccountID)
	if domain.CodeOf(err) == domain.CodeDatabaseUnavailable {
		return nil
	}
	return err
}
