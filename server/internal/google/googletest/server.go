// Package googletest answers for Google in one test.
package googletest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/google"
)

// Patterns for Server.Handle.
const (
	TokenRoute           = "POST /token"
	TokenInfoRoute       = "POST /tokeninfo"
	KeySetRoute          = "GET /oauth2/v3/certs"
	SitesRoute           = "GET /webmasters/v3/sites"
	SearchAnalyticsRoute = "POST /webmasters/v3/sites/{siteUrl}/searchAnalytics/query"
)

// Server is an http.RoundTripper that sends the requests for every host to the
// test's handlers. It answers TokenInfoRoute and KeySetRoute by default.
type Server struct {
	httpServer *httptest.Server
	mux        *http.ServeMux

	mutex      sync.Mutex
	handlers   map[string]http.HandlerFunc
	callCounts map[string]int
}

// StartServer starts a server that ends with the test.
func StartServer(t testing.TB) *Server {
	server := &Server{mux: http.NewServeMux(), handlers: map[string]http.HandlerFunc{}, callCounts: map[string]int{}}
	server.httpServer = httptest.NewServer(server.mux)
	t.Cleanup(func() {
		server.httpServer.CloseClientConnections()
		server.httpServer.Close()
	})
	server.Handle(TokenInfoRoute, serveTokenInfo)
	server.Handle(KeySetRoute, serveKeySet)
	return server
}

// NewClient returns a Google client that calls s.
func (s *Server) NewClient(t testing.TB) *google.Client {
	t.Helper()
	client, err := google.NewClient(t.Context(), google.Options{Transport: s, ClientID: ClientID, ClientSecret: ClientSecret})
	require.NoError(t, err)
	return client
}

// Handle sets or replaces the handler of an http.ServeMux pattern.
func (s *Server) Handle(pattern string, handler http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.handlers[pattern] == nil {
		s.mux.HandleFunc(pattern, s.dispatchRequest)
	}
	s.handlers[pattern] = handler
}

// CountCalls returns how many requests matched pattern.
func (s *Server) CountCalls(pattern string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.callCounts[pattern]
}

// RoundTrip keeps the original host in the Host header.
func (s *Server) RoundTrip(request *http.Request) (*http.Response, error) {
	redirected := request.Clone(request.Context())
	redirected.Host = request.URL.Host
	redirected.URL.Scheme = "http"
	redirected.URL.Host = s.httpServer.Listener.Addr().String()
	return s.httpServer.Client().Transport.RoundTrip(redirected)
}

func (s *Server) dispatchRequest(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	s.callCounts[r.Pattern]++
	handler := s.handlers[r.Pattern]
	s.mutex.Unlock()
	handler(w, r)
}

// ReplyJSON returns a handler that always answers with status and body.
func ReplyJSON(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}
