package openpage

import (
	"time"

	"yearpost.app/server/internal/message"
)

// notYetPage holds the date and nothing else of the memory, not even a name.
type notYetPage struct {
	Path      string
	Stamp     stampView
	Countdown string
	Date      string
	Time      string
	ZoneName  string
}

func buildNotYetPage(visit visit, now time.Time) notYetPage {
	stamp := visit.buildStamp()
	page := notYetPage{
		Path:      visit.Path,
		Stamp:     stamp,
		Countdown: "Opens today",
		Date:      stamp.Date.Weekday().String() + ", " + message.FormatDate(stamp.Date),
		Time:      stamp.Date.Format("15:04"),
		ZoneName:  formatZoneName(visit.Zone),
	}
	if interval := formatInterval(visit.toLocal(now), stamp.Date); interval != "" {
		page.Countdown = "Opens in " + interval
	} else if !now.Before(*visit.Memory.DeliverAt) {
		page.Countdown = "Opens any minute now"
	}
	return page
}
