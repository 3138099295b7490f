package openpage

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestFormatInterval(t *testing.T) {
	testCases := []struct{ start, end, expected string }{
		{"2027-01-10 09:00:00", "2027-01-10 23:00:00", ""},
		{"2027-01-10 09:00:00", "2026-01-10 09:00:00", ""},
		{"2027-01-10 23:00:00", "2027-01-11 01:00:00", "1 day"},
		{"2027-01-10 09:00:00", "2027-03-09 09:00:00", "58 days"},
		{"2027-01-10 09:00:00", "2027-03-10 09:00:00", "2 months"},
		{"2027-01-10 09:00:00", "2028-01-09 09:00:00", "11 months"},
		{"2027-01-10 18:00:00", "2028-01-10 09:00:00", "1 year"},
		{"2028-02-29 09:00:00", "2053-02-28 09:00:00", "25 years"},
	}
	for _, testCase := range testCases {
		start, err := time.Parse(time.DateTime, testCase.start)
		require.NoError(t, err)
		end, err := time.Parse(time.DateTime, testCase.end)
		require.NoError(t, err)

		require.Equal(t, testCase.expected, formatInterval(start, end), "%s to %s", start, end)
	}
}

func TestFormatSize(t *testing.T) {
	expectedTexts := map[int64]string{
		1:             "1 KB",
		999_499:       "999 KB",
		999_500:       "1.0 MB",
		184_000_000:   "184 MB",
		999_500_000:   "1.0 GB",
		5_040_000_000: "5.0 GB",
	}
	for byteCount, expected := range expectedTexts {
		require.Equal(t, expected, formatSize(byteCount))
	}
}
