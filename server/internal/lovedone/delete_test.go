package lovedone_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func TestDeleteIsBlockedWhileAMemoryIsScheduled(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	lovedOne := user.CreateLovedOne("lise@example.com")
	user.ScheduleMemory(testkit.MemoryInput{LovedOneID: lovedOne.ID})

	response := user.Delete(getPath(lovedOne.ID))

	response.RequireProblem(api.ProblemCodeLovedOneHasMemories)
}

func TestDeleteIsBlockedWhileAMemoryIsBeingDelivered(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	lovedOne := user.CreateLovedOne("lise@example.com")
	server.Outbox.FailAddress("lise@example.com")
	server.RunPassAt(user.ScheduleMemory(testkit.MemoryInput{LovedOneID: lovedOne.ID}).DeliverAt)

	response := user.Delete(getPath(lovedOne.ID))

	response.RequireProblem(api.ProblemCodeLovedOneHasMemories)
}

func TestDeliveredMemoryOpensAfterItsLovedOneIsDeleted(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	child := user.CreateChild(testkit.NewTrustedContact("Jonas", "jonas@example.com"))
	memory := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID, Title: "Your first snow"})
	server.RunPassAt(memory.DeliverAt)

	user.Delete(getPath(child.ID)).RequireStatus(http.StatusNoContent)

	page := server.NewClient().Send(http.MethodGet, server.GetLastPageURL("jonas@example.com"), nil, nil)
	require.Contains(t, string(page.RequireStatus(http.StatusOK).Body), "Your first snow")
}

func TestRepeatedDeleteSucceeds(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	lovedOne := user.CreateLovedOne("lise@example.com")
	user.Delete(getPath(lovedOne.ID))

	user.Delete(getPath(lovedOne.ID)).RequireStatus(http.StatusNoContent)

	require.Empty(t, listLovedOnes(user))
}

func TestDeleteErasesTheDetails(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	lovedOne := user.CreateLovedOne("lise@example.com")

	user.Delete(getPath(lovedOne.ID))

	actual, err := server.Deps.Queries.FindLovedOneByID(t.Context(), lovedOne.ID)
	require.NoError(t, err)
	require.Nil(t, actual.Email)
	require.Empty(t, actual.Name)
}

func TestDeletedLovedOneCannotBeSavedAgain(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	lovedOne := user.CreateLovedOne("lise@example.com")
	user.Delete(getPath(lovedOne.ID))

	response := user.Put(getPath(lovedOne.ID), api.LovedOneInput{Name: "Lise", Email: lovedOne.Email})

	response.RequireProblem(api.ProblemCodeLovedOneDeleted)
}
