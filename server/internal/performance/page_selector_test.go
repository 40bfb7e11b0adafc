package performance

import (
	"cmp"
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

// buildTiedRows has few distinct values, and rows without a CTR or a position.
func buildTiedRows(random *rand.Rand) []domain.Row {
	rows := make([]domain.Row, 1+random.IntN(200))
	for index, key := range random.Perm(len(rows)) {
		clicks := random.IntN(3)
		rows[index] = buildRow(fmt.Sprint(key), clicks, clicks+random.IntN(3), float64(random.IntN(3)))
	}
	return rows
}

func sortAllRows(rows []domain.Row, sort Sort) []domain.Row {
	return slices.SortedFunc(slices.Values(rows), func(a, b domain.Row) int {
		return cmp.Or(
			cmp.Compare(sort.getSortKey(a.Metrics), sort.getSortKey(b.Metrics)),
			cmp.Compare(b.Clicks, a.Clicks),
			cmp.Compare(b.Impressions, a.Impressions),
			cmp.Compare(a.Key[0], b.Key[0]),
		)
	})
}

func TestPagesOfRandomTiedRowsEqualThoseOfAFullSort(t *testing.T) {
	metrics := []Metric{MetricClicks, MetricImpressions, MetricCTR, MetricPosition}
	for seed := range uint64(2000) {
		random := rand.New(rand.NewPCG(seed, 0))
		rows := buildTiedRows(random)
		sort := Sort{Metric: metrics[random.IntN(len(metrics))], IsAscending: random.IntN(2) == 0}
		request := Request{Offset: random.IntN(60), RowLimit: 1 + random.IntN(20)}
		expectedPage, expectedHasMore := slicePage(sortAllRows(rows, sort), request)

		page, hasMore := selectPage(rows, sort, request.Offset, request.RowLimit)

		require.Equal(t, expectedPage, page, "seed %d", seed)
		require.Equal(t, expectedHasMore, hasMore, "seed %d", seed)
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
