package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app"
	"rankline/server/internal/app/apptest"
	"rankline/server/internal/config"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

func TestALargeReplyIsCompressed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	reply := `{"siteEntry":[{"siteUrl":"https://example.com/` + strings.Repeat("a/", 1000) + `"}]}`
	server.Google.Handle(googletest.SitesRoute, googletest.ReplyJSON(http.StatusOK, reply))
	client := server.NewClient("ana", "phone")
	client.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", client.Send(http.MethodGet, "/properties", nil).Header.Get("Content-Encoding"))
}

func TestABodyOverOneMebibyteIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).NewAnonymousClient()

	response := client.Send(http.MethodPost, "/auth/refresh", map[string]string{"refreshToken": strings.Repeat("a", 1<<20)})

	assert.Equal(t, domain.CodePayloadTooLarge, response.GetErrorCode())
}

func TestEachAccountHasItsOwnRateLimit(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.RateLimits.PerAccount = 1 })

	var actual []domain.Code
	for _, accountID := range []string{"ana", "ana", "ben"} {
		actual = append(actual, server.NewClient(accountID, "phone").Send(http.MethodPut, "/device/link", nil).GetErrorCode())
	}

	assert.Equal(t, []domain.Code{"", domain.CodeRateLimited, ""}, actual)
}

func TestTheAddressLimitBelievesOnlyTrustedProxies(t *testing.T) {
	t.Parallel()
	for trustedProxy, expected := range map[string][]domain.Code{
		"127.0.0.1/32": {"", "", domain.CodeRateLimited},
		"":             {"", domain.CodeRateLimited, domain.CodeRateLimited},
	} {
		client := apptest.StartServer(t, func(settings *config.Config, dependencies *app.Dependencies) {
			settings.TrustedProxies = strings.Fields(trustedProxy)
			dependencies.RateLimits.PerAddress = 1
		}).NewAnonymousClient()

		var actual []domain.Code
		for _, address := range []string{"203.0.113.1", "203.0.113.2", "203.0.113.1"} {
			client.Header.Set("X-Forwarded-For", address)
			actual = append(actual, client.Send(http.MethodGet, "/healthz", nil).GetErrorCode())
		}

		assert.Equal(t, expected, actual, trustedProxy)
	}
}

func TestTheAssociationFilesNameTheConfiguredApps(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.AppleTeamID = "ABCDE12345"
		settings.AndroidCertFingerprints = []string{"AA:BB"}
	}).NewAnonymousClient()

	for file, expected := range map[string]string{
		"apple-app-site-association": `{"webcredentials":{"apps":["ABCDE12345.app.rankline"]}}`,
		"assetlinks.json":            `"package_name":"app.rankline","sha256_cert_fingerprints":["AA:BB"]`,
	} {
		assert.Contains(t, client.Send(http.MethodGet, "/.well-known/"+file, nil).Body, expected)
	}
}
