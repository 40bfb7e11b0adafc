package sitemapfile

import (
	"bufio"
	"bytes"
	"errors"
	"io"
	"strings"
)

// readText reads a file with one URL on each line.
func readText(text io.Reader, builder *documentBuilder) error {
	scanner := bufio.NewScanner(text)
	scanner.Split(splitLines)
	for scanner.Scan() {
		line := strings.TrimSpace(scanner.Text())
		if line == "" {
			continue
		}
		if err := builder.addURL(line); err != nil {
			return err
		}
	}
	err := scanner.Err()
	if errors.Is(err, bufio.ErrTooLong) || (err == nil && len(builder.URLs) == 0) {
		return Failure{Reason: ReasonNotSitemap}
	}
	return err
}

// splitLines is bufio.ScanLines, except that a carriage return alone also ends a line.
func splitLines(data []byte, atEOF bool) (advance int, line []byte, err error) {
	if index := bytes.IndexAny(data, "\r\n"); index >= 0 {
		return index + 1, data[:index], nil
	}
	return bufio.ScanLines(data, atEOF)
}
