package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/schedule"
)

func TestLoadZoneAcceptsIANANames(t *testing.T) {
	for _, name := range []string{"UTC", "GMT", "Etc/GMT+5", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		_, err := schedule.LoadZone(name)

		assert.NoError(t, err, name)
	}
}

func TestLoadZoneAcceptsTheLegacyNamesThatPhonesReport(t *testing.T) {
	for _, name := range []string{"Asia/Calcutta", "Asia/Saigon", "Europe/Kiev", "America/Godthab", "Atlantic/Faeroe", "US/Pacific", "CET"} {
		_, err := schedule.LoadZone(name)

		assert.NoError(t, err, name)
	}
}

func TestLoadZoneNamesAWholeHourOffset(t *testing.T) {
	for offset, expected := range map[string]string{
		"GMT+02:00": "Etc/GMT-2",
		"GMT+0200":  "Etc/GMT-2",
		"GMT+2":     "Etc/GMT-2",
		"+02:00":    "Etc/GMT-2",
		"UTC-05:00": "Etc/GMT+5",
		"GMT+10":    "Etc/GMT-10",
		"GMT+00:00": "Etc/GMT-0",
	} {
		zone, err := schedule.LoadZone(offset)

		require.NoError(t, err, offset)
		assert.Equal(t, expected, zone.String(), offset)
	}
}

func TestLoadZoneRefusesAnOffsetThatHasNoName(t *testing.T) {
	for _, offset := range []string{"GMT+05:30", "GMT+15:00", "GMT-13"} {
		_, err := schedule.LoadZone(offset)

		assert.Error(t, err, offset)
	}
}

func TestLoadZoneRefusesNamesThatDependOnTheHost(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "posix/Europe/Berlin", "Europe//Berlin", "Europe", "Mars/Olympus"} {
		_, err := schedule.LoadZone(name)

		assert.Error(t, err, name)
	}
}
