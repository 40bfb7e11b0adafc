package domain

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestTheDayChangesAtPacificMidnight(t *testing.T) {
	midnight := time.Date(2027, time.January, 9, 8, 0, 0, 0, time.UTC)

	assert.Equal(t, Date("2027-01-08"), DateOf(midnight.Add(-time.Second)))
	assert.Equal(t, Date("2027-01-09"), DateOf(midnight))
}

func TestAddDaysCrossesTheYear(t *testing.T) {
	assert.Equal(t, Date("2026-12-31"), Date("2027-01-06").AddDays(-6))
}

func TestAClockChangeDoesNotAlterTheDayCount(t *testing.T) {
	assert.Equal(t, 7, Period{Start: "2027-03-10", End: "2027-03-16"}.CountDays())
}
