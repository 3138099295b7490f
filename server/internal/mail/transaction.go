package mail

import (
	"errors"
	"fmt"
	"net/textproto"
	"strings"

	"github.com/wneessen/go-mail/smtp"
)

// errConnectionUnusable marks a failure before the relay accepted MAIL, so no content was sent.
var errConnectionUnusable = errors.New("SMTP connection unusable")

type command struct {
	line string
	// expectedCode is a reply code or its leading digits, as textproto.Reader.ReadResponse takes it.
	expectedCode int
	wrapError    func(error) error
}

// transmit runs one SMTP transaction. With PIPELINING (RFC 2920), which go-mail does not use, it
// takes 2 round trips instead of 4. After an error the connection must be closed.
func transmit(client *smtp.Client, message envelope) error {
	commands := []command{
		{"MAIL FROM:" + message.from, 250, func(err error) error { return fmt.Errorf("%w: MAIL: %w", errConnectionUnusable, err) }},
		{"RCPT TO:" + message.to, 25, func(err error) error { return fmt.Errorf("RCPT: %w", classifyReply(err)) }},
		{"DATA", 354, func(err error) error { return fmt.Errorf("DATA: %w", err) }},
	}
	groupSize := 1
	if isSupported, _ := client.Extension("PIPELINING"); isSupported {
		groupSize = len(commands)
	}
	for start := 0; start < len(commands); start += groupSize {
		if err := runCommands(client.Text, commands[start:start+groupSize]); err != nil {
			return err
		}
	}
	return writeContent(client.Text, message.content)
}

// runCommands sends commands in one write, then reads their replies up to the first refusal.
func runCommands(connection *textproto.Conn, commands []command) error {
	lines := make([]string, len(commands))
	for index, command := range commands {
		lines[index] = command.line
	}
	if err := connection.PrintfLine("%s", strings.Join(lines, "\r\n")); err != nil {
		return commands[0].wrapError(err)
	}
	for _, command := range commands {
		if _, _, err := connection.ReadResponse(command.expectedCode); err != nil {
			return command.wrapError(err)
		}
	}
	return nil
}

func writeContent(connection *textproto.Conn, content []byte) error {
	writer := connection.DotWriter()
	_, writeErr := writer.Write(content)
	if err := errors.Join(writeErr, writer.Close()); err != nil {
		return fmt.Errorf("write content: %w", err)
	}
	if _, _, err := connection.ReadResponse(250); err != nil {
		return fmt.Errorf("end of data: %w", classifyReply(err))
	}
	return nil
}
