package schedule

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The host's zone database takes precedence, but it may be absent or lack legacy names.
)

var (
	zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)
	// A phone that knows no region reports "GMT+02:00", "GMT+0200", "GMT+2" or "+02:00".
	wholeHourOffsetPattern = regexp.MustCompile(`^(?:GMT|UTC)?([+-])0?(\d|1\d)(?::?00)?$`)
)

// zoneCache exists because time.LoadLocation reads and parses the zone on every call.
var zoneCache sync.Map

// LoadZone returns the zone of an IANA name or of a whole-hour offset. The zone's String method
// returns the IANA name, which is the one to store.
func LoadZone(name string) (*time.Location, error) {
	if zone, isCached := zoneCache.Load(name); isCached {
		return zone.(*time.Location), nil
	}
	ianaName := convertOffsetToName(name)
	// time.LoadLocation also accepts "", "Local" and file names such as "localtime".
	if ianaName == "Local" || !zoneNamePattern.MatchString(ianaName) {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	zone, err := time.LoadLocation(ianaName)
	if err != nil {
		return nil, err
	}
	zoneCache.Store(name, zone)
	return zone, nil
}

// LoadStoredZone is LoadZone for a name that was valid when it was stored. It falls back to UTC,
// because a zone that tzdata has dropped must not keep a memory from its reader.
func LoadStoredZone(name string) *time.Location {
	zone, err := LoadZone(name)
	if err != nil {
		return time.UTC
	}
	return zone
}

// convertOffsetToName returns text unchanged unless it is a whole-hour offset.
func convertOffsetToName(text string) string {
	match := wholeHourOffsetPattern.FindStringSubmatch(text)
	if match == nil {
		return text
	}
	// The Etc zones have the POSIX sign: Etc/GMT-2 is 2 hours east of Greenwich.
	sign, hours := match[1], match[2]
	if sign == "+" {
		return "Etc/GMT-" + hours
	}
	return "Etc/GMT+" + hours
}
