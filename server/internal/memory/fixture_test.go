package memory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const recipientEmail = "lise@example.com"

// fixture is a server with one sender, who has the sign-up credits and one loved one.
type fixture struct {
	*testkit.User
	server     *testkit.Server
	lovedOneID uuid.UUID
}

type balance struct{ short, long int }

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	return newSender(testkit.NewServer(t))
}

func newSender(server *testkit.Server) *fixture {
	user := server.NewUser()
	return &fixture{User: user, server: server, lovedOneID: user.CreateLovedOne(recipientEmail).ID}
}

func (f *fixture) createDraft(files ...testkit.File) uuid.UUID {
	return f.CreateDraft(testkit.MemoryInput{LovedOneID: f.lovedOneID, Files: files})
}

func (f *fixture) scheduleAt(localDateTime string, files ...testkit.File) api.Memory {
	return f.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.lovedOneID, LocalDateTime: localDateTime, Files: files})
}

func (f *fixture) newPhoto() testkit.File {
	return testkit.NewFile(f.T, api.MediaTypePhoto, []byte("photo "+uuid.NewString()))
}

func (f *fixture) newContent(mediaIDs ...uuid.UUID) api.MemoryContent {
	return api.MemoryContent{
		LovedOneID: f.lovedOneID,
		Title:      "Edited title",
		Body:       testkit.EncryptBody(f.T, testkit.NewDocument("Edited text")),
		MediaIds:   append([]uuid.UUID{}, mediaIDs...),
	}
}

func (f *fixture) editMemory(memoryID uuid.UUID, content api.MemoryContent) *testkit.Response {
	return f.Patch(testkit.GetMemoryPath(memoryID), api.UpdateMemoryJSONRequestBody{Content: &content})
}

func (f *fixture) rescheduleMemory(memoryID uuid.UUID, localDateTime string) *testkit.Response {
	return f.Patch(testkit.GetMemoryPath(memoryID), api.UpdateMemoryJSONRequestBody{LocalDateTime: &localDateTime})
}

func (f *fixture) cancelMemory(memoryID uuid.UUID) *testkit.Response {
	return f.Delete(testkit.GetMemoryPath(memoryID))
}

func (f *fixture) keepMemory(memoryID uuid.UUID) *testkit.Response {
	return f.Delete(testkit.GetMemoryPath(memoryID) + "?keepContent=true")
}

func (f *fixture) reopenMemory(memoryID uuid.UUID, localDateTime string) *testkit.Response {
	return f.Post(testkit.GetMemoryPath(memoryID)+"/confirm", api.ConfirmMemoryJSONRequestBody{
		LocalDateTime: localDateTime, TimeZone: testkit.UserTimeZone, Reopen: new(true),
	})
}

func (f *fixture) getBalance() balance {
	credits := f.GetCredits()
	return balance{short: credits.Short, long: credits.Long}
}

func (f *fixture) getCounts() api.MemoryCounts {
	return testkit.Decode[api.MemoryCounts](f.Get("/memory-counts"))
}

func (f *fixture) listMemories(query string) api.MemoryPage {
	return testkit.Decode[api.MemoryPage](f.Get("/memories?" + query))
}

func (f *fixture) fetchURL(url string) *testkit.Response {
	return f.server.NewClient().Send(http.MethodGet, url, nil, nil)
}

func (f *fixture) runMaintenance() {
	require.NoError(f.T, f.server.App.RunMaintenance(f.T.Context()))
}

func listMediaIDs(memory api.Memory) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range memory.Media {
		ids = append(ids, item.ID)
	}
	return ids
}
