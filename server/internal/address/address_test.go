package address_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/address"
	"yearpost.app/server/internal/problem"
)

func TestNormalizeEmailAcceptsTypedAndPastedForms(t *testing.T) {
	for input, expected := range map[string]string{
		" TesT+kids@Example.com ":     "test+kids@example.com",
		"you@exämple.com":             "you@exämple.com",
		"you@xn--exmple-cua.com":      "you@exämple.com",
		"mailto:you@example.com":      "you@example.com",
		"Oma Lise <lise@example.com>": "lise@example.com",
		"\u202ayou@example.com\u202c": "you@example.com",
		"you＠example.com.":            "you@example.com",
	} {
		actual, err := address.NormalizeEmail(input)

		require.NoError(t, err, input)
		require.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesUndeliverableForms(t *testing.T) {
	for _, input := range []string{
		"you", "you@example", "you@@example.com", "y ou@example.com", "you@example..com",
		"a@example.com, b@example.com", "you@example.com\r\nBcc: b@example.com", "zoë@example.com",
		`"a b"@example.com`, "you@[127.0.0.1]", "you\x00@example.com",
	} {
		_, err := address.NormalizeEmail(input)

		require.ErrorIs(t, err, problem.ErrInvalid, input)
	}
}

func TestNormalizeEmailRefusesAnOverlongAddress(t *testing.T) {
	_, err := address.NormalizeEmail(strings.Repeat("a", 250) + "@example.com")

	require.ErrorIs(t, err, problem.ErrTooLong)
}

func TestEncodeEmailUsesPunycodeForTheDomain(t *testing.T) {
	actual, err := address.EncodeEmail("you@exämple.com")

	require.NoError(t, err)
	require.Equal(t, "you@xn--exmple-cua.com", actual)
}

func TestNormalizeMobileAcceptsTypedAndPastedForms(t *testing.T) {
	for _, testCase := range []struct {
		name, input, region, expected string
		supportsSMS                   bool
	}{
		{"national format", "07400 123456", "GB", "+447400123456", true},
		{"trunk prefix in parentheses", "+44 (0)7400 123456", "DE", "+447400123456", true},
		{"trunk prefix after the calling code", "+44 07400 123456", "GB", "+447400123456", true},
		{"00 prefix on a US phone", "0044 7400 123456", "US", "+447400123456", true},
		{"bidi isolates and no-break spaces", "\u2068+49\u00a0172\u00a01234567\u2069", "DE", "+491721234567", true},
		{"narrow no-break spaces", "+33\u202f6\u202f12\u202f34\u202f56\u202f78", "FR", "+33612345678", true},
		{"Faroe Islands", "+298 211234", "DK", "+298211234", true},
		{"Kazakhstan", "+7 701 123 4567", "DE", "+77011234567", false},
		{"United States", "+1 (213) 373-4253", "DE", "+12133734253", false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := address.NormalizeMobile(testCase.input, testCase.region)

			require.NoError(t, err)
			require.Equal(t, testCase.expected, actual)
			require.Equal(t, testCase.supportsSMS, address.SupportsSMS(actual))
		})
	}
}

func TestNormalizeMobileRefusesLandlinesAndShortNumbers(t *testing.T) {
	for _, input := range []string{"+49 30 123456", "12345"} {
		_, err := address.NormalizeMobile(input, "DE")

		require.ErrorIs(t, err, problem.ErrInvalid, input)
	}
}

func TestNormalizeMobileDoesNotGuessTheRegion(t *testing.T) {
	_, err := address.NormalizeMobile("07400 123456", "")

	require.ErrorIs(t, err, problem.ErrInvalid)
}
