package message_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/message"
)

var fullEmail = message.Email{
	Subject:    "Subject",
	Heading:    "Heading",
	Paragraphs: []string{"First.", "Second."},
	Stamp:      &message.Stamp{Date: time.Date(2041, time.May, 3, 0, 0, 0, 0, time.UTC), IsLongRange: true},
	Code:       "123456",
	Button:     &message.Button{Label: "Open", URL: "https://yearpost.example/m/first"},
	Links:      []message.Link{{Label: "Other", Caption: "Written today", URL: "https://yearpost.example/m/second"}},
	Footnotes:  []string{"Small print."},
}

func renderEmail(t *testing.T, email message.Email) mail.Message {
	t.Helper()
	rendered, err := email.Render("lise@example.com")
	require.NoError(t, err)
	return rendered
}

func TestPlainTextHasEveryPartInOrder(t *testing.T) {
	expected := "Heading\n\nFirst.\n\nSecond.\n\n123456\n\nOpen:\nhttps://yearpost.example/m/first\n\n" +
		"Other (Written today)\nhttps://yearpost.example/m/second\n\nSmall print.\n\nYearpost\n"

	require.Equal(t, expected, renderEmail(t, fullEmail).Text)
}

func TestHTMLHasEveryPartInOrder(t *testing.T) {
	require.Regexp(t, `Heading.*May.*3.*2041.*First\..*Second\..*123456.*href="https://yearpost.example/m/first".*/m/second.*Small print`,
		renderEmail(t, fullEmail).HTML)
}

func TestHTMLLoadsNothingRemote(t *testing.T) {
	require.NotRegexp(t, `(?i)src=|url\(|@import|<link|<img|<script`, renderEmail(t, fullEmail).HTML)
}

func TestMarkupInUserTextIsEscaped(t *testing.T) {
	const text = `<script>"x"</script>`

	html := renderEmail(t, message.Email{Subject: text, Eyebrow: text, Heading: text, Quote: text, Paragraphs: []string{text}}).HTML

	require.NotContains(t, html, "<script>")
	require.Contains(t, html, "&lt;script&gt;&#34;x&#34;&lt;/script&gt;")
}

func TestEachLineOfAQuoteIsMarkedInPlainText(t *testing.T) {
	actual := renderEmail(t, message.Email{Quote: "First.\nSecond."}).Text

	require.Contains(t, actual, "> First.\n> Second.\n")
}

func TestSubjectIsOneLine(t *testing.T) {
	require.Equal(t, "Hello Bcc: other", renderEmail(t, message.Email{Subject: "Hello\r\nBcc: other"}).Subject)
}
