package sitemap

import (
	"bufio"
	"encoding/gob"

	"rankline/server/internal/sitemap/sitemapfile"
)

// spool is a queue on disk. Write every item before reading the first, and call
// deleteFile at the end. Each item gets its own encoder and decoder, because
// both keep a buffer as large as their largest item.
type spool[Item any] struct {
	storage *sitemapfile.TemporaryStorage
	// file and reader are nil until the first write.
	file   *sitemapfile.TemporaryFile
	reader *bufio.Reader
	// itemCount includes the items that were read.
	itemCount int
}

func (s *spool[Item]) writeItem(item Item) error {
	if s.file == nil {
		file, err := s.storage.CreateFile()
		if err != nil {
			return err
		}
		s.file, s.reader = file, bufio.NewReader(file)
	}
	s.itemCount++
	return gob.NewEncoder(s.file).Encode(item)
}

func (s *spool[Item]) readItem() (Item, error) {
	var item Item
	err := gob.NewDecoder(s.reader).Decode(&item)
	return item, err
}

func (s *spool[Item]) deleteFile() {
	if s.file != nil {
		_ = s.file.Close()
	}
}
