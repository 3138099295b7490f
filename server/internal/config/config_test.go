package config_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/config"
)

func buildRequiredEnvironment(t *testing.T) []string {
	return []string{
		"DATABASE_URL=postgres://yearpost@127.0.0.1/yearpost",
		"KEY_SECRET=" + strings.Repeat("k", 32),
		"SIGNING_SECRET=" + strings.Repeat("s", 32),
		"BLOB_DIRECTORY=" + t.TempDir(),
		"PUBLIC_URL=https://yearpost.example/",
		"SMTP_HOST=relay.example",
		"MAIL_FROM=Yearpost <hello@yearpost.example>",
		"KANNEL_URL=http://127.0.0.1:13013",
		"KANNEL_USERNAME=yearpost",
		"KANNEL_PASSWORD=password",
	}
}

func TestRequiredVariablesAreEnough(t *testing.T) {
	settings, err := config.Load[config.Serve](buildRequiredEnvironment(t))

	require.NoError(t, err)
	require.Equal(t, "https://yearpost.example", settings.GetOrigin())
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	_, err := config.Load[config.Serve]([]string{"UNRELATED=1"})

	for _, entry := range buildRequiredEnvironment(t) {
		name, _, _ := strings.Cut(entry, "=")
		require.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, entry := range []string{
		"DATABASE_URL=mysql://host",
		"DATABASE_CONNECTIONS=1",
		"KEY_SECRET=",
		"KEY_SECRET=" + strings.Repeat("k", 31),
		"KEY_SECRET=" + strings.Repeat("k", 32) + "\n",
		"EXTRA_KEY_SECRETS=short",
		"SIGNING_SECRET=short",
		"BLOB_DIRECTORY=" + filepath.Join(t.TempDir(), "not-mounted"),
		"PUBLIC_URL=http://yearpost.example",
		"PUBLIC_URL=https://yearpost.example/app",
		"PUBLIC_URL=yearpost.example",
		"SMTP_PORT=70000",
		"SMTP_CONNECTIONS=0",
		"SMTP_USERNAME=without-password",
		"SMTP_CA_FILE=config_test.go",
		"MAIL_FROM=Yearpost",
		"KANNEL_URL=127.0.0.1:13013",
		"HTTP_ADDRESS=8080",
		"TRUSTED_PROXIES=proxy.example",
	} {
		name, _, _ := strings.Cut(entry, "=")
		t.Run(name, func(t *testing.T) {
			_, err := config.Load[config.Serve](append(buildRequiredEnvironment(t), entry))

			require.ErrorContains(t, err, name)
		})
	}
}

func TestErrorDoesNotRepeatASecret(t *testing.T) {
	environment := append(buildRequiredEnvironment(t), "KEY_SECRET=hunter2", "DATABASE_URL=postgres://user:hunter2@host:port/db")

	_, err := config.Load[config.Serve](environment)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "hunter2")
}
