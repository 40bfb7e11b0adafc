package performance

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

func buildIndex(rows ...domain.Row) *rowIndex {
	index := newRowIndex(len(rows))
	for _, row := range rows {
		index.addRow(row)
	}
	return index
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
