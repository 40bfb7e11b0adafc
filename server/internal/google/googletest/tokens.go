package googletest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const (
	// SecretMarker is part of every credential in tests, so that a search for
	// it finds any leak.
	SecretMarker = "SECRETMARKER"

	ClientID     = "rankline-test"
	ClientSecret = SecretMarker + "-client"

	accessTokenPrefix = SecretMarker + "-access-"
	signingKeyID      = "test-key"
)

var getSigningKey = sync.OnceValue(func() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
})

// GetAccessToken returns a token that Server attributes to accountID.
func GetAccessToken(accountID string) string { return accessTokenPrefix + accountID }

// GetEmail returns the verified address of accountID.
func GetEmail(accountID string) string { return accountID + "@mail.example" }

// SignIDToken returns a valid ID token for accountID, with overrides applied to its claims.
func SignIDToken(t testing.TB, accountID string, overrides map[string]any) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss":            "https://accounts.google.com",
		"aud":            ClientID,
		"sub":            accountID,
		"email":          GetEmail(accountID),
		"email_verified": true,
		"exp":            time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	signed, err := token.SignedString(getSigningKey())
	require.NoError(t, err)
	return signed
}

func serveTokenInfo(w http.ResponseWriter, r *http.Request) {
	accountID, isValid := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer "+accessTokenPrefix)
	if !isValid {
		ReplyJSON(http.StatusBadRequest, `{"error":"invalid_token","error_description":"Invalid Value"}`)(w, r)
		return
	}
	const format = `{"aud":%q,"sub":%q,"expires_in":"3599","email":%q,"email_verified":"true"}`
	ReplyJSON(http.StatusOK, fmt.Sprintf(format, ClientID, accountID, GetEmail(accountID)))(w, r)
}

func serveKeySet(w http.ResponseWriter, r *http.Request) {
	modulus := base64.RawURLEncoding.EncodeToString(getSigningKey().N.Bytes())
	const format = `{"keys":[{"kty":"RSA","alg":"RS256","use":"sig","kid":%q,"n":%q,"e":"AQAB"}]}`
	ReplyJSON(http.StatusOK, fmt.Sprintf(format, signingKeyID, modulus))(w, r)
}
