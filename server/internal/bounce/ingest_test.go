package bounce_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/bounce"
	"yearpost.app/server/testkit"
)

const recipientEmail = "lise@example.com"

// reportFormat is an RFC 3464 report. Its arguments are the To address, the Action and the Status.
const reportFormat = `From: Mail Delivery System <MAILER-DAEMON@relay.example>
To: %s
Subject: Undelivered Mail Returned to Sender
MIME-Version: 1.0
Content-Type: multipart/report; report-type=delivery-status;
	boundary="part"

--part
Content-Type: text/plain; charset=windows-1252

Your message could not be delivered.

--part
Content-Type: message/delivery-status

Reporting-MTA: dns; relay.example

Final-Recipient: rfc822; lise@example.com
Action: %s
Status: %s
Diagnostic-Code: smtp; 550 The account that you tried to reach
    does not exist

--part
Content-Type: text/rfc822-headers

Subject: A memory

--part--
`

// fixture has one delivered memory.
type fixture struct {
	*testkit.Server
	sender     *testkit.User
	memory     api.Memory
	returnPath string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	server := testkit.NewServer(t)
	sender := server.NewUser()
	memory := sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: sender.CreateLovedOne(recipientEmail).ID})
	server.RunPassAt(memory.DeliverAt)
	returnPath := "bounces+" + server.Outbox.MessagesTo(recipientEmail)[0].ReturnPathTag + "@yearpost.example"
	return &fixture{Server: server, sender: sender, memory: memory, returnPath: returnPath}
}

func (f *fixture) buildReport(action, status string) string {
	return fmt.Sprintf(reportFormat, f.returnPath, action, status)
}

func (f *fixture) ingestReport(report, envelopeRecipient string) bounce.Result {
	result, err := bounce.Ingest(f.T.Context(), f.Deps, strings.NewReader(report), envelopeRecipient)
	require.NoError(f.T, err)
	f.WaitUntilIdle()
	return result
}

func (f *fixture) getDelivery() api.Delivery { return f.sender.GetMemory(f.memory.ID).Deliveries[0] }

func TestFailedReportBouncesTheDeliveryAndFailsTheMemory(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, bounce.ResultRecorded, f.ingestReport(f.buildReport("failed", "5.1.1"), ""))

	require.Equal(t, api.DeliveryStatusBounced, f.getDelivery().Status)
	require.Equal(t, api.MemoryStatusFailed, f.sender.GetMemory(f.memory.ID).Status)
}

func TestDelayedReportIsIgnored(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, bounce.ResultNotFailure, f.ingestReport(f.buildReport("delayed", "4.4.1"), ""))

	require.Equal(t, api.DeliveryStatusSent, f.getDelivery().Status)
}

func TestRepeatedReportTellsTheSenderOnce(t *testing.T) {
	f := newFixture(t)

	f.ingestReport(f.buildReport("failed", "5.1.1"), "")
	f.ingestReport(f.buildReport("failed", "5.1.1"), "")

	require.Len(t, f.Outbox.MessagesTo(f.sender.Email), 1)
}

func TestFullMailboxIsNamedAsTheReason(t *testing.T) {
	f := newFixture(t)

	f.ingestReport(f.buildReport("failed", "5.2.2 (over quota)"), "")

	require.Equal(t, api.DeliveryLastErrorMailboxFull, *f.getDelivery().LastError)
}

func TestRefusalOfOurDomainIsRetried(t *testing.T) {
	f := newFixture(t)
	f.ingestReport(f.buildReport("failed", "5.7.26"), "")

	f.RunPassAt(*f.getDelivery().NextAttemptAt)

	require.Len(t, f.Outbox.MessagesTo(recipientEmail), 2)
}

func TestReportIsReadAsMailServersHandItOver(t *testing.T) {
	for name, transform := range map[string]func(report string) string{
		"with CR LF":           func(report string) string { return strings.ReplaceAll(report, "\n", "\r\n") },
		"after an mbox line":   func(report string) string { return "From MAILER-DAEMON  Sun Jan 10 12:00:00 2027\n" + report },
		"in upper case":        strings.ToUpper,
		"with a long original": func(report string) string { return report + strings.Repeat("returned text\n", 200_000) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			require.Equal(t, bounce.ResultRecorded, f.ingestReport(transform(f.buildReport("failed", "5.1.1")), ""))
		})
	}
}

func TestEnvelopeRecipientIsUsedWhenTheHeadersLackTheReturnPath(t *testing.T) {
	f := newFixture(t)
	report := fmt.Sprintf(reportFormat, "hello@yearpost.example", "failed", "5.1.1")

	require.Equal(t, bounce.ResultRecorded, f.ingestReport(report, f.returnPath))
}

func TestReportWithoutOurSignatureIsIgnored(t *testing.T) {
	f := newFixture(t)
	report := fmt.Sprintf(reportFormat, "bounces+"+strings.Repeat("a", 52)+"@yearpost.example", "failed", "5.1.1")

	require.Equal(t, bounce.ResultUnsigned, f.ingestReport(report, ""))

	require.Equal(t, api.DeliveryStatusSent, f.getDelivery().Status)
}

func TestOtherMailIsIgnored(t *testing.T) {
	f := newFixture(t)

	for _, input := range []string{"", "\x00\x01 no headers", "To: " + f.returnPath + "\nSubject: Out of office\n\nAction: failed\n"} {
		require.Equal(t, bounce.ResultNotReport, f.ingestReport(input, ""), input)
	}
}
