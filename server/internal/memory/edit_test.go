package memory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func (f *fixture) stageAndUpload(memoryID uuid.UUID, files ...testkit.File) {
	f.StageFiles(memoryID, files...).RequireStatus(http.StatusOK)
	f.UploadFiles(memoryID, files...)
}

func TestEditReplacesTextAndMediaWithoutUploadingUnchangedFiles(t *testing.T) {
	f := newFixture(t)
	unchanged, removed, added := f.newPhoto(), f.newPhoto(), f.newPhoto()
	thumbnail := testkit.NewThumbnail(t, unchanged, []byte("thumbnail"))
	memory := f.scheduleAt(testkit.ShortRangeDate, unchanged, thumbnail, removed)
	f.stageAndUpload(memory.ID, added)

	actual := testkit.Decode[api.Memory](f.editMemory(memory.ID, f.newContent(added.ID, unchanged.ID)))

	assert.Equal(t, "Edited title", actual.Title)
	assert.JSONEq(t, testkit.NewDocument("Edited text"), string(actual.Body))
	assert.Equal(t, []uuid.UUID{added.ID, unchanged.ID}, listMediaIDs(actual))
	assert.Equal(t, thumbnail.Plaintext, f.fetchURL(*actual.Media[1].ThumbnailURL).Body)
}

func TestEditDeletesOnlyTheBlobsOfRemovedFiles(t *testing.T) {
	f := newFixture(t)
	unchanged, removed := f.newPhoto(), f.newPhoto()
	memory := f.scheduleAt(testkit.ShortRangeDate, unchanged, removed, testkit.NewThumbnail(t, removed, []byte("thumbnail")))
	f.editMemory(memory.ID, f.newContent(unchanged.ID)).RequireStatus(http.StatusOK)

	f.runMaintenance()

	assert.Len(t, f.server.Blobs.ListKeys(), 1)
	assert.Equal(t, unchanged.Plaintext, f.fetchURL(memory.Media[0].URL).Body)
}

func TestRepeatedEditGivesTheSameMemory(t *testing.T) {
	f := newFixture(t)
	added := f.newPhoto()
	memory := f.scheduleAt(testkit.ShortRangeDate, f.newPhoto())
	f.stageAndUpload(memory.ID, added)
	content := f.newContent(added.ID)
	f.editMemory(memory.ID, content).RequireStatus(http.StatusOK)

	state := testkit.Decode[api.UploadState](f.StageFiles(memory.ID, added))
	actual := testkit.Decode[api.Memory](f.editMemory(memory.ID, content))

	assert.EqualValues(t, len(added.Ciphertext), state.Uploads[0].Offset)
	assert.Equal(t, []uuid.UUID{added.ID}, listMediaIDs(actual))
}

func TestInterruptedEditDeliversThePreviousVersion(t *testing.T) {
	f := newFixture(t)
	original, staged := f.newPhoto(), f.newPhoto()
	memory := f.scheduleAt(testkit.ShortRangeDate, original)
	f.stageAndUpload(memory.ID, staged)

	f.server.RunPassAt(memory.DeliverAt)

	page := string(f.fetchURL(f.server.GetLastPageURL(recipientEmail)).Body)
	assert.Contains(t, page, original.ID.String())
	assert.NotContains(t, page, staged.ID.String())
	assert.Equal(t, []uuid.UUID{original.ID}, listMediaIDs(f.GetMemory(memory.ID)))
}

func TestEditWithAnIncompleteFileDoesNotRescheduleEither(t *testing.T) {
	f := newFixture(t)
	memory, staged := f.scheduleAt(testkit.ShortRangeDate), f.newPhoto()
	f.StageFiles(memory.ID, staged).RequireStatus(http.StatusOK)
	request := api.UpdateMemoryJSONRequestBody{LocalDateTime: new("2027-08-01T09:00"), Content: new(f.newContent(staged.ID))}

	f.Patch(testkit.GetMemoryPath(memory.ID), request).RequireProblem(api.ProblemCodeUploadIncomplete)

	actual := f.GetMemory(memory.ID)
	assert.Equal(t, []string{memory.Title, memory.LocalDateTime}, []string{actual.Title, actual.LocalDateTime})
}

