package schedule

import "time"

// referenceLeapYear is a year in which every birthday exists.
const referenceLeapYear = 2000

// Birthday is a month and a day with an optional year. It converts to and from api.Birthday.
type Birthday struct {
	Day   int
	Month int
	Year  *int
}

// NewBirthday returns the birthday in three nullable columns, or nil if there is none.
func NewBirthday(month, day, year *int) *Birthday {
	if month == nil || day == nil {
		return nil
	}
	return &Birthday{Day: *day, Month: *month, Year: year}
}

// GetDateInYear returns the local date on which the birthday falls in year.
func (b Birthday) GetDateInYear(year int) time.Time {
	date := time.Date(referenceLeapYear, time.Month(b.Month), b.Day, 0, 0, 0, 0, time.UTC)
	return AddYears(date, year-referenceLeapYear)
}

// GetNextDate returns the local date of the first birthday on or after the date of local.
func (b Birthday) GetNextDate(local time.Time) time.Time {
	date := b.GetDateInYear(local.Year())
	if date.Before(truncateToDate(local)) {
		return b.GetDateInYear(local.Year() + 1)
	}
	return date
}

// GetAge returns the age on the date of local. It returns nil if b is nil, if b has no year, or if
// the date precedes the birth.
func (b *Birthday) GetAge(local time.Time) *int {
	if b == nil || b.Year == nil {
		return nil
	}
	age := local.Year() - *b.Year
	if local.Before(b.GetDateInYear(local.Year())) {
		age--
	}
	if age < 0 {
		return nil
	}
	return &age
}
