package performance

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

func buildIndex(rows ...domain.Row) *rowIndex {
	return newRowIndex([]domain.ReportPage{{Rows: rows}})
}

func TestAFullIndexFindsEveryRow(t *testing.T) {
	rows := buildRows(1000)
	index := buildIndex(rows...)

	for _, row := range rows {
		assert.Equal(t, &row, index.findRow(row.Key))
	}
}

func TestAnIndexFindsNoRowForAnAbsentKey(t *testing.T) {
	for _, rowCount := range []int{0, 1, 1000} {
		assert.Nil(t, buildIndex(buildRows(rowCount)...).findRow(domain.RowKey{"rye"}), rowCount)
	}
}

func TestAnIndexKeepsTheFirstRowOfARepeatedKey(t *testing.T) {
	first, second := buildRow("rye", 2, 20, 1), buildRow("rye", 1, 10, 1)

	assert.Equal(t, []domain.Row{first}, buildIndex(first, second).rows)
}

func TestKeysThatDifferInTheSecondDimensionAreDistinct(t *testing.T) {
	rows := []domain.Row{{Key: domain.RowKey{"rye", "usa"}}, {Key: domain.RowKey{"rye", "deu"}}}

	assert.Equal(t, rows, buildIndex(rows...).rows)
}

func TestAnIndexOfRandomRowsAgreesWithAMap(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	pickKey := func() domain.RowKey { return domain.RowKey{fmt.Sprint(random.IntN(20)), fmt.Sprint(random.IntN(20))} }
	for rowCount := range 200 {
		rows, expected := make([]domain.Row, rowCount), map[domain.RowKey]*domain.Row{}
		for index := range rows {
			key := pickKey()
			rows[index] = domain.Row{Key: key, Metrics: domain.Metrics{Clicks: index}}
			if expected[key] == nil {
				expected[key] = &rows[index]
			}
		}

		index := buildIndex(rows...)

		for range 200 {
			key := pickKey()
			require.Equal(t, expected[key], index.findRow(key), "%q among %d rows", key, rowCount)
		}
	}
}
