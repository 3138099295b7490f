package fake

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"

	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/sms"
)

// The values of Message.Channel.
const (
	ChannelEmail = "email"
	ChannelSMS   = "sms"
)

// bounceDomainSuffix ends the email addresses that always bounce.
const bounceDomainSuffix = "@bounce.example"

var errUnavailable = errors.New("fake transport unavailable")

// Message is a captured email or text message.
type Message struct {
	Channel string `json:"channel"`
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"-"`

	ID            string `json:"-"`
	ReturnPathTag string `json:"-"`
	ReportURL     string `json:"-"`
}

type behavior int

const (
	behaviorAccept behavior = iota
	behaviorBounce
	behaviorFail
	behaviorQueue
)

// Outbox captures emails and text messages in one ordered list. It is safe for concurrent use.
type Outbox struct {
	mutex     sync.Mutex
	messages  []Message
	behaviors map[string]behavior
}

// NewOutbox returns an empty Outbox that accepts every address except those at bounce.example.
func NewOutbox() *Outbox {
	return &Outbox{behaviors: map[string]behavior{}}
}

// Mail returns a mail.Sender that writes to the Outbox.
func (o *Outbox) Mail() mail.Sender { return mailSender{o} }

// SMS returns an sms.Sender that writes to the Outbox.
func (o *Outbox) SMS() sms.Sender { return smsSender{o} }

// Messages returns the captured messages, oldest first. Bounced and failed sends are not captured.
func (o *Outbox) Messages() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return append([]Message{}, o.messages...)
}

// MessagesTo returns the captured messages for one email address or number, oldest first.
func (o *Outbox) MessagesTo(address string) []Message {
	return slices.DeleteFunc(o.Messages(), func(message Message) bool { return message.To != address })
}

// Reset drops the captured messages and accepts every address again.
func (o *Outbox) Reset() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = nil
	clear(o.behaviors)
}

// BounceAddress makes sends to address return the channel's ErrRecipientRejected.
func (o *Outbox) BounceAddress(address string) { o.setBehavior(address, behaviorBounce) }

// FailAddress makes sends to address return a retryable error.
func (o *Outbox) FailAddress(address string) { o.setBehavior(address, behaviorFail) }

// QueueAddress makes text messages to address return sms.StatusQueued, as a real gateway does.
func (o *Outbox) QueueAddress(address string) { o.setBehavior(address, behaviorQueue) }

// AcceptAddress undoes BounceAddress, FailAddress and QueueAddress.
func (o *Outbox) AcceptAddress(address string) { o.setBehavior(address, behaviorAccept) }

func (o *Outbox) setBehavior(address string, value behavior) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.behaviors[address] = value
}

func (o *Outbox) capture(message Message, errRejected error) (behavior, error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	value := o.behaviors[message.To]
	if value == behaviorBounce || strings.HasSuffix(message.To, bounceDomainSuffix) {
		return value, fmt.Errorf("fake transport: %w", errRejected)
	}
	if value == behaviorFail {
		return value, errUnavailable
	}
	o.messages = append(o.messages, message)
	return value, nil
}

type mailSender struct{ outbox *Outbox }

func (s mailSender) Send(_ context.Context, message mail.Message) error {
	_, err := s.outbox.capture(Message{
		Channel:       ChannelEmail,
		To:            message.To,
		Subject:       message.Subject,
		Text:          message.Text,
		HTML:          message.HTML,
		ID:            message.ID,
		ReturnPathTag: message.ReturnPathTag,
	}, mail.ErrRecipientRejected)
	return err
}

type smsSender struct{ outbox *Outbox }

func (s smsSender) Send(_ context.Context, message sms.Message) (sms.Status, error) {
	value, err := s.outbox.capture(Message{
		Channel:   ChannelSMS,
		To:        message.To,
		Text:      message.Text,
		ReportURL: message.ReportURL,
	}, sms.ErrRecipientRejected)
	if err != nil || value == behaviorQueue {
		return sms.StatusQueued, err
	}
	return sms.StatusAccepted, nil
}
