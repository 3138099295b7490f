package delivery_test

import (
	"net/http"
	"net/url"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/dev/fake"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/testkit"
)

const (
	liseEmail     = "lise@example.com"
	omaEmail      = "oma@example.com"
	uncleEmail    = "uncle@example.com"
	miaEmail      = "mia@example.com"
	bouncingEmail = "nobody@bounce.example"
	germanMobile  = "+491721234567"
	britishMobile = "+447400123456"
)

// fixture is a server with one sender.
type fixture struct {
	*testkit.Server
	sender  *testkit.User
	service *delivery.Service
}

func newFixture(t *testing.T, options ...testkit.Option) *fixture {
	t.Helper()
	t.Parallel()
	server := testkit.NewServer(t, options...)
	return &fixture{Server: server, sender: server.NewUser(), service: delivery.New(server.Deps)}
}

func (f *fixture) scheduleMemory(lovedOne api.LovedOne) api.Memory {
	return f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: lovedOne.ID})
}

// deliverMemory schedules a memory for tomorrow, runs that day's pass and returns the result.
func (f *fixture) deliverMemory(lovedOne api.LovedOne, title string) api.Memory {
	tomorrow := f.Clock.Now().AddDate(0, 0, 1).Format("2006-01-02") + "T09:00"
	memory := f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: lovedOne.ID, Title: title, LocalDateTime: tomorrow})
	f.RunPassAt(memory.DeliverAt)
	return f.reloadMemory(memory)
}

func (f *fixture) deliverToEmail(email string) api.Memory {
	return f.deliverMemory(f.sender.CreateLovedOne(email), "")
}

func (f *fixture) reloadMemory(memory api.Memory) api.Memory { return f.sender.GetMemory(memory.ID) }

// runNextAttempt runs the pass at which the first delivery of memory is retried.
func (f *fixture) runNextAttempt(memory api.Memory) api.Memory {
	require.NotNil(f.T, memory.Deliveries[0].NextAttemptAt)
	f.RunPassAt(*memory.Deliveries[0].NextAttemptAt)
	return f.reloadMemory(memory)
}

func (f *fixture) runPassAfter(duration time.Duration) { f.RunPassAt(f.Clock.Now().Add(duration)) }

func (f *fixture) setOwnEmail(lovedOneID api.LovedOneID, email string) api.LovedOne {
	return f.sender.SaveLovedOne(lovedOneID, api.LovedOneInput{Name: "Mia", Email: &email})
}

func (f *fixture) resendMemory(memory api.Memory) *testkit.Response {
	response := f.sender.Post(testkit.GetMemoryPath(memory.ID)+"/resend", nil)
	f.WaitUntilIdle()
	return response
}

func (f *fixture) enableNotifications() {
	f.sender.Patch("/me", api.UpdateUserJSONRequestBody{NotificationsEnabled: new(true)}).RequireStatus(http.StatusOK)
}

// getOnlyMessage fails the test unless address has received exactly one message.
func (f *fixture) getOnlyMessage(address string) fake.Message {
	f.T.Helper()
	messages := f.Outbox.MessagesTo(address)
	require.Len(f.T, messages, 1, "messages to %s", address)
	return messages[0]
}

// getLastLink returns the link in the latest message to address.
func (f *fixture) getLastLink(address string) db.Link {
	f.T.Helper()
	pageURL, err := url.Parse(f.GetLastPageURL(address))
	require.NoError(f.T, err)
	found, err := f.Deps.Queries.GetPageLink(f.T.Context(), link.HashToken(path.Base(pageURL.Path)))
	require.NoError(f.T, err)
	return found
}

func (f *fixture) executeSQL(statement string, arguments ...any) {
	f.T.Helper()
	_, err := f.Deps.Pool.Exec(f.T.Context(), statement, arguments...)
	require.NoError(f.T, err)
}

func mapSlice[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}

// describeLog returns "<channel> <address> <status>" for each delivery.
func describeLog(memory api.Memory) []string {
	return mapSlice(memory.Deliveries, func(entry api.Delivery) string {
		return string(entry.Channel) + " " + entry.To + " " + string(entry.Status)
	})
}
