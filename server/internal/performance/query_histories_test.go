package performance

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

func buildQueries(prefix string, queryCount int) []string {
	queries := make([]string, queryCount)
	for index := range queries {
		queries[index] = fmt.Sprint(prefix, index)
	}
	return queries
}

func TestQueryHistoriesKeepTheRequestedSpellingAndOrder(t *testing.T) {
	metrics := domain.Metrics{Clicks: 1, Impressions: 10, Position: 4}
	source := &fakeSource{current: []domain.Row{{Key: domain.RowKey{"2027-01-02", "rye bread"}, Metrics: metrics}}}
	request := HistoryRequest{Period: thisWeek, Queries: []string{"unranked", " Rye  BREAD"}}

	actual, err := NewReader(source).ReadQueryHistories(t.Context(), "", request)

	require.NoError(t, err)
	assert.Equal(t, []QueryHistory{{Query: "unranked"}, {Query: " Rye  BREAD", Rows: []domain.Row{buildRow("2027-01-02", 1, 10, 4)}}}, actual)
}

func TestABatchMatchesEachQueryLiterallyAndOnce(t *testing.T) {
	assert.Equal(t, []string{`^(?:a\|b|c\+\+)$`}, buildBatchExpressions([]string{"C++", "a|b", "c++"}, 28))
}

func TestBatchesOf16MonthsFitOnOnePageEach(t *testing.T) {
	assert.Len(t, buildBatchExpressions(buildQueries("q", 51), 486), 1)
	assert.Len(t, buildBatchExpressions(buildQueries("q", 52), 486), 2)
}

func TestBatchesStayWithinGooglesExpressionLimit(t *testing.T) {
	expressions := buildBatchExpressions(buildQueries(strings.Repeat("long ", 20), 100), 7)

	require.Len(t, expressions, 3)
	for _, expression := range expressions {
		assert.LessOrEqual(t, len(expression), 4096)
	}
}
