package reportlink

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"fmt"
	"image/png"

	"rankline/server/internal/domain"
)

const (
	maxImageBytes = 5 << 20
	maxTextBytes  = 2048
)

// Upload is a report to publish.
type Upload struct {
	PropertyName string
	PeriodLabel  string
	Image        []byte
	// ReuseLink asks for the active link of an equal upload, if there is one.
	ReuseLink bool
}

func hashUpload(upload Upload) []byte {
	hash := sha256.New()
	hash.Write(fmt.Appendf(nil, "%q%q", upload.PropertyName, upload.PeriodLabel))
	hash.Write(upload.Image)
	return hash.Sum(nil)
}

func validateUpload(upload Upload) error {
	return cmp.Or(
		validateText("propertyName", upload.PropertyName),
		validateText("periodLabel", upload.PeriodLabel),
		validateImage(upload.Image),
	)
}

func validateText(fieldName, text string) error {
	if text == "" || len(text) > maxTextBytes {
		return domain.Errorf(domain.CodeInvalidRequest, "%s must have between 1 and %d bytes, got %d", fieldName, maxTextBytes, len(text))
	}
	return nil
}

// validateImage reads only the header, because a small file can decode to gigabytes.
func validateImage(image []byte) error {
	if len(image) > maxImageBytes {
		return domain.Errorf(domain.CodePayloadTooLarge, "image must have at most %d bytes, got %d", maxImageBytes, len(image))
	}
	if _, err := png.DecodeConfig(bytes.NewReader(image)); err != nil {
		return domain.Errorf(domain.CodeInvalidRequest, "image must be a PNG file: %w", err)
	}
	return nil
}
