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

type contractRoute struct {
	method, path string
}

// listContractRoutes returns the operations whose security mentions scheme, or
// all for "". It reads openapi.yaml independently of the code under test.
func listContractRoutes(t *testing.T, scheme string) []contractRoute {
	t.Helper()
	var document struct {
		Security any
		Paths    map[string]map[string]any
	}
	require.NoError(t, yaml.Unmarshal(contract.OpenAPI, &document))
	pathParameter := regexp.MustCompile(`\{\w+\}`)
	var routes []contractRoute
	for path, pathItem := range document.Paths {
		for method, value := range pathItem {
			operation, isOperation := value.(map[string]any)
			security, hasOwnSecurity := operation["security"]
			if !hasOwnSecurity {
				security = document.Security
			}
			if isOperation && strings.Contains(fmt.Sprint(security), scheme) {
				routes = append(routes, contractRoute{strings.ToUpper(method), pathParameter.ReplaceAllString(path, "1")})
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func assertRoutesRefuse(t *testing.T, client *apptest.Client, scheme string, expected domain.Code) {
	t.Helper()
	for _, route := range listContractRoutes(t, scheme) {
		assert.Equal(t, expected, client.Send(route.method, route.path, nil).GetErrorCode(), route)
	}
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
