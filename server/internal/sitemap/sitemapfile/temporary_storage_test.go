package sitemapfile

import (
	"io"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func writeTemporaryFile(t *testing.T, storage *TemporaryStorage, content string) (*TemporaryFile, error) {
	t.Helper()
	file, err := storage.CreateFile()
	require.NoError(t, err)
	t.Cleanup(func() { _ = file.Close() })
	_, err = io.WriteString(file, content)
	return file, err
}

func TestOpenTemporaryFileHasNoDirectoryEntry(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	_, err := writeTemporaryFile(t, NewTemporaryStorage(5), "12345")
	require.NoError(t, err)

	entries, err := os.ReadDir(directory)

	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestTemporaryFilesShareOneSizeLimit(t *testing.T) {
	storage := NewTemporaryStorage(5)
	_, err := writeTemporaryFile(t, storage, "123")
	require.NoError(t, err)

	_, err = writeTemporaryFile(t, storage, "456")

	assert.ErrorIs(t, err, ErrStorageFull)
}

func TestClosedTemporaryFileFreesItsBytes(t *testing.T) {
	storage := NewTemporaryStorage(5)
	file, err := writeTemporaryFile(t, storage, "123")
	require.NoError(t, err)
	require.NoError(t, file.Close())

	_, err = writeTemporaryFile(t, storage, "12345")

	assert.NoError(t, err)
}
