package performance

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

var (
	ana      = domain.Caller{Identity: domain.Identity{AccountID: "ana"}}
	thisWeek = domain.Period{Start: "2026-12-31", End: "2027-01-06"}
	lastWeek = domain.Period{Start: "2026-12-24", End: "2026-12-30"}
)

// fakeSource serves current for thisWeek, and previous for any other period.
type fakeSource struct {
	current             []domain.Row
	previous            []domain.Row
	firstIncompleteDate domain.Date
	// latency is for tests on the virtual clock of package synctest.
	latency             time.Duration
	extraCurrentLatency time.Duration
	errByStartRow       map[int]error

	mutex sync.Mutex
	calls []domain.ReportQuery
}

func (s *fakeSource) QuerySearchAnalytics(ctx context.Context, _ string, query domain.ReportQuery, startRow, rowLimit int) (domain.ReportPage, error) {
	s.mutex.Lock()
	s.calls = append(s.calls, query)
	s.mutex.Unlock()
	rows, latency := s.previous, s.latency
	if query.Period == thisWeek {
		rows, latency = s.current, s.latency+s.extraCurrentLatency
	}
	select {
	case <-time.After(latency):
	case <-ctx.Done():
		return domain.ReportPage{}, ctx.Err()
	}
	// The Google adapter does this for a large reply.
	if err := admission.AcquireSlot(ctx); err != nil {
		return domain.ReportPage{}, err
	}
	rows, _ = slicePage(rows, Request{Offset: startRow, RowLimit: rowLimit})
	return domain.ReportPage{Rows: slices.Clone(rows), FirstIncompleteDate: s.firstIncompleteDate}, s.errByStartRow[startRow]
}

func (s *fakeSource) newService() *Service {
	return NewService(NewReader(s))
}

func newServiceWithRows(rows ...domain.Row) *Service {
	return (&fakeSource{current: rows}).newService()
}

func buildRow(key string, clicks, impressions int, position float64) domain.Row {
	return domain.Row{Key: domain.RowKey{key}, Metrics: domain.Metrics{Clicks: clicks, Impressions: impressions, Position: position}}
}

// buildRows returns "query 0", "query 1" and so on. The first 1,000 have clicks.
func buildRows(rowCount int) []domain.Row {
	rows := make([]domain.Row, rowCount)
	for index := range rows {
		rows[index] = buildRow(fmt.Sprint("query ", index), max(0, 1000-index), 2000, 5)
	}
	return rows
}

func buildRequest() Request {
	query := domain.ReportQuery{SiteURL: "sc-domain:example.com", Period: thisWeek, Dimensions: []domain.Dimension{domain.DimensionQuery}}
	return Request{Query: query, RowLimit: 100}
}

func buildComparedRequest() Request {
	request := buildRequest()
	request.ComparePeriod = &lastWeek
	return request
}

func buildSortedRequest() Request {
	request := buildRequest()
	request.Sort = Sort{Metric: MetricImpressions}
	return request
}

func getPage(t testing.TB, service *Service, request Request) Page {
	t.Helper()
	page, err := service.GetReport(t.Context(), ana, request)
	require.NoError(t, err)
	return page
}

func listKeys(rows []Row) []string {
	var keys []string
	for _, row := range rows {
		keys = append(keys, row.Key[0])
	}
	return keys
}
