// Package httpapi serves the operations of openapi.yaml. Each resource has a
// file of methods on Handlers.
package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
)

// Options configures what all routes share.
type Options struct {
	Logger     *slog.Logger
	RateLimits RateLimits
	// TrustedProxies lists the CIDR ranges whose X-Forwarded-For is believed.
	TrustedProxies []string
	AppLinks       AppLinks
}

// NewRouter returns the server's HTTP handler.
func NewRouter(handlers *Handlers, options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := chi.NewRouter()
	router.Use(
		logRequests(options.Logger),
		compressResponses,
		recoverPanics(options.Logger),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("Referrer-Policy", "no-referrer"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		middleware.SetHeader("X-Robots-Tag", "noindex"),
		resolveClientAddress(options.TrustedProxies),
		limitByAddress(options.RateLimits.PerAddress),
		limitLargeRequests,
	)
	router.NotFound(writeUnknownRoute)
	router.MethodNotAllowed(writeUnknownRoute)
	mountAppLinks(router, options.AppLinks)

	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{validateRequests()}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: writeError,
	})
	guard := newOperationGuard(operations, handlers.Verifier, options.RateLimits.PerAccount)
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		// Middleware added by With runs after routing and before any decoding.
		BaseRouter:       router.With(guard.wrapHandler),
		ErrorHandlerFunc: writeDecodingError,
	})
	router.With(guard.wrapHandler).Get("/live", handlers.serveLiveConnection)
	return router, nil
}

func writeUnknownRoute(w http.ResponseWriter, r *http.Request) {
	writeError(w, r, domain.Errorf(domain.CodeNotFound, "no route matches %s %q", r.Method, r.URL.Path))
}
