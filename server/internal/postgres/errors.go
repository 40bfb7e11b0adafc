package postgres

import (
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"rankline/server/internal/domain"
)

const (
	foreignKeyViolation      = "23503"
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
	invalidAuthorization     = "28000"
	invalidPassword          = "28P01"
	invalidCatalogName       = "3D000"
)

// translateError gives a pgx error its domain code. It returns nil and errors
// that have a code unchanged.
func translateError(err error) error {
	if domain.CodeOf(err) != domain.CodeInternal {
		return err
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Errorf(domain.CodeNotFound, "the resource does not exist: %w", err)
	}
	if isConnectionFailure(err) {
		return domain.Errorf(domain.CodeDatabaseUnavailable, "PostgreSQL is unreachable: %w", err)
	}
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return err
	}
	switch serverError.Code {
	case foreignKeyViolation:
		if isOwnerConstraint(serverError.ConstraintName) {
			return errLinkRequired
		}
		return domain.Errorf(domain.CodeNotFound, "the parent of the %s row does not exist", serverError.TableName)
	case characterNotInRepertoire, untranslatableCharacter:
		return domain.Errorf(domain.CodeInvalidRequest, "text must be UTF-8 without NUL characters")
	}
	return err
}

func isConnectionFailure(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.SeverityUnlocalized == "FATAL"
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}

// isConfigurationError reports a wrong role, password or database name.
func isConfigurationError(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains([]string{invalidAuthorization, invalidPassword, invalidCatalogName}, serverError.Code)
}

// isOwnerConstraint relies on PostgreSQL's default name, <table>_<column>_fkey.
func isOwnerConstraint(name string) bool {
	return strings.HasSuffix(name, "_account_id_fkey") ||
		strings.HasSuffix(name, "_link_id_fkey") ||
		strings.HasSuffix(name, "_device_id_fkey")
}
