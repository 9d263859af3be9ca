package model

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date in the form YYYY-MM-DD, so dates compare with < and >.
// Request and response fields of this type carry the tag format:"date".
type Date string

// GetDate returns the calendar date of instant in its own location.
func GetDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// GetStart returns the first instant of the date in location.
func (d Date) GetStart(location *time.Location) time.Time {
	// Request validation and Scan admit valid dates only.
	start, _ := time.ParseInLocation(time.DateOnly, string(d), location)
	if GetDate(start) < d {
		// A clock change skipped midnight, and Go resolved it to the previous day.
		_, start = start.ZoneBounds()
	}
	return start
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return GetDate(d.GetStart(time.UTC).AddDate(0, 0, dayCount))
}

// Validate returns an error unless the date exists and its year is from 1900 to 2200.
func (d Date) Validate() error {
	parsed, err := time.Parse(time.DateOnly, string(d))
	if err != nil || parsed.Year() < 1900 || parsed.Year() > 2200 {
		return fmt.Errorf("expected a YYYY-MM-DD date from 1900 to 2200, got %.10q", string(d))
	}
	return nil
}

// Scan implements sql.Scanner. The driver returns a date column as midnight UTC.
func (d *Date) Scan(source any) error {
	instant, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("scan Date: expected time.Time, got %T", source)
	}
	*d = GetDate(instant)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}
