package openpage

import (
	"fmt"
	"path"
	"strings"
	"time"

	"yearpost.app/server/internal/schedule"
)

// formatInterval returns the whole years, months or days between two local times, as "14 years".
// It returns "" unless end is on a later date than start.
func formatInterval(start, end time.Time) string {
	monthCount := 12*(end.Year()-start.Year()) + int(end.Month()-start.Month())
	if schedule.CountDays(schedule.AddMonths(start, monthCount), end) < 0 {
		monthCount--
	}
	switch dayCount := schedule.CountDays(start, end); {
	case monthCount >= 12:
		return formatCount(monthCount/12, "year")
	case monthCount >= 2:
		return formatCount(monthCount, "month")
	case dayCount >= 1:
		return formatCount(dayCount, "day")
	default:
		return ""
	}
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

func formatDuration(seconds int) string {
	return fmt.Sprintf("%d:%02d", seconds/60, seconds%60)
}

// formatSize uses decimal units, as the limit of 500 MB a video does.
func formatSize(byteCount int64) string {
	size := float64(byteCount)
	switch {
	case size >= 999.5e6:
		return fmt.Sprintf("%.1f GB", size/1e9)
	case size >= 9.95e6:
		return fmt.Sprintf("%.0f MB", size/1e6)
	case size >= 999.5e3:
		return fmt.Sprintf("%.1f MB", size/1e6)
	default:
		return fmt.Sprintf("%.0f KB", max(size/1e3, 1))
	}
}

// formatZoneName returns the place in an IANA name: "New York" for "America/New_York".
func formatZoneName(zone *time.Location) string {
	return strings.ReplaceAll(path.Base(zone.String()), "_", " ")
}

// drawWaveform returns SVG path data with one vertical line for each bar, in a 100 by 100 view box.
// levels run from 0 to 100, and may be empty.
func drawWaveform(levels []int) string {
	const barCount, minHalfHeight, maxHalfHeight = 36, 3, 36
	var pathData strings.Builder
	for bar := range barCount {
		halfHeight := minHalfHeight
		if len(levels) > 0 {
			halfHeight = max(minHalfHeight, levels[bar*len(levels)/barCount]*maxHalfHeight/100)
		}
		fmt.Fprintf(&pathData, "M%.2f %dv%d", (float64(bar)+0.5)*100/barCount, 50-halfHeight, 2*halfHeight)
	}
	return pathData.String()
}
