package mail

import (
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

// recordWrites runs one transaction against a scripted relay, and returns the first word of each
// line that the relay found in each of the client's writes.
func recordWrites(t *testing.T, extension string) [][]string {
	t.Helper()
	clientSide, relaySide := net.Pipe()
	replies := map[string]string{
		"EHLO": "250-relay\r\n250 " + extension, "MAIL": "250 ok", "RCPT": "250 ok", "DATA": "354 go on", ".": "250 queued",
	}
	recorded := make(chan [][]string)
	go func() {
		relay, buffer := textproto.NewConn(relaySide), make([]byte, 1024)
		var writes [][]string
		for err := relay.PrintfLine("220 relay"); err == nil; {
			var size int
			size, err = relaySide.Read(buffer)
			var verbs []string
			for line := range strings.Lines(string(buffer[:size])) {
				verb := strings.Fields(line)[0]
				if verbs = append(verbs, verb); replies[verb] != "" {
					err = relay.PrintfLine("%s", replies[verb])
				}
			}
			if len(verbs) > 0 {
				writes = append(writes, verbs)
			}
		}
		recorded <- writes
	}()

	client, err := smtp.NewClient(clientSide, "relay")
	require.NoError(t, err)
	require.NoError(t, transmit(client, envelope{from: "<a@example.com>", to: "<b@example.com>", content: []byte("content\r\n")}))
	require.NoError(t, client.Close())
	return <-recorded
}

func TestCommandsArePipelinedWhenTheRelayAllowsIt(t *testing.T) {
	require.Equal(t, [][]string{{"EHLO"}, {"MAIL", "RCPT", "DATA"}, {"content", "."}}, recordWrites(t, "PIPELINING"))
}

func TestCommandsAreSentOneByOneOtherwise(t *testing.T) {
	require.Equal(t, [][]string{{"EHLO"}, {"MAIL"}, {"RCPT"}, {"DATA"}, {"content", "."}}, recordWrites(t, "8BITMIME"))
}

func TestTLSIsRequiredExceptOnLoopback(t *testing.T) {
	for host, expected := range map[string]gomail.TLSPolicy{
		"127.0.0.1":             gomail.TLSOpportunistic,
		"::1":                   gomail.TLSOpportunistic,
		"localhost":             gomail.TLSOpportunistic,
		"192.0.2.1":             gomail.TLSMandatory,
		"localhost.example.com": gomail.TLSMandatory,
	} {
		require.Equal(t, expected, selectTLSPolicy(host), host)
	}
}
