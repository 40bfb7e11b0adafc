package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres/postgrestest"
)

const readScopes = "openid email " + domain.ScopeRead

var (
	validCodeVerifier = googletest.SecretMarker + strings.Repeat("v", 43)
	codeChallenge     = strings.Repeat("c", 43)
)

func startServerWithGrant(t *testing.T, scope string, options ...apptest.Option) *apptest.Server {
	t.Helper()
	server := apptest.StartServer(t, options...)
	const format = `{"access_token":%q,"refresh_token":%q,"id_token":%q,"scope":%q,"expires_in":3599}`
	reply := fmt.Sprintf(format, googletest.GetAccessToken("ana"), googletest.SecretMarker+"-refresh", googletest.SignIDToken(t, "ana", nil), scope)
	server.Google.Handle(googletest.TokenRoute, googletest.ReplyJSON(http.StatusOK, reply))
	return server
}

func exchangeCode(server *apptest.Server, fields map[string]string) apptest.Response {
	body := map[string]string{"code": googletest.SecretMarker + "-code", "codeVerifier": validCodeVerifier}
	maps.Copy(body, fields)
	return server.NewAnonymousClient().Send(http.MethodPost, "/auth/exchange", body)
}

func startAuthorization(server *apptest.Server, query string) apptest.Response {
	return server.NewAnonymousClient().Send(http.MethodGet, "/auth/authorize?state=s1&code_challenge="+codeChallenge+query, nil)
}

func getRedirectQuery(t *testing.T, response apptest.Response) url.Values {
	t.Helper()
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(t, err)
	return location.Query()
}

func TestAuthorizeFixesEveryParameterButStateAndChallenge(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := startAuthorization(server, "&redirect_uri=https://other.test/&code_challenge_method=plain&client_id=other")

	assert.Equal(t, url.Values{
		"client_id":              {googletest.ClientID},
		"redirect_uri":           {server.URL + "/auth/callback"},
		"response_type":          {"code"},
		"scope":                  {readScopes},
		"state":                  {"s1"},
		"code_challenge":         {codeChallenge},
		"code_challenge_method":  {"S256"},
		"access_type":            {"offline"},
		"prompt":                 {"consent select_account"},
		"include_granted_scopes": {"true"},
	}, getRedirectQuery(t, response))
}

func TestAuthorizeAddsTheWriteScopeOnRequest(t *testing.T) {
	t.Parallel()
	response := startAuthorization(apptest.StartServer(t), "&scope="+domain.ScopeWrite)

	assert.Equal(t, readScopes+" "+domain.ScopeWrite, getRedirectQuery(t, response).Get("scope"))
}

func TestAuthorizeRefusesOtherScopes(t *testing.T) {
	t.Parallel()
	response := startAuthorization(apptest.StartServer(t), "&scope=https://www.googleapis.com/auth/drive")

	assert.Equal(t, domain.CodeInvalidRequest, response.GetErrorCode())
}

func TestCallbackForwardsOnlyStateCodeAndError(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for query, expected := range map[string]string{
		"state=s1&code=4%2Fabc&authuser=0": "code=4%2Fabc&state=s1",
		"state=s1&error=access_denied":     "error=access_denied&state=s1",
	} {
		response := server.NewAnonymousClient().Send(http.MethodGet, "/auth/callback?"+query, nil)

		assert.Equal(t, server.URL+"/auth/app?"+expected, response.Header.Get("Location"))
	}
}

func TestExchangeReturnsTheAccountAndItsTokens(t *testing.T) {
	t.Parallel()
	response := exchangeCode(startServerWithGrant(t, readScopes), map[string]string{"deviceSecret": apptest.GetDeviceSecret("phone")})

	assert.Equal(t, api.SignInGrant{
		AccountID:    "ana",
		Email:        "ana@mail.example",
		AccessToken:  googletest.GetAccessToken("ana"),
		RefreshToken: new(googletest.SecretMarker + "-refresh"),
		ExpiresIn:    3599,
		Scopes:       []string{"openid", "email", domain.ScopeRead},
		DeviceSecret: apptest.GetDeviceSecret("phone"),
	}, apptest.DecodeBody[api.SignInGrant](response))
}

func TestTheIssuedDeviceSecretOwnsTheNewLink(t *testing.T) {
	t.Parallel()
	server := startServerWithGrant(t, readScopes)
	client := server.NewAnonymousClient()
	client.Header.Set("X-Device-Secret", apptest.DecodeBody[api.SignInGrant](exchangeCode(server, nil)).DeviceSecret)
	require.Len(t, postgrestest.DumpTables(t, server.Database)["device_links"], 1)

	client.Send(http.MethodDelete, "/device/links/ana", nil)

	assert.Empty(t, postgrestest.DumpTables(t, server.Database)["device_links"])
}

func TestExchangeWithoutSearchConsoleAccessStoresNoAccount(t *testing.T) {
	t.Parallel()
	server := startServerWithGrant(t, "openid email")

	require.Equal(t, http.StatusOK, exchangeCode(server, nil).Status)

	assert.Empty(t, postgrestest.DumpTables(t, server.Database)["accounts"])
}

func TestExchangeRefusesConsentByAnUnexpectedAccount(t *testing.T) {
	t.Parallel()
	response := exchangeCode(startServerWithGrant(t, readScopes), map[string]string{"expectedAccountId": "ben"})

	assert.Equal(t, domain.CodeAccountMismatch, response.GetErrorCode())
}

func TestExchangeSucceedsWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	server := startServerWithGrant(t, readScopes)
	server.SignIn("ben", "phone")
	postgrestest.StartOutage(t, server.Database)

	assert.Equal(t, http.StatusOK, exchangeCode(server, nil).Status)
}

func TestATokenFromThisServerNeedsNoCheck(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/auth/exchange", "/auth/refresh"} {
		server := startServerWithGrant(t, readScopes)
		server.NewAnonymousClient().Send(http.MethodPost, path, markedBody)

		server.SignIn("ana", "phone")

		assert.Zero(t, server.Google.CountCalls(googletest.TokenInfoRoute), path)
	}
}
