package logging

import (
	"errors"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRedact(t *testing.T) {
	for text, expected := range map[string]string{
		`Get "https://example.com/a": EOF`:   `Get [redacted]: EOF`,
		`bad query "rye \"sour\" bread"`:     `bad query [redacted]`,
		`can't read 'rye bread'`:             `can't read [redacted]`,
		`lookup bücher.example on 10.0.0.1`:  `lookup [redacted] on [redacted]`,
		`550 <ana@example.com> unknown`:      `550 [redacted] unknown`,
		`tokens ya29.A0b and 1//0gX`:         `tokens [redacted] and [redacted]`,
		`Google answered 503. Try it later.`: `Google answered 503. Try it later.`,
	} {
		assert.Equal(t, expected, Redact(text))
	}
}

func TestTheLoggerRedactsMessagesAndAttributesOfEveryType(t *testing.T) {
	var output strings.Builder
	logger := NewLogger(&output, slog.LevelInfo).With("site", "sc-domain:example.com")

	logger.Error("read example.com", "error", errors.New("dial example.com"), slog.Group("job", "urls", []string{"example.com"}))

	assert.Equal(t, 4, strings.Count(output.String(), "[redacted]"))
	assert.NotContains(t, output.String(), "example")
}
