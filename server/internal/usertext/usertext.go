// Package usertext normalizes text that people type or paste. Lengths count code points.
package usertext

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"yearpost.app/server/internal/problem"
)

// lineBreakReplacer covers the line breaks of Unicode. Word and Pages paste some of them.
var lineBreakReplacer = strings.NewReplacer(
	"\r\n", "\n", "\r", "\n", "\v", "\n", "\f", "\n", "\u0085", "\n", "\u2028", "\n", "\u2029", "\n",
)

// ParseLine returns text as one trimmed, non-empty line of at most maxLength code points.
func ParseLine(text string, maxLength int) (string, error) {
	line, err := parse(strings.Join(strings.Fields(text), " "), maxLength)
	if err == nil && line == "" {
		return "", problem.ErrRequired
	}
	return line, err
}

// ParseMultiline returns text trimmed, with LF line breaks and at most maxLength code points.
// The result may be empty.
func ParseMultiline(text string, maxLength int) (string, error) {
	return parse(lineBreakReplacer.Replace(text), maxLength)
}

// IsBlank reports whether text has no visible character.
func IsBlank(text string) bool {
	return strings.TrimFunc(text, IsInvisible) == ""
}

// IsInvisible reports whether character is white space or a format character, such as a
// zero-width space or a direction mark.
func IsInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

func parse(text string, maxLength int) (string, error) {
	if !utf8.ValidString(text) || strings.ContainsFunc(text, isForbidden) {
		return "", problem.ErrInvalid
	}
	text = norm.NFC.String(strings.TrimFunc(text, isPadding))
	if utf8.RuneCountInString(text) > maxLength {
		return "", problem.ErrTooLong
	}
	return text, nil
}

func isForbidden(character rune) bool {
	return unicode.IsControl(character) && character != '\n' && character != '\t'
}

// isPadding leaves tag characters alone, because the flags of England, Scotland and Wales end in them.
func isPadding(character rune) bool {
	const firstTagCharacter = 0xE0020
	return IsInvisible(character) && character < firstTagCharacter
}
