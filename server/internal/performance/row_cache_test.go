package performance

import (
	"context"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

const roundTrip = 400 * time.Millisecond

// runOnVirtualClock gives each of source's calls the duration roundTrip.
func runOnVirtualClock(t *testing.T, source *fakeSource, test func(t *testing.T, service *Service)) {
	source.latency = roundTrip
	synctest.Test(t, func(t *testing.T) {
		service := source.newService()
		defer service.cache.sets.StopAllGoroutines()
		defer service.cache.estimator.sizes.StopAllGoroutines()
		test(t, service)
	})
}

func TestAComparisonOfAPropertyKnownToBeLargeTakesOneRoundTrip(t *testing.T) {
	source := &fakeSource{current: buildRows(60_000), previous: buildRows(60_000)}
	runOnVirtualClock(t, source, func(t *testing.T, service *Service) {
		getPage(t, service, buildRequest())
		startTime := time.Now()

		getPage(t, service, buildComparedRequest())

		assert.Equal(t, roundTrip, time.Since(startTime))
	})
}

func TestThePagesOfAPropertyWithManyQueriesTakeOneRoundTrip(t *testing.T) {
	runOnVirtualClock(t, &fakeSource{current: buildRows(60_000)}, func(t *testing.T, service *Service) {
		getPage(t, service, buildRequest())
		request := buildSortedRequest()
		request.Query.Dimensions = []domain.Dimension{domain.DimensionPage}
		startTime := time.Now()

		getPage(t, service, request)

		assert.Equal(t, roundTrip, time.Since(startTime))
	})
}

func TestIdenticalConcurrentReadsShareOneCall(t *testing.T) {
	source := &fakeSource{current: buildRows(300)}
	runOnVirtualClock(t, source, func(t *testing.T, service *Service) {
		var requests sync.WaitGroup
		for range 5 {
			requests.Go(func() { getPage(t, service, buildRequest()) })
		}
		requests.Wait()

		assert.Len(t, source.calls, 1)
	})
}

func TestASharedReadSurvivesTheCancellationOfItsFirstRequest(t *testing.T) {
	runOnVirtualClock(t, &fakeSource{current: buildRows(3)}, func(t *testing.T, service *Service) {
		ctx, cancel := context.WithTimeout(t.Context(), roundTrip/2)
		defer cancel()
		go func() { _, _ = service.GetReport(ctx, ana, buildRequest()) }()
		synctest.Wait()

		assert.Len(t, getPage(t, service, buildRequest()).Rows, 3)
	})
}

func TestARequestHoldsNoSlotWhileItWaitsForASharedRead(t *testing.T) {
	source := &fakeSource{current: buildRows(3), previous: buildRows(3), extraCurrentLatency: roundTrip}
	runOnVirtualClock(t, source, func(t *testing.T, service *Service) {
		limiter := admission.NewLimiter(1)
		var requests sync.WaitGroup
		for _, request := range []Request{buildRequest(), buildComparedRequest()} {
			requests.Go(func() {
				ctx, release := limiter.TrackRequest(t.Context())
				defer release()
				_, err := service.GetReport(ctx, ana, request)
				assert.NoError(t, err)
			})
			synctest.Wait()
		}
		requests.Wait()
	})
}

func TestCachedRowsExpireAfter15Minutes(t *testing.T) {
	for age, expectedCallCount := range map[time.Duration]int{14 * time.Minute: 1, 16 * time.Minute: 2} {
		source := &fakeSource{current: buildRows(3)}
		runOnVirtualClock(t, source, func(t *testing.T, service *Service) {
			getPage(t, service, buildRequest())
			<-time.After(age)

			getPage(t, service, buildRequest())

			assert.Len(t, source.calls, expectedCallCount, age)
		})
	}
}

func TestSortingUsesTheCachedRows(t *testing.T) {
	source := &fakeSource{current: buildRows(300)}
	service := source.newService()
	getPage(t, service, buildRequest())

	getPage(t, service, buildSortedRequest())

	assert.Len(t, source.calls, 1)
}

func TestAnotherAccountGetsNoCachedRows(t *testing.T) {
	source := &fakeSource{current: buildRows(300)}
	service := source.newService()
	getPage(t, service, buildRequest())
	source.errByStartRow = map[int]error{0: domain.Errorf(domain.CodePermissionDenied, "no rights")}

	_, err := service.GetReport(t.Context(), domain.Caller{Identity: domain.Identity{AccountID: "ben"}}, buildRequest())

	assert.Equal(t, domain.CodePermissionDenied, domain.CodeOf(err))
}

func TestRefreshReadsBothPeriodsAgain(t *testing.T) {
	source := &fakeSource{}
	service := source.newService()
	request := buildComparedRequest()
	getPage(t, service, request)
	source.current, source.previous = []domain.Row{buildRow("rye", 8, 80, 2)}, []domain.Row{buildRow("rye", 3, 30, 4)}
	request.IsRefresh = true

	rows := getPage(t, service, request).Rows

	assert.Equal(t, []Row{{Row: source.current[0], Comparison: &source.previous[0].Metrics}}, rows)
}

func TestAReadWithAFailedPageIsNotCached(t *testing.T) {
	source := &fakeSource{current: buildRows(30_000), errByStartRow: map[int]error{25_000: domain.Errorf(domain.CodeQuotaExceeded, "quota")}}
	service := source.newService()
	_, err := service.GetReport(t.Context(), ana, buildSortedRequest())
	require.Equal(t, domain.CodeQuotaExceeded, domain.CodeOf(err))
	source.errByStartRow = nil

	assert.Equal(t, 30_000, getPage(t, service, buildSortedRequest()).Totals.RowCount)
}

func TestASmallPropertyCostsOneCallAPeriod(t *testing.T) {
	source := &fakeSource{current: buildRows(300), previous: buildRows(300)}

	getPage(t, source.newService(), buildComparedRequest())

	assert.Len(t, source.calls, 2)
}

func TestAReportLargerThanEstimatedIsReadInFull(t *testing.T) {
	source := &fakeSource{current: buildRows(300), previous: buildRows(60_000)}
	service := source.newService()
	request := buildSortedRequest()
	getPage(t, service, request)
	request.Query.Period = lastWeek

	assert.Equal(t, 60_000, getPage(t, service, request).Totals.RowCount)
}
