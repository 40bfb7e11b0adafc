package speed

import (
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

func TestNormalizePublicURLGivesTheAddressThatABrowserRequests(t *testing.T) {
	for rawURL, expected := range map[string]string{
		" HTTPS://Example.com ":               "https://example.com/",
		"https://bücher.example/café#top":     "https://xn--bcher-kva.example/caf%C3%A9",
		"https://ana:password@example.com/?a": "https://example.com/?a",
	} {
		actual, err := normalizePublicURL(rawURL)

		assert.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizePublicURLRefusesWhatGoogleCannotLoad(t *testing.T) {
	for _, rawURL := range []string{"ftp://example.com/", "http://localhost:3000/", "https://shop.local/", "http://127.0.0.1/", "http://[::1]/"} {
		_, err := normalizePublicURL(rawURL)

		assert.Equal(t, domain.CodeInvalidRequest, domain.CodeOf(err), rawURL)
	}
}

func TestTopFixesAreOrderedByTimeThenBytes(t *testing.T) {
	actual := selectTopFixes([]Fix{{SavedBytes: 10}, {SavedBytes: 900}, {SavedMs: 50}, {SavedCLS: 0.1}, {SavedMs: 1200}, {SavedBytes: 20}})

	assert.Equal(t, []Fix{{SavedMs: 1200}, {SavedCLS: 0.1}, {SavedMs: 50}, {SavedBytes: 900}, {SavedBytes: 20}}, actual)
}

func TestAFixWithoutSavingsIsDropped(t *testing.T) {
	assert.Empty(t, selectTopFixes([]Fix{{Title: "Network dependency tree"}}))
}

type unresponsiveMeasurer struct{}

func (unresponsiveMeasurer) MeasurePage(ctx context.Context, _ Target) (Result, error) {
	<-ctx.Done()
	return Result{}, ctx.Err()
}

func TestAMeasurementTimesOutAfter120Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := Service{Measurer: unresponsiveMeasurer{}, Logger: slog.New(slog.DiscardHandler)}
		startTime := time.Now()

		actual := service.measureTarget(t.Context(), Target{})

		assert.Equal(t, Outcome{FailureReason: ReasonTimeout}, actual)
		assert.Equal(t, 120*time.Second, time.Since(startTime))
	})
}
