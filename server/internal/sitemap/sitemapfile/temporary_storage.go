package sitemapfile

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"math"
	"os"

	"golang.org/x/sync/semaphore"
)

// MaxTemporaryBytes bounds the temporary files of one replica.
const MaxTemporaryBytes = 3_000_000_000

// ErrStorageFull is the cause of a write that TemporaryStorage refuses.
var ErrStorageFull = errors.New("temporary sitemap files have reached their total size limit")

// TemporaryStorage creates temporary files and bounds their total size.
type TemporaryStorage struct {
	freeBytes *semaphore.Weighted
}

// NewTemporaryStorage returns a storage whose open files hold at most maxBytes together.
func NewTemporaryStorage(maxBytes int64) *TemporaryStorage {
	return &TemporaryStorage{freeBytes: semaphore.NewWeighted(maxBytes)}
}

// TemporaryFile appends what is written, and is read once from its start.
type TemporaryFile struct {
	io.Reader
	file      *os.File
	storage   *TemporaryStorage
	byteCount int64
}

// CreateFile returns a file that is already unlinked. It stays usable until it
// is closed, and a crash leaves nothing behind.
func (s *TemporaryStorage) CreateFile() (*TemporaryFile, error) {
	file, err := os.CreateTemp("", "rankline-sitemap-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return &TemporaryFile{Reader: io.NewSectionReader(file, 0, math.MaxInt64), file: file, storage: s}, nil
}

// Write fails at the storage's limit as it does on a full disk. Waiting instead
// would deadlock writers that each hold a part of the storage.
func (f *TemporaryFile) Write(content []byte) (int, error) {
	if !f.storage.freeBytes.TryAcquire(int64(len(content))) {
		return 0, &fs.PathError{Op: "write", Path: f.file.Name(), Err: ErrStorageFull}
	}
	f.byteCount += int64(len(content))
	return f.file.Write(content)
}

// Close deletes the file and returns its bytes to the storage.
func (f *TemporaryFile) Close() error {
	err := f.file.Close()
	f.storage.freeBytes.Release(f.byteCount)
	f.byteCount = 0
	return err
}
