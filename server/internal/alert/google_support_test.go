package alert_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"rankline/server/internal/app"
	"rankline/server/internal/app/apptest"
	"rankline/server/internal/config"
	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

const serviceAccountToken = googletest.SecretMarker + "-service-account"

var (
	latestFinalDate = domain.DateOf(time.Now()).AddDays(-3)

	replyBadRequest    = googletest.ReplyJSON(http.StatusBadRequest, `{"error":{"code":400,"errors":[{"reason":"badRequest"}]}}`)
	replyForbidden     = googletest.ReplyJSON(http.StatusForbidden, `{"error":{"code":403,"errors":[{"reason":"forbidden"}]}}`)
	replyQuotaExceeded = googletest.ReplyJSON(http.StatusForbidden, `{"error":{"code":403,"errors":[{"reason":"quotaExceeded"}]}}`)
	replyWithDrop      = replyWithDaysUntil(latestFinalDate)
)

// replyWithDaysUntil reports 100 clicks a day, but 60 on latestFinalDate and
// earlierDropAges days before it. The query "rye starter" has position 1 on
// latestFinalDate and every second day before.
func replyWithDaysUntil(finalDate domain.Date, earlierDropAges ...int) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var request struct{ Dimensions []string }
		_ = json.NewDecoder(r.Body).Decode(&request)
		var rows []map[string]any
		for age := 27; age >= 0; age-- {
			values := map[string]string{"date": latestFinalDate.AddDays(-age).String(), "query": "rye starter"}
			keys := slices.Clone(request.Dimensions)
			for index, dimension := range keys {
				keys[index] = values[dimension]
			}
			rows = append(rows, map[string]any{"keys": keys, "clicks": 100, "impressions": 2000, "position": 1 + 2*(age%2)})
		}
		for _, age := range append([]int{0}, earlierDropAges...) {
			rows[len(rows)-1-age]["clicks"] = 60
		}
		metadata := map[string]any{"firstIncompleteDate": finalDate.AddDays(1)}
		_ = json.NewEncoder(w).Encode(map[string]any{"rows": rows, "metadata": metadata})
	}
}

func replyByCaller(userHandler, serviceAccountHandler http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if strings.HasSuffix(r.Header.Get("Authorization"), serviceAccountToken) {
			serviceAccountHandler(w, r)
			return
		}
		userHandler(w, r)
	}
}

// handleDefaultRoutes reports a 40% drop for every property, to every caller.
func handleDefaultRoutes(google *googletest.Server) {
	google.Handle(googletest.SearchAnalyticsRoute, replyWithDrop)
	google.Handle(googletest.TokenRoute, googletest.ReplyJSON(http.StatusOK, `{"access_token":"`+serviceAccountToken+`"}`))
}

func withServiceAccount(t *testing.T) apptest.Option {
	t.Helper()
	return func(settings *config.Config, _ *app.Dependencies) {
		settings.ServiceAccountKey = googletest.CreateServiceAccountKey(t)
	}
}
