package bounce

import (
	"bufio"
	"errors"
	"io"
	"net/textproto"
	"strings"

	gomessage "github.com/emersion/go-message"

	"yearpost.app/server/internal/mail"
)

// recipientHeaders are where mail servers record the address that a message was delivered to.
var recipientHeaders = []string{"X-Original-To", "Delivered-To", "Envelope-To", "To"}

// errStatusRead ends the walk, so that a returned message, which may hold a report itself, is not read.
var errStatusRead = errors.New("delivery status read")

// report is what an RFC 3464 delivery status notification says about our one recipient.
type report struct {
	// tags are the candidates for the signed tag of the return path.
	tags     []string
	isFailed bool
	status   string
}

// parseReport returns false for mail that is not a delivery status notification, such as an auto-reply.
func parseReport(source io.Reader) (report, bool) {
	entity, err := gomessage.Read(source)
	if err != nil && !gomessage.IsUnknownCharset(err) {
		return report{}, false
	}
	var parsed report
	for _, name := range recipientHeaders {
		for _, recipient := range entity.Header.Values(name) {
			parsed.tags = append(parsed.tags, extractTag(recipient))
		}
	}
	err = entity.Walk(func(_ []int, part *gomessage.Entity, _ error) error {
		contentType, _, _ := part.Header.ContentType()
		if contentType != "message/delivery-status" && contentType != "message/global-delivery-status" {
			return nil
		}
		parsed.isFailed, parsed.status = findFailure(part.Body)
		return errStatusRead
	})
	return parsed, errors.Is(err, errStatusRead)
}

// findFailure reads the header-style blocks of a delivery-status part, and returns the Status of
// the first with "Action: failed".
func findFailure(body io.Reader) (isFailed bool, status string) {
	reader := textproto.NewReader(bufio.NewReader(body))
	for {
		fields, err := reader.ReadMIMEHeader()
		if strings.HasPrefix(strings.ToLower(fields.Get("Action")), "failed") {
			return true, fields.Get("Status")
		}
		if err != nil {
			return false, ""
		}
	}
}

// extractTag returns "tag" for "Name <bounces+tag@example.com>".
func extractTag(recipient string) string {
	if index := strings.LastIndexByte(recipient, '@'); index >= 0 {
		recipient = recipient[:index]
	}
	tag := recipient[strings.LastIndex(recipient, mail.ReturnPathSeparator)+1:]
	return strings.Trim(tag, `"`)
}
