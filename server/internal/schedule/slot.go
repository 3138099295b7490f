package schedule

import (
	"time"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
)

const (
	minLeadTime     = 10 * time.Minute
	lockLeadTime    = 5 * time.Minute
	shortRangeYears = 1
	longRangeYears  = 25
)

// Slot is a delivery time.
type Slot struct {
	// Local is what the clocks of Zone show at DeliverAt.
	Local     time.Time
	Zone      *time.Location
	DeliverAt time.Time
}

// ParseSlot resolves the request fields localDateTime and timeZone.
func ParseSlot(localDateTime, timeZone string) (Slot, error) {
	var fields problem.Fields
	local, err := time.Parse(LocalDateTimeLayout, localDateTime)
	fields.Add("localDateTime", err)
	zone, err := LoadZone(timeZone)
	fields.Add("timeZone", err)
	if err := fields.Err(); err != nil {
		return Slot{}, err
	}
	return newSlot(local, zone), nil
}

func newSlot(local time.Time, zone *time.Location) Slot {
	deliverAt := ResolveInstant(local, zone)
	return Slot{Local: ToLocal(deliverAt, zone), Zone: zone, DeliverAt: deliverAt}
}

// GetRange returns the range of the slot when it is scheduled at now, or refuses the slot. The
// ranges compare calendar dates in the slot's zone.
func (s Slot) GetRange(now time.Time) (db.CreditKind, error) {
	today := ToLocal(now, s.Zone)
	switch {
	case s.isTooSoon(now):
		return "", problem.New(api.ProblemCodeDateTooSoon, "the date must be at least %s ahead", minLeadTime)
	case !s.Local.After(getRangeEnd(today, shortRangeYears)):
		return db.CreditKindShort, nil
	case !s.Local.After(getRangeEnd(today, longRangeYears)):
		return db.CreditKindLong, nil
	default:
		return "", problem.New(api.ProblemCodeDateTooFar, "the date must be at most %d years ahead", longRangeYears)
	}
}

// GetLockTime returns the instant from which a memory due at deliverAt cannot be edited or moved.
func GetLockTime(deliverAt time.Time) time.Time {
	return deliverAt.Add(-lockLeadTime)
}

func (s Slot) isTooSoon(now time.Time) bool {
	return s.DeliverAt.Before(now.Add(minLeadTime))
}

// getRangeEnd returns the last minute of the date that is yearCount years after today.
func getRangeEnd(today time.Time, yearCount int) time.Time {
	return AddYears(truncateToDate(today), yearCount).Add(day - time.Minute)
}
