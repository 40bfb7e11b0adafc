package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

func buildSitemapRoute(path string) string {
	return "/sitemaps?" + url.Values{"siteUrl": {"sc-domain:example.com"}, "path": {path}}.Encode()
}

func TestSitemapListIsNewestFirstAndOmitsAnIndexedCountOfZero(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{"sitemap":[
		{"path":"https://example.com/a.xml","lastSubmitted":"2026-03-03T09:00:00Z","contents":[{"type":"web","submitted":"9","indexed":"4"}]},
		{"path":"https://example.com/b.xml","lastSubmitted":"2026-10-28T09:00:00Z","contents":[{"type":"web","submitted":"5","indexed":"0"}]}]}`))

	response := server.SignIn("ana", "phone").Send(http.MethodGet, "/sitemaps?siteUrl=sc-domain:example.com", nil)

	const zeroFields = `"isPending":false,"isIndex":false,"imageCount":0,"videoCount":0,"newsCount":0,"warnings":0,"errors":0`
	assert.JSONEq(t, `{"sitemaps":[
		{"path":"https://example.com/b.xml","lastSubmitted":"2026-10-28T09:00:00Z","submitted":5,`+zeroFields+`},
		{"path":"https://example.com/a.xml","lastSubmitted":"2026-03-03T09:00:00Z","submitted":9,"indexed":4,`+zeroFields+`}]}`, response.Body)
}

func TestCreatorProfileHasNoSitemaps(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")

	response := client.Send(http.MethodGet, "/sitemaps?siteUrl=sc-creator-profile:instagram.com/ana", nil)

	assert.Equal(t, domain.CodeUnsupportedProperty, response.GetErrorCode())
}

func TestSubmittingADuplicateUsesTheSpellingThatGoogleLists(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{"sitemap":[{"path":"https://example.com/café.xml"}]}`))
	submittedPaths := make(chan string, 1)
	server.Google.Handle(googletest.SubmitSitemapRoute, func(_ http.ResponseWriter, r *http.Request) { submittedPaths <- r.PathValue("feedpath") })

	response := server.SignIn("ana", "phone").Send(http.MethodPut, buildSitemapRoute(" HTTPS://Example.com/caf%C3%A9.xml"), nil)

	require.Equal(t, http.StatusNoContent, response.Status)
	assert.Equal(t, "https://example.com/café.xml", <-submittedPaths)
}

func TestSubmittingASitemapOutsideThePropertyIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")

	response := client.Send(http.MethodPut, buildSitemapRoute("https://notexample.com/sitemap.xml"), nil)

	assert.Equal(t, domain.CodeURLOutsideProperty, response.GetErrorCode())
}

func TestSitemapWritesTellTheThreeMeaningsOf403Apart(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.SitemapsRoute, googletest.ReplyJSON(http.StatusOK, `{}`))
	client := server.SignIn("ana", "phone")
	route := buildSitemapRoute("https://example.com/sitemap.xml")

	for reason, expected := range map[string]domain.Code{
		"insufficientPermissions": domain.CodeScopeRequired,
		"forbidden":               domain.CodePermissionDenied,
		"quotaExceeded":           domain.CodeQuotaExceeded,
	} {
		refusal := googletest.ReplyJSON(http.StatusForbidden, `{"error":{"code":403,"errors":[{"reason":"`+reason+`"}]}}`)
		server.Google.Handle(googletest.SubmitSitemapRoute, refusal)
		server.Google.Handle(googletest.DeleteSitemapRoute, refusal)

		assert.Equal(t, expected, client.Send(http.MethodPut, route, nil).GetErrorCode())
		assert.Equal(t, expected, client.Send(http.MethodDelete, route, nil).GetErrorCode())
	}
}

func TestDeletingAnUnlistedSitemapSucceeds(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Google.Handle(googletest.DeleteSitemapRoute, googletest.ReplyJSON(http.StatusNotFound, `{"error":{"code":404}}`))

	response := server.SignIn("ana", "phone").Send(http.MethodDelete, buildSitemapRoute("https://example.com/sitemap.xml"), nil)

	assert.Equal(t, http.StatusNoContent, response.Status)
}
