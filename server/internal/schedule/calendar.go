// Package schedule holds the date rules: local times, delivery ranges and quick options.
//
// A local time is a time.Time in UTC whose fields are the wall clock of some zone. PostgreSQL's
// timestamp type is scanned into the same form.
package schedule

import "time"

// The formats of a local date and of a local date and time in the API.
const (
	LocalDateLayout     = time.DateOnly
	LocalDateTimeLayout = "2006-01-02T15:04"
)

const day = 24 * time.Hour

// ToLocal returns the local time of instant in zone.
func ToLocal(instant time.Time, zone *time.Location) time.Time {
	return instant.UTC().Add(getOffset(instant, zone))
}

// ResolveInstant returns the instant at which the clocks of zone show local. A time in a gap moves
// forward by the gap, and in an overlap the first occurrence counts; time.Date guarantees neither.
func ResolveInstant(local time.Time, zone *time.Location) time.Time {
	beforeTransition := local.Add(-getOffset(local.Add(-day), zone))
	afterTransition := local.Add(-getOffset(local.Add(day), zone))
	if !ToLocal(beforeTransition, zone).Equal(local) && ToLocal(afterTransition, zone).Equal(local) {
		return afterTransition
	}
	return beforeTransition
}

// AddMonths adds monthCount months. Unlike time.AddDate, it never overflows a shorter month.
func AddMonths(start time.Time, monthCount int) time.Time {
	sum := start.AddDate(0, monthCount, 0)
	if sum.Day() != start.Day() {
		return sum.AddDate(0, 0, -sum.Day())
	}
	return sum
}

// AddYears adds yearCount years. 29 February becomes 28 February in a common year.
func AddYears(start time.Time, yearCount int) time.Time {
	return AddMonths(start, 12*yearCount)
}

// CountDays returns the calendar days between two local times, negative if end is earlier.
func CountDays(start, end time.Time) int {
	return int(truncateToDate(end).Sub(truncateToDate(start)) / day)
}

func truncateToDate(local time.Time) time.Time {
	return local.Truncate(day)
}

func getOffset(instant time.Time, zone *time.Location) time.Duration {
	_, offsetSec := instant.In(zone).Zone()
	return time.Duration(offsetSec) * time.Second
}
