// Package logging builds the release server's logger.
package logging

import (
	"io"
	"log/slog"
	"regexp"
)

// addressPattern matches email addresses and E.164 numbers.
var addressPattern = regexp.MustCompile(`[^\s<>"'@]+@[^\s<>"'@/]+|\+\d{7,15}`)

// New returns a JSON logger that masks addresses. The server's own code logs none, but an error
// may quote the reply of a relay or a gateway.
func New(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: maskAddresses}))
}

func maskAddresses(_ []string, attribute slog.Attr) slog.Attr {
	switch attribute.Value.Any().(type) {
	case string, error:
		return slog.String(attribute.Key, addressPattern.ReplaceAllString(attribute.Value.String(), "[address]"))
	default:
		return attribute
	}
}
