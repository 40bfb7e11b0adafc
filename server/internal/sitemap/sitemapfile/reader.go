// Package sitemapfile downloads and reads the sitemap formats that Google
// accepts: XML, index, text, RSS and Atom, gzipped or not.
package sitemapfile

import (
	"bufio"
	"compress/gzip"
	"errors"
	"io"
	"unicode"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"rankline/server/internal/sitemap/pageurl"
)

// The sitemap protocol's limits on one file.
const (
	MaxFileBytes = 50 << 20
	MaxFileURLs  = 50_000
)

const gzipSignature = "\x1f\x8b"

// Document is the content of one sitemap file.
type Document struct {
	// IsIndex reports that URLs names sitemap files instead of pages.
	IsIndex bool
	// URLs holds each URL once, in the order of the file.
	URLs []pageurl.URL
	// InvalidURLCount counts the entries that are not absolute http or https URLs.
	InvalidURLCount int
}

// Read streams a sitemap file and keeps only its URLs. The content decides the
// format, because file names and content types are often wrong. Every error is
// a Failure.
func Read(file io.Reader) (Document, error) {
	content, err := decompressFile(file)
	if err != nil {
		return Document{}, Failure{Reason: ReasonMalformed}
	}
	limited := &io.LimitedReader{R: content, N: MaxFileBytes + 1}
	text := transform.NewReader(limited, textunicode.BOMOverride(textunicode.UTF8.NewDecoder()))

	builder := documentBuilder{seenKeys: map[string]bool{}}
	err = readEntries(bufio.NewReader(text), &builder)
	switch {
	case limited.N == 0:
		return Document{}, Failure{Reason: ReasonFileTooLarge}
	case errors.As(err, new(Failure)):
		return Document{}, err
	case err != nil:
		return Document{}, Failure{Reason: ReasonMalformed}
	case len(builder.URLs) == 0 && builder.InvalidURLCount > 0:
		return Document{}, Failure{Reason: ReasonInvalidURLs}
	}
	return builder.Document, nil
}

func decompressFile(file io.Reader) (io.Reader, error) {
	buffered := bufio.NewReader(file)
	if signature, _ := buffered.Peek(len(gzipSignature)); string(signature) != gzipSignature {
		return buffered, nil
	}
	return gzip.NewReader(buffered)
}

// readEntries selects the format by the first visible character. Server-side
// templates often emit blank lines and byte order marks before it.
func readEntries(text *bufio.Reader, builder *documentBuilder) error {
	for {
		character, _, err := text.ReadRune()
		if errors.Is(err, io.EOF) {
			return Failure{Reason: ReasonNotSitemap}
		}
		if err != nil {
			return err
		}
		if unicode.IsSpace(character) || character == '\ufeff' {
			continue
		}
		if err := text.UnreadRune(); err != nil {
			return err
		}
		if character == '<' {
			return readXML(text, builder)
		}
		return readText(text, builder)
	}
}

type documentBuilder struct {
	Document
	parser     pageurl.Parser
	seenKeys   map[string]bool
	entryCount int
}

func (b *documentBuilder) addURL(rawURL string) error {
	parsed, err := b.parser.Parse(rawURL)
	if errors.Is(err, pageurl.ErrInvalid) {
		b.InvalidURLCount++
		return nil
	}
	b.entryCount++
	if b.entryCount > MaxFileURLs {
		return Failure{Reason: ReasonTooManyURLs}
	}
	if !b.seenKeys[parsed.Key] {
		b.seenKeys[parsed.Key] = true
		b.URLs = append(b.URLs, parsed)
	}
	return nil
}
