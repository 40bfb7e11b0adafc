package postgres_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
)

func newUnmigratedDatabase(t *testing.T, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.NewDatabase(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return database
}

func TestReplicasCanMigrateOneDatabaseConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)

	var replicas errgroup.Group
	for range 3 {
		database := newUnmigratedDatabase(t, databaseURL)
		replicas.Go(func() error { return database.MigrateSchema(t.Context()) })
	}

	assert.NoError(t, replicas.Wait())
}

func TestQueriesAreUnavailableBeforeTheMigration(t *testing.T) {
	t.Parallel()
	database := newUnmigratedDatabase(t, postgrestest.BuildDatabaseURL("postgres"))

	_, err := postgres.NewLinkStore(database).GetDeviceID(t.Context(), []byte("hash"))

	assert.Equal(t, domain.CodeDatabaseUnavailable, domain.CodeOf(err))
}

func TestAMissingDatabaseIsNotAnOutage(t *testing.T) {
	t.Parallel()
	database := newUnmigratedDatabase(t, postgrestest.BuildDatabaseURL("rankline_test_missing"))

	assert.Equal(t, domain.CodeInternal, domain.CodeOf(database.MigrateSchema(t.Context())))
}

// LinkStore deletes a device with its last link.
func TestEveryTableButDevicesCascadesFromAccounts(t *testing.T) {
	t.Parallel()
	database := postgrestest.AcquireDatabase(t)

	rows, _ := database.Pool.Query(t.Context(), `
		WITH RECURSIVE cascading (table_id) AS (
			SELECT 'accounts'::regclass::oid
			UNION
			SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id WHERE confdeltype = 'c'
		)
		SELECT relname FROM pg_class
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname !~ '^(river|goose)_'
			AND oid NOT IN (SELECT table_id FROM cascading)`)
	otherTables, err := pgx.CollectRows(rows, pgx.RowTo[string])

	require.NoError(t, err)
	assert.Equal(t, []string{"devices"}, otherTables)
}
