package deletion_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const (
	recipientEmail = "lise@example.com"
	// erasedMarker is part of every stored text that no deletion may keep.
	erasedMarker = "erased"
	earlyDate    = "2027-02-01T09:00"
)

// fullAccount has a row in every table, and one scheduled memory with one photo.
type fullAccount struct {
	*testkit.User
	scheduled api.Memory
	erasedIDs []uuid.UUID
}

func newFullAccount(server *testkit.Server) fullAccount {
	t, user := server.T, server.NewUser()
	newPhotos := func() []testkit.File {
		return []testkit.File{testkit.NewFile(t, api.MediaTypePhoto, testkit.GenerateBytes(100))}
	}
	newInput := func(lovedOne api.LovedOne) testkit.MemoryInput {
		return testkit.MemoryInput{LovedOneID: lovedOne.ID, Title: erasedMarker, Files: newPhotos(), LocalDateTime: earlyDate}
	}
	user.BuyYearlyPlan()
	user.Put("/me/password", api.SetPasswordJSONRequestBody{Password: "a long password"}).RequireStatus(http.StatusOK)
	user.Patch("/me", map[string]any{"notificationsEnabled": true}).RequireStatus(http.StatusOK)
	recipient := user.SaveLovedOne(uuid.New(), api.LovedOneInput{
		Name: "Lise", Email: new(recipientEmail), Relationship: new(erasedMarker), Birthday: &api.Birthday{Month: 5, Day: 3},
	})
	child := user.CreateChild(testkit.NewTrustedContact(erasedMarker, erasedMarker+"@example.com"))

	scheduled := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: recipient.ID, Files: newPhotos()})
	staged := newPhotos()
	user.StageFiles(scheduled.ID, staged...).RequireStatus(http.StatusOK)
	user.UploadFiles(scheduled.ID, staged...)
	delivered := user.ScheduleMemory(newInput(child))
	failed := user.ScheduleMemory(newInput(user.CreateLovedOne(erasedMarker + "@bounce.example")))
	cancelled := user.ScheduleMemory(newInput(recipient))
	user.Delete(testkit.GetMemoryPath(cancelled.ID) + "?keepContent=true").RequireStatus(http.StatusNoContent)
	draftID := user.CreateDraft(newInput(recipient))

	server.RunPassAt(delivered.DeliverAt)
	form := url.Values{"note": {erasedMarker}}.Encode()
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	server.NewClient().Send(http.MethodPost, user.GetRecipientURL(delivered.ID)+"/reply", header, []byte(form)).RequireStatus(http.StatusSeeOther)
	server.RequestSignInCode(user.Email)
	server.WaitUntilIdle()
	return fullAccount{user, scheduled, []uuid.UUID{delivered.ID, failed.ID, cancelled.ID, draftID, staged[0].ID, child.ID}}
}

func listTables(snapshot testkit.Snapshot) []string {
	return slices.Sorted(maps.Keys(snapshot.ExcludeBookkeeping()))
}

// requireAbsent searches every row of every table.
func requireAbsent(t *testing.T, snapshot testkit.Snapshot, values ...any) {
	t.Helper()
	for table, rows := range snapshot {
		for _, value := range values {
			require.NotContains(t, strings.Join(rows, "\n"), fmt.Sprint(value), "table %s", table)
		}
	}
}

// requireNothingRemains allows the store transaction, which names no user, and finished jobs,
// which name nobody and which the queue deletes within its retention period.
func requireNothingRemains(t *testing.T, server *testkit.Server, sender fullAccount) {
	t.Helper()
	snapshot := server.TakeSnapshot()
	require.Equal(t, []string{"store_transactions"}, listTables(snapshot))
	requireAbsent(t, snapshot, sender.ID, sender.scheduled.ID, sender.Email, recipientEmail, testkit.UserDisplayName, erasedMarker)
	require.Empty(t, server.Blobs.ListKeys())
	testkit.WaitUntil(t, "every job is finalized", func() bool {
		return !strings.Contains(strings.Join(server.TakeSnapshot()["river_job"], "\n"), `"finalized_at": null`)
	})
}

func TestFullAccountCoversEveryTableThatCanHoldUserData(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	newFullAccount(server)

	var emptyTables []string
	require.NoError(t, server.Deps.Pool.QueryRow(t.Context(), `
		SELECT array_agg(tablename::text) FROM pg_tables
		WHERE schemaname = 'public' AND tablename !~ '^(river|goose)_' AND tablename <> ALL($1)`,
		listTables(server.TakeSnapshot())).Scan(&emptyTables))

	require.Equal(t, []string{"blob_deletions"}, emptyTables)
}

