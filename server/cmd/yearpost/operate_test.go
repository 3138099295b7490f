package main

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func TestOldLinkOpensUnderTheNewSecretAloneAfterRotation(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	server := site.startTestServer()
	_, memory := deliverMemory(server)
	site.setVariables("KEY_SECRET="+otherSecret, "EXTRA_KEY_SECRETS="+testkit.Secret)

	actual := site.runCommand("rotate-key")

	require.Zero(t, actual.exitCode, actual.stderr)
	require.Contains(t, actual.stdout, "3 rewrapped, 0 remaining")
	site.setVariables("EXTRA_KEY_SECRETS=")
	requireMemoryOpens(site.startServe().Client, server.GetLastPageURL(recipientEmail), memory)
}

func TestRotateKeyFailsWhileAValueRemains(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	deliverMemory(site.startTestServer())
	site.executeSQL("UPDATE memory_bodies SET enc_key_wrapped = 'damaged'")
	site.setVariables("KEY_SECRET="+otherSecret, "EXTRA_KEY_SECRETS="+testkit.Secret)

	actual := site.runCommand("rotate-key")

	require.Equal(t, exitFailure, actual.exitCode)
	require.Contains(t, actual.stdout, "2 rewrapped, 1 remaining")
}

func TestVerifyStorageNamesAMemoryWithATruncatedFile(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	_, memory := deliverMemory(site.startTestServer())
	paths, err := filepath.Glob(filepath.Join(site.blobDirectory, "*", "*"))
	require.NoError(t, err)
	require.NoError(t, os.Truncate(paths[0], 70_000))

	actual := site.runCommand("verify-storage")

	require.Equal(t, exitFailure, actual.exitCode)
	require.Contains(t, actual.stdout, fmt.Sprintf("memory %s: photo %s", memory.ID, filepath.Base(paths[0])))
	require.Contains(t, actual.stdout, "1 checked, 1 damaged")
}

func TestIngestBounceFailsTheMemoryAndTellsTheSender(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	server := site.startTestServer()
	user, memory := deliverMemory(server)
	returnPath := "bounces+" + server.Outbox.MessagesTo(recipientEmail)[0].ReturnPathTag + "@yearpost.example"
	report := "Content-Type: message/delivery-status\n\nAction: failed\nStatus: 5.1.1\n"

	actual := site.runCommandWithInput(report, "ingest-bounce", returnPath)

	require.Equal(t, result{stdout: "recorded the failure\n"}, actual)
	require.Equal(t, api.MemoryStatusFailed, user.GetMemory(memory.ID).Status)
	server.WaitUntilIdle()
	require.Len(t, server.Outbox.MessagesTo(user.Email), 1)
}

func TestIngestBounceAsksTheMailServerToRetryAfterAFault(t *testing.T) {
	t.Parallel()

	actual := newEmptyInstallation(t).runCommand("ingest-bounce")

	require.Equal(t, exitTemporaryFailure, actual.exitCode)
}

func runPostgresTool(t *testing.T, name string, arguments ...string) {
	t.Helper()
	_, err := exec.LookPath(name)
	require.NoError(t, err, "add PostgreSQL's client programs to PATH")
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// The steps are those of docs/runbooks/backup-and-restore.md.
func TestOldLinkOpensAfterBackupAndRestore(t *testing.T) {
	t.Parallel()
	original, restored := newInstallation(t), newEmptyInstallation(t)
	server := original.startTestServer()
	_, memory := deliverMemory(server)
	dumpPath := filepath.Join(t.TempDir(), "yearpost.dump")

	runPostgresTool(t, "pg_dump", "--format=custom", "--file", dumpPath, original.databaseURL)
	require.NoError(t, os.CopyFS(restored.blobDirectory, os.DirFS(original.blobDirectory)))
	runPostgresTool(t, "pg_restore", "--no-owner", "--no-privileges", "--single-transaction", "--dbname", restored.databaseURL, dumpPath)

	require.Equal(t, result{stdout: "Memories: 1 checked, 0 damaged.\n"}, restored.runCommand("verify-storage"))
	requireMemoryOpens(restored.startServe().Client, server.GetLastPageURL(recipientEmail), memory)
}
