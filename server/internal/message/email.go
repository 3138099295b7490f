// Package message renders Yearpost's one email layout as HTML and plain text.
package message

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
	"time"
	"unicode"

	"yearpost.app/server/internal/mail"
)

//go:embed layout.html
var layoutSource string

// The source's line breaks and indentation are dropped, because every byte is encoded and sent per email.
var layout = template.Must(template.New("layout").Parse(joinTrimmedLines(layoutSource)))

// Email is the content of one email. Every field is plain text; Render escapes it.
type Email struct {
	Subject string
	// Eyebrow is an optional short label above Heading.
	Eyebrow    string
	Heading    string
	Paragraphs []string
	// Quote is an optional text by a user, set apart after Paragraphs.
	Quote string
	// Stamp is an optional date, drawn as a postage stamp in the HTML part only.
	Stamp *Stamp
	// Code is an optional one-time code, shown after Paragraphs.
	Code   string
	Button *Button
	// Links is an optional list, shown after Button.
	Links []Link
	// Footnotes are small print at the end.
	Footnotes []string
}

// Button is an email's one action.
type Button struct {
	Label string
	URL   string
}

// Link is one row of Email.Links.
type Link struct {
	Label   string
	Caption string
	URL     string
}

// Stamp is a calendar date with the colour of its credit kind.
type Stamp struct {
	Date        time.Time
	IsLongRange bool
}

// Render returns the email as a message to the address to.
func (e Email) Render(to string) (mail.Message, error) {
	var html strings.Builder
	html.Grow(len(layoutSource))
	if err := layout.Execute(&html, e); err != nil {
		return mail.Message{}, fmt.Errorf("render email layout: %w", err)
	}
	return mail.Message{To: to, Subject: ToSingleLine(e.Subject), Text: e.renderText(), HTML: html.String()}, nil
}

func (e Email) renderText() string {
	blocks := []string{ToSingleLine(e.Heading)}
	blocks = append(blocks, e.Paragraphs...)
	if e.Quote != "" {
		blocks = append(blocks, "> "+strings.ReplaceAll(e.Quote, "\n", "\n> "))
	}
	if e.Code != "" {
		blocks = append(blocks, e.Code)
	}
	if e.Button != nil {
		blocks = append(blocks, ToSingleLine(e.Button.Label)+":\n"+e.Button.URL)
	}
	for _, link := range e.Links {
		blocks = append(blocks, fmt.Sprintf("%s (%s)\n%s", ToSingleLine(link.Label), link.Caption, link.URL))
	}
	blocks = append(blocks, e.Footnotes...)
	blocks = append(blocks, "Yearpost")
	return strings.Join(blocks, "\n\n") + "\n"
}

// ToSingleLine replaces each run of white space and control characters in text with one space.
func ToSingleLine(text string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}

// FormatDate returns date in its own location as "3 May 2041".
func FormatDate(date time.Time) string {
	return date.Format("2 January 2006")
}

func joinTrimmedLines(source string) string {
	var joined strings.Builder
	for line := range strings.Lines(source) {
		joined.WriteString(strings.TrimSpace(line))
	}
	return joined.String()
}
