package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"

	"rankline/server/internal/domain"
	"rankline/server/internal/logging"
)

type failureKey struct{}

// logRequests writes one line a request. The line names the route's pattern,
// never the URL, a header or the client's address.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			var failure error
			next.ServeHTTP(recorder, r.WithContext(context.WithValue(r.Context(), failureKey{}, &failure)))

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.Any("route", logging.Verbatim(getRoute(r))),
				slog.Int("status", recorder.Status()),
				slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
			}
			if failure != nil {
				attributes = append(attributes, slog.Any("code", domain.CodeOf(failure)))
			}
			isClientConnected := r.Context().Err() == nil
			if recorder.Status() >= http.StatusInternalServerError && isClientConnected {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", failure))
			}
			logger.LogAttrs(r.Context(), level, "request", attributes...)
		})
	}
}

// recordFailure adds err to the request's log line.
func recordFailure(ctx context.Context, err error) {
	if failure, ok := ctx.Value(failureKey{}).(*error); ok {
		*failure = err
	}
}

func recoverPanics(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			defer func() {
				if value := recover(); value != nil {
					logger.Error("handler panicked", "stack", logging.Verbatim(debug.Stack()))
					writeError(w, r, fmt.Errorf("panic: %v", value))
				}
			}()
			next.ServeHTTP(w, r)
		})
	}
}

func compressResponses(next http.Handler) http.Handler {
	return gzhttp.GzipHandler(next)
}
