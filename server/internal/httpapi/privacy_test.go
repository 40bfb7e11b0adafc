package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/postgres/postgrestest"
)

const markedQueryText = "private search"

// markedBody has the fields of many routes, so that each gets past validation.
var markedBody = map[string]any{
	"code":         googletest.SecretMarker + "-code",
	"codeVerifier": validCodeVerifier,
	"refreshToken": googletest.SecretMarker + "-refresh",
	"siteUrl":      "https://example.com/",
	"url":          "https://example.com/page",
	"path":         "https://example.com/sitemap.xml",
	"strategy":     "mobile",
	"range":        map[string]string{"startDate": "2027-01-01", "endDate": "2027-01-06"},
	"compareRange": map[string]string{"startDate": "2026-12-26", "endDate": "2026-12-31"},
	"dimensions":   []string{"query"},
	"filters":      []map[string]string{{"dimension": "query", "operator": "equals", "expression": markedQueryText}},
	"queries":      []string{markedQueryText},
}

// failWithRequestEcho answers with an error that the server logs, and that
// repeats the whole request.
func failWithRequestEcho(w http.ResponseWriter, r *http.Request) {
	body, _ := io.ReadAll(r.Body)
	message := fmt.Sprintln(r.URL.Path, r.Header, string(body), googletest.GetEmail("ana"))
	reply := fmt.Sprintf(`{"error":{"code":403,"message":%q,"details":[{"reason":"SERVICE_DISABLED"}]}}`, message)
	googletest.ReplyJSON(http.StatusForbidden, reply)(w, r)
}

// StartServer also checks for credentials and site addresses when the test ends.
func TestNoRouteStoresOrLogsUserData(t *testing.T) {
	t.Parallel()
	for name, answerForGoogle := range map[string]http.HandlerFunc{
		"Google succeeds": googletest.ReplyJSON(http.StatusOK, `{}`),
		"Google fails":    failWithRequestEcho,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServerWithGrant(t, readScopes)
			require.Equal(t, http.StatusOK, exchangeCode(server, nil).Status)
			client := server.SignIn("ana", "phone")
			server.Google.Handle("/", answerForGoogle)
			server.Google.Handle(googletest.TokenRoute, failWithRequestEcho)

			for _, route := range listContractRoutes(t, "") {
				query := "?siteUrl=https://example.com/&path=https://example.com/sitemap.xml&code=" + googletest.SecretMarker
				client.Send(route.method, route.path+query, markedBody)
			}
			server.Stop()

			require.Positive(t, server.Google.CountCalls("/"))
			persisted := server.ReadLog() + fmt.Sprint(postgrestest.DumpTables(t, server.Database))
			for _, text := range []string{googletest.SecretMarker, googletest.GetEmail("ana"), markedQueryText} {
				assert.NotContains(t, persisted, text)
			}
		})
	}
}
