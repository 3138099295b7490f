package memory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/testkit"
)

const idleTimeout = 7 * 24 * time.Hour

func TestDraftIsPurgedAfterSevenIdleDays(t *testing.T) {
	f := newFixture(t)
	memoryID := f.createDraft(f.newPhoto())

	f.server.Clock.Advance(idleTimeout - time.Second)
	f.runMaintenance()
	assert.Len(t, f.server.Blobs.ListKeys(), 1)

	f.server.Clock.Advance(time.Second)
	f.runMaintenance()
	assert.Empty(t, f.server.Blobs.ListKeys())
	f.ConfirmMemory(memoryID, testkit.ShortRangeDate).RequireProblem(api.ProblemCodeNotFound)
}

func TestRecentChunkKeepsEveryFileOfADraft(t *testing.T) {
	f := newFixture(t)
	first, second := f.newPhoto(), f.newPhoto()
	request := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: f.lovedOneID, Files: []testkit.File{first, second}})
	f.Post("/memories", request).RequireStatus(http.StatusOK)
	f.UploadFiles(request.ID, first)
	f.server.Clock.Advance(idleTimeout)
	f.UploadFiles(request.ID, second)

	f.runMaintenance()

	assert.Len(t, testkit.Decode[api.Memory](f.ConfirmMemory(request.ID, testkit.ShortRangeDate)).Media, 2)
}

func TestAbandonedEditIsPurgedAndTheMemoryKeepsItsFiles(t *testing.T) {
	f := newFixture(t)
	committed := testkit.NewFile(t, api.MediaTypeVideo, testkit.GenerateBytes(encryption.PayloadSize))
	memory := f.scheduleAt(testkit.ShortRangeDate, committed)
	f.stageAndUpload(memory.ID, f.newPhoto())
	f.server.Clock.Advance(idleTimeout)

	f.runMaintenance()

	assert.Len(t, f.server.Blobs.ListKeys(), 1)
	assert.Equal(t, committed.Plaintext, f.fetchURL(memory.Media[0].URL).Body)
}

func TestPurgeRacingAConfirmNeverTakesTheFileOfAScheduledMemory(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		sender, photo := newSender(f.server), f.newPhoto()
		memoryID := sender.createDraft(photo)
		f.server.Clock.Advance(idleTimeout)

		var confirmation *testkit.Response
		testkit.RunConcurrently(func() { confirmation = sender.ConfirmMemory(memoryID, testkit.ShortRangeDate) }, f.runMaintenance)

		if confirmation.Status == http.StatusOK {
			assert.Equal(t, photo.Plaintext, f.fetchURL(sender.GetMemory(memoryID).Media[0].URL).Body)
		} else {
			confirmation.RequireProblem(api.ProblemCodeNotFound)
			assert.Equal(t, balance{short: 3}, sender.getBalance())
		}
	}
}
