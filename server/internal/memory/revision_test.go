package memory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func (f *fixture) confirmRevision(memoryID uuid.UUID, revision *string) *testkit.Response {
	return f.Post(testkit.GetMemoryPath(memoryID)+"/confirm", api.ConfirmMemoryJSONRequestBody{
		LocalDateTime: testkit.ShortRangeDate, TimeZone: testkit.UserTimeZone, Revision: revision,
	})
}

func (f *fixture) editRevision(memory api.Memory, content api.MemoryContent) *testkit.Response {
	return f.Patch(testkit.GetMemoryPath(memory.ID), api.UpdateMemoryJSONRequestBody{Content: &content, Revision: memory.Revision})
}

func TestConfirmSchedulesTheRevisionThatWasCreated(t *testing.T) {
	f := newFixture(t)
	request := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: f.lovedOneID})
	expected := testkit.Decode[api.UploadState](f.Post("/memories", request)).Revision

	memory := testkit.Decode[api.Memory](f.confirmRevision(request.ID, expected))

	assert.NotNil(t, expected)
	assert.Equal(t, expected, memory.Revision)
}

func TestLateCreateIsNotConfirmedInPlaceOfANewerDraft(t *testing.T) {
	f := newFixture(t)
	lateRequest := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: f.CreateLovedOne("wrong@example.com").ID})
	newerRequest := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: f.lovedOneID})
	newerRequest.ID = lateRequest.ID
	newerState := testkit.Decode[api.UploadState](f.Post("/memories", newerRequest))
	f.Post("/memories", lateRequest).RequireStatus(http.StatusOK)

	response := f.confirmRevision(newerRequest.ID, newerState.Revision)

	response.RequireProblem(api.ProblemCodeRevisionMismatch)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestLateEditDoesNotDeleteThePhotoOfANewerEdit(t *testing.T) {
	f := newFixture(t)
	memory, photo := f.scheduleAt(testkit.ShortRangeDate), f.newPhoto()
	lateContent := f.newContent()
	f.stageAndUpload(memory.ID, photo)
	f.editRevision(memory, f.newContent(photo.ID)).RequireStatus(http.StatusOK)

	response := f.editRevision(memory, lateContent)

	response.RequireProblem(api.ProblemCodeRevisionMismatch)
	assert.Equal(t, []uuid.UUID{photo.ID}, listMediaIDs(f.GetMemory(memory.ID)))
}

func TestEditOfARevisionIsSafeToRepeat(t *testing.T) {
	f := newFixture(t)
	memory, content := f.scheduleAt(testkit.ShortRangeDate), f.newContent()
	expected := testkit.Decode[api.Memory](f.editRevision(memory, content))

	actual := testkit.Decode[api.Memory](f.editRevision(memory, content))

	assert.Equal(t, expected.Revision, actual.Revision)
}
