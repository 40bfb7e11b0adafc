package sitemap

import (
	"encoding/gob"
	"io"
	"math"
	"os"
	"slices"

	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

// pageChunkSize bounds the rows in memory, and the time for which storing them
// makes an inspection wait.
const pageChunkSize = 5000

// pageSpool is a queue on disk for the pages that a count has read but not stored.
type pageSpool struct {
	file       *os.File
	encoder    *gob.Encoder
	decoder    *gob.Decoder
	chunkCount int
}

// newPageSpool returns an empty spool. The caller must call Close.
func newPageSpool() (*pageSpool, error) {
	file, err := sitemapfile.CreateTemporaryFile()
	if err != nil {
		return nil, err
	}
	// The section gives the decoder an offset of its own.
	content := io.NewSectionReader(file, 0, math.MaxInt64)
	return &pageSpool{file: file, encoder: gob.NewEncoder(file), decoder: gob.NewDecoder(content)}, nil
}

func (s *pageSpool) writePages(file File, pageURLs []pageurl.URL) error {
	chunk := PageChunk{File: file, FirstPosition: file.FirstPosition}
	for chunk.URLs = range slices.Chunk(pageURLs, pageChunkSize) {
		if err := s.encoder.Encode(chunk); err != nil {
			return err
		}
		s.chunkCount++
		chunk.FirstPosition += len(chunk.URLs)
	}
	return nil
}

func (s *pageSpool) readChunk() (PageChunk, error) {
	var chunk PageChunk
	err := s.decoder.Decode(&chunk)
	return chunk, err
}

func (s *pageSpool) Close() error {
	return s.file.Close()
}
