// Package logging builds the server's logger, which keeps users' data out of
// the log even where a library puts it into an error message.
package logging

import (
	"fmt"
	"io"
	"log/slog"
	"regexp"
)

// Verbatim marks a value that holds no user data and is logged unchanged.
type Verbatim string

// sensitiveText matches quoted values, and words that look like a URL, a host
// name, an IP address, an email address or a Google token.
var sensitiveText = regexp.MustCompile(`"(?:[^"\\]|\\.)*"|\B'[^']*'|\S*(?:@|//|ya29\.|[\pL\d]\.[\p{Ll}\p{Lo}\d])\S*`)

// NewLogger returns a logger that writes redacted JSON lines to output.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactAttribute}))
}

// Redact replaces the parts of text that can hold user data.
func Redact(text string) string {
	return sensitiveText.ReplaceAllString(text, "[redacted]")
}

func redactAttribute(_ []string, attribute slog.Attr) slog.Attr {
	if kind := attribute.Value.Kind(); kind != slog.KindString && kind != slog.KindAny {
		return attribute
	}
	value := attribute.Value.Any()
	if _, isVerbatim := value.(Verbatim); isVerbatim {
		return attribute
	}
	return slog.String(attribute.Key, Redact(fmt.Sprint(value)))
}
