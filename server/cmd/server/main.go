// Command server is the release entry of the Rankline API.
package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"rankline/server/internal/app"
	"rankline/server/internal/config"
)

func main() {
	app.ConfigureGarbageCollector()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	server, err := app.NewServer(ctx, settings, app.NewDependencies(settings))
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}
