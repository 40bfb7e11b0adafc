package jobs

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestAlertChecksAreSpreadOverSixHours(t *testing.T) {
	var actual []string
	for _, check := range spreadAlertChecks([]int64{1, 2, 3, 4}, time.Date(2027, time.January, 9, 6, 0, 0, 0, time.UTC)) {
		actual = append(actual, check.InsertOpts.ScheduledAt.Format("15:04"))
	}

	assert.Equal(t, []string{"06:00", "07:30", "09:00", "10:30"}, actual)
}
