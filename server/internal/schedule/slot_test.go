package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/schedule"
)

const defaultNow = "2027-01-10T12:00:00Z"

func parseInstant(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func TestSlotResolvesToItsInstantAndRange(t *testing.T) {
	cases := []struct{ name, now, local, zone, expectedInstant, expectedRange string }{
		{"exactly 10 minutes ahead", defaultNow, "2027-01-10T13:10", "Europe/Berlin", "2027-01-10T12:10:00Z", "short"},
		{"last minute of the short range", defaultNow, "2028-01-10T23:59", "Europe/Berlin", "2028-01-10T22:59:00Z", "short"},
		{"first minute of the long range", defaultNow, "2028-01-11T00:00", "Europe/Berlin", "2028-01-10T23:00:00Z", "long"},
		{"last minute of the long range", defaultNow, "2052-01-10T23:59", "Europe/Berlin", "2052-01-10T22:59:00Z", "long"},
		{"gap at midnight", defaultNow, "2027-09-05T00:00", "America/Santiago", "2027-09-05T04:00:00Z", "short"},
		{"gap west of UTC", defaultNow, "2027-03-14T02:30", "America/New_York", "2027-03-14T07:30:00Z", "short"},
		{"gap east of UTC", defaultNow, "2027-03-28T02:30", "Europe/Berlin", "2027-03-28T01:30:00Z", "short"},
		{"gap of 30 minutes", defaultNow, "2027-10-03T02:15", "Australia/Lord_Howe", "2027-10-02T15:45:00Z", "short"},
		{"morning after a gap", defaultNow, "2027-03-28T09:00", "Europe/Berlin", "2027-03-28T07:00:00Z", "short"},
		{"overlap east of UTC", defaultNow, "2027-10-31T02:30", "Europe/Brussels", "2027-10-31T00:30:00Z", "short"},
		{"overlap west of UTC", defaultNow, "2027-11-07T01:30", "America/New_York", "2027-11-07T05:30:00Z", "short"},
		{"DST after 2037", defaultNow, "2038-06-01T12:00", "Europe/Warsaw", "2038-06-01T10:00:00Z", "long"},
		{"29 February plus 1 year", "2028-02-29T12:00:00Z", "2029-02-28T09:00", "Europe/Paris", "2029-02-28T08:00:00Z", "short"},
		{"1 March after 29 February", "2028-02-29T12:00:00Z", "2029-03-01T09:00", "Europe/Paris", "2029-03-01T08:00:00Z", "long"},
		{"local date ahead of UTC", "2027-01-10T23:30:00Z", "2028-01-11T09:00", "Asia/Tokyo", "2028-01-11T00:00:00Z", "short"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			slot, err := schedule.ParseSlot(testCase.local, testCase.zone)
			require.NoError(t, err)

			actualRange, err := slot.GetRange(parseInstant(t, testCase.now))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedInstant, slot.DeliverAt.Format(time.RFC3339))
			assert.Equal(t, testCase.expectedRange, string(actualRange))
		})
	}
}

func TestSlotOutsideBothRangesIsRefused(t *testing.T) {
	for local, expected := range map[string]api.ProblemCode{
		"2027-01-10T13:09": api.ProblemCodeDateTooSoon,
		"2026-12-31T09:00": api.ProblemCodeDateTooSoon,
		"0000-01-01T00:00": api.ProblemCodeDateTooSoon,
		"2052-01-11T00:00": api.ProblemCodeDateTooFar,
		"9999-12-31T23:59": api.ProblemCodeDateTooFar,
	} {
		slot, err := schedule.ParseSlot(local, "Europe/Berlin")
		require.NoError(t, err)

		_, err = slot.GetRange(parseInstant(t, defaultNow))

		assert.True(t, problem.HasCode(err, expected), "%s: %v", local, err)
	}
}

func TestSlotInAGapShowsTheTimeAfterTheGap(t *testing.T) {
	slot, err := schedule.ParseSlot("2027-03-14T02:30", "America/New_York")

	require.NoError(t, err)
	assert.Equal(t, "2027-03-14T03:30", slot.Local.Format(schedule.LocalDateTimeLayout))
}

func TestParseSlotRefusesADateThatDoesNotExist(t *testing.T) {
	for _, local := range []string{"2029-02-29T09:00", "2029-13-01T09:00", "2029-01-01T24:00"} {
		_, err := schedule.ParseSlot(local, "Europe/Berlin")

		assert.ErrorContains(t, err, "localDateTime", local)
	}
}
