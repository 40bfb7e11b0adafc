package performance

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

func TestQuickWinThresholds(t *testing.T) {
	for metrics, expected := range map[domain.Metrics]bool{
		{Impressions: 100, Position: 10.99}: false,
		{Impressions: 100, Position: 11}:    true,
		{Impressions: 100, Position: 20}:    true,
		{Impressions: 100, Position: 20.01}: false,
		{Impressions: 99, Position: 15}:     false,
		{Impressions: 1000, Position: 6}:    false,
	} {
		assert.Equal(t, expected, isQuickWin(metrics), metrics)
	}
}

func TestQuickWinsComeFromEveryPageWithMostImpressionsFirst(t *testing.T) {
	rows := append(buildRows(30_000), buildRow("/few", 0, 150, 12), buildRow("/many", 0, 900, 18))

	page, err := newServiceWithRows(rows...).FindQuickWins(t.Context(), ana, buildRequest())

	require.NoError(t, err)
	assert.Equal(t, []string{"/many", "/few"}, listKeys(page.Rows))
}
