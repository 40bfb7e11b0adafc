package postgrestest

import (
	"flag"
	"log"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/postgres"
)

// parallelTestCount keeps all packages together within PostgreSQL's default of
// 100 connections, however many cores the machine has.
const parallelTestCount = "2"

// emptyTablesStatement avoids TRUNCATE, which is slower on small tables.
const emptyTablesStatement = `DO $$ BEGIN EXECUTE (
	SELECT string_agg(format('DELETE FROM %I', tablename), '; ')
	FROM pg_tables
	WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'river_migration')
); END $$`

var (
	idleMutex sync.Mutex
	// idleNames lists the migrated databases that no test uses.
	idleNames  []string
	hasCleanup bool
)

// RunTests is the TestMain of a package that calls AcquireDatabase. It drops
// the package's databases after the last test.
func RunTests(m *testing.M) {
	hasCleanup = true
	if err := flag.Set("test.parallel", parallelTestCount); err != nil {
		log.Fatal(err)
	}
	m.Run()
	for _, name := range idleNames {
		if err := dropDatabase(name); err != nil {
			log.Fatal(err)
		}
	}
}

// AcquireDatabase returns a migrated database with empty tables. Later tests
// reuse it, because creating, migrating and dropping one takes longer than most tests.
func AcquireDatabase(t testing.TB) *postgres.Database {
	t.Helper()
	require.True(t, hasCleanup, "TestMain must call postgrestest.RunTests")
	name, isReused := takeIdleDatabase()
	if !isReused {
		name = createRandomDatabase(t)
	}
	t.Cleanup(func() { releaseDatabase(name) })
	database := OpenDatabase(t, BuildDatabaseURL(name))
	_, err := database.Pool.Exec(t.Context(), emptyTablesStatement)
	require.NoError(t, err)
	return database
}

func takeIdleDatabase() (name string, isFound bool) {
	idleMutex.Lock()
	defer idleMutex.Unlock()
	if len(idleNames) == 0 {
		return "", false
	}
	name, idleNames = idleNames[0], idleNames[1:]
	return name, true
}

func releaseDatabase(name string) {
	idleMutex.Lock()
	defer idleMutex.Unlock()
	idleNames = append(idleNames, name)
}
