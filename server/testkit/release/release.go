// Package release builds cmd/yearpost and runs it as separate processes.
package release

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/testkit"
	"yearpost.app/server/testkit/smtprelay"
)

// The settings that a caller needs in order to sign tokens and to read links.
const (
	SigningSecret = "signing-" + testkit.Secret
	PublicURL     = "https://yearpost.example"
)

// Build compiles the release binary into a temporary directory and returns its path.
func Build(t testing.TB) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "yearpost")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", path, "yearpost.app/server/cmd/yearpost").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return path
}

// Installation is what the processes of one deployment share.
type Installation struct {
	BinaryPath    string
	DatabaseURL   string
	BlobDirectory string
	SMTPPort      int
}

// NewCommand returns a subcommand of the binary. Each of settings, as "NAME=value", replaces a default.
func (i Installation) NewCommand(t testing.TB, name string, settings ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), i.BinaryPath, name)
	command.Env = append([]string{
		"DATABASE_URL=" + i.DatabaseURL,
		"KEY_SECRET=" + testkit.Secret,
		"SIGNING_SECRET=" + SigningSecret,
		"BLOB_DIRECTORY=" + i.BlobDirectory,
		"PUBLIC_URL=" + PublicURL,
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"SMTP_HOST=" + smtprelay.Host,
		fmt.Sprintf("SMTP_PORT=%d", i.SMTPPort),
		"MAIL_FROM=hello@yearpost.example",
		// No caller sends a text message. The address is the caller's own all the same.
		fmt.Sprintf("KANNEL_URL=http://%s:%d", smtprelay.Host, i.SMTPPort),
		"KANNEL_USERNAME=unused",
		"KANNEL_PASSWORD=unused",
	}, settings...)
	return command
}

// Process is a running `yearpost serve`.
type Process struct {
	*exec.Cmd
	URL string
	// ServingAt is when the process began to serve and started its first scheduler pass.
	ServingAt time.Time
	logPath   string
}

// StartServer returns once a new process serves, and kills it after t.
func (i Installation) StartServer(t testing.TB, settings ...string) *Process {
	t.Helper()
	process := &Process{Cmd: i.NewCommand(t, "serve", settings...), logPath: filepath.Join(t.TempDir(), "server.log")}
	logFile, err := os.Create(process.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	process.Stderr = logFile
	require.NoError(t, process.Start())
	t.Cleanup(func() {
		process.Kill()
		if t.Failed() {
			log := process.readLog()
			t.Logf("end of the log of process %d:\n%s", process.Process.Pid, log[max(0, len(log)-3000):])
		}
	})
	testkit.WaitUntil(t, "the process serves", process.parseServingEntry)
	return process
}

// Kill sends SIGKILL and waits for the exit.
func (p *Process) Kill() {
	_ = p.Process.Kill()
	_ = p.Wait()
}

// HasLogged reports whether the process has logged an entry with this message.
func (p *Process) HasLogged(message string) bool {
	return bytes.Contains(p.readLog(), fmt.Appendf(nil, `"msg":%q`, message))
}

func (p *Process) readLog() []byte {
	log, _ := os.ReadFile(p.logPath)
	return log
}

// parseServingEntry sets URL and ServingAt, and reports whether the log has that entry yet.
func (p *Process) parseServingEntry() bool {
	for line := range bytes.Lines(p.readLog()) {
		var entry struct {
			Time         time.Time
			Msg, Address string
		}
		if json.Unmarshal(line, &entry) == nil && entry.Msg == "serving" {
			p.URL, p.ServingAt = "http://"+entry.Address, entry.Time
			return true
		}
	}
	return false
}
