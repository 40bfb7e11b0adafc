package httpapi_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	contract "rankline/server"
	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

var pathParameter = regexp.MustCompile(`\{\w+\}`)

// listContractRoutes returns the routes whose security mentions scheme, or all
// for "", in the form "GET /speed/{id}". It reads openapi.yaml independently of
// the code under test.
func listContractRoutes(t *testing.T, scheme string) []string {
	t.Helper()
	var document struct {
		Security any
		Paths    map[string]map[string]any
	}
	require.NoError(t, yaml.Unmarshal(contract.OpenAPI, &document))
	var routes []string
	for path, pathItem := range document.Paths {
		for method, value := range pathItem {
			operation, isOperation := value.(map[string]any)
			security, hasOwnSecurity := operation["security"]
			if !hasOwnSecurity {
				security = document.Security
			}
			if isOperation && strings.Contains(fmt.Sprint(security), scheme) {
				routes = append(routes, strings.ToUpper(method)+" "+path)
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func assertRoutesRefuse(t *testing.T, client *apptest.Client, scheme string, expected domain.Code) {
	t.Helper()
	for _, route := range listContractRoutes(t, scheme) {
		method, path, _ := strings.Cut(pathParameter.ReplaceAllString(route, "1"), " ")
		assert.Equal(t, expected, client.Send(method, path, nil).GetErrorCode(), route)
	}
}

// The tests below skip a route that overrides its security, so each override is listed here.
func TestOnlyTheListedRoutesNeedNoAccount(t *testing.T) {
	t.Parallel()
	routesWithoutAccount := []string{
		"GET /healthz",
		"GET /auth/authorize", "GET /auth/callback", "POST /auth/exchange", "POST /auth/refresh", "POST /auth/revoke",
		// The device secret authorizes these.
		"DELETE /device/links/{accountId}", "GET /alerts/events", "POST /alerts/acknowledgements", "GET /live",
		// A random value in the URL authorizes these.
		"GET /alerts/unsubscribe", "POST /alerts/unsubscribe", "GET /reports/{id}", "GET /reports/{id}/report.png",
	}

	assert.ElementsMatch(t, listContractRoutes(t, ""), append(listContractRoutes(t, "accessToken"), routesWithoutAccount...))
}

func TestEveryAccountRouteRefusesAnotherAccountsID(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	client.Header.Set("Authorization", "Bearer "+googletest.GetAccessToken("ben"))

	assertRoutesRefuse(t, client, "accessToken", domain.CodeAccountMismatch)
}

func TestEveryAccountRouteRefusesAnotherOAuthClientsToken(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.TokenInfoRoute, googletest.ReplyJSON(http.StatusOK, `{"aud":"other-client","sub":"ana","expires_in":"3599"}`))

	assertRoutesRefuse(t, server.NewClient("ana", "phone"), "accessToken", domain.CodeUnauthenticated)
}

func TestEveryAccountRouteRefusesAnExpiredToken(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	client.Header.Set("Authorization", "Bearer expired")

	assertRoutesRefuse(t, client, "accessToken", domain.CodeUnauthenticated)
}

func TestEveryRouteRefusesAMissingCredential(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for scheme, header := range map[string]string{"accessToken": "Authorization", "accountId": "X-Account-Id", "deviceSecret": "X-Device-Secret"} {
		client := server.SignIn("ana", "phone")
		client.Header.Del(header)

		assertRoutesRefuse(t, client, scheme, domain.CodeUnauthenticated)
	}
}
