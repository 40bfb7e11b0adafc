package httpapi

import (
	"context"
	"net/url"
	"strings"

	"rankline/server/internal/account"
	"rankline/server/internal/httpapi/api"
)

// GrantRevoker ends an account's grant at Google.
type GrantRevoker interface {
	RevokeGrant(ctx context.Context, refreshToken string) error
}

func (h *Handlers) StartAuthorization(_ context.Context, request api.StartAuthorizationRequestObject) (api.StartAuthorizationResponseObject, error) {
	consentURL, err := h.SignIn.BuildConsentURL(account.ConsentRequest{
		State:         request.Params.State,
		CodeChallenge: request.Params.CodeChallenge,
		LoginHint:     getValue(request.Params.LoginHint),
		Scopes:        strings.Fields(getValue(request.Params.Scope)),
	})
	if err != nil {
		return nil, err
	}
	return api.StartAuthorization302Response{Headers: api.RedirectResponseHeaders{Location: consentURL}}, nil
}

func (h *Handlers) ForwardAuthorization(_ context.Context, request api.ForwardAuthorizationRequestObject) (api.ForwardAuthorizationResponseObject, error) {
	params := request.Params
	query := url.Values{}
	for name, value := range map[string]*string{"state": params.State, "code": params.Code, "error": params.Error} {
		if value != nil {
			query.Set(name, *value)
		}
	}
	location := h.GetAppRedirectURL(getValue(params.State)) + "?" + query.Encode()
	return api.ForwardAuthorization302Response{Headers: api.RedirectResponseHeaders{Location: location}}, nil
}

func (h *Handlers) ExchangeCode(ctx context.Context, request api.ExchangeCodeRequestObject) (api.ExchangeCodeResponseObject, error) {
	result, err := h.SignIn.SignIn(ctx, account.SignInRequest{
		Code:              request.Body.Code,
		CodeVerifier:      request.Body.CodeVerifier,
		DeviceSecret:      getValue(request.Body.DeviceSecret),
		ExpectedAccountID: getValue(request.Body.ExpectedAccountID),
	})
	if err != nil {
		return nil, err
	}
	return api.ExchangeCode200JSONResponse{
		AccountID:    result.Identity.AccountID,
		Email:        result.Identity.Email,
		AccessToken:  result.Grant.AccessToken,
		RefreshToken: omitZero(result.Grant.RefreshToken),
		ExpiresIn:    int(result.Grant.ExpiresIn.Seconds()),
		Scopes:       result.Grant.Scopes,
		DeviceSecret: result.DeviceSecret,
	}, nil
}

func (h *Handlers) RefreshAccessToken(ctx context.Context, request api.RefreshAccessTokenRequestObject) (api.RefreshAccessTokenResponseObject, error) {
	grant, err := h.SignIn.RefreshGrant(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshAccessToken200JSONResponse{
		AccessToken:  grant.AccessToken,
		RefreshToken: omitZero(grant.RefreshToken),
		ExpiresIn:    int(grant.ExpiresIn.Seconds()),
		Scopes:       grant.Scopes,
	}, nil
}

func (h *Handlers) RevokeGrant(ctx context.Context, request api.RevokeGrantRequestObject) (api.RevokeGrantResponseObject, error) {
	return api.RevokeGrant204Response{}, h.Grants.RevokeGrant(ctx, request.Body.RefreshToken)
}
