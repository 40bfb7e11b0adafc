package pageurl

import (
	"encoding/hex"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"
)

// Decoding one of these characters would change the structure of the URL.
const (
	pathDelimiters  = "%#?/"
	queryDelimiters = "%#&=+"
)

var escapeSequences = regexp.MustCompile(`(?:%[0-9A-Fa-f]{2})+`)

// escapeUnsafeBytes percent-encodes what a request line cannot hold, and leaves
// existing escapes as they are.
func escapeUnsafeBytes(text string) string {
	return escapeMatching(text, func(character rune) bool {
		return character <= ' ' || character > '~' || character == '"' || character == '<' || character == '>'
	})
}

func decodeEscapes(address string) string {
	if !strings.Contains(address, "%") {
		return address
	}
	path, query, hasQuery := strings.Cut(address, "?")
	decoded := decodeComponent(path, pathDelimiters)
	if hasQuery {
		decoded += "?" + decodeComponent(strings.ReplaceAll(query, "%20", "+"), queryDelimiters)
	}
	return decoded
}

// decodeComponent leaves delimiters, control characters and invalid UTF-8
// percent-encoded, in upper case.
func decodeComponent(component, delimiters string) string {
	return escapeSequences.ReplaceAllStringFunc(component, func(escapes string) string {
		// The pattern matches only pairs of hexadecimal digits.
		decoded, _ := hex.DecodeString(strings.ReplaceAll(escapes, "%", ""))
		return escapeMatching(string(decoded), func(character rune) bool {
			return isForbidden(character) || strings.ContainsRune(delimiters, character)
		})
	})
}

func escapeMatching(text string, needsEscape func(rune) bool) string {
	if !strings.ContainsFunc(text, needsEscape) {
		return text
	}
	var escaped []byte
	for text != "" {
		character, size := utf8.DecodeRuneInString(text)
		if needsEscape(character) {
			for index := range size {
				escaped = fmt.Appendf(escaped, "%%%02X", text[index])
			}
		} else {
			escaped = append(escaped, text[:size]...)
		}
		text = text[size:]
	}
	return string(escaped)
}
