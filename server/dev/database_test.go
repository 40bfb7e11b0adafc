package main

import (
	"io"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestEachConnectionFailureNamesItsRemedy(t *testing.T) {
	connectionConfig := &pgx.ConnConfig{Config: pgconn.Config{Host: "localhost", Port: 5432, User: "ana"}}
	for expected, err := range map[string]error{
		"unreachable at localhost:5432: start it":      io.EOF,
		"createuser --createdb ana":                    &pgconn.PgError{Code: "28000"},
		`password of the role "ana": set DATABASE_URL`: &pgconn.PgError{Code: "28P01"},
		`ALTER ROLE "ana" CREATEDB`:                    &pgconn.PgError{Code: "42501"},
	} {
		assert.Contains(t, describeRemedy(err, connectionConfig), expected)
	}
}
