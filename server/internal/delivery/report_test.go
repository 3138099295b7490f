package delivery_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

// The queries that Kannel adds to a report URL.
const (
	acceptedReport    = "?type=8&reply=ACK%2F"
	deliveredReport   = "?type=1&reply=stat%3ADELIVRD"
	rejectedReport    = "?type=16&reply=NACK%2F0x0000000b%2FInvalid+Destination+Address"
	refusedReport     = "?type=16&reply=NACK%2F0x00000008%2FSystem+Error"
	undeliveredReport = "?type=2&reply=stat%3AUNDELIV"
	expiredReport     = "?type=2&reply=stat%3AEXPIRED"
)

// queueText delivers a memory whose text waits at the gateway, and returns it with its report URL.
func (f *fixture) queueText() (api.Memory, string) {
	f.Outbox.QueueAddress(germanMobile)
	memory := f.deliverMemory(f.sender.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", MobileE164: new(germanMobile)}), "")
	return memory, f.getOnlyMessage(germanMobile).ReportURL
}

func (f *fixture) sendReport(url string) *testkit.Response {
	return f.NewClient().Send(http.MethodGet, url, nil, nil)
}

func TestReportsDecideTheStatusOfAText(t *testing.T) {
	for name, testCase := range map[string]struct {
		reports        []string
		expected       api.DeliveryStatus
		expectedMemory api.MemoryStatus
	}{
		"no report yet":              {nil, api.DeliveryStatusQueued, api.MemoryStatusDelivering},
		"accepted":                   {[]string{acceptedReport}, api.DeliveryStatusSent, api.MemoryStatusDelivered},
		"repeated and delivered":     {[]string{acceptedReport, acceptedReport, deliveredReport}, api.DeliveryStatusSent, api.MemoryStatusDelivered},
		"invalid number":             {[]string{rejectedReport}, api.DeliveryStatusBounced, api.MemoryStatusFailed},
		"fault at the carrier":       {[]string{refusedReport}, api.DeliveryStatusQueued, api.MemoryStatusDelivering},
		"accepted, then undelivered": {[]string{acceptedReport, undeliveredReport}, api.DeliveryStatusBounced, api.MemoryStatusFailed},
		"out of order":               {[]string{undeliveredReport, acceptedReport}, api.DeliveryStatusBounced, api.MemoryStatusFailed},
		"accepted again when lost":   {[]string{acceptedReport, expiredReport, acceptedReport}, api.DeliveryStatusQueued, api.MemoryStatusDelivering},
		"unknown type":               {[]string{"?type=4"}, api.DeliveryStatusQueued, api.MemoryStatusDelivering},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			memory, reportURL := f.queueText()

			for _, report := range testCase.reports {
				f.sendReport(reportURL + report).RequireStatus(http.StatusOK)
			}

			actual := f.reloadMemory(memory)
			require.Equal(t, testCase.expected, actual.Deliveries[0].Status)
			require.Equal(t, testCase.expectedMemory, actual.Status)
		})
	}
}

func TestNoReportWithinAnHourIsAFailedAttempt(t *testing.T) {
	f := newFixture(t)
	memory, _ := f.queueText()
	f.runPassAfter(59 * time.Minute)
	require.Nil(t, f.reloadMemory(memory).Deliveries[0].LastError)

	f.runPassAfter(time.Minute)

	actual := f.reloadMemory(memory).Deliveries[0]
	require.Equal(t, api.DeliveryLastErrorNotConfirmed, *actual.LastError)
	require.Equal(t, f.Clock.Now().Add(time.Minute), *actual.NextAttemptAt)
}

func TestLateAcceptanceEndsTheRetries(t *testing.T) {
	f := newFixture(t)
	memory, reportURL := f.queueText()
	f.runPassAfter(time.Hour)

	f.sendReport(reportURL + acceptedReport).RequireStatus(http.StatusOK)
	f.runPassAfter(time.Hour)

	require.Equal(t, api.MemoryStatusDelivered, f.reloadMemory(memory).Status)
	require.Len(t, f.Outbox.MessagesTo(germanMobile), 1)
}

func TestRefusalOfAnEarlierAttemptDoesNotFailTheCurrentOne(t *testing.T) {
	f := newFixture(t)
	memory, firstReportURL := f.queueText()
	f.sendReport(firstReportURL + refusedReport).RequireStatus(http.StatusOK)
	f.runNextAttempt(f.reloadMemory(memory))

	f.sendReport(firstReportURL + refusedReport).RequireStatus(http.StatusOK)

	require.Nil(t, f.reloadMemory(memory).Deliveries[0].NextAttemptAt)
}

func TestTextThatExpiredAtTheCarrierIsSentAgain(t *testing.T) {
	f := newFixture(t)
	memory, reportURL := f.queueText()
	f.sendReport(reportURL + acceptedReport).RequireStatus(http.StatusOK)
	f.sendReport(reportURL + expiredReport).RequireStatus(http.StatusOK)

	f.runNextAttempt(f.reloadMemory(memory))

	require.Len(t, f.Outbox.MessagesTo(germanMobile), 2)
}

func TestReportURLIsValidForItsOwnAttemptOnly(t *testing.T) {
	f := newFixture(t)
	memory, reportURL := f.queueText()

	response := f.sendReport(strings.Replace(reportURL, "/reports/1/", "/reports/2/", 1) + rejectedReport)

	response.RequireProblem(api.ProblemCodeNotFound)
	require.Equal(t, api.MemoryStatusDelivering, f.reloadMemory(memory).Status)
}
