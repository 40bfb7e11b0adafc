// Package apptest runs the whole server in one test, on its own database and
// with its own Google.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app"
	"rankline/server/internal/config"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/jobs"
	"rankline/server/internal/logging"
	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
)

// Server is a running server.
type Server struct {
	URL      string
	Google   *googletest.Server
	Database *postgres.Database
	// UploadDirectory is shared by the replicas.
	UploadDirectory string
	// Stop shuts the server down before the test ends.
	Stop func()

	t         testing.TB
	logPath   string
	transport *http.Transport
}

// Option changes the settings or dependencies before the server starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// StartServer starts a server that ends with the test. The test then fails if
// the log holds user data, a table holds a credential, or removing every
// account leaves a row behind.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return StartServerOnDatabase(t, postgrestest.AcquireDatabase(t), options...)
}

// StartServerOnDatabase is StartServer for a database that the test has prepared.
func StartServerOnDatabase(t testing.TB, database *postgres.Database, options ...Option) *Server {
	t.Helper()
	server := &Server{Google: googletest.StartServer(t), Database: database, t: t}
	server.UploadDirectory = t.TempDir()
	t.Cleanup(func() {
		server.assertTablesHaveNoCredentials()
		server.assertRemovalLeavesNothing()
	})
	server.startServing(options)
	return server
}

// StartReplica starts another server on the database and Google of s.
func (s *Server) StartReplica(options ...Option) *Server {
	s.t.Helper()
	replica := *s
	replica.startServing(options)
	return &replica
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string {
	s.t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

func (s *Server) startServing(options []Option) {
	t := s.t
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	s.logPath = filepath.Join(t.TempDir(), "server.log")
	s.transport = &http.Transport{DisableKeepAlives: true}
	settings, dependencies := s.buildDefaults()
	for _, applyOption := range options {
		applyOption(&settings, &dependencies)
	}
	appServer, err := app.NewServer(t.Context(), settings, dependencies)
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- appServer.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	t.Cleanup(func() {
		s.Stop()
		s.assertLogHasNoUserData()
		if t.Failed() {
			t.Log(s.ReadLog())
		}
	})
}

func (s *Server) buildDefaults() (config.Config, app.Dependencies) {
	logFile, err := os.Create(s.logPath)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { assert.NoError(s.t, logFile.Close()) })

	settings := config.Config{
		DatabaseURL:        s.buildDatabaseURL(),
		PublicURL:          s.URL,
		UploadDirectory:    s.UploadDirectory,
		GoogleClientID:     googletest.ClientID,
		GoogleClientSecret: googletest.ClientSecret,
		PageSpeedAPIKey:    googletest.PageSpeedAPIKey,
	}
	dependencies := app.NewDependencies(settings)
	dependencies.Logger = logging.NewLogger(logFile, slog.LevelInfo)
	dependencies.GoogleTransport = s.Google
	dependencies.SiteTransport = s.Google
	dependencies.JobTiming = jobs.Timing{PollInterval: 100 * time.Millisecond, SoftStopTimeout: 200 * time.Millisecond}
	return settings, dependencies
}

// buildDatabaseURL asks for a small pool, because many servers run at once.
func (s *Server) buildDatabaseURL() string {
	databaseURL, err := url.Parse(s.Database.Pool.Config().ConnString())
	require.NoError(s.t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", "4")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}
