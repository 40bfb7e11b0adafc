package postgrestest

import (
	"database/sql"
	"os"
	"path/filepath"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"rankline/server/migrations"
)

// LoadFixtures runs each SQL file of directory on the empty database, after
// applying the migrations up to the version that starts the file's name.
func LoadFixtures(t testing.TB, databaseURL, directory string) {
	t.Helper()
	database, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	defer database.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, database, migrations.Files)
	require.NoError(t, err)
	files, err := os.ReadDir(directory)
	require.NoError(t, err)

	for _, file := range files {
		version, err := goose.NumericComponent(file.Name())
		require.NoError(t, err)
		_, err = provider.UpTo(t.Context(), version)
		require.NoError(t, err)
		statements, err := os.ReadFile(filepath.Join(directory, file.Name()))
		require.NoError(t, err)
		_, err = database.ExecContext(t.Context(), string(statements))
		require.NoError(t, err, file.Name())
	}
}
