package google

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"golang.org/x/oauth2"
	"google.golang.org/api/googleapi"

	"rankline/server/internal/domain"
)

// classifyError gives the error of a Google call its domain code.
func classifyError(err error) error {
	if domain.CodeOf(err) != domain.CodeInternal {
		return err
	}
	if apiError, ok := errors.AsType[*googleapi.Error](err); ok {
		return domain.Errorf(getErrorCode(apiError), "Google answered %d %v: %q", apiError.Code, listReasons(apiError), apiError.Message)
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return domain.Errorf(domain.CodeGoogleUnavailable, "Google did not answer in time: %w", err)
	}
	if requestError, ok := errors.AsType[*url.Error](err); ok {
		return domain.Errorf(domain.CodeGoogleUnavailable, "Google is unreachable: %w", requestError.Err)
	}
	// A decoding error quotes the reply, so it is left out.
	return domain.Errorf(domain.CodeGoogleUnavailable, "Google sent an incomplete or malformed reply")
}

func getErrorCode(apiError *googleapi.Error) domain.Code {
	switch apiError.Code {
	case http.StatusBadRequest:
		return domain.CodeInvalidRequest
	case http.StatusUnauthorized:
		return domain.CodeUnauthenticated
	case http.StatusForbidden:
		return getForbiddenCode(apiError)
	case http.StatusNotFound:
		return domain.CodeNotFound
	case http.StatusTooManyRequests:
		return domain.CodeQuotaExceeded
	default:
		return domain.CodeGoogleUnavailable
	}
}

func getForbiddenCode(apiError *googleapi.Error) domain.Code {
	hasReason := func(candidates ...string) bool {
		return slices.ContainsFunc(listReasons(apiError), func(reason string) bool { return slices.Contains(candidates, reason) })
	}
	switch {
	case hasReason("insufficientPermissions", "ACCESS_TOKEN_SCOPE_INSUFFICIENT"),
		strings.Contains(apiError.Message, "insufficient authentication scopes"):
		return domain.CodeScopeRequired
	case hasReason("quotaExceeded", "rateLimitExceeded"), strings.Contains(apiError.Message, "quota exceeded"):
		return domain.CodeQuotaExceeded
	case hasReason("accessNotConfigured", "SERVICE_DISABLED"):
		// The API is off in the operator's project, which no user can remedy.
		return domain.CodeInternal
	default:
		return domain.CodePermissionDenied
	}
}

// listReasons reads both errors and details, since either can be missing.
func listReasons(apiError *googleapi.Error) []string {
	var reasons []string
	for _, item := range apiError.Errors {
		reasons = append(reasons, item.Reason)
	}
	for _, detail := range apiError.Details {
		fields, _ := detail.(map[string]any)
		if reason, ok := fields["reason"].(string); ok {
			reasons = append(reasons, reason)
		}
	}
	return reasons
}

// isTransient reports whether err is a server fault, a network failure or an
// incomplete reply. Quotas last a minute or more, so a retry would only drain them.
func isTransient(err error) bool {
	if apiError, ok := errors.AsType[*googleapi.Error](err); ok {
		return apiError.Code >= http.StatusInternalServerError
	}
	if tokenError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return tokenError.Response.StatusCode >= http.StatusInternalServerError
	}
	return domain.CodeOf(err) == domain.CodeInternal
}
