package reportlink

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"rankline/server/internal/domain"
)

const (
	imageExtension = ".png"
	directoryMode  = 0o700
	fileMode       = 0o600
)

// imageDirectory holds each image at <account directory>/<link id>.png.
type imageDirectory struct {
	path string
}

func createImageDirectory(uploadDirectory string) (imageDirectory, error) {
	path := filepath.Join(uploadDirectory, "report-images")
	if err := os.MkdirAll(path, directoryMode); err != nil {
		return imageDirectory{}, fmt.Errorf("UPLOAD_DIRECTORY must be writable: %w", err)
	}
	return imageDirectory{path: path}, nil
}

// getAccountDirectoryName hashes accountID, so that no text of a request is part of a path.
func getAccountDirectoryName(accountID string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(accountID)))
}

func (d imageDirectory) getImagePath(link Link) string {
	return filepath.Join(d.path, getAccountDirectoryName(link.AccountID), link.ID+imageExtension)
}

// writeImage does not truncate an existing file, which has the same content and
// may have readers.
func (d imageDirectory) writeImage(link Link, image []byte) error {
	path := d.getImagePath(link)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(image)
	return errors.Join(err, file.Close())
}

func (d imageDirectory) openImage(link Link) (io.ReadCloser, error) {
	file, err := os.Open(d.getImagePath(link))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, domain.Errorf(domain.CodeNotFound, "the link's image file does not exist")
	}
	return file, err
}

// findImages maps link ids to the paths of the images in the matching account directories.
func (d imageDirectory) findImages(accountDirectoryPattern string) (map[string]string, error) {
	relativePaths, err := fs.Glob(os.DirFS(d.path), accountDirectoryPattern+"/*"+imageExtension)
	pathsByID := map[string]string{}
	for _, relativePath := range relativePaths {
		id := strings.TrimSuffix(filepath.Base(relativePath), imageExtension)
		pathsByID[id] = filepath.Join(d.path, relativePath)
	}
	return pathsByID, err
}

// deleteImage also deletes the account directory with its last image.
func deleteImage(path string) error {
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	// This fails while the directory holds another image.
	_ = os.Remove(filepath.Dir(path))
	return nil
}
