package lovedone_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/dev/fake"
	"yearpost.app/server/testkit"
)

func introduceFirstContact(user *testkit.User, child api.LovedOne) *testkit.Response {
	return user.Post(getPath(child.ID)+"/trusted-contacts/"+child.TrustedContacts[0].ID.String()+"/introduce", nil)
}

func TestRepeatedIntroductionSendsOneMessage(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	contact := testkit.NewTrustedContact("Jonas", "jonas@example.com")
	contact.MobileE164 = new("+4915123456789")
	child := user.CreateChild(contact)

	introduceFirstContact(user, child).RequireStatus(http.StatusOK)
	introduceFirstContact(user, child).RequireStatus(http.StatusOK)

	server.WaitUntilIdle()
	messages := server.Outbox.Messages()
	require.Len(t, messages, 1)
	require.Equal(t, "Maria Keller chose you as a trusted contact for Mia", messages[0].Subject)
}

func TestIntroductionRevealsNothingOfAMemory(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	child := user.CreateChild(testkit.NewTrustedContact("Jonas", "jonas@example.com"))
	user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID, Title: "A secret title"})

	introduceFirstContact(user, child)

	server.WaitUntilIdle()
	actual := server.Outbox.MessagesTo("jonas@example.com")[0]
	require.NotRegexp(t, "secret title|/m/|2027", actual.Subject+actual.Text+actual.HTML)
}

func TestContactWithoutEmailIsIntroducedByText(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	child := user.CreateChild(api.TrustedContactInput{ID: uuid.New(), Name: new("Jonas"), MobileE164: new("+4915123456789")})

	introduceFirstContact(user, child)

	server.WaitUntilIdle()
	require.Equal(t, fake.ChannelSMS, server.Outbox.MessagesTo("+4915123456789")[0].Channel)
}

func TestNewAddressClearsTheIntroduction(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	contact := testkit.NewTrustedContact("Jonas", "jonas@example.com")
	introduced := testkit.Decode[api.LovedOne](introduceFirstContact(user, user.CreateChild(contact)))
	require.NotNil(t, introduced.TrustedContacts[0].IntroducedAt)

	contact.Email = new("jonas@example.org")
	actual := user.SaveLovedOne(introduced.ID, testkit.NewChildInput(contact))

	require.Nil(t, actual.TrustedContacts[0].IntroducedAt)
}

func TestEleventhIntroductionInADayIsRefused(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	introduceNewContact := func() *testkit.Response {
		return introduceFirstContact(user, user.CreateChild(testkit.NewTrustedContact("Jonas", "jonas@example.com")))
	}
	for range 10 {
		introduceNewContact().RequireStatus(http.StatusOK)
	}

	introduceNewContact().RequireProblem(api.ProblemCodeRateLimited)
}
