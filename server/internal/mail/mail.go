// Package mail sends email.
package mail

import (
	"context"
	"errors"
)

// ErrRecipientRejected marks a permanent rejection of Message.To. Every other Send error is retryable.
var ErrRecipientRejected = errors.New("recipient rejected")

// ErrMailboxFull marks a retryable rejection: the mailbox of Message.To is over its quota.
var ErrMailboxFull = errors.New("mailbox full")

// Message is one email to one address.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
	// ID is the left part of the Message-ID header, the same on every attempt. Empty generates one.
	ID string
	// ReturnPathTag is added to the envelope sender as bounces+<tag>@domain. Empty adds nothing.
	ReturnPathTag string
	// IsBulk marks a message that may be part of a burst. Other messages never wait behind it.
	IsBulk bool
}

// Sender hands email to a relay. Implementations are safe for concurrent use.
type Sender interface {
	// Send returns nil once the relay has accepted the message.
	Send(ctx context.Context, message Message) error
}
