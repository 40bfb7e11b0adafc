package performance

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

func TestEveryPageOfShuffledRowsEqualsThatOfTheSortedRows(t *testing.T) {
	sorted := buildRows(500)
	shuffled := slices.Clone(sorted)
	rand.New(rand.NewPCG(1, 1)).Shuffle(len(shuffled), func(a, b int) { shuffled[a], shuffled[b] = shuffled[b], shuffled[a] })

	for offset := 0; offset < len(sorted); offset += 10 {
		page, _ := selectPage(shuffled, Sort{}, offset, 10)

		assert.Equal(t, sorted[offset:offset+10], page, offset)
	}
}

func TestEqualSortKeysAreOrderedByClicksThenImpressionsThenKey(t *testing.T) {
	a, b, c, d := buildRow("a", 1, 10, 5), buildRow("b", 1, 10, 5), buildRow("c", 1, 20, 5), buildRow("d", 2, 10, 5)

	page, _ := selectPage([]domain.Row{b, a, c, d}, Sort{Metric: MetricPosition}, 0, 4)

	assert.Equal(t, []domain.Row{d, c, a, b}, page)
}

func TestTheLargestTopRowCountKeepsEveryRow(t *testing.T) {
	request := buildRequest()
	request.TopRowCount = math.MaxInt

	assert.Len(t, getPage(t, newServiceWithRows(buildRows(3)...), request).Rows, 3)
}
