package google_test

import (
	"context"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

func TestEachGoogleErrorHasACodeAndAnAttemptCount(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		status               int
		body                 string
		expectedCode         domain.Code
		expectedAttemptCount int
	}{
		"bad parameter":           {400, `{"error":{"errors":[{"reason":"invalidParameter"}]}}`, domain.CodeInvalidRequest, 1},
		"expired token":           {401, `{"error":{"errors":[{"reason":"authError"}]}}`, domain.CodeUnauthenticated, 1},
		"scope, in errors":        {403, `{"error":{"errors":[{"reason":"insufficientPermissions"}]}}`, domain.CodeScopeRequired, 1},
		"scope, in details":       {403, `{"error":{"details":[{"reason":"ACCESS_TOKEN_SCOPE_INSUFFICIENT"}]}}`, domain.CodeScopeRequired, 1},
		"scope, in the message":   {403, `{"error":{"message":"Request had insufficient authentication scopes."}}`, domain.CodeScopeRequired, 1},
		"no rights":               {403, `{"error":{"errors":[{"reason":"forbidden"}]}}`, domain.CodePermissionDenied, 1},
		"no rights and no reason": {403, `{"error":{"status":"PERMISSION_DENIED"}}`, domain.CodePermissionDenied, 1},
		"load quota":              {403, `{"error":{"errors":[{"reason":"quotaExceeded"}]}}`, domain.CodeQuotaExceeded, 1},
		"query burst":             {403, `{"error":{"message":"Search Analytics QPS quota exceeded."}}`, domain.CodeQuotaExceeded, 1},
		"API disabled":            {403, `{"error":{"details":[{"reason":"SERVICE_DISABLED"}]}}`, domain.CodeInternal, 1},
		"unknown site":            {404, `{"error":{"errors":[{"reason":"notFound"}]}}`, domain.CodeNotFound, 1},
		"per-minute limit":        {429, `{"error":{"status":"RESOURCE_EXHAUSTED"}}`, domain.CodeQuotaExceeded, 1},
		"server fault":            {500, `{"error":{"errors":[{"reason":"backendError"}]}}`, domain.CodeGoogleUnavailable, 3},
		"HTML from a gateway":     {502, `<html>Bad Gateway</html>`, domain.CodeGoogleUnavailable, 3},
		"incomplete reply":        {200, `{"rows":[{"keys":["rye"],"clicks":1},`, domain.CodeGoogleUnavailable, 3},
		"empty reply":             {200, ``, domain.CodeGoogleUnavailable, 3},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := googletest.StartServer(t)
			server.Handle(googletest.SearchAnalyticsRoute, googletest.ReplyJSON(test.status, test.body))

			_, err := server.NewClient(t).QuerySearchAnalytics(t.Context(), "token", minimalReportQuery, 0, 10)

			assert.Equal(t, test.expectedCode, domain.CodeOf(err))
			assert.Equal(t, test.expectedAttemptCount, server.CountCalls(googletest.SearchAnalyticsRoute))
		})
	}
}

func TestARetryHidesOneServerFault(t *testing.T) {
	t.Parallel()
	server := googletest.StartServer(t)
	server.Handle(googletest.SitesRoute, func(w http.ResponseWriter, _ *http.Request) {
		server.Handle(googletest.SitesRoute, googletest.ReplyJSON(http.StatusOK, `{}`))
		w.WriteHeader(http.StatusServiceUnavailable)
	})

	_, err := server.NewClient(t).ListProperties(t.Context(), "token")

	assert.NoError(t, err)
}

func TestACallThatHangsEndsWithItsContext(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	server := googletest.StartServer(t)
	server.Handle(googletest.SearchAnalyticsRoute, func(_ http.ResponseWriter, r *http.Request) {
		_, _ = io.Copy(io.Discard, r.Body)
		cancel()
		<-r.Context().Done()
	})

	_, err := server.NewClient(t).QuerySearchAnalytics(ctx, "token", minimalReportQuery, 0, 10)

	assert.Equal(t, domain.CodeGoogleUnavailable, domain.CodeOf(err))
}
