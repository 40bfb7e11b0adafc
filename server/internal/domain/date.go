package domain

import (
	"database/sql"
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // Minimal containers have no zone database.
)

var reportingZone = mustLoadLocation("America/Los_Angeles")

// Date is a day in Google's reporting time zone, as YYYY-MM-DD. The zero value
// means no date and is stored as NULL.
type Date string

// Period is a range of days that includes both ends.
type Period struct {
	Start Date
	End   Date
}

// CountDays returns the length of the period.
func (p Period) CountDays() int {
	return int(p.End.Time().Sub(p.Start.Time())/(24*time.Hour)) + 1
}

// DateOf returns the reporting day that contains instant.
func DateOf(instant time.Time) Date {
	return formatDate(instant.In(reportingZone))
}

// Time returns midnight UTC of the day, and the zero time for the zero Date.
func (d Date) Time() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the day that is dayCount days later.
func (d Date) AddDays(dayCount int) Date { return formatDate(d.Time().AddDate(0, 0, dayCount)) }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d < other }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d > other }

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool { return d == "" }

func (d Date) String() string { return string(d) }

// UnmarshalText accepts an existing day, or empty text for the zero value.
func (d *Date) UnmarshalText(text []byte) error {
	if _, err := time.Parse(time.DateOnly, string(text)); err != nil && len(text) > 0 {
		return fmt.Errorf("a date must be an existing day as YYYY-MM-DD, got %q", text)
	}
	*d = Date(text)
	return nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	var midnight sql.NullTime
	if err := midnight.Scan(source); err != nil {
		return err
	}
	*d = ""
	if midnight.Valid {
		*d = formatDate(midnight.Time)
	}
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return sql.NullTime{Time: d.Time(), Valid: !d.IsZero()}.Value()
}

func formatDate(instant time.Time) Date { return Date(instant.Format(time.DateOnly)) }

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
