package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	connectTimeout = 3 * time.Second
	exampleURL     = "postgres://USER:PASSWORD@localhost:5432/rankline_dev"

	invalidAuthorization  = "28000"
	invalidPassword       = "28P01"
	invalidCatalogName    = "3D000"
	insufficientPrivilege = "42501"
)

// ensureDatabase creates the database if it is missing. The error is one line
// that names the remedy.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL is invalid: use the form %s", exampleURL)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if getSQLState(err) == invalidCatalogName {
		err = createDatabase(ctx, connectionConfig)
	}
	if err != nil {
		return errors.New(describeRemedy(err, connectionConfig))
	}
	return nil
}

func createDatabase(ctx context.Context, connectionConfig *pgx.ConnConfig) error {
	maintenanceConfig := connectionConfig.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connectionConfig.Database}.Sanitize())
	return err
}

func describeRemedy(err error, connectionConfig *pgx.ConnConfig) string {
	role := connectionConfig.User
	switch getSQLState(err) {
	case "":
		return fmt.Sprintf("PostgreSQL is unreachable at %s:%d: start it, or set DATABASE_URL=%s", connectionConfig.Host, connectionConfig.Port, exampleURL)
	case invalidAuthorization:
		return fmt.Sprintf("PostgreSQL does not accept the role %q: run `createuser --createdb %s` as its superuser, or set DATABASE_URL=%s", role, role, exampleURL)
	case invalidPassword:
		return fmt.Sprintf("PostgreSQL refused the password of the role %q: set DATABASE_URL=%s", role, exampleURL)
	case insufficientPrivilege:
		return fmt.Sprintf("The role %q may not create databases: run `psql -c 'ALTER ROLE %q CREATEDB'` as the PostgreSQL superuser", role, role)
	default:
		return err.Error()
	}
}

// getSQLState returns "" if err did not come from a PostgreSQL server.
func getSQLState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