func TestEditCannotNameAFileOfAnotherMemory(t *testing.T) {
	f := newFixture(t)
	photo := f.newPhoto()
	f.scheduleAt(testkit.ShortRangeDate, photo)

	f.editMemory(f.scheduleAt(testkit.ShortRangeDate).ID, f.newContent(photo.ID)).RequireProblem(api.ProblemCodeUploadIncomplete)
}

func TestEditRefusesAFileNamedTwice(t *testing.T) {
	f := newFixture(t)
	photo := f.newPhoto()
	memory := f.scheduleAt(testkit.ShortRangeDate, photo)

	f.editMemory(memory.ID, f.newContent(photo.ID, photo.ID)).RequireFieldError("content.mediaIds.1", api.FieldErrorCodeDuplicate)
}

func TestEditCountsExistingAndNewFilesAgainstTheLimits(t *testing.T) {
	f := newFixture(t)
	existing, added := testkit.NewFile(t, api.MediaTypeVoice, []byte("first")), testkit.NewFile(t, api.MediaTypeVoice, []byte("second"))
	existing.DurationSec, added.DurationSec = new(900), new(1)
	memory := f.scheduleAt(testkit.ShortRangeDate, existing)
	f.stageAndUpload(memory.ID, added)

	f.editMemory(memory.ID, f.newContent(existing.ID, added.ID)).RequireProblem(api.ProblemCodeVoiceTooLong)
}

func TestStagingCannotReplaceACommittedFile(t *testing.T) {
	f := newFixture(t)
	committed, replacement := f.newPhoto(), f.newPhoto()
	replacement.ID = committed.ID
	memory := f.scheduleAt(testkit.ShortRangeDate, committed)

	f.StageFiles(memory.ID, replacement).RequireProblem(api.ProblemCodeMediaConflict)
}

func TestEditKeepsTheSharedLink(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	expected := f.GetRecipientURL(memory.ID)

	f.editMemory(memory.ID, f.newContent()).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, f.GetRecipientURL(memory.ID))
}

func TestChangingTheRecipientRevokesTheSharedLink(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	sharedURL := f.GetRecipientURL(memory.ID)
	content := f.newContent()
	content.LovedOneID = f.CreateLovedOne("other@example.com").ID

	f.editMemory(memory.ID, content).RequireStatus(http.StatusOK)

	f.server.RunPassAt(memory.DeliverAt)
	f.fetchURL(sharedURL).RequireStatus(http.StatusNotFound)
	f.fetchURL(f.server.GetLastPageURL("other@example.com")).RequireStatus(http.StatusOK)
}

func TestEditRefusesADeletedLovedOne(t *testing.T) {
	f := newFixture(t)
	content := f.newContent()
	content.LovedOneID = f.CreateLovedOne("other@example.com").ID
	f.CreateDraft(testkit.MemoryInput{LovedOneID: content.LovedOneID})
	f.Delete("/loved-ones/" + content.LovedOneID.String()).RequireStatus(http.StatusNoContent)

	f.editMemory(f.scheduleAt(testkit.ShortRangeDate).ID, content).RequireProblem(api.ProblemCodeLovedOneDeleted)
}

func TestMemoryIsEditableUntilFiveMinutesBeforeDelivery(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.server.Clock.Set(memory.DeliverAt.Add(-5*time.Minute - time.Second))

	actual := testkit.Decode[api.Memory](f.editMemory(memory.ID, f.newContent()))

	assert.EqualValues(t, 1, actual.EditableForSec)
}

func TestMemoryLocksFiveMinutesBeforeDelivery(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)

	f.server.Clock.Set(memory.DeliverAt.Add(-5 * time.Minute))

	assert.Zero(t, f.GetMemory(memory.ID).EditableForSec)
	f.editMemory(memory.ID, f.newContent()).RequireProblem(api.ProblemCodeMemoryLocked)
	f.StageFiles(memory.ID, f.newPhoto()).RequireProblem(api.ProblemCodeMemoryLocked)
	f.rescheduleMemory(memory.ID, "2027-08-01T09:00").RequireProblem(api.ProblemCodeMemoryLocked)
}

func TestDeliveredMemoryCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.server.RunPassAt(memory.DeliverAt)

	f.editMemory(memory.ID, f.newContent()).RequireProblem(api.ProblemCodeMemoryAlreadySent)
}
