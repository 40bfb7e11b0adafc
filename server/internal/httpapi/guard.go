package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/httprate"

	"rankline/server/internal/account"
	"rankline/server/internal/domain"
)

type (
	callerKey       struct{}
	deviceSecretKey struct{}
)

// operationGuard enforces each route's operationPolicy, so that a new route needs a
// verified account unless openapi.yaml says otherwise.
type operationGuard struct {
	operations     map[string]operationPolicy
	verifier       *account.TokenVerifier
	accountLimiter *httprate.RateLimiter
}

func newOperationGuard(operations map[string]operationPolicy, verifier *account.TokenVerifier, accountRateLimit int) operationGuard {
	return operationGuard{
		operations:     operations,
		verifier:       verifier,
		accountLimiter: httprate.NewRateLimiter(accountRateLimit, rateLimitWindow),
	}
}

func (g operationGuard) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation, isDeclared := g.operations[getRoute(r)]
		if !isDeclared {
			writeError(w, r, fmt.Errorf("route %s is not in the API contract", getRoute(r)))
			return
		}
		if operation.Timeout > 0 {
			ctx, cancel := context.WithTimeout(r.Context(), getTimeout(r, operation))
			defer cancel()
			r = r.WithContext(ctx)
		}
		handler := http.MaxBytesHandler(next, operation.MaxBodyBytes)
		if operation.NeedsDeviceSecret {
			handler = requireDeviceSecret(handler)
		}
		if operation.NeedsAccount {
			handler = g.requireAccount(handler)
		}
		handler.ServeHTTP(w, r)
	})
}

// getTimeout lets X-Timeout-Ms shorten the operation's timeout, so that the
// cause of a timeout reaches the client while it still waits.
func getTimeout(r *http.Request, operation operationPolicy) time.Duration {
	timeoutMs, err := strconv.ParseUint(r.Header.Get("X-Timeout-Ms"), 10, 32)
	if err != nil {
		return operation.Timeout
	}
	return min(operation.Timeout, time.Duration(timeoutMs)*time.Millisecond)
}

func (g operationGuard) requireAccount(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		scheme, accessToken, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		accountID := r.Header.Get("X-Account-Id")
		if !strings.EqualFold(scheme, "Bearer") || accessToken == "" || accountID == "" {
			writeError(w, r, domain.Errorf(domain.CodeUnauthenticated, "a bearer token and X-Account-Id are required"))
			return
		}
		caller, err := g.verifier.VerifyCaller(r.Context(), accessToken, accountID)
		if err != nil {
			writeError(w, r, err)
			return
		}
		// Counting after verification keeps others from using up an account's limit.
		if g.accountLimiter.OnLimit(w, r, caller.AccountID) {
			writeRateLimited(w, r)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), callerKey{}, caller)))
	})
}

// requireDeviceSecret checks only the form of the secret. Handlers reach a
// device's rows through account.LinkService, which looks the secret up.
func requireDeviceSecret(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		deviceSecret := r.Header.Get("X-Device-Secret")
		if len(deviceSecret) < account.DeviceSecretLength {
			writeError(w, r, domain.Errorf(domain.CodeUnauthenticated, "X-Device-Secret must be a secret that /auth/exchange issued"))
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), deviceSecretKey{}, deviceSecret)))
	})
}

// getRoute returns the method and the path pattern, which holds no user data.
func getRoute(r *http.Request) string {
	return r.Method + " " + chi.RouteContext(r.Context()).RoutePattern()
}

// getCaller panics unless the operation's security names accessToken.
func getCaller(ctx context.Context) domain.Caller {
	caller, ok := ctx.Value(callerKey{}).(domain.Caller)
	if !ok {
		panic("getCaller requires the accessToken security scheme")
	}
	return caller
}

// getDeviceSecret panics unless the operation's security names deviceSecret.
func getDeviceSecret(ctx context.Context) string {
	deviceSecret, ok := ctx.Value(deviceSecretKey{}).(string)
	if !ok {
		panic("getDeviceSecret requires the deviceSecret security scheme")
	}
	return deviceSecret
}
