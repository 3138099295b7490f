//go:build kannel

// Package kannel_test sends texts through real Kannel processes. Run it with `npm run test:sms`.
package kannel_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/sms"
	"yearpost.app/server/testkit"
)

const validMobile = "+491721234567"

type fixture struct {
	*testkit.Server
	carrier *carrier
	sender  *testkit.User
}

func newFixture(t *testing.T, carrierState string, changes ...func(*sms.KannelConfig)) *fixture {
	t.Helper()
	carrier := startCarrier(t, carrierState)
	config := startKannel(t, carrier.readLine().Port)
	for _, change := range changes {
		change(&config)
	}
	kannel, err := sms.NewKannelSender(config)
	require.NoError(t, err)
	server := testkit.NewServer(t, func(deps *platform.Dependencies) { deps.SMS = kannel })
	return &fixture{Server: server, carrier: carrier, sender: server.NewUser()}
}

func (f *fixture) sendMemory(lovedOne api.LovedOneInput) api.Memory {
	memory := f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.sender.SaveLovedOne(uuid.New(), lovedOne).ID})
	f.RunPassAt(memory.DeliverAt)
	return memory
}

func (f *fixture) sendToMobile(mobile string) api.Memory {
	return f.sendMemory(api.LovedOneInput{Name: "Lise", MobileE164: &mobile})
}

func (f *fixture) setDisplayName(name string) {
	f.sender.Patch("/me", api.UpdateUserJSONRequestBody{DisplayName: &name}).RequireStatus(http.StatusOK)
}

func (f *fixture) getDelivery(memory api.Memory) api.Delivery {
	return f.sender.GetMemory(memory.ID).Deliveries[0]
}

func (f *fixture) waitForStatus(memory api.Memory, expected api.MemoryStatus) {
	testkit.WaitUntil(f.T, "the memory is "+string(expected), func() bool { return f.sender.GetMemory(memory.ID).Status == expected })
}

func TestTextThatTheCarrierAcceptsIsSent(t *testing.T) {
	f := newFixture(t, "up")

	memory := f.sendToMobile(validMobile)

	expected := "Yearpost: Maria Keller made a memory for you on 10 January 2027, and its day has come. Open it: " +
		f.sender.GetRecipientURL(memory.ID)
	require.Equal(t, carrierLine{To: validMobile, Text: expected}, f.carrier.readLine())
	f.waitForStatus(memory, api.MemoryStatusDelivered)
}

func TestNumberThatTheCarrierRejectsIsBounced(t *testing.T) {
	f := newFixture(t, "up")

	memory := f.sendToMobile(rejectedMobile)

	f.waitForStatus(memory, api.MemoryStatusFailed)
	require.Equal(t, api.DeliveryStatusBounced, f.getDelivery(memory).Status)
}

func TestTextIsNotSentUntilTheCarrierIsBack(t *testing.T) {
	f := newFixture(t, "down")
	memory := f.sendToMobile(validMobile)
	f.RunPassAt(f.Clock.Now().Add(time.Hour))
	require.Equal(t, api.DeliveryStatusQueued, f.getDelivery(memory).Status)
	require.Equal(t, api.DeliveryLastErrorNotConfirmed, *f.getDelivery(memory).LastError)

	f.carrier.acceptConnections()

	f.waitForStatus(memory, api.MemoryStatusDelivered)
}

func TestWrongPasswordIsRetriedAndIsNoBounce(t *testing.T) {
	f := newFixture(t, "up", func(config *sms.KannelConfig) { config.Password = "wrong" })

	actual := f.getDelivery(f.sendToMobile(validMobile))

	require.Equal(t, api.DeliveryLastErrorServiceUnavailable, *actual.LastError)
	require.NotNil(t, actual.NextAttemptAt)
}

func TestSenderNameAndLinkArriveIntactInAnyAlphabet(t *testing.T) {
	for _, name := range []string{"Zoë 😀", "Jürgen Øre @ £5", strings.Repeat("Александра", 8)} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, "up")
			f.setDisplayName(name)

			memory := f.sendToMobile(validMobile)

			text := f.carrier.readLine().Text
			require.Contains(t, text, name)
			require.True(t, strings.HasSuffix(text, " "+f.sender.GetRecipientURL(memory.ID)), text)
		})
	}
}

func TestLongestTextArrivesWhole(t *testing.T) {
	f := newFixture(t, "up")
	longestName := strings.Repeat("😀", 80)
	f.setDisplayName(longestName)
	child := testkit.NewChildInput(api.TrustedContactInput{ID: uuid.New(), Name: new("Oma"), MobileE164: new(validMobile)})
	child.Name = longestName

	memory := f.sendMemory(child)

	require.Regexp(t, longestName+".+"+longestName+".+/m/[a-z2-7]{32}$", f.carrier.readLine().Text)
	f.waitForStatus(memory, api.MemoryStatusDelivered)
}
