package memory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

func TestRepeatedCancelRefundsOnce(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)

	f.cancelMemory(memory.ID).RequireStatus(http.StatusNoContent)
	f.cancelMemory(memory.ID).RequireStatus(http.StatusNoContent)

	assert.True(t, memory.IsRefundable)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestCancelReturnsNoExpiredCredit(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductMonthly)
	memory := f.scheduleAt(testkit.LongRangeDate)
	f.server.Clock.Set(testkit.StartTime.AddDate(0, 1, 0))
	assert.False(t, f.GetMemory(memory.ID).IsRefundable)

	f.cancelMemory(memory.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestCancelErasesTheContent(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate, f.newPhoto())

	f.cancelMemory(memory.ID).RequireStatus(http.StatusNoContent)
	f.runMaintenance()

	f.Get(testkit.GetMemoryPath(memory.ID)).RequireProblem(api.ProblemCodeNotFound)
	f.fetchURL(memory.PreviewURL).RequireStatus(http.StatusNotFound)
	assert.Empty(t, f.server.Blobs.ListKeys())
	assert.Empty(t, f.listMemories("view=kept").Items)
}

func TestCancelWorksUntilDeliveryStarts(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.server.Clock.Set(memory.DeliverAt)

	f.cancelMemory(memory.ID).RequireStatus(http.StatusNoContent)
	f.server.RunPass()

	assert.Empty(t, f.server.Outbox.Messages())
}

func TestDeliveredMemoryCannotBeCancelled(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.server.RunPassAt(memory.DeliverAt)

	f.cancelMemory(memory.ID).RequireProblem(api.ProblemCodeMemoryAlreadySent)

	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestDiscardedDraftLeavesNoBlob(t *testing.T) {
	f := newFixture(t)

	f.cancelMemory(f.createDraft(f.newPhoto())).RequireStatus(http.StatusNoContent)
	f.runMaintenance()

	assert.Empty(t, f.server.Blobs.ListKeys())
}

func TestLateCopyOfAConfirmDoesNotUndoACancel(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.keepMemory(memory.ID).RequireStatus(http.StatusNoContent)

	f.ConfirmMemory(memory.ID, testkit.ShortRangeDate).RequireProblem(api.ProblemCodeMemoryCancelled)
}

func TestKeptMemoryIsRefundedAndStaysReadable(t *testing.T) {
	f := newFixture(t)
	photo := f.newPhoto()
	memory := f.scheduleAt(testkit.ShortRangeDate, photo)

	f.keepMemory(memory.ID).RequireStatus(http.StatusNoContent)
	f.server.Clock.Set(testkit.StartTime.AddDate(5, 0, 0))
	f.runMaintenance()

	actual := f.GetMemory(memory.ID)
	assert.Equal(t, memory.Body, actual.Body)
	assert.Equal(t, photo.Plaintext, f.fetchURL(actual.Media[0].URL).Body)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestKeptMemoryIsEditedAndReopenedOnANewCredit(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.keepMemory(memory.ID).RequireStatus(http.StatusNoContent)
	f.editMemory(memory.ID, f.newContent()).RequireStatus(http.StatusOK)

	actual := testkit.Decode[api.Memory](f.reopenMemory(memory.ID, "2027-08-01T09:00"))

	assert.Equal(t, api.MemoryStatusScheduled, actual.Status)
	assert.Equal(t, "Edited title", actual.Title)
	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestLinkOfACancelledMemoryStaysDeadAfterReopening(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	oldURL := f.GetRecipientURL(memory.ID)
	f.keepMemory(memory.ID).RequireStatus(http.StatusNoContent)

	f.reopenMemory(memory.ID, testkit.ShortRangeDate).RequireStatus(http.StatusOK)

	f.server.RunPassAt(memory.DeliverAt)
	f.fetchURL(oldURL).RequireStatus(http.StatusNotFound)
	f.fetchURL(f.GetRecipientURL(memory.ID)).RequireStatus(http.StatusOK)
}

func TestKeptMemoryCannotBeScheduledByRescheduling(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.keepMemory(memory.ID).RequireStatus(http.StatusNoContent)

	f.rescheduleMemory(memory.ID, "2027-08-01T09:00").RequireProblem(api.ProblemCodeMemoryCancelled)
}

func TestDiscardedKeptMemoryCannotBeReopened(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.keepMemory(memory.ID).RequireStatus(http.StatusNoContent)

	f.cancelMemory(memory.ID).RequireStatus(http.StatusNoContent)

	f.reopenMemory(memory.ID, testkit.ShortRangeDate).RequireProblem(api.ProblemCodeMemoryCancelled)
}

func TestTwentyFirstKeptMemoryIsRefusedAndStaysScheduled(t *testing.T) {
	f := newFixture(t)
	for range 20 {
		f.keepMemory(f.scheduleAt(testkit.ShortRangeDate).ID).RequireStatus(http.StatusNoContent)
	}

	f.keepMemory(f.scheduleAt(testkit.ShortRangeDate).ID).RequireProblem(api.ProblemCodeTooManyKept)

	assert.Equal(t, api.MemoryCounts{Scheduled: 1, Kept: 20}, f.getCounts())
}

func TestMemoryIsDeliveredAfterThePlanHasLapsed(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductMonthly)
	memory := f.scheduleAt(testkit.LongRangeDate)

	f.server.RunPassAt(memory.DeliverAt)

	actual := f.GetMemory(memory.ID)
	assert.Equal(t, api.EntitlementPlanNone, f.GetCredits().Entitlement.Plan)
	assert.Equal(t, api.MemoryStatusDelivered, actual.Status)
	assert.Equal(t, api.DeliveryStatusSent, actual.Deliveries[0].Status)
}
