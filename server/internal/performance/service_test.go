package performance

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

func TestEqualClicksAreOrderedByImpressions(t *testing.T) {
	service := newServiceWithRows(buildRow("top", 9, 10, 1), buildRow("few", 2, 10, 1), buildRow("many", 2, 90, 1))

	assert.Equal(t, []string{"top", "many", "few"}, listKeys(getPage(t, service, buildRequest()).Rows))
}

func TestATieThatCrossesGooglesFirstPageIsOrderedByImpressions(t *testing.T) {
	rows := append(buildRows(30_000), buildRow("zebra", 0, 9000, 12))
	request := buildRequest()
	request.Offset, request.RowLimit = 999, 2

	assert.Equal(t, []string{"query 999", "zebra"}, listKeys(getPage(t, newServiceWithRows(rows...), request).Rows))
}

func TestSortOrdersByAnyMetricWithUndefinedValuesLast(t *testing.T) {
	service := newServiceWithRows(buildRow("a", 9, 900, 7), buildRow("b", 5, 10, 2), buildRow("none", 0, 0, 0))
	for sort, expected := range map[Sort][]string{
		{Metric: MetricClicks, IsAscending: true}:   {"none", "b", "a"},
		{Metric: MetricImpressions}:                 {"a", "b", "none"},
		{Metric: MetricCTR}:                         {"b", "a", "none"},
		{Metric: MetricCTR, IsAscending: true}:      {"a", "b", "none"},
		{Metric: MetricPosition, IsAscending: true}: {"b", "a", "none"},
	} {
		request := buildRequest()
		request.Sort = sort

		assert.Equal(t, expected, listKeys(getPage(t, service, request).Rows), sort)
	}
}

func TestSortCoversGooglesLastPage(t *testing.T) {
	service := newServiceWithRows(append(buildRows(60_000), buildRow("zebra", 0, 9000, 12))...)

	assert.Equal(t, "zebra", getPage(t, service, buildSortedRequest()).Rows[0].Key[0])
}

func TestHasMoreEndsWithTheLastRow(t *testing.T) {
	service := newServiceWithRows(buildRows(200)...)
	for offset, expected := range map[int]bool{99: true, 100: false, 500: false} {
		request := buildRequest()
		request.Offset = offset

		assert.Equal(t, expected, getPage(t, service, request).HasMore, offset)
	}
}

func TestTopRowCountAppliesBeforeSort(t *testing.T) {
	request := buildRequest()
	request.TopRowCount = 2
	request.Sort = Sort{Metric: MetricClicks, IsAscending: true}

	assert.Equal(t, []string{"query 1", "query 0"}, listKeys(getPage(t, newServiceWithRows(buildRows(300)...), request).Rows))
}

func TestTotalsCoverRowsOutsideTheSearch(t *testing.T) {
	request := buildRequest()
	request.Search = Search{Operator: domain.OperatorContains, Expression: "rye"}

	page := getPage(t, newServiceWithRows(buildRow("rye", 3, 30, 1), buildRow("oat", 1, 10, 1)), request)

	assert.Equal(t, &Totals{RowCount: 2, Clicks: 4, Impressions: 40}, page.Totals)
	assert.Equal(t, new(1), page.MatchCount)
}

func TestAPageFromOnlyTheTopRowsHasNoTotalsAndIsNotTruncated(t *testing.T) {
	page := getPage(t, newServiceWithRows(buildRows(30_000)...), buildRequest())

	assert.Nil(t, page.Totals)
	assert.False(t, page.IsTruncated)
}

func TestARowOnTwoOfGooglesPagesCountsOnce(t *testing.T) {
	rows := buildRows(25_000)
	service := newServiceWithRows(append(rows, rows[24_999])...)

	assert.Equal(t, 25_000, getPage(t, service, buildSortedRequest()).Totals.RowCount)
}

func TestAReportPastTheRowCapIsTruncated(t *testing.T) {
	page := getPage(t, newServiceWithRows(buildRows(100_001)...), buildSortedRequest())

	assert.True(t, page.IsTruncated)
	assert.Equal(t, 100_000, page.Totals.RowCount)
}

func TestComparisonOfATopRow(t *testing.T) {
	for name, test := range map[string]struct {
		previous []domain.Row
		expected *domain.Metrics
	}{
		"is found on a later page":         {append(buildRows(30_000), buildRow("rye", 0, 7, 40)), &domain.Metrics{Impressions: 7, Position: 40}},
		"is zero if absent":                {buildRows(10), &domain.Metrics{}},
		"is unknown in a truncated period": {buildRows(100_001), nil},
	} {
		t.Run(name, func(t *testing.T) {
			source := &fakeSource{current: []domain.Row{buildRow("rye", 50, 500, 2)}, previous: test.previous}

			assert.Equal(t, test.expected, getPage(t, source.newService(), buildComparedRequest()).Rows[0].Comparison)
		})
	}
}
