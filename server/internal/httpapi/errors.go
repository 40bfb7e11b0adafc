package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
)

var statusByCode = map[domain.Code]int{
	domain.CodeInvalidRequest:         http.StatusBadRequest,
	domain.CodeInvalidExpression:      http.StatusBadRequest,
	domain.CodeURLOutsideProperty:     http.StatusBadRequest,
	domain.CodeUnsupportedProperty:    http.StatusBadRequest,
	domain.CodeSignInFailed:           http.StatusBadRequest,
	domain.CodeUnauthenticated:        http.StatusUnauthorized,
	domain.CodeReconnectRequired:      http.StatusUnauthorized,
	domain.CodeAccountMismatch:        http.StatusForbidden,
	domain.CodeScopeRequired:          http.StatusForbidden,
	domain.CodePermissionDenied:       http.StatusForbidden,
	domain.CodeNotFound:               http.StatusNotFound,
	domain.CodeLinkRequired:           http.StatusConflict,
	domain.CodePayloadTooLarge:        http.StatusRequestEntityTooLarge,
	domain.CodeQuotaExceeded:          http.StatusTooManyRequests,
	domain.CodeInspectionLimitReached: http.StatusTooManyRequests,
	domain.CodeReportLinkLimitReached: http.StatusTooManyRequests,
	domain.CodeRateLimited:            http.StatusTooManyRequests,
	domain.CodeInternal:               http.StatusInternalServerError,
	domain.CodeGoogleUnavailable:      http.StatusBadGateway,
	domain.CodeDatabaseUnavailable:    http.StatusServiceUnavailable,
}

// writeError answers with err's code. The cause of a 5xx goes only to the log.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = domain.Errorf(domain.CodePayloadTooLarge, "the body must be at most %d bytes", sizeError.Limit)
	}
	// A request that waits for another's call to Google ends with a bare timeout.
	if domain.CodeOf(err) == domain.CodeInternal && errors.Is(err, context.DeadlineExceeded) {
		err = domain.Errorf(domain.CodeGoogleUnavailable, "the request timed out: %w", err)
	}
	recordFailure(r.Context(), err)
	code := domain.CodeOf(err)
	status := statusByCode[code]
	message := err.Error()
	if status >= http.StatusInternalServerError {
		message = http.StatusText(status)
	}
	writeJSON(w, status, api.ErrorBody{Code: api.ErrorCode(code), Message: message})
}

func writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, domain.Errorf(domain.CodeInvalidRequest, "%w", err))
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
