package address_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/address"
)

func TestSuggestMobileUsesTheCountryOfTheZone(t *testing.T) {
	testCases := []struct{ text, zoneName, expected string }{
		{"06 12 34 56 78", "Europe/Paris", "+33 6 12 34 56 78"},
		{"06 12 34 56 78", "Europe/Amsterdam", "+31 6 12345678"},
		{"07400 123456", "Europe/London", "+44 7400 123456"},
		{"612 34 56 78", "Europe/Madrid", "+34 612 34 56 78"},
		{"07400 123456", "America/New_York", ""},
		{"030 123456", "Europe/Berlin", ""},
		{"mia@", "Europe/Berlin", ""},
	}
	for _, testCase := range testCases {
		require.Equal(t, testCase.expected, address.SuggestMobile(testCase.text, testCase.zoneName), testCase)
	}
}
