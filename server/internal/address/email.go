// Package address normalizes email addresses and mobile numbers as people type and paste them.
package address

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"

	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/usertext"
)

// maxEmailLength is the limit of RFC 5321 for a path, without its angle brackets.
const maxEmailLength = 254

var domainProfile = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.VerifyDNSLength(true))

// NormalizeEmail returns the stored form of an email address: lower case, with a Unicode domain.
// It accepts the pasted forms "mailto:a@b.example" and "Name <a@b.example>".
func NormalizeEmail(text string) (string, error) {
	if len(text) > 4*maxEmailLength {
		return "", problem.ErrTooLong
	}
	text = strings.ToLower(norm.NFKC.String(removeFormatCharacters(text)))
	text = strings.TrimRight(strings.TrimPrefix(strings.TrimSpace(text), "mailto:"), ".,;")
	if text == "" {
		return "", problem.ErrRequired
	}
	parsed, err := mail.ParseAddress(text)
	if err != nil {
		return "", problem.ErrInvalid
	}
	ascii, err := EncodeEmail(parsed.Address)
	if err != nil {
		return "", err
	}
	localPart, asciiDomain, _ := strings.Cut(ascii, "@")
	domain, err := domainProfile.ToUnicode(asciiDomain)
	if err != nil {
		return "", problem.ErrInvalid
	}
	return localPart + "@" + domain, nil
}

// EncodeEmail returns the ASCII form of email for an SMTP envelope. A local part that needs
// quoting or SMTPUTF8 is refused, because a relay without that support could never deliver to it.
func EncodeEmail(email string) (string, error) {
	localPart, domain, _ := strings.Cut(email, "@")
	asciiDomain, err := domainProfile.ToASCII(domain)
	if err != nil || !strings.Contains(asciiDomain, ".") || strings.ContainsFunc(localPart, isNotASCII) {
		return "", problem.ErrInvalid
	}
	ascii := localPart + "@" + asciiDomain
	if parsed, err := mail.ParseAddress(ascii); err != nil || parsed.Address != ascii {
		return "", problem.ErrInvalid
	}
	if len(ascii) > maxEmailLength {
		return "", problem.ErrTooLong
	}
	return ascii, nil
}

func isNotASCII(character rune) bool { return character > unicode.MaxASCII }

func removeFormatCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if usertext.IsInvisible(character) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
}
