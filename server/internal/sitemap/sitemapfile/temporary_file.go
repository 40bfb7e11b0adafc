package sitemapfile

import (
	"errors"
	"fmt"
	"os"
)

// CreateTemporaryFile returns a file that is already unlinked. It stays usable
// until it is closed, and a crash leaves nothing behind.
func CreateTemporaryFile() (*os.File, error) {
	file, err := os.CreateTemp("", "rankline-sitemap-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}
