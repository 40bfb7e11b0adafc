package performance

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

var twoDays = []domain.Row{buildRow("2027-01-02", 9, 90, 3), buildRow("2027-01-01", 5, 50, 3)}

func buildDaysRequest() Request {
	request := buildRequest()
	request.Query.Dimensions = []domain.Dimension{domain.DimensionDate}
	return request
}

func TestDaysComeOldestFirst(t *testing.T) {
	page := getPage(t, newServiceWithRows(twoDays...), buildDaysRequest())

	assert.Equal(t, []string{"2027-01-01", "2027-01-02"}, listKeys(page.Rows))
}

func TestEachReportByDateIsOneFreshCall(t *testing.T) {
	source := &fakeSource{current: twoDays}
	service := source.newService()

	getPage(t, service, buildDaysRequest())
	getPage(t, service, buildDaysRequest())

	assert.Len(t, source.calls, 2)
}

func TestLatestFinalDate(t *testing.T) {
	for name, test := range map[string]struct {
		source   *fakeSource
		expected domain.Date
	}{
		"precedes the first incomplete day, even without a row": {&fakeSource{current: twoDays, firstIncompleteDate: "2027-01-05"}, "2027-01-04"},
		"is the last row's day without the marker":              {&fakeSource{current: twoDays}, "2027-01-02"},
		"is absent without rows":                                {&fakeSource{}, ""},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, getPage(t, test.source.newService(), buildDaysRequest()).LatestFinalDate)
		})
	}
}

func TestAFilteredReportHasNoLatestFinalDate(t *testing.T) {
	request := buildDaysRequest()
	request.Query.Filters = []domain.Filter{{Dimension: domain.DimensionQuery, Operator: domain.OperatorEquals, Expression: "rye"}}

	assert.Zero(t, getPage(t, newServiceWithRows(twoDays...), request).LatestFinalDate)
}

func TestComparedDaysAreReturnedWhereThisPeriodHasNone(t *testing.T) {
	request := buildDaysRequest()
	request.ComparePeriod = &lastWeek
	source := &fakeSource{previous: []domain.Row{buildRow("2026-12-25", 4, 40, 2)}}

	assert.Equal(t, source.previous, getPage(t, source.newService(), request).ComparisonRows)
}
