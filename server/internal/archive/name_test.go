package archive_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/archive"
)

func TestSanitizeName(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"keeps every script and drops reserved characters", "サンプル / Żółć: 1?", "サンプル Żółć 1"},
		{"cannot leave its directory", `../..\etc/passwd`, "etc passwd"},
		{"joins lines", "One\r\nTwo", "One Two"},
		{"drops direction overrides", "photo\u202egpj.exe", "photo gpj.exe"},
		{"drops trailing dots", "Wait...", "Wait"},
		{"replaces an empty result", "???", "Memory"},
		{"prefixes a Windows device name", "Con", "Memory Con"},
		{"keeps a word that starts like a device name", "Congratulations", "Congratulations"},
		{"truncates between characters", "a" + strings.Repeat("😀", 119), "a" + strings.Repeat("😀", 29)},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, archive.SanitizeName(testCase.text))
		})
	}
}

func TestNameSetNumbersNamesThatDifferOnlyInCase(t *testing.T) {
	names := archive.NameSet{}

	actual := []string{names.Reserve("Birthday"), names.Reserve("birthday"), names.Reserve("Birthday")}

	require.Equal(t, []string{"Birthday", "birthday (2)", "Birthday (3)"}, actual)
}
