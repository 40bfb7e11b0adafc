package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFindNextTime(t *testing.T) {
	for name, testCase := range map[string]struct{ timeZone, summaryTime, after, expected string }{
		"later today":             {"Asia/Tokyo", "08:00", "2027-01-09T07:59:59+09:00", "2027-01-09T08:00:00+09:00"},
		"tomorrow once it passed": {"Asia/Kathmandu", "08:00", "2027-01-31T08:00:00+05:45", "2027-02-01T08:00:00+05:45"},
		"after clocks go forward": {"Europe/Berlin", "08:00", "2027-03-27T08:00:00+01:00", "2027-03-28T08:00:00+02:00"},
		"after clocks go back":    {"America/New_York", "08:00", "2027-11-06T08:00:00-04:00", "2027-11-07T08:00:00-05:00"},
		"skipped, east of UTC":    {"Europe/Berlin", "02:30", "2027-03-27T02:30:00+01:00", "2027-03-28T03:30:00+02:00"},
		"skipped, west of UTC":    {"America/New_York", "02:30", "2027-03-13T02:30:00-05:00", "2027-03-14T03:30:00-04:00"},
	} {
		t.Run(name, func(t *testing.T) {
			schedule := createSchedule(t, testCase.timeZone, testCase.summaryTime)

			assert.Equal(t, parseInstant(t, testCase.expected), schedule.FindNextTime(parseInstant(t, testCase.after)))
		})
	}
}

func TestEveryLocalDayHasOneSummaryTime(t *testing.T) {
	// Santiago changes clocks at midnight, and Lord Howe by 30 minutes.
	for _, timeZone := range []string{"America/New_York", "Europe/Berlin", "America/Santiago", "Australia/Lord_Howe"} {
		for _, summaryTime := range []string{"00:00", "00:30", "01:30", "02:15", "23:30"} {
			schedule := createSchedule(t, timeZone, summaryTime)
			instant := time.Date(2026, time.December, 31, 23, 59, 0, 0, schedule.location)
			for expectedYearDay := 1; expectedYearDay <= 365; expectedYearDay++ {
				instant = schedule.FindNextTime(instant)
				require.Equal(t, expectedYearDay, instant.In(schedule.location).YearDay(), "%s %s", timeZone, summaryTime)
			}
		}
	}
}

func TestParseScheduleNamesTheInvalidParameter(t *testing.T) {
	for expected, arguments := range map[string][2]string{
		`timeZone must be an IANA name, got "Mars/Olympus"`: {"Mars/Olympus", "08:00"},
		`summaryTime must be HH:mm, got "24:00"`:            {"UTC", "24:00"},
	} {
		_, err := ParseSchedule(arguments[0], arguments[1])

		assert.ErrorContains(t, err, expected)
	}
}
