package schedule

import "time"

// LoadStoredZone is LoadZone for a name that was valid when it was stored. It falls back to UTC,
// because a zone that tzdata has dropped must not keep a memory from its reader.
func LoadStoredZone(name string) *time.Location {
	zone, err := LoadZone(name)
	if err != nil {
		return time.UTC
	}
	return zone
}
