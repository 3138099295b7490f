package mail

import (
	"bytes"
	"encoding/base64"
	"fmt"
	netmail "net/mail"
	"slices"
	"strings"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"yearpost.app/server/internal/address"
)

// ReturnPathSeparator joins the return path's local part and Message.ReturnPathTag.
const ReturnPathSeparator = "+"

// envelope is an encoded message with its SMTP paths, each in angle brackets.
type envelope struct {
	from    string
	to      string
	content []byte
}

// encoder turns messages into envelopes for one sending identity.
type encoder struct {
	from       *netmail.Address
	returnPath *netmail.Address
}

func (e encoder) encode(message Message) (envelope, error) {
	asciiAddress, err := address.EncodeEmail(message.To)
	if err != nil {
		return envelope{}, fmt.Errorf("%w: Message.To is not a valid address", ErrRecipientRejected)
	}
	to := &netmail.Address{Address: asciiAddress}
	id := message.ID
	if id == "" {
		id = uuid.NewString()
	}
	_, fromDomain, _ := strings.Cut(e.from.Address, "@")

	msg := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	msg.FromMailAddress(e.from)
	msg.ToMailAddress(to)
	msg.Subject(protectSubject(message.Subject))
	msg.SetMessageIDWithValue(id + "@" + fromDomain)
	msg.SetGenHeader("Auto-Submitted", "auto-generated")
	msg.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		msg.AddAlternativeString(gomail.TypeTextHTML, message.HTML, gomail.WithPartEncoding(gomail.EncodingB64))
	}
	var content bytes.Buffer
	content.Grow(2 * (len(message.Text) + len(message.HTML)))
	if _, err := msg.WriteTo(&content); err != nil {
		return envelope{}, fmt.Errorf("encode email: %w", err)
	}
	return envelope{from: e.formatReturnPath(message.ReturnPathTag), to: to.String(), content: content.Bytes()}, nil
}

func (e encoder) formatReturnPath(tag string) string {
	localPart, domain, _ := strings.Cut(e.returnPath.Address, "@")
	if tag != "" {
		localPart += ReturnPathSeparator + tag
	}
	return (&netmail.Address{Address: localPart + "@" + domain}).String()
}

// protectSubject encodes a subject that itself looks like an RFC 2047 word. go-mail leaves ASCII
// as it is, and the recipient's client would decode it.
func protectSubject(subject string) string {
	if !strings.Contains(subject, "=?") {
		return subject
	}
	// 11 characters of up to 4 bytes keep a word within the limit of 75.
	const charactersPerWord = 11
	var words []string
	for characters := range slices.Chunk([]rune(subject), charactersPerWord) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(characters)))+"?=")
	}
	return strings.Join(words, " ")
}
