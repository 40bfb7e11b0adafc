package postgres_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
)

func TestReplicasCanMigrateOneDatabaseConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error {
			database, err := postgres.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			database.Close()
			return nil
		})
	}

	assert.NoError(t, replicas.Wait())
}

// LinkStore deletes a device with its last link.
func TestEveryTableButDevicesCascadesFromAccounts(t *testing.T) {
	t.Parallel()
	database := postgrestest.OpenDatabase(t, postgrestest.CreateDatabase(t))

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
