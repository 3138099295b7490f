package mail_test

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"testing"

	gomessage "github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"yearpost.app/server/internal/mail"
	"yearpost.app/server/testkit/smtprelay"
)

var testMessage = mail.Message{To: "lise@example.com", Subject: "Hello", Text: "Text", HTML: "<p>HTML</p>", IsBulk: true}

func newSender(t *testing.T, relay *smtprelay.Relay, changes ...func(*mail.SMTPConfig)) *mail.SMTPSender {
	t.Helper()
	config := mail.SMTPConfig{
		Host: smtprelay.Host, Port: relay.Port, RootCAs: relay.RootCAs, MaxConnections: 2,
		From: "Yearpost <hello@yearpost.example>", ReturnPath: "bounces@yearpost.example",
	}
	for _, change := range changes {
		change(&config)
	}
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	t.Cleanup(sender.Close)
	return sender
}

// sendToRelay sends message through a new relay and returns what the relay received.
func sendToRelay(t *testing.T, message mail.Message) (smtprelay.Message, *gomessage.Reader) {
	t.Helper()
	relay := smtprelay.New(t, smtprelay.Options{UseSTARTTLS: true})
	require.NoError(t, newSender(t, relay).Send(t.Context(), message))
	received := relay.Messages()[0]
	reader, err := gomessage.CreateReader(bytes.NewReader(received.Content))
	require.NoError(t, err)
	return received, reader
}

func readNextPart(t *testing.T, reader *gomessage.Reader) string {
	t.Helper()
	part, err := reader.NextPart()
	require.NoError(t, err)
	body, err := io.ReadAll(part.Body)
	require.NoError(t, err)
	return strings.ReplaceAll(string(body), "\r\n", "\n")
}

func TestTextAndHTMLArriveIntact(t *testing.T) {
	message := testMessage
	message.Text, message.HTML = "Zoë 😀\n.\n"+strings.Repeat("long ", 400)+"end", "<p>Żółć</p>"

	_, reader := sendToRelay(t, message)

	require.Equal(t, message.Text, readNextPart(t, reader))
	require.Equal(t, message.HTML, readNextPart(t, reader))
}

func TestSTARTTLSIsUsedWhenOffered(t *testing.T) {
	received, _ := sendToRelay(t, testMessage)

	require.True(t, received.IsEncrypted)
}

func TestEnvelopeHasThePunycodeDomain(t *testing.T) {
	message := testMessage
	message.To = "you@exämple.com"

	received, _ := sendToRelay(t, message)

	require.Equal(t, "you@xn--exmple-cua.com", received.To)
}

func TestReturnPathCarriesTheTag(t *testing.T) {
	message := testMessage
	message.ReturnPathTag = "abc"

	received, _ := sendToRelay(t, message)

	require.Equal(t, "bounces+abc@yearpost.example", received.From)
}

func TestMessageIDIsBuiltFromTheID(t *testing.T) {
	message := testMessage
	message.ID = "abc"

	_, reader := sendToRelay(t, message)

	require.Equal(t, "<abc@yearpost.example>", reader.Header.Get("Message-ID"))
}

func TestSubjectCannotAddAHeader(t *testing.T) {
	message := testMessage
	message.Subject = "\"Hi\" <script>\r\nBcc: other@example.com"

	_, reader := sendToRelay(t, message)

	subject, err := reader.Header.Subject()
	require.NoError(t, err)
	require.Contains(t, subject, `"Hi" <script>`)
	require.False(t, reader.Header.Has("Bcc"))
}

func TestSubjectThatLooksEncodedStaysText(t *testing.T) {
	message := testMessage
	message.Subject = "=?utf-8?q?Hello?= is how it begins"

	_, reader := sendToRelay(t, message)

	actual, err := reader.Header.Subject()
	require.NoError(t, err)
	require.Equal(t, message.Subject, actual)
}

