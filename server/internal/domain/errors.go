// Package domain holds the types and error codes that every layer shares.
package domain

import (
	"errors"
	"fmt"
)

// Code classifies a failure. ErrorCode in openapi.yaml describes each value.
type Code string

const (
	CodeInvalidRequest         Code = "invalid_request"
	CodeInvalidExpression      Code = "invalid_expression"
	CodeURLOutsideProperty     Code = "url_outside_property"
	CodeUnsupportedProperty    Code = "unsupported_property"
	CodeSignInFailed           Code = "sign_in_failed"
	CodeUnauthenticated        Code = "unauthenticated"
	CodeReconnectRequired      Code = "reconnect_required"
	CodeAccountMismatch        Code = "account_mismatch"
	CodeScopeRequired          Code = "scope_required"
	CodePermissionDenied       Code = "permission_denied"
	CodeNotFound               Code = "not_found"
	CodeLinkRequired           Code = "link_required"
	CodePayloadTooLarge        Code = "payload_too_large"
	CodeQuotaExceeded          Code = "quota_exceeded"
	CodeInspectionLimitReached Code = "inspection_limit_reached"
	CodeReportLinkLimitReached Code = "report_link_limit_reached"
	CodeRateLimited            Code = "rate_limited"
	CodeInternal               Code = "internal"
	CodeGoogleUnavailable      Code = "google_unavailable"
	CodeDatabaseUnavailable    Code = "database_unavailable"
)

type codedError struct {
	error
	code Code
}

func (e codedError) Unwrap() error { return e.error }

// Errorf is fmt.Errorf with a code. The API sends the message to the caller,
// unless code is CodeInternal. Format users' values with %q, which the logger
// redacts.
func Errorf(code Code, format string, args ...any) error {
	return codedError{error: fmt.Errorf(format, args...), code: code}
}

// CodeOf returns the outermost code in err's chain, CodeInternal if the chain
// has none, and "" if err is nil.
func CodeOf(err error) Code {
	if err == nil {
		return ""
	}
	if coded, ok := errors.AsType[codedError](err); ok {
		return coded.code
	}
	return CodeInternal
}
