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

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/config"
	"rankline/server/internal/jobs"
	"rankline/server/internal/postgres"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout ends slow connections. It exceeds every route's timeout.
	transferTimeout = 90 * time.Second
	idleTimeout     = 2 * time.Minute
	drainTimeout    = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Server is a migrated and wired server that accepts no requests until Serve is called.
type Server struct {
	// Handler may be wrapped before Serve is called.
	Handler http.Handler

	logger    *slog.Logger
	database  *postgres.Database
	jobRunner *jobs.Runner
	// backgroundTasks run until their context ends. An error stops the server.
	backgroundTasks []func(ctx context.Context) error
}

// NewServer connects to PostgreSQL, migrates it, wires the features and starts
// the job workers.
func NewServer(ctx context.Context, settings config.Config, dependencies Dependencies) (*Server, error) {
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	server := &Server{logger: dependencies.Logger, database: database}
	if err := server.wireFeatures(ctx, settings, dependencies); err != nil {
		database.Close()
		return nil, err
	}
	if err := server.jobRunner.Start(ctx); err != nil {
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
	return errors.Join(s.jobRunner.Stop(), group.Wait())
}

func (s *Server) drainRequests(httpServer *http.Server) {
	ctx, cancel := context.WithTimeout(context.Background(), drainTimeout)
	defer cancel()
	if err := httpServer.Shutdown(ctx); err != nil {
		s.logger.Warn("closed unfinished requests", "error", errors.Join(err, httpServer.Close()))
	}
}
