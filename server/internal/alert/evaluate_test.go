package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/domain"
)

func TestEvaluatedDays(t *testing.T) {
	data := createData(repeatClicks(100, 7), 50, 100, 300, 40)
	for name, testCase := range map[string]struct {
		lastEvaluatedDate domain.Date
		expected          []string
	}{
		"the first check takes only the latest day": {"", []string{"drop 2027-01-09"}},
		"a repeated check takes the latest day":     {latestDate, []string{"drop 2027-01-09"}},
		"an evaluated day is left out":              {latestDate.AddDays(-3), []string{"spike 2027-01-08", "drop 2027-01-09"}},
		"every missed day is taken":                 {latestDate.AddDays(-4), []string{"drop 2027-01-06", "spike 2027-01-08", "drop 2027-01-09"}},
	} {
		t.Run(name, func(t *testing.T) {
			subscription := createSubscription(TypeDrop, TypeSpike)
			subscription.Snapshot.LatestFinalDate = testCase.lastEvaluatedDate

			assert.Equal(t, testCase.expected, describeAlerts(Evaluate(subscription, data, testNow).Alerts))
		})
	}
}

func TestCheckCatchesUpOnAtMostThirtyDays(t *testing.T) {
	subscription := createSubscription(TypeDrop)
	subscription.Snapshot.LatestFinalDate = latestDate.AddDays(-60)
	data := createData(append(repeatClicks(100, 30), 10, 10), repeatClicks(100, 29)...)

	assert.Equal(t, []string{"drop 2026-12-11"}, describeAlerts(Evaluate(subscription, data, testNow).Alerts))
}

func TestRuleThatIsOffDoesNotFire(t *testing.T) {
	assert.Empty(t, Evaluate(createSubscription(TypeSpike), createData(repeatClicks(90, 7), 0), testNow).Alerts)
}

func TestSnapshotReportsTheFloor(t *testing.T) {
	for name, testCase := range map[string]struct {
		data     PropertyData
		expected bool
	}{
		"20 clicks a day": {createData(repeatClicks(20, 8)), false},
		"19 clicks a day": {createData(repeatClicks(19, 8)), true},
		"no data":         {PropertyData{}, true},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, Evaluate(createSubscription(), testCase.data, testNow).Snapshot.IsBelowFloor)
		})
	}
}

func TestDeduplicationKeyIgnoresAccountAndTime(t *testing.T) {
	first := Alert{Type: TypeDrop, SiteURL: "sc-domain:example.com", Date: latestDate, AccountID: "ana", FiredAt: testNow}
	second := first
	second.AccountID, second.FiredAt = "ben", testNow.Add(time.Hour)

	assert.Equal(t, first.DeduplicationKey(), second.DeduplicationKey())
}

func TestDeduplicationKeyDistinguishesQueries(t *testing.T) {
	first := Alert{Type: TypeReachedOne, Date: latestDate, Ranking: &Ranking{Query: "rye starter"}}
	second := Alert{Type: TypeReachedOne, Date: latestDate, Ranking: &Ranking{Query: "spelt starter"}}

	assert.NotEqual(t, first.DeduplicationKey(), second.DeduplicationKey())
}
