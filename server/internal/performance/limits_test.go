package performance

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

func TestAReportIsTruncatedFromTheRowCapOn(t *testing.T) {
	for rowCount, expected := range map[int]bool{99_999: false, 100_000: true} {
		page := getPage(t, newServiceWithRows(buildRows(rowCount)...), buildSortedRequest())

		assert.Equal(t, expected, page.IsTruncated, rowCount)
	}
}

func TestSearchEndsAtTopRowCount(t *testing.T) {
	service := newServiceWithRows(buildRows(300)...)
	for expression, expected := range map[string][]string{"query 24": {"query 24"}, "query 25": nil} {
		request := buildRequest()
		request.TopRowCount = 25
		request.Search = Search{Operator: domain.OperatorContains, Expression: expression}

		assert.Equal(t, expected, listKeys(getPage(t, service, request).Rows), expression)
	}
}

func TestATieAtTopRowCountKeepsTheRowWithMoreImpressions(t *testing.T) {
	service := newServiceWithRows(buildRow("top", 9, 10, 1), buildRow("few", 2, 10, 1), buildRow("many", 2, 11, 1))
	request := buildRequest()
	request.TopRowCount = 2

	assert.Equal(t, []string{"top", "many"}, listKeys(getPage(t, service, request).Rows))
}

func TestClickMoverThresholds(t *testing.T) {
	for name, test := range map[string]struct {
		previousClicks, clicks int
		expected               []string
	}{
		"no change":                  {1, 1, nil},
		"a first click is not new":   {0, 1, []string{"rye +1.0"}},
		"the last click is not lost": {1, 0, []string{"rye -1.0"}},
	} {
		t.Run(name, func(t *testing.T) {
			source := &fakeSource{
				previous: []domain.Row{buildRow("rye", test.previousClicks, 1, 8)},
				current:  []domain.Row{buildRow("rye", test.clicks, 1, 8)},
			}

			assert.Equal(t, test.expected, describeMovers(findMovers(t, source.newService(), buildComparedRequest(), MetricClicks)))
		})
	}
}

func TestAPositionMoverIsFoundOnGooglesLastPage(t *testing.T) {
	source := &fakeSource{
		previous: append(buildRows(60_000), buildRow("zebra", 0, 10, 30)),
		current:  append(buildRows(60_000), buildRow("zebra", 0, 10, 27)),
	}

	assert.Equal(t, []string{"zebra +3.0"}, describeMovers(findMovers(t, source.newService(), buildComparedRequest(), MetricPosition)))
}
