package delivery_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func TestResendDeliversToTheCorrectedAddressAtNoCredit(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToEmail(bouncingEmail)
	expectedCredits := f.sender.GetCredits()
	f.setOwnEmail(memory.LovedOneID, liseEmail)

	f.resendMemory(memory).RequireStatus(http.StatusOK)

	actual := f.reloadMemory(memory)
	require.Equal(t, api.MemoryStatusDelivered, actual.Status)
	require.Equal(t, []string{"email nobody@bounce.example bounced", "email lise@example.com sent"}, describeLog(actual))
	require.Equal(t, expectedCredits, f.sender.GetCredits())
}

func TestCanResendOnlyWhileAnAddressIsUnreached(t *testing.T) {
	f := newFixture(t)

	require.True(t, f.deliverToEmail(bouncingEmail).CanResend)
	require.False(t, f.deliverToEmail(liseEmail).CanResend)
}

func TestRepeatedResendSendsOnce(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToEmail(bouncingEmail)
	f.setOwnEmail(memory.LovedOneID, liseEmail)

	f.resendMemory(memory).RequireStatus(http.StatusOK)
	f.resendMemory(memory).RequireStatus(http.StatusOK)

	require.Len(t, f.Outbox.MessagesTo(liseEmail), 1)
}

func TestResendSkipsTheChannelThatArrived(t *testing.T) {
	f := newFixture(t)
	input := api.LovedOneInput{Name: "Lise", Email: new(bouncingEmail), MobileE164: new(germanMobile)}
	memory := f.deliverMemory(f.sender.SaveLovedOne(uuid.New(), input), "")
	input.Email = new(liseEmail)
	f.sender.SaveLovedOne(memory.LovedOneID, input)

	f.resendMemory(memory).RequireStatus(http.StatusOK)

	require.Len(t, f.Outbox.MessagesTo(liseEmail), 1)
	require.Len(t, f.Outbox.MessagesTo(germanMobile), 1)
}

func TestResendEndsTheRetriesToTheFormerAddress(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress("typo@example.com")
	memory := f.deliverToEmail("typo@example.com")
	f.Outbox.AcceptAddress("typo@example.com")
	f.setOwnEmail(memory.LovedOneID, liseEmail)

	f.resendMemory(memory).RequireStatus(http.StatusOK)
	f.runPassAfter(time.Hour)

	require.Empty(t, f.Outbox.MessagesTo("typo@example.com"))
}

func TestSenderIsToldAgainWhenTheResendFails(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToEmail(bouncingEmail)

	f.resendMemory(memory).RequireStatus(http.StatusOK)

	require.Len(t, f.Outbox.MessagesTo(f.sender.Email), 2)
}

func TestResendOfAMemoryThatArrivedIsRefused(t *testing.T) {
	f := newFixture(t)

	f.resendMemory(f.deliverToEmail(liseEmail)).RequireProblem(api.ProblemCodeNothingToSend)
}

func TestResendCannotSendAMemoryBeforeItsDate(t *testing.T) {
	f := newFixture(t)

	f.resendMemory(f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))).RequireProblem(api.ProblemCodeNothingToSend)

	require.Empty(t, f.Outbox.Messages())
}

func TestResendOfAnotherAccountsMemoryIsNotFound(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToEmail(bouncingEmail)

	f.NewUser().Post(testkit.GetMemoryPath(memory.ID)+"/resend", nil).RequireProblem(api.ProblemCodeNotFound)
}

func TestSixthResendInADayIsRefused(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToEmail(bouncingEmail)
	for index := range 5 {
		f.setOwnEmail(memory.LovedOneID, fmt.Sprintf("address-%d@example.com", index))
		f.resendMemory(memory).RequireStatus(http.StatusOK)
	}
	f.setOwnEmail(memory.LovedOneID, liseEmail)

	refusal := f.resendMemory(memory).RequireProblem(api.ProblemCodeRateLimited)

	require.Equal(t, 24*60*60, *refusal.RetryAfterSec)
}
