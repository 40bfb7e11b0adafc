package httpapi

import (
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

const (
	rateLimitWindow = time.Minute
	// maxLargeRequestCount bounds memory: each can hold two reports of 100,000 rows.
	maxLargeRequestCount = 4
)

// RateLimits are the requests that one replica accepts in a minute.
type RateLimits struct {
	PerAccount int
	PerAddress int
}

// DefaultRateLimits gives an account Google's own per-user quota, and an
// address more, since an office or a mobile carrier shares one.
var DefaultRateLimits = RateLimits{PerAccount: 1200, PerAddress: 3000}

func resolveClientAddress(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

func limitByAddress(requestLimit int) func(http.Handler) http.Handler {
	getAddress := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
	}
	return httprate.LimitBy(requestLimit, rateLimitWindow, getAddress, httprate.WithLimitHandler(writeRateLimited))
}

func limitLargeRequests(next http.Handler) http.Handler {
	limiter := admission.NewLimiter(maxLargeRequestCount)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, release := limiter.TrackRequest(r.Context())
		defer release()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func writeRateLimited(w http.ResponseWriter, r *http.Request) {
	writeError(w, r, domain.Errorf(domain.CodeRateLimited, "too many requests in one minute"))
}
