// Package app assembles the server and shuts it down in order. The release
// entry, the dev entry and the tests share it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/cenkalti/backoff/v5"
	"golang.org/x/sync/errgroup"

	"rankline/server/internal/config"
	"rankline/server/internal/domain"
	"rankline/server/internal/jobs"
	"rankline/server/internal/postgres"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout ends slow connections. It exceeds every route's timeout.
	transferTimeout = 90 * time.Second
	idleTimeout     = 2 * time.Minute
	drainTimeout    = 20 * time.Second
	startRetryDelay = time.Second
	maxHeaderBytes  = 32 << 10
)

// Server is a wired server that accepts no requests until Serve is called.
type Server struct {
	// Handler may be wrapped before Serve is called.
	Handler http.Handler

	logger    *slog.Logger
	database  *postgres.Database
	jobRunner *jobs.Runner
	// backgroundTasks run until their context ends. An error stops the server.
	backgroundTasks []func(ctx context.Context) error
}

// NewServer wires the features and migrates the database. If PostgreSQL is
// unreachable, Serve migrates it later, because reports work without it.
func NewServer(ctx context.Context, settings config.Config, dependencies Dependencies) (*Server, error) {
	database, err := postgres.NewDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	server := &Server{logger: dependencies.Logger, database: database}
	if err := server.wireFeatures(ctx, settings, dependencies); err != nil {
		database.Close()
		return nil, err
	}
	if err := database.MigrateSchema(ctx); err != nil && domain.CodeOf(err) != domain.CodeDatabaseUnavailable {
		database.Close()
		return nil, err
	}
	return server, nil
}

// Serve runs until ctx ends or a part fails. It then drains the open requests,
// stops the background tasks and jobs, and closes the database, in that order.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	defer s.database.Close()
	httpServer := &http.Server{
		Handler:           s.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	taskContext, stopTasks := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.startJobs(taskContext) })
	for _, runTask := range s.backgroundTasks {
		group.Go(func() error { return runTask(taskContext) })
	}
	group.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	s.logger.Info("server started")

	<-ctx.Done()
	s.drainRequests(httpServer)
	stopTasks()
	return errors.Join(group.Wait(), s.jobRunner.Stop())
}

// startJobs starts the job workers as soon as the database is migrated.
func (s *Server) startJobs(ctx context.Context) error {
	attemptStart := func() (struct{}, error) {
		err := s.database.MigrateSchema(ctx)
		if domain.CodeOf(err) == domain.CodeDatabaseUnavailable {
			return struct{}{}, err
		}
		if err != nil {
			return struct{}{}, backoff.Permanent(err)
		}
		return struct{}{}, s.jobRunner.Start(ctx)
	}
	_, err := backoff.Retry(ctx, attemptStart,
		backoff.WithBackOff(backoff.NewConstantBackOff(startRetryDelay)),
		backoff.WithMaxElapsedTime(0),
		backoff.WithNotify(func(err error, _ time.Duration) { s.logger.Warn("waiting for PostgreSQL", "error", err) }),
	)
	if errors.Is(err, context.Canceled) {
		return nil
	}
	return err
}

func (s *Server) drainRequests(httpServer *http.Server) {
	ctx, cancel := context.WithTimeout(context.Background(), drainTimeout)
	defer cancel()
	if err := httpServer.Shutdown(ctx); err != nil {
		s.logger.Warn("closed unfinished requests", "error", errors.Join(err, httpServer.Close()))
	}
}
