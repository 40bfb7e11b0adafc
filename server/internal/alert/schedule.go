package alert

import (
	"time"

	"rankline/server/internal/domain"
)

const (
	digestWeekday   = time.Monday
	timeOfDayLayout = "15:04"
)

// Schedule is the local time of day at which a user gets summaries.
type Schedule struct {
	location  *time.Location
	timeOfDay time.Time
}

// ParseSchedule takes an IANA time zone name and a time as HH:mm.
func ParseSchedule(timeZone, summaryTime string) (Schedule, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return Schedule{}, domain.Errorf(domain.CodeInvalidRequest, "timeZone must be an IANA name, got %q", timeZone)
	}
	timeOfDay, err := time.Parse(timeOfDayLayout, summaryTime)
	if err != nil {
		return Schedule{}, domain.Errorf(domain.CodeInvalidRequest, "summaryTime must be HH:mm, got %q", summaryTime)
	}
	return Schedule{location: location, timeOfDay: timeOfDay}, nil
}

// TimeZone returns the IANA name.
func (s Schedule) TimeZone() string { return s.location.String() }

// SummaryTime returns the time as HH:mm.
func (s Schedule) SummaryTime() string { return s.timeOfDay.Format(timeOfDayLayout) }

// FindNextTime returns the first summary time after instant. Each local day
// has exactly one, also when a clock change skips or repeats that time.
func (s Schedule) FindNextTime(instant time.Time) time.Time {
	year, month, day := instant.In(s.location).Date()
	if sameDay := s.getTimeOn(year, month, day); sameDay.After(instant) {
		return sameDay
	}
	return s.getTimeOn(year, month, day+1)
}

// findDigestTime returns the first summary time on a Monday, from summaryTime on.
func (s Schedule) findDigestTime(summaryTime time.Time) time.Time {
	for summaryTime.In(s.location).Weekday() != digestWeekday {
		summaryTime = s.FindNextTime(summaryTime)
	}
	return summaryTime
}

func (s Schedule) getTimeOn(year int, month time.Month, day int) time.Time {
	hour, minute, _ := s.timeOfDay.Clock()
	instant := time.Date(year, month, day, hour, minute, 0, 0, s.location)

	// time.Date may resolve a skipped time to before the clock change, even to
	// the previous day. Applying that result's UTC offset resolves it to after.
	_, offset := instant.Zone()
	shifted := time.Date(year, month, day, hour, minute, 0, 0, time.FixedZone("", offset))
	if shifted.After(instant) {
		return shifted.UTC()
	}
	return instant.UTC()
}
