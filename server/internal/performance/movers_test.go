package performance

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

func findMovers(t testing.TB, service *Service, request Request, metric Metric) Movers {
	t.Helper()
	movers, err := service.FindMovers(t.Context(), ana, request, metric)
	require.NoError(t, err)
	return movers
}

// describeMovers lists the risers, then the fallers.
func describeMovers(movers Movers) []string {
	var descriptions []string
	for _, mover := range append(movers.Risers, movers.Fallers...) {
		descriptions = append(descriptions, strings.TrimSpace(fmt.Sprintf("%s %+.1f %s", mover.Key[0], mover.Change, mover.GetPresence())))
	}
	return descriptions
}

func TestPositionMoverThresholds(t *testing.T) {
	for name, test := range map[string]struct {
		previous, current domain.Row
		expected          []string
	}{
		"4.1 to 1.1 rises":         {buildRow("rye", 0, 10, 4.1), buildRow("rye", 0, 10, 1.1), []string{"rye +3.0"}},
		"1.1 to 4.1 falls":         {buildRow("rye", 0, 10, 1.1), buildRow("rye", 0, 10, 4.1), []string{"rye -3.0"}},
		"a change of 2.99":         {buildRow("rye", 0, 10, 4.09), buildRow("rye", 0, 10, 1.1), nil},
		"9 impressions before":     {buildRow("rye", 0, 9, 9), buildRow("rye", 0, 10, 1), nil},
		"9 impressions now":        {buildRow("rye", 0, 10, 9), buildRow("rye", 0, 9, 1), nil},
		"a row in only one period": {buildRow("rye", 5, 50, 8), buildRow("oat", 5, 50, 8), nil},
	} {
		t.Run(name, func(t *testing.T) {
			source := &fakeSource{previous: []domain.Row{test.previous}, current: []domain.Row{test.current}}

			assert.Equal(t, test.expected, describeMovers(findMovers(t, source.newService(), buildComparedRequest(), MetricPosition)))
		})
	}
}

func newServiceWithFourMovers() *Service {
	source := &fakeSource{
		previous: []domain.Row{buildRow("a", 4, 10, 20), buildRow("b", 3, 10, 20), buildRow("c", 2, 10, 20), buildRow("d", 1, 10, 20)},
		current:  []domain.Row{buildRow("a", 4, 10, 16), buildRow("b", 3, 10, 11), buildRow("c", 2, 10, 25), buildRow("d", 1, 10, 28)},
	}
	return source.newService()
}

func TestMoversComeLargestChangeFirst(t *testing.T) {
	movers := findMovers(t, newServiceWithFourMovers(), buildComparedRequest(), MetricPosition)

	assert.Equal(t, []string{"b +9.0", "a +4.0", "d -8.0", "c -5.0"}, describeMovers(movers))
}

func TestMoverCountsCoverAllPages(t *testing.T) {
	request := buildComparedRequest()
	request.RowLimit = 1

	movers := findMovers(t, newServiceWithFourMovers(), request, MetricPosition)

	assert.Equal(t, []int{2, 2}, []int{movers.RiserCount, movers.FallerCount})
	assert.True(t, movers.HasMore)
}

func TestClickMoversMarkNewAndLostRows(t *testing.T) {
	source := &fakeSource{
		previous: []domain.Row{buildRow("oat", 9, 90, 8), buildRow("rye", 5, 50, 2), buildRow("spelt", 1, 10, 2)},
		current:  []domain.Row{buildRow("barley", 7, 70, 3), buildRow("rye", 3, 50, 2), buildRow("spelt", 1, 10, 9)},
	}

	movers := findMovers(t, source.newService(), buildComparedRequest(), MetricClicks)

	assert.Equal(t, []string{"barley +7.0 new", "oat -9.0 lost", "rye -2.0"}, describeMovers(movers))
}

func TestARowAbsentFromATruncatedPeriodIsNoClickMover(t *testing.T) {
	complete, truncated := append(buildRows(1000), buildRow("oat", 9, 90, 8)), buildRows(100_001)
	for name, source := range map[string]*fakeSource{
		"not lost": {previous: complete, current: truncated},
		"not new":  {previous: truncated, current: complete},
	} {
		t.Run(name, func(t *testing.T) {
			movers := findMovers(t, source.newService(), buildComparedRequest(), MetricClicks)

			assert.Empty(t, describeMovers(movers))
			assert.True(t, movers.IsTruncated)
		})
	}
}

func TestClickMoversCompareDailyAveragesOfUnequalPeriods(t *testing.T) {
	source := &fakeSource{current: []domain.Row{buildRow("rye", 70, 700, 2)}, previous: []domain.Row{buildRow("rye", 140, 1400, 2)}}
	request := buildRequest()
	request.ComparePeriod = &domain.Period{Start: "2026-12-01", End: "2026-12-14"}

	assert.Empty(t, describeMovers(findMovers(t, source.newService(), request, MetricClicks)))
}
