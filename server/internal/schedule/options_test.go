package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/schedule"
)

func listBerlinOptions(t *testing.T, now string, birthday *schedule.Birthday) api.ScheduleOptions {
	t.Helper()
	zone, err := schedule.LoadZone("Europe/Berlin")
	require.NoError(t, err)
	return schedule.ListOptions(parseInstant(t, now), zone, birthday)
}

func findOption(options api.ScheduleOptions, kind api.ScheduleOptionKind) *api.ScheduleOption {
	for _, option := range options.Options {
		if option.Kind == kind {
			return &option
		}
	}
	return nil
}

func TestOptionsForAChildHaveEachDateAndAge(t *testing.T) {
	actual := listBerlinOptions(t, defaultNow, &schedule.Birthday{Month: 5, Day: 3, Year: new(2023)})

	assert.Equal(t, []api.ScheduleOption{
		{Kind: "next_birthday", LocalDateTime: "2027-05-03T09:00", Age: new(4)},
		{Kind: "next_year", LocalDateTime: "2028-01-10T09:00", Age: new(4)},
		{Kind: "in_5_years", LocalDateTime: "2032-01-10T09:00", Age: new(8)},
		{Kind: "in_10_years", LocalDateTime: "2037-01-10T09:00", Age: new(13)},
		{Kind: "in_20_years", LocalDateTime: "2047-01-10T09:00", Age: new(23)},
		{Kind: "in_25_years", LocalDateTime: "2052-01-10T09:00", Age: new(28)},
		{Kind: "eighteenth_birthday", LocalDateTime: "2041-05-03T09:00", Age: new(18)},
	}, actual.Options)
}

func TestOptionDates(t *testing.T) {
	leapDay, today := &schedule.Birthday{Month: 2, Day: 29}, &schedule.Birthday{Month: 1, Day: 10}
	cases := []struct {
		name, now string
		birthday  *schedule.Birthday
		kind      api.ScheduleOptionKind
		expected  string
	}{
		{"29 February birthday in a common year", "2029-01-10T12:00:00Z", leapDay, "next_birthday", "2029-02-28T09:00"},
		{"29 February birthday in a leap year", "2028-01-10T12:00:00Z", leapDay, "next_birthday", "2028-02-29T09:00"},
		{"birthday today, early", "2027-01-10T07:50:00Z", today, "next_birthday", "2027-01-10T09:00"},
		{"birthday today, too late", "2027-01-10T07:51:00Z", today, "next_birthday", "2028-01-10T09:00"},
		{"29 February plus 20 years", "2028-02-29T12:00:00Z", nil, "in_20_years", "2048-02-29T09:00"},
		{"29 February plus 25 years", "2028-02-29T12:00:00Z", nil, "in_25_years", "2053-02-28T09:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := findOption(listBerlinOptions(t, testCase.now, testCase.birthday), testCase.kind)

			assert.Equal(t, &api.ScheduleOption{Kind: testCase.kind, LocalDateTime: testCase.expected}, actual)
		})
	}
}

func TestAdultHasNoEighteenthBirthdayOption(t *testing.T) {
	actual := listBerlinOptions(t, defaultNow, &schedule.Birthday{Month: 1, Day: 9, Year: new(2009)})

	assert.Nil(t, findOption(actual, api.ScheduleOptionKindEighteenthBirthday))
}

func TestCustomDateBoundsAreValidMinutes(t *testing.T) {
	actual := listBerlinOptions(t, "2027-01-10T12:00:01Z", nil)

	assert.Equal(t, "2027-01-10T13:11", actual.Earliest)
	assert.Equal(t, "2052-01-10T23:59", actual.Latest)
}

func TestEarliestDateSkipsTheRepeatedHourOfAnOverlap(t *testing.T) {
	actual := listBerlinOptions(t, "2027-10-31T01:05:00Z", nil)

	assert.Equal(t, "2027-10-31T03:00", actual.Earliest)
}

func TestAgeIncreasesOnTheBirthday(t *testing.T) {
	birthday := &schedule.Birthday{Month: 2, Day: 29, Year: new(2024)}

	for date, expected := range map[string]*int{
		"2024-02-28": nil, "2024-02-29": new(0), "2025-02-27": new(0), "2025-02-28": new(1), "2028-02-28": new(3),
	} {
		local, err := time.Parse(schedule.LocalDateLayout, date)
		require.NoError(t, err)
		assert.Equal(t, expected, birthday.GetAge(local), date)
	}
}
