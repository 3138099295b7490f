// Package qrcode encodes text as a QR code in SVG path form.
package qrcode

import (
	"fmt"
	"strings"

	encoder "github.com/skip2/go-qrcode"
)

// Code is a QR code with its quiet zone.
type Code struct {
	// Size is the side of the SVG view box, in modules.
	Size int
	// Path is the SVG path data of the dark modules.
	Path string
}

// Encode returns the QR code of text. It uses 25% error correction, because a printed card may
// be kept for decades.
func Encode(text string) (Code, error) {
	symbol, err := encoder.New(text, encoder.High)
	if err != nil {
		return Code{}, fmt.Errorf("encode %d bytes as a QR code: %w", len(text), err)
	}
	rows := symbol.Bitmap()
	var path strings.Builder
	for y, row := range rows {
		writeDarkRuns(&path, row, y)
	}
	return Code{Size: len(rows), Path: path.String()}, nil
}

// writeDarkRuns draws each horizontal run of dark modules as one rectangle.
func writeDarkRuns(path *strings.Builder, row []bool, y int) {
	for x := 0; x < len(row); x++ {
		start := x
		for x < len(row) && row[x] {
			x++
		}
		if length := x - start; length > 0 {
			fmt.Fprintf(path, "M%d %dh%dv1h-%dz", start, y, length, length)
		}
	}
}
