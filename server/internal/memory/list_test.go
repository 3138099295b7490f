package memory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

// listAllIDs follows the cursors of a list, two items at a time.
func (f *fixture) listAllIDs(query string) []uuid.UUID {
	var ids []uuid.UUID
	for cursor := ""; ; {
		page := f.listMemories(query + "&limit=2" + cursor)
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		cursor = "&cursor=" + *page.NextCursor
	}
}

func (f *fixture) scheduleMarchToMay() (march, april, may uuid.UUID) {
	april, may = f.scheduleAt("2027-04-01T09:00").ID, f.scheduleAt("2027-05-01T09:00").ID
	return f.scheduleAt("2027-03-01T09:00").ID, april, may
}

func TestScheduledListRunsSoonestFirst(t *testing.T) {
	f := newFixture(t)
	march, april, may := f.scheduleMarchToMay()

	assert.Equal(t, []uuid.UUID{march, april, may}, f.listAllIDs("view=scheduled"))
}

func TestScheduledListMergesMemoriesBeingDelivered(t *testing.T) {
	f := newFixture(t)
	march, april, may := f.scheduleMarchToMay()
	f.server.Outbox.FailAddress(recipientEmail)

	f.server.RunPassAt(f.GetMemory(march).DeliverAt)

	require.Equal(t, api.MemoryStatusDelivering, f.GetMemory(march).Status)
	assert.Equal(t, []uuid.UUID{march, april, may}, f.listAllIDs("view=scheduled"))
}

func TestDeliveredListRunsNewestFirst(t *testing.T) {
	f := newFixture(t)
	march, april, may := f.scheduleMarchToMay()

	f.server.RunPassAt(f.GetMemory(may).DeliverAt)

	assert.Equal(t, []uuid.UUID{may, april, march}, f.listAllIDs("view=delivered"))
}

func TestPagesHoldEachMemoryOfTheSameMinuteOnce(t *testing.T) {
	f := newFixture(t)
	f.BuyYearlyPlan()
	var expected []uuid.UUID
	for range 7 {
		expected = append(expected, f.scheduleAt(testkit.ShortRangeDate).ID)
	}

	assert.ElementsMatch(t, expected, f.listAllIDs("view=scheduled"))
}

func TestListOfOneLovedOneOmitsTheOthers(t *testing.T) {
	f := newFixture(t)
	f.BuyYearlyPlan()
	march, april, may := f.scheduleMarchToMay()
	other := f.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.CreateLovedOne("other@example.com").ID})
	filter := "&lovedOneId=" + f.lovedOneID.String()

	assert.Equal(t, []uuid.UUID{march, april, may}, f.listAllIDs("view=scheduled"+filter))
	f.server.RunPassAt(other.DeliverAt)
	assert.Equal(t, []uuid.UUID{may, april, march}, f.listAllIDs("view=delivered"+filter))
}

func TestListOmitsAnotherAccount(t *testing.T) {
	f := newFixture(t)
	other := newSender(f.server)
	other.scheduleAt(testkit.ShortRangeDate)

	assert.Empty(t, f.listAllIDs("view=scheduled"))
	f.Get("/memories?view=scheduled&lovedOneId=" + other.lovedOneID.String()).RequireProblem(api.ProblemCodeNotFound)
}

func TestListRefusesAnInvalidCursor(t *testing.T) {
	f := newFixture(t)

	f.Get("/memories?view=scheduled&cursor=invalid").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func TestCountsMatchTheLists(t *testing.T) {
	f := newFixture(t)
	f.BuyYearlyPlan()
	_, april, _ := f.scheduleMarchToMay()
	f.createDraft()
	f.cancelMemory(f.scheduleAt(testkit.ShortRangeDate).ID).RequireStatus(http.StatusNoContent)
	kept := f.scheduleAt(testkit.ShortRangeDate)
	f.keepMemory(kept.ID).RequireStatus(http.StatusNoContent)
	failed := f.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.CreateLovedOne("gone@example.com").ID, LocalDateTime: "2027-02-01T09:00"})
	f.server.Outbox.BounceAddress("gone@example.com")

	f.server.RunPassAt(f.GetMemory(april).DeliverAt)

	assert.Equal(t, api.MemoryCounts{Scheduled: 1, Delivered: 2, Failed: 1, Kept: 1}, f.getCounts())
	assert.Equal(t, []uuid.UUID{failed.ID}, f.listAllIDs("view=failed"))
	assert.Equal(t, []uuid.UUID{kept.ID}, f.listAllIDs("view=kept"))
}
