package google_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

func TestOnlyInvalidGrantRequiresAReconnect(t *testing.T) {
	t.Parallel()
	for expected, handler := range map[domain.Code]http.HandlerFunc{
		domain.CodeReconnectRequired: googletest.ReplyJSON(http.StatusBadRequest, `{"error":"invalid_grant"}`),
		domain.CodeInternal:          googletest.ReplyJSON(http.StatusUnauthorized, `{"error":"invalid_client"}`),
		domain.CodeQuotaExceeded:     googletest.ReplyJSON(http.StatusTooManyRequests, `{}`),
		domain.CodeGoogleUnavailable: googletest.ReplyJSON(http.StatusServiceUnavailable, `<html>`),
	} {
		server := googletest.StartServer(t)
		server.Handle(googletest.TokenRoute, handler)

		_, err := server.NewClient(t).RefreshGrant(t.Context(), "refresh")

		assert.Equal(t, expected, domain.CodeOf(err))
	}
}

func TestARefusedCodeFailsTheSignIn(t *testing.T) {
	t.Parallel()
	server := googletest.StartServer(t)
	server.Handle(googletest.TokenRoute, googletest.ReplyJSON(http.StatusBadRequest, `{"error":"invalid_grant"}`))

	_, err := server.NewClient(t).ExchangeCode(t.Context(), "code", "verifier")

	assert.Equal(t, domain.CodeSignInFailed, domain.CodeOf(err))
}

func TestARefreshDoesNotEchoTheOldRefreshToken(t *testing.T) {
	t.Parallel()
	server := googletest.StartServer(t)
	server.Handle(googletest.TokenRoute, googletest.ReplyJSON(http.StatusOK, `{"access_token":"new","expires_in":3599}`))

	grant, err := server.NewClient(t).RefreshGrant(t.Context(), "refresh")

	require.NoError(t, err)
	assert.Empty(t, grant.RefreshToken)
}

func TestRevokingFailsOnlyIfTheGrantMayRemain(t *testing.T) {
	t.Parallel()
	for status, expected := range map[int]domain.Code{200: "", 400: "", 503: domain.CodeGoogleUnavailable} {
		server := googletest.StartServer(t)
		server.Handle("POST /revoke", googletest.ReplyJSON(status, `{}`))

		assert.Equal(t, expected, domain.CodeOf(server.NewClient(t).RevokeGrant(t.Context(), "refresh")), status)
	}
}

func TestAnInvalidIDTokenIsRefused(t *testing.T) {
	t.Parallel()
	client := googletest.StartServer(t).NewClient(t)
	validToken := googletest.SignIDToken(t, "ana", nil)
	for name, idToken := range map[string]string{
		"audience":  googletest.SignIDToken(t, "ana", map[string]any{"aud": "other-client"}),
		"issuer":    googletest.SignIDToken(t, "ana", map[string]any{"iss": "https://other.test"}),
		"expiry":    googletest.SignIDToken(t, "ana", map[string]any{"exp": 1}),
		"signature": validToken[:len(validToken)-8] + "AAAAAAAA",
	} {
		_, err := client.VerifyIDToken(t.Context(), idToken)

		assert.Equal(t, domain.CodeSignInFailed, domain.CodeOf(err), name)
	}
}
