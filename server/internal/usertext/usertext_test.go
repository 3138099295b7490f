package usertext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/usertext"
)

func TestParseLineNormalizesTypedText(t *testing.T) {
	const scottishFlag = "\U0001F3F4\U000E0067\U000E0062\U000E0073\U000E0063\U000E0074\U000E007F"
	for input, expected := range map[string]string{
		"  Oma \u00a0 Lise ":  "Oma Lise",
		"Mia\r\nBcc: someone": "Mia Bcc: someone",
		"\ufeffMia\u200b":     "Mia",
		"Zoe\u0308":           "Zoë",
		scottishFlag:          scottishFlag,
	} {
		actual, err := usertext.ParseLine(input, 80)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	}
}

func TestParseLineRefusesBlankText(t *testing.T) {
	_, err := usertext.ParseLine(" \u200b ", 80)

	require.ErrorIs(t, err, problem.ErrRequired)
}

func TestParseLineRefusesNUL(t *testing.T) {
	_, err := usertext.ParseLine("Mia\x00", 80)

	require.ErrorIs(t, err, problem.ErrInvalid)
}

func TestLengthCountsCodePoints(t *testing.T) {
	_, atLimit := usertext.ParseMultiline(strings.Repeat("😀", 500), 500)
	_, overLimit := usertext.ParseMultiline(strings.Repeat("😀", 501), 500)

	require.NoError(t, atLimit)
	require.ErrorIs(t, overLimit, problem.ErrTooLong)
}

func TestParseMultilineCountsCRLFAsOneCharacter(t *testing.T) {
	actual, err := usertext.ParseMultiline("a\r\nb", 3)

	require.NoError(t, err)
	require.Equal(t, "a\nb", actual)
}

func TestParseMultilineReadsEveryPastedLineBreakAsLF(t *testing.T) {
	for _, lineBreak := range []string{"\r", "\v", "\f", "\u0085", "\u2028", "\u2029"} {
		actual, err := usertext.ParseMultiline("a"+lineBreak+"b", 3)

		require.NoError(t, err, "%q", lineBreak)
		require.Equal(t, "a\nb", actual)
	}
}
