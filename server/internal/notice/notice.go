// Package notice sends emails and text messages that carry no memory, such as "a password was
// set". A notice is enqueued in the caller's transaction and retried until a relay accepts it.
package notice

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/platform"
)

const (
	priorityQueue = "notice"
	// bulkQueue takes the notices that a burst of deliveries causes, so priorityQueue stays short.
	bulkQueue = "notice_bulk"
	// maxAttempts spans about 2 days with River's backoff.
	maxAttempts = 16
)

// Email is an email and its address.
type Email struct {
	To      string
	Content message.Email
}

// payload is a notice before encryption. It has either Email or Text.
type payload struct {
	To    string         `json:"to"`
	Email *message.Email `json:"email,omitempty"`
	Text  string         `json:"text,omitempty"`
}

// sendArgs holds a payload encrypted with the keyring, so a job row shows no address and no content.
type sendArgs struct {
	KeyID   string `json:"keyId"`
	Payload []byte `json:"payload"`
}

func (sendArgs) Kind() string { return "send_notice" }

// EnqueueEmail sends email to the address to after tx commits.
func EnqueueEmail(ctx context.Context, deps *platform.Dependencies, tx pgx.Tx, to string, email message.Email) error {
	return enqueue(ctx, deps, tx, priorityQueue, []payload{{To: to, Email: &email}})
}

// EnqueueText sends text to the E.164 number to after tx commits.
func EnqueueText(ctx context.Context, deps *platform.Dependencies, tx pgx.Tx, to, text string) error {
	return enqueue(ctx, deps, tx, priorityQueue, []payload{{To: to, Text: text}})
}

// EnqueueBulkEmails is EnqueueEmail for background work, which may enqueue thousands at once.
func EnqueueBulkEmails(ctx context.Context, deps *platform.Dependencies, tx pgx.Tx, emails []Email) error {
	payloads := make([]payload, len(emails))
	for index, email := range emails {
		payloads[index] = payload{To: email.To, Email: &email.Content}
	}
	return enqueue(ctx, deps, tx, bulkQueue, payloads)
}

func enqueue(ctx context.Context, deps *platform.Dependencies, tx pgx.Tx, queue string, payloads []payload) error {
	if len(payloads) == 0 {
		return nil
	}
	jobs := make([]river.InsertManyParams, len(payloads))
	for index, payload := range payloads {
		plaintext, err := json.Marshal(payload)
		if err != nil {
			return fmt.Errorf("encode notice: %w", err)
		}
		keyID, wrapped := deps.Keyring.Wrap(plaintext)
		jobs[index] = river.InsertManyParams{
			Args:       sendArgs{KeyID: keyID, Payload: wrapped},
			InsertOpts: &river.InsertOpts{Queue: queue, MaxAttempts: maxAttempts},
		}
	}
	if _, err := deps.Jobs.InsertManyTx(ctx, tx, jobs); err != nil {
		return fmt.Errorf("enqueue %d notices: %w", len(jobs), err)
	}
	return nil
}
