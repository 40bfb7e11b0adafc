package google

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"google.golang.org/api/googleapi"

	"rankline/server/internal/account"
	"rankline/server/internal/domain"
)

const revokeURL = "https://oauth2.googleapis.com/revoke"

// BuildConsentURL returns the address of the consent page for request.
func (c *Client) BuildConsentURL(request account.ConsentRequest) string {
	options := []oauth2.AuthCodeOption{
		oauth2.AccessTypeOffline,
		// Google issues a refresh token only when it shows the consent page.
		oauth2.SetAuthURLParam("prompt", "consent select_account"),
		oauth2.SetAuthURLParam("include_granted_scopes", "true"),
		oauth2.SetAuthURLParam("scope", strings.Join(request.Scopes, " ")),
		oauth2.SetAuthURLParam("code_challenge", request.CodeChallenge),
		oauth2.SetAuthURLParam("code_challenge_method", "S256"),
	}
	if request.LoginHint != "" {
		options = append(options, oauth2.SetAuthURLParam("login_hint", request.LoginHint))
	}
	return c.oauth.AuthCodeURL(request.State, options...)
}

// ExchangeCode fails with domain.CodeSignInFailed if Google refuses the code.
func (c *Client) ExchangeCode(ctx context.Context, code, codeVerifier string) (domain.Grant, error) {
	return c.requestGrant(ctx, domain.CodeSignInFailed, func(ctx context.Context) (*oauth2.Token, error) {
		return c.oauth.Exchange(ctx, code, oauth2.VerifierOption(codeVerifier))
	})
}

// RefreshGrant fails with domain.CodeReconnectRequired if Google refuses refreshToken.
func (c *Client) RefreshGrant(ctx context.Context, refreshToken string) (domain.Grant, error) {
	grant, err := c.requestGrant(ctx, domain.CodeReconnectRequired, func(ctx context.Context) (*oauth2.Token, error) {
		return c.oauth.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	})
	// x/oauth2 fills in the old refresh token when Google sends none.
	if grant.RefreshToken == refreshToken {
		grant.RefreshToken = ""
	}
	return grant, err
}

// RevokeGrant ends the account's grant on every device. An invalid token is no error.
func (c *Client) RevokeGrant(ctx context.Context, refreshToken string) error {
	form := url.Values{"token": {refreshToken}}.Encode()
	_, err := retryTransient(ctx, func(ctx context.Context) (struct{}, error) {
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, revokeURL, strings.NewReader(form))
		if err != nil {
			return struct{}{}, err
		}
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
		response, err := c.httpClient.Do(request)
		if err != nil {
			return struct{}{}, err
		}
		defer response.Body.Close()
		return struct{}{}, googleapi.CheckResponse(response)
	})
	if err = classifyError(err); domain.CodeOf(err) != domain.CodeInvalidRequest {
		return err
	}
	return nil
}

func (c *Client) requestGrant(ctx context.Context, refusalCode domain.Code, requestToken func(context.Context) (*oauth2.Token, error)) (domain.Grant, error) {
	c.prefetchKeySet(ctx)
	token, err := retryTransient(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient), requestToken)
	if err != nil {
		return domain.Grant{}, classifyTokenError(err, refusalCode)
	}
	scope, _ := token.Extra("scope").(string)
	idToken, _ := token.Extra("id_token").(string)
	return domain.Grant{
		AccessToken:  token.AccessToken,
		RefreshToken: token.RefreshToken,
		IDToken:      idToken,
		ExpiresIn:    time.Duration(token.ExpiresIn) * time.Second,
		Scopes:       strings.Fields(scope),
	}, nil
}

// classifyTokenError gives refusalCode only to invalid_grant. Other refusals,
// such as invalid_client, say nothing about the user's grant.
func classifyTokenError(err error, refusalCode domain.Code) error {
	tokenError, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return classifyError(err)
	}
	status := tokenError.Response.StatusCode
	code := domain.CodeInternal
	switch {
	case tokenError.ErrorCode == "invalid_grant":
		code = refusalCode
	case status == http.StatusTooManyRequests:
		code = domain.CodeQuotaExceeded
	case status >= http.StatusInternalServerError:
		code = domain.CodeGoogleUnavailable
	}
	return domain.Errorf(code, "the token endpoint answered %d %s", status, tokenError.ErrorCode)
}
