package archive

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	// maxNameBytes leaves room for a prefix and an extension within the 255-byte limit of most file
	// systems, and for the other components within the 260-character path limit of Windows.
	maxNameBytes = 120
	fallbackName = "Memory"
)

var windowsDevicePattern = regexp.MustCompile(`(?i)^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)`)

// SanitizeName turns text into one path component that Windows, macOS and Linux all accept.
// Letters of every script are kept.
func SanitizeName(text string) string {
	name := strings.Join(strings.FieldsFunc(text, isSeparator), " ")
	for len(name) > maxNameBytes {
		_, lastSize := utf8.DecodeLastRuneInString(name)
		name = name[:len(name)-lastSize]
	}
	// A leading dot hides a file, and Windows drops a trailing dot or space.
	name = strings.Trim(name, ". ")
	if name == "" || windowsDevicePattern.MatchString(name) {
		return strings.TrimSpace(fallbackName + " " + name)
	}
	return name
}

func isSeparator(character rune) bool {
	return strings.ContainsRune(`/\:*?"<>|`, character) ||
		unicode.IsSpace(character) || unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character)
}

// NameSet hands out names that stay distinct on a case-insensitive file system.
type NameSet map[string]bool

// Reserve returns name, with a number appended if it is already taken.
func (s NameSet) Reserve(name string) string {
	candidate := name
	for number := 2; s[strings.ToLower(candidate)]; number++ {
		candidate = fmt.Sprintf("%s (%d)", name, number)
	}
	s[strings.ToLower(candidate)] = true
	return candidate
}
