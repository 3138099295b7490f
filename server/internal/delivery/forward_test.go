package delivery_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/testkit"
)

// forwardAsOma forwards from the latest link that omaEmail has received.
func (f *fixture) forwardAsOma(typedAddress string, includeHeld bool) error {
	err := f.service.Forward(f.T.Context(), f.getLastLink(omaEmail), typedAddress, includeHeld)
	f.WaitUntilIdle()
	return err
}

// deliverToOma delivers a memory with each title to one child, whose trusted contact is Oma.
func (f *fixture) deliverToOma(titles ...string) []api.Memory {
	child := f.createChildOfOma()
	return mapSlice(titles, func(title string) api.Memory { return f.deliverMemory(child, title) })
}

func TestForwardSendsTheRecipientLinkAndAppearsInTheLog(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToOma("First")[0]

	require.NoError(t, f.forwardAsOma(" Mia <MIA@Example.com> ", false))

	require.Equal(t, f.sender.GetRecipientURL(memory.ID), f.GetLastPageURL(miaEmail))
	require.Contains(t, f.getOnlyMessage(miaEmail).Text, "Oma has now passed it on to you.")
	actual := f.reloadMemory(memory).Deliveries[1]
	require.Equal(t, api.RoleRecipient, actual.Role)
	require.Equal(t, "Oma", *actual.ForwardedBy)
}

func TestForwardReadsANationalNumberInTheContactsCountry(t *testing.T) {
	f := newFixture(t)
	oma := testkit.NewTrustedContact("Oma", omaEmail)
	oma.MobileE164 = new("+447400654321")
	f.deliverMemory(f.sender.CreateChild(oma), "")

	require.NoError(t, f.forwardAsOma("07400 123456", false))

	require.Len(t, f.Outbox.MessagesTo(britishMobile), 1)
}

func TestForwardRefusesAnAddressThatCannotBeUsed(t *testing.T) {
	f := newFixture(t)
	f.deliverToOma("First")

	for input, expected := range map[string]problem.ValueError{
		" ":                 problem.ErrRequired,
		"mia@":              problem.ErrInvalid,
		"07400 123456":      problem.ErrInvalid,
		"+1 (213) 373-4253": problem.ErrSMSUnsupported,
	} {
		require.Equal(t, problem.ForField("to", expected), f.forwardAsOma(input, false), input)
	}
}

func TestRecipientLinkCannotForward(t *testing.T) {
	f := newFixture(t)
	f.deliverToEmail(liseEmail)

	err := f.service.Forward(t.Context(), f.getLastLink(liseEmail), miaEmail, false)

	require.True(t, problem.HasCode(err, api.ProblemCodeNotFound), err)
}

func TestForwardToTheSameAddressTwiceSendsOnce(t *testing.T) {
	f := newFixture(t)
	f.deliverToOma("First")
	require.NoError(t, f.forwardAsOma(miaEmail, false))

	err := f.forwardAsOma(miaEmail, false)

	require.True(t, problem.HasCode(err, api.ProblemCodeNothingToSend), err)
	require.Len(t, f.Outbox.MessagesTo(miaEmail), 1)
}

func TestOnlyFiveOfManySimultaneousForwardsAreSent(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToOma("First")[0]
	trusted := f.getLastLink(omaEmail)

	var forwards errgroup.Group
	for index := range 8 {
		forwards.Go(func() error {
			return f.service.Forward(t.Context(), trusted, fmt.Sprintf("mia-%d@example.com", index), false)
		})
	}

	require.True(t, problem.HasCode(forwards.Wait(), api.ProblemCodeRateLimited))
	require.Len(t, f.reloadMemory(memory).Deliveries, 1+5)
}

func TestForwardLimitEndsAfterADay(t *testing.T) {
	f := newFixture(t)
	f.deliverToOma("First")
	for index := range 5 {
		require.NoError(t, f.forwardAsOma(fmt.Sprintf("mia-%d@example.com", index), false))
	}

	f.Clock.Advance(24 * time.Hour)

	require.NoError(t, f.forwardAsOma(miaEmail, false))
}

