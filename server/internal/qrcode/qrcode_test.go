package qrcode_test

import (
	"fmt"
	"strings"
	"testing"

	encoder "github.com/skip2/go-qrcode"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/qrcode"
)

func rasterizePath(t *testing.T, code qrcode.Code) [][]bool {
	t.Helper()
	rows := make([][]bool, code.Size)
	for y := range rows {
		rows[y] = make([]bool, code.Size)
	}
	for rectangle := range strings.SplitSeq(strings.TrimSuffix(code.Path, "z"), "z") {
		var x, y, width int
		_, err := fmt.Sscanf(rectangle, "M%d %dh%dv1", &x, &y, &width)
		require.NoError(t, err)
		for offset := range width {
			rows[y][x+offset] = true
		}
	}
	return rows
}

func TestPathCoversExactlyTheDarkModules(t *testing.T) {
	const url = "https://yearpost.example/m/0123456789abcdefghijklmnopqrstuv"
	expected, err := encoder.New(url, encoder.High)
	require.NoError(t, err)

	code, err := qrcode.Encode(url)

	require.NoError(t, err)
	require.Equal(t, expected.Bitmap(), rasterizePath(t, code))
}

func TestEncodeRejectsTextPastTheCapacity(t *testing.T) {
	_, err := qrcode.Encode(strings.Repeat("x", 4000))

	require.ErrorContains(t, err, "4000 bytes")
}
