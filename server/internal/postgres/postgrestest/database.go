// Package postgrestest gives each test a PostgreSQL database to itself, on the
// server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"maps"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/postgres"
)

const maintenanceDatabase = "postgres"

// CreateDatabase returns the URL of a database without a schema, which ends with
// the test. Tests that need no migration of their own use AcquireDatabase.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := createRandomDatabase(t)
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return BuildDatabaseURL(name)
}

// OpenDatabase migrates and opens databaseURL until the test ends.
func OpenDatabase(t testing.TB, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.NewDatabase(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	require.NoError(t, database.MigrateSchema(t.Context()))
	return database
}

// StartOutage closes database's connections and refuses new ones until
// endOutage is called.
func StartOutage(t testing.TB, database *postgres.Database) (endOutage func()) {
	t.Helper()
	name := database.Pool.Config().ConnConfig.Database
	executeOnServer(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	executeOnServer(t, "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", name)
	database.Pool.Reset()
	endOutage = func() { executeOnServer(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") }
	t.Cleanup(endOutage)
	return endOutage
}

// DumpTables returns the rows of every table as text, keyed by table name.
func DumpTables(t testing.TB, database *postgres.Database) map[string][]string {
	t.Helper()
	queryStrings := func(query string) []string {
		rows, _ := database.Pool.Query(context.Background(), query)
		values, err := pgx.CollectRows(rows, pgx.RowTo[string])
		require.NoError(t, err)
		return values
	}
	tables := map[string][]string{}
	for _, name := range queryStrings("SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		tables[name] = queryStrings("SELECT to_jsonb(entire_row)::text FROM " + name + " AS entire_row")
	}
	return tables
}

// DumpOwnTables is DumpTables without the tables of River and goose.
func DumpOwnTables(t testing.TB, database *postgres.Database) map[string][]string {
	t.Helper()
	tables := DumpTables(t, database)
	maps.DeleteFunc(tables, func(name string, _ []string) bool {
		return strings.HasPrefix(name, "river_") || strings.HasPrefix(name, "goose_")
	})
	require.NotEmpty(t, tables)
	return tables
}

// BuildDatabaseURL returns the URL of the database called name.
func BuildDatabaseURL(name string) string {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	if err != nil {
		panic("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func createRandomDatabase(t testing.TB) (name string) {
	t.Helper()
	name = "rankline_test_" + strings.ToLower(rand.Text())
	executeOnServer(t, "CREATE DATABASE "+name)
	return name
}

func dropDatabase(name string) error {
	return executeStatement(maintenanceDatabase, "DROP DATABASE "+name+" WITH (FORCE)")
}

func executeOnServer(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	err := executeStatement(maintenanceDatabase, statement, arguments...)
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL to a server where the role may create databases")
}

func executeStatement(databaseName, statement string, arguments ...any) error {
	// t.Context is already cancelled when cleanup functions run.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, BuildDatabaseURL(databaseName))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement, arguments...)
	return err
}
