package schedule

import (
	"time"

	"yearpost.app/server/api"
)

const (
	defaultTimeOfDay = 9 * time.Hour
	adultAge         = 18
)

var yearOptions = []struct {
	kind      api.ScheduleOptionKind
	yearCount int
}{
	{api.ScheduleOptionKindNextYear, 1},
	{api.ScheduleOptionKindIn5Years, 5},
	{api.ScheduleOptionKindIn10Years, 10},
	{api.ScheduleOptionKindIn20Years, 20},
	{api.ScheduleOptionKindIn25Years, 25},
}

// ListOptions returns the quick options that are valid at now, each at 09:00, and the bounds of a
// custom date. birthday may be nil.
func ListOptions(now time.Time, zone *time.Location, birthday *Birthday) api.ScheduleOptions {
	today := truncateToDate(ToLocal(now, zone))
	result := api.ScheduleOptions{
		Earliest: findEarliestSlot(now, zone).Local.Format(LocalDateTimeLayout),
		Latest:   getRangeEnd(today, longRangeYears).Format(LocalDateTimeLayout),
	}
	addOption := func(kind api.ScheduleOptionKind, date time.Time) {
		slot := newSlot(date.Add(defaultTimeOfDay), zone)
		if _, err := slot.GetRange(now); err == nil {
			result.Options = append(result.Options, api.ScheduleOption{
				Kind: kind, LocalDateTime: slot.Local.Format(LocalDateTimeLayout), Age: birthday.GetAge(date),
			})
		}
	}

	if birthday != nil {
		firstDate := today
		if newSlot(today.Add(defaultTimeOfDay), zone).isTooSoon(now) {
			firstDate = today.Add(day)
		}
		addOption(api.ScheduleOptionKindNextBirthday, birthday.GetNextDate(firstDate))
	}
	for _, option := range yearOptions {
		addOption(option.kind, AddYears(today, option.yearCount))
	}
	if birthday != nil && birthday.Year != nil {
		addOption(api.ScheduleOptionKindEighteenthBirthday, birthday.GetDateInYear(*birthday.Year+adultAge))
	}
	return result
}

// findEarliestSlot searches by the minute, because in the second pass through an overlap the local
// times resolve to the first pass, which is over.
func findEarliestSlot(now time.Time, zone *time.Location) Slot {
	for instant := now.Add(minLeadTime).Truncate(time.Minute); ; instant = instant.Add(time.Minute) {
		if slot := newSlot(ToLocal(instant, zone), zone); !slot.isTooSoon(now) {
			return slot
		}
	}
}
