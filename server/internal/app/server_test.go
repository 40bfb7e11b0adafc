package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/google/googletest"
)

func TestShutdownLetsAnOpenRequestFinish(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	isListenerClosed := func() bool {
		response, err := http.Get(server.URL + "/healthz")
		return err != nil || response.Body.Close() != nil
	}
	server.Google.Handle(googletest.SitesRoute, func(w http.ResponseWriter, r *http.Request) {
		go server.Stop()
		assert.Eventually(t, isListenerClosed, time.Minute, time.Millisecond)
		googletest.ReplyJSON(http.StatusOK, `{}`)(w, r)
	})

	response := server.NewClient("ana", "phone").Send(http.MethodGet, "/properties", nil)

	assert.Equal(t, http.StatusOK, response.Status)
}
