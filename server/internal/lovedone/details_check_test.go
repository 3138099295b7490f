package lovedone_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const thirtyDays = 30 * 24 * time.Hour

// scheduleInThreeYears returns a sender whose loved one's details are stale by the delivery.
func scheduleInThreeYears(t *testing.T) (*testkit.Server, *testkit.User, api.Memory) {
	server := testkit.NewServer(t)
	user := server.NewUser()
	user.BuyYearlyPlan()
	lovedOne := user.CreateLovedOne("lise@example.com")
	return server, user, user.ScheduleMemory(testkit.MemoryInput{LovedOneID: lovedOne.ID, LocalDateTime: "2030-01-10T09:00"})
}

func countRemindersAfterMaintenance(server *testkit.Server, user *testkit.User, now time.Time) int {
	server.Clock.Set(now)
	require.NoError(server.T, server.App.RunMaintenance(server.T.Context()))
	server.WaitUntilIdle()
	return len(server.Outbox.MessagesTo(user.Email))
}

func TestReminderIsSent30DaysBeforeDelivery(t *testing.T) {
	t.Parallel()
	server, user, memory := scheduleInThreeYears(t)

	require.Zero(t, countRemindersAfterMaintenance(server, user, memory.DeliverAt.Add(-thirtyDays-time.Minute)))
	require.Equal(t, 1, countRemindersAfterMaintenance(server, user, memory.DeliverAt.Add(-thirtyDays)))
}

func TestReminderIsSentAtMostOnceAYear(t *testing.T) {
	t.Parallel()
	server, user, memory := scheduleInThreeYears(t)
	sameYear := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: memory.LovedOneID, LocalDateTime: "2030-07-10T09:00"})
	nextYear := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: memory.LovedOneID, LocalDateTime: "2031-02-10T09:00"})
	countRemindersAfterMaintenance(server, user, memory.DeliverAt.Add(-thirtyDays))

	require.Equal(t, 1, countRemindersAfterMaintenance(server, user, sameYear.DeliverAt.Add(-thirtyDays)))
	require.Equal(t, 2, countRemindersAfterMaintenance(server, user, nextYear.DeliverAt.Add(-thirtyDays)))
}

func TestRecentlyConfirmedDetailsGetNoReminder(t *testing.T) {
	t.Parallel()
	server, user, memory := scheduleInThreeYears(t)
	server.Clock.Set(memory.DeliverAt.AddDate(0, -6, 0))

	user.Post(getPath(memory.LovedOneID)+"/confirm-details", nil).RequireStatus(http.StatusOK)

	require.Zero(t, countRemindersAfterMaintenance(server, user, memory.DeliverAt.Add(-thirtyDays)))
}

func TestDetailsNeedACheckUntilTheyAreConfirmed(t *testing.T) {
	t.Parallel()
	server, user, memory := scheduleInThreeYears(t)
	server.Clock.Set(memory.DeliverAt.Add(-thirtyDays))
	require.True(t, listLovedOnes(user)[0].NeedsDetailsCheck)

	actual := testkit.Decode[api.LovedOne](user.Post(getPath(memory.LovedOneID)+"/confirm-details", nil))

	require.False(t, actual.NeedsDetailsCheck)
}
