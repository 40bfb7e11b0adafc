package google

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"

	"rankline/server/internal/domain"
)

const serviceAccountTokenTimeout = 10 * time.Second

// ServiceAccount implements alert.ServiceAccount with the read-only scope.
type ServiceAccount struct {
	email  string
	tokens oauth2.TokenSource
}

// NewServiceAccount takes the content of a JSON key file. It makes no network call.
func (c *Client) NewServiceAccount(keyJSON string) (*ServiceAccount, error) {
	config, err := google.JWTConfigFromJSON([]byte(keyJSON), domain.ScopeRead)
	if err != nil {
		return nil, fmt.Errorf("parse the service account key: %w", err)
	}
	// The token source takes no context for its requests.
	httpClient := *c.httpClient
	httpClient.Timeout = serviceAccountTokenTimeout
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &httpClient)
	return &ServiceAccount{email: config.Email, tokens: config.TokenSource(ctx)}, nil
}

// Email returns the address that users add to their properties.
func (a *ServiceAccount) Email() string { return a.email }

// FetchAccessToken reuses a token until it expires.
func (a *ServiceAccount) FetchAccessToken() (string, error) {
	token, err := a.tokens.Token()
	if err != nil {
		return "", classifyTokenError(err, domain.CodeInternal)
	}
	return token.AccessToken, nil
}
