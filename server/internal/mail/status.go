package mail

import (
	"errors"
	"fmt"
	"net/textproto"
	"regexp"
)

var enhancedStatusPattern = regexp.MustCompile(`^[245]\.\d{1,3}\.\d{1,3}\b`)

// ClassifyStatus maps the RFC 3463 status code at the start of text to ErrRecipientRejected or
// ErrMailboxFull. It returns nil for any other code, and for text without one.
func ClassifyStatus(text string) error {
	switch enhancedStatusPattern.FindString(text) {
	// Unknown mailbox, unknown domain, bad syntax, moved, null MX, disabled mailbox.
	case "5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1":
		return ErrRecipientRejected
	case "4.2.2", "5.2.2":
		return ErrMailboxFull
	default:
		return nil
	}
}

// classifyReply wraps err with the sentinel for its status code. A reply without a known code stays
// retryable, because a relay that refuses our credentials also answers RCPT with 5xx.
func classifyReply(err error) error {
	var reply *textproto.Error
	if !errors.As(err, &reply) {
		return err
	}
	// The reply's text is dropped: it usually repeats the address, which must stay out of logs.
	codes := fmt.Sprintf("SMTP %d %s", reply.Code, enhancedStatusPattern.FindString(reply.Msg))
	if sentinel := ClassifyStatus(reply.Msg); sentinel != nil {
		return fmt.Errorf("%w: %s", sentinel, codes)
	}
	return errors.New(codes)
}
