// Command dev runs the server on loopback against the fake Google.
package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/cors"

	"rankline/server/internal/app"
)

const preflightCacheSeconds = 7200

type environment struct {
	Port          int     `env:"PORT" envDefault:"8080"`
	DatabaseURL   string  `env:"DATABASE_URL" envDefault:"postgres:///rankline_dev"`
	FakeGoogleURL url.URL `env:"FAKE_GOOGLE_URL,notEmpty"`
	PreviewURL    string  `env:"PREVIEW_URL"`
}

func main() {
	app.ConfigureGarbageCollector()
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	variables, err := env.ParseAs[environment]()
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, variables.DatabaseURL); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", variables.Port))
	if err != nil {
		return fmt.Errorf("%w; stop the process that uses the port, or set PORT", err)
	}
	settings := buildConfig(variables)
	if settings.ServiceAccountKey, err = createServiceAccountKey(ctx, variables.FakeGoogleURL); err != nil {
		return err
	}
	server, err := app.NewServer(ctx, settings, buildDependencies(settings, variables))
	if err != nil {
		return err
	}
	server.Handler = cors.Handler(cors.Options{
		AllowedOrigins: []string{variables.PreviewURL},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         preflightCacheSeconds,
	})(server.Handler)
	fmt.Println("Server listening on", settings.PublicURL)
	return server.Serve(ctx, listener)
}