func TestAddressCannotAddACommand(t *testing.T) {
	message := testMessage
	message.To = "lise@example.com>\r\nRCPT TO:<other@example.com"

	err := newSender(t, smtprelay.New(t, smtprelay.Options{})).Send(t.Context(), message)

	require.ErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestRepliesAreClassifiedByTheirEnhancedCode(t *testing.T) {
	for name, testCase := range map[string]struct {
		reply                     smtp.SMTPError
		isRejected, isMailboxFull bool
	}{
		"unknown mailbox":  {smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}}, true, false},
		"full mailbox":     {smtp.SMTPError{Code: 552, EnhancedCode: smtp.EnhancedCode{5, 2, 2}}, false, true},
		"relaying refused": {smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}}, false, false},
		"greylisted":       {smtp.SMTPError{Code: 450, EnhancedCode: smtp.EnhancedCode{4, 1, 1}}, false, false},
		"no enhanced code": {smtp.SMTPError{Code: 550, EnhancedCode: smtp.NoEnhancedCode}, false, false},
	} {
		t.Run(name, func(t *testing.T) {
			testCase.reply.Message = "<lise@example.com> refused"
			relay := smtprelay.New(t, smtprelay.Options{CheckRecipient: func(string) error { return &testCase.reply }})

			err := newSender(t, relay).Send(t.Context(), testMessage)

			require.Error(t, err)
			require.Equal(t, testCase.isRejected, errors.Is(err, mail.ErrRecipientRejected))
			require.Equal(t, testCase.isMailboxFull, errors.Is(err, mail.ErrMailboxFull))
			require.NotContains(t, err.Error(), "lise@")
		})
	}
}

func TestRelayCredentials(t *testing.T) {
	relay := smtprelay.New(t, smtprelay.Options{UseSTARTTLS: true, Password: "right"})
	sendWithPassword := func(password string) error {
		return newSender(t, relay, func(config *mail.SMTPConfig) { config.Username, config.Password = "yearpost", password }).Send(t.Context(), testMessage)
	}

	t.Run("the right password is accepted", func(t *testing.T) {
		require.NoError(t, sendWithPassword("right"))
	})
	t.Run("a wrong password is not a bounce", func(t *testing.T) {
		err := sendWithPassword("wrong")
		require.Error(t, err)
		require.NotErrorIs(t, err, mail.ErrRecipientRejected)
	})
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	relay := smtprelay.New(t, smtprelay.Options{UseSTARTTLS: true})

	err := newSender(t, relay, func(config *mail.SMTPConfig) { config.RootCAs = nil }).Send(t.Context(), testMessage)

	require.ErrorContains(t, err, "certificate")
	require.Empty(t, relay.Messages())
}

func TestManyMessagesShareThePoolsConnections(t *testing.T) {
	relay := smtprelay.New(t, smtprelay.Options{})
	sender := newSender(t, relay)

	var sends errgroup.Group
	for index := range 50 {
		message := testMessage
		message.To = fmt.Sprintf("recipient-%d@example.com", index)
		sends.Go(func() error { return sender.Send(t.Context(), message) })
	}

	require.NoError(t, sends.Wait())
	require.Len(t, relay.Messages(), 50)
	require.LessOrEqual(t, relay.CountConnections(), 2)
}

func TestConnectionThatTheRelayClosedIsReplacedWithoutAnError(t *testing.T) {
	relay := smtprelay.New(t, smtprelay.Options{UseSTARTTLS: true})
	sender := newSender(t, relay)
	require.NoError(t, sender.Send(t.Context(), testMessage))
	relay.CloseConnections()

	require.NoError(t, sender.Send(t.Context(), testMessage))

	require.Len(t, relay.Messages(), 2)
}

func TestOtherMessagesDoNotWaitBehindBulkMessages(t *testing.T) {
	stalled, release := make(chan struct{}), make(chan struct{})
	relay := smtprelay.New(t, smtprelay.Options{OnMessage: func(message smtprelay.Message) {
		if message.To == testMessage.To {
			close(stalled)
			<-release
		}
	}})
	sender := newSender(t, relay, func(config *mail.SMTPConfig) { config.MaxConnections = 1 })
	var bulk errgroup.Group
	bulk.Go(func() error { return sender.Send(t.Context(), testMessage) })
	<-stalled

	err := sender.Send(t.Context(), mail.Message{To: "newcomer@example.com", Subject: "Code", Text: "123456"})
	close(release)

	require.NoError(t, err)
	require.NoError(t, bulk.Wait())
}