func TestErasingEverythingLeavesNoRowOrBlob(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)

	server.DeleteAccount(sender.User, false)

	requireNothingRemains(t, server, sender)
}

func TestKeepingScheduledMemoriesKeepsNothingElse(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)

	server.DeleteAccount(sender.User, true)

	snapshot := server.TakeSnapshot()
	expectedTables := []string{"links", "loved_ones", "media_items", "memories", "memory_bodies", "memory_counts", "store_transactions", "users"}
	require.Equal(t, expectedTables, listTables(snapshot))
	requireAbsent(t, snapshot, sender.Email, erasedMarker, "$2a$", `"birthday_day": 3`)
	for _, id := range sender.erasedIDs {
		requireAbsent(t, snapshot, id)
	}
	require.Len(t, server.Blobs.ListKeys(), 1)
}

func TestDeletionLeavesOtherAccountsUnchanged(t *testing.T) {
	t.Parallel()
	for _, keepScheduled := range []bool{true, false} {
		server := testkit.NewServer(t)
		newFullAccount(server)
		expected, expectedKeys := server.TakeSnapshot().ExcludeBookkeeping(), server.Blobs.ListKeys()

		server.DeleteAccount(server.NewUser(), keepScheduled)

		require.Equal(t, expected, server.TakeSnapshot().ExcludeBookkeeping())
		require.ElementsMatch(t, expectedKeys, server.Blobs.ListKeys())
	}
}

func TestDeletedAccountsScheduledMemoryIsDelivered(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)
	server.DeleteAccount(sender.User, true)

	server.RunPassAt(sender.scheduled.DeliverAt)

	page := string(server.NewClient().Send(http.MethodGet, server.GetLastPageURL(recipientEmail), nil, nil).Body)
	require.Contains(t, page, testkit.DefaultText)
	require.Contains(t, page, testkit.UserDisplayName)
}

func TestMemoryReachesASenderWhoWasTheOnlyTrustedContact(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	child := user.CreateChild(api.TrustedContactInput{ID: uuid.New(), IsSender: true})
	memory := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID})
	server.DeleteAccount(user, true)

	server.RunPassAt(memory.DeliverAt)

	server.NewClient().Send(http.MethodGet, server.GetLastPageURL(user.Email), nil, nil).RequireStatus(http.StatusOK)
}

func runMaintenanceAt(t *testing.T, server *testkit.Server, instant time.Time) {
	t.Helper()
	server.Clock.Set(instant)
	require.NoError(t, server.App.RunMaintenance(t.Context()))
}

func TestKeptMemoryIsPurgedWithItsBlobsOneYearAfterDeliverAt(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)
	server.DeleteAccount(sender.User, true)
	server.RunPassAt(sender.scheduled.DeliverAt)
	purgeAt := sender.scheduled.DeliverAt.AddDate(1, 0, 0)
	runMaintenanceAt(t, server, purgeAt.Add(-time.Second))
	require.Len(t, server.Blobs.ListKeys(), 1)

	runMaintenanceAt(t, server, purgeAt)

	requireNothingRemains(t, server, sender)
}

func TestPurgeKeepsALaterMemoryDeliverable(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)
	later := sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: sender.scheduled.LovedOneID, LocalDateTime: testkit.LongRangeDate})
	server.DeleteAccount(sender.User, true)
	server.RunPassAt(sender.scheduled.DeliverAt)

	runMaintenanceAt(t, server, sender.scheduled.DeliverAt.AddDate(1, 0, 0))

	server.RunPassAt(later.DeliverAt)
	require.Len(t, server.Outbox.MessagesTo(recipientEmail), 2)
}

func TestUndeliveredMemoryIsNeverPurged(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)
	server.DeleteAccount(sender.User, true)

	runMaintenanceAt(t, server, sender.scheduled.DeliverAt.AddDate(2, 0, 0))

	require.Len(t, server.TakeSnapshot()["memories"], 1)
}

func TestDeliveredMemoryOfALiveAccountIsNeverPurged(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)
	server.RunPassAt(sender.scheduled.DeliverAt)

	runMaintenanceAt(t, server, sender.scheduled.DeliverAt.AddDate(25, 0, 0))

	require.Equal(t, api.MemoryStatusDelivered, sender.GetMemory(sender.scheduled.ID).Status)
}
