// Package sms sends text messages.
package sms

import (
	"context"
	"errors"
)

// ErrRecipientRejected marks a permanent rejection of Message.To. Every other error is retryable.
var ErrRecipientRejected = errors.New("recipient rejected")

// Message is one text message to one number.
type Message struct {
	// To is an E.164 number.
	To   string
	Text string
	// ReportURL receives the gateway's delivery reports. Empty requests none.
	ReportURL string
}

// Status is how far a message has got when Send returns.
type Status int

const (
	// StatusQueued means that the gateway holds the message and will report to Message.ReportURL.
	StatusQueued Status = iota
	// StatusAccepted means that the carrier has accepted the message.
	StatusAccepted
)

// Sender hands text messages to a gateway. Implementations are safe for concurrent use.
type Sender interface {
	Send(ctx context.Context, message Message) (Status, error)
}
