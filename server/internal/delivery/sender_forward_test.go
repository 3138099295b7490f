package delivery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func (f *fixture) forwardAsSender(memory api.Memory, forwardID uuid.UUID, to string) *testkit.Response {
	response := f.sender.Post(testkit.GetMemoryPath(memory.ID)+"/forward", api.ForwardMemoryJSONRequestBody{ID: forwardID, To: to})
	f.WaitUntilIdle()
	return response
}

func (f *fixture) forwardHeld(user *testkit.User, lovedOneID uuid.UUID) *testkit.Response {
	response := user.Post("/loved-ones/"+lovedOneID.String()+"/forward-held", nil)
	f.WaitUntilIdle()
	return response
}

func TestSenderWhoIsATrustedContactForwardsFromTheApp(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverMemory(f.sender.CreateChild(api.TrustedContactInput{ID: uuid.New(), IsSender: true}), "")
	require.True(t, memory.CanForward)

	actual := testkit.Decode[api.Memory](f.forwardAsSender(memory, uuid.New(), miaEmail))

	require.Equal(t, testkit.UserDisplayName, *actual.Deliveries[1].ForwardedBy)
	require.Equal(t, f.sender.GetRecipientURL(memory.ID), f.GetLastPageURL(miaEmail))
}

func TestRepeatedForwardIDChangesNothing(t *testing.T) {
	f := newFixture(t)
	memory, forwardID := f.deliverToOma("First")[0], uuid.New()
	f.forwardAsSender(memory, forwardID, bouncingEmail).RequireStatus(http.StatusOK)

	actual := testkit.Decode[api.Memory](f.forwardAsSender(memory, forwardID, bouncingEmail))

	require.Len(t, actual.Deliveries, 2)
}

func TestSenderCannotForwardAMemoryThatWentDirectly(t *testing.T) {
	f := newFixture(t)

	f.forwardAsSender(f.deliverToEmail(liseEmail), uuid.New(), miaEmail).RequireProblem(api.ProblemCodeNothingToSend)
}

func TestSenderCannotForwardAMemoryBeforeItsDate(t *testing.T) {
	f := newFixture(t)

	f.forwardAsSender(f.scheduleMemory(f.createChildOfOma()), uuid.New(), miaEmail).RequireProblem(api.ProblemCodeNothingToSend)
}

func TestHeldCountLeavesOutWhatWasPassedOn(t *testing.T) {
	f := newFixture(t)
	memories := f.deliverToOma("First", "Second", "Third")
	require.NoError(t, f.forwardAsOma(miaEmail, false))

	require.Equal(t, 2, f.setOwnEmail(memories[0].LovedOneID, miaEmail).HeldCount)
}

func TestMemoryIsStillHeldAfterItsForwardBounced(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToOma("First")[0]
	require.NoError(t, f.forwardAsOma(bouncingEmail, false))

	require.Equal(t, 1, f.setOwnEmail(memory.LovedOneID, miaEmail).HeldCount)
}

func TestForwardHeldSendsOneMessageAndMayBeRepeated(t *testing.T) {
	f := newFixture(t)
	childID := f.deliverToOma("First", "Second")[0].LovedOneID
	f.setOwnEmail(childID, miaEmail)

	f.forwardHeld(f.sender, childID).RequireStatus(http.StatusOK)
	actual := testkit.Decode[api.LovedOne](f.forwardHeld(f.sender, childID))

	require.Zero(t, actual.HeldCount)
	require.Equal(t, "2 memories from Maria Keller", f.getOnlyMessage(miaEmail).Subject)
}

func TestForwardHeldNeedsAnAddressOfTheLovedOne(t *testing.T) {
	f := newFixture(t)

	f.forwardHeld(f.sender, f.deliverToOma("First")[0].LovedOneID).RequireProblem(api.ProblemCodeNothingToSend)
}

func TestForwardHeldOfAnotherAccountIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.forwardHeld(f.NewUser(), f.sender.CreateLovedOne(liseEmail).ID).RequireProblem(api.ProblemCodeNotFound)
}