func TestForwardAllSendsOneEmailWithEveryRecipientLink(t *testing.T) {
	f := newFixture(t)
	memories := f.deliverToOma("First", "Second", "Third")

	require.NoError(t, f.forwardAsOma(miaEmail, true))

	email := f.getOnlyMessage(miaEmail)
	require.Equal(t, "3 memories from Maria Keller", email.Subject)
	for _, memory := range memories {
		require.Contains(t, email.Text, f.sender.GetRecipientURL(memory.ID))
		require.Equal(t, "email mia@example.com sent", describeLog(f.reloadMemory(memory))[1])
	}
}

func TestForwardAllByTextHasOneLinkThatLeadsToEveryMemory(t *testing.T) {
	f := newFixture(t)
	memories := f.deliverToOma("First", "Second", "Third")
	require.NoError(t, f.forwardAsOma(britishMobile, true))
	pageURL, err := url.Parse(f.GetLastPageURL(britishMobile))
	require.NoError(t, err)

	forwardID := uuid.MustParse(pageURL.Query().Get(delivery.ForwardQueryParameter))
	others, err := f.service.ListForwardedWith(t.Context(), f.getLastLink(britishMobile), forwardID)

	require.NoError(t, err)
	require.Equal(t, []string{"First", "Second"}, getTitles(others))
	require.Equal(t, f.sender.GetRecipientURL(memories[0].ID), others[0].URL)
}

func TestRecipientLinkAloneListsNoOtherForwardedMemory(t *testing.T) {
	f := newFixture(t)
	f.deliverToOma("First", "Second")
	require.NoError(t, f.forwardAsOma(miaEmail, true))

	others, err := f.service.ListForwardedWith(t.Context(), f.getLastLink(miaEmail), uuid.New())

	require.NoError(t, err)
	require.Empty(t, others)
}

func TestRetryOfForwardAllIsStillOneMessage(t *testing.T) {
	f := newFixture(t)
	f.deliverToOma("First", "Second")
	f.Outbox.FailAddress(miaEmail)
	require.NoError(t, f.forwardAsOma(miaEmail, true))
	f.Outbox.AcceptAddress(miaEmail)

	f.runPassAfter(time.Minute)

	require.Equal(t, "2 memories from Maria Keller", f.getOnlyMessage(miaEmail).Subject)
}

func TestBounceOfForwardAllAppearsInEveryLog(t *testing.T) {
	f := newFixture(t)
	memories := f.deliverToOma("First", "Second")
	require.NoError(t, f.forwardAsOma(miaEmail, true))

	require.NoError(t, f.service.RecordBounce(t.Context(), f.getOnlyMessage(miaEmail).ReturnPathTag, "5.1.1"))

	for _, memory := range memories {
		require.Equal(t, []string{"email oma@example.com sent", "email mia@example.com bounced"}, describeLog(f.reloadMemory(memory)))
	}
}

func TestHeldListShowsWhenAMemoryWasPassedOn(t *testing.T) {
	f := newFixture(t)
	f.deliverToOma("First", "Second")

	require.NoError(t, f.forwardAsOma(miaEmail, true))

	require.Equal(t, f.Clock.Now(), *f.listHeld(f.getLastLink(omaEmail))[0].ForwardedAt)
}

func TestOtherContactSeesTheForwardWithoutItsAddress(t *testing.T) {
	f := newFixture(t)
	f.deliverMemory(f.sender.CreateChild(testkit.NewTrustedContact("Oma", omaEmail), testkit.NewTrustedContact("Tom", uncleEmail)), "")
	require.NoError(t, f.forwardAsOma(miaEmail, false))

	forwards, err := f.service.ListForwards(t.Context(), f.getLastLink(uncleEmail))

	require.NoError(t, err)
	require.Equal(t, "Oma", *forwards[0].ForwardedBy)
	require.Empty(t, forwards[0].To)
}
