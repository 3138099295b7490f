package lovedone_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func saveWithBirthday(user *testkit.User, birthday api.Birthday) api.LovedOne {
	return user.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Mia", Email: new("mia@example.com"), Birthday: &birthday})
}

func TestBirthdayGivesTheAgeAndTheNextBirthday(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	actual := saveWithBirthday(user, api.Birthday{Month: 5, Day: 3, Year: new(2023)})

	require.Equal(t, 3, *actual.Age)
	require.Equal(t, "2027-05-03", *actual.NextBirthday)
}

func TestBirthdayWithoutAYearGivesNoAge(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	actual := saveWithBirthday(user, api.Birthday{Month: 2, Day: 29})

	require.Nil(t, actual.Age)
	require.Equal(t, "2027-02-28", *actual.NextBirthday)
}

func TestDeliveryToTrustedContactsMovesAMemoryFromScheduledToHeld(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	child := user.CreateChild(testkit.NewTrustedContact("Jonas", "jonas@example.com"))
	first := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID, LocalDateTime: "2027-03-01T09:00"})
	user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID, LocalDateTime: "2027-09-01T09:00"})

	server.RunPassAt(first.DeliverAt)

	actual := listLovedOnes(user)[0]
	require.Equal(t, 1, actual.ScheduledCount)
	require.Equal(t, 1, actual.HeldCount)
}
