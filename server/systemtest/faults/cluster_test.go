//go:build faults

package faults_test

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/testkit"
	"yearpost.app/server/testkit/smtprelay"
)

const (
	processCount    = 3
	smtpConnections = 32
	applicationName = "yearpost-faults"
)

// cluster is server processes that share one database, one blob directory and one SMTP relay.
type cluster struct {
	t           *testing.T
	binaryPath  string
	directory   string
	databaseURL string
	pool        *pgxpool.Pool
	relay       *smtprelay.Relay
	gate        *gate
	// isRelayStopping makes the relay refuse new messages on the connections that are still open.
	isRelayStopping atomic.Bool
	// releasedCount is the number of permits that the gate has been given.
	releasedCount int
	// processes are keyed by the local part of their return path, which tells who sent a message.
	processes map[string]*exec.Cmd
}

// newCluster starts no process. Its relay withholds every reply until the gate gets permits.
func newCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{t: t, directory: t.TempDir(), databaseURL: testkit.NewDatabaseURL(t), gate: newGate(), processes: map[string]*exec.Cmd{}}
	c.binaryPath = filepath.Join(t.TempDir(), "yearpost")
	output, err := exec.Command("go", "build", "-o", c.binaryPath, "yearpost.app/server/cmd/yearpost").CombinedOutput()
	require.NoError(t, err, "%s", output)
	c.pool = testkit.OpenPool(t, c.databaseURL)
	c.relay = smtprelay.New(t, smtprelay.Options{
		CheckRecipient: func(string) error {
			if c.isRelayStopping.Load() {
				return &smtp.SMTPError{Code: 421, EnhancedCode: smtp.EnhancedCode{4, 3, 2}, Message: "shutting down"}
			}
			return nil
		},
		OnMessage: func(smtprelay.Message) { c.gate.pass() },
	})
	t.Cleanup(c.gate.open)
	return c
}

// startProcess returns once the new process serves.
func (c *cluster) startProcess() {
	c.t.Helper()
	name := fmt.Sprintf("process-%d", len(c.processes))
	logFile, err := os.Create(filepath.Join(c.t.TempDir(), name+".log"))
	require.NoError(c.t, err)
	defer logFile.Close()
	readLog := func() string {
		content, _ := os.ReadFile(logFile.Name())
		return string(content)
	}

	process := exec.Command(c.binaryPath, "serve")
	process.Stderr = logFile
	process.Env = []string{
		"DATABASE_URL=" + c.databaseURL + "&application_name=" + applicationName,
		"DATABASE_CONNECTIONS=8",
		"KEY_SECRET=" + testkit.Secret,
		"SIGNING_SECRET=signing-" + testkit.Secret,
		"BLOB_DIRECTORY=" + c.directory,
		"PUBLIC_URL=https://yearpost.example",
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"SMTP_HOST=" + smtprelay.Host,
		"SMTP_PORT=" + strconv.Itoa(c.relay.Port),
		"SMTP_CONNECTIONS=" + strconv.Itoa(smtpConnections),
		"MAIL_FROM=hello@yearpost.example",
		"MAIL_RETURN_PATH=" + name + "@yearpost.example",
		// No seeded memory has a mobile number. The address is this test's own all the same.
		fmt.Sprintf("KANNEL_URL=http://%s:%d", smtprelay.Host, c.relay.Port),
		"KANNEL_USERNAME=unused",
		"KANNEL_PASSWORD=unused",
	}
	require.NoError(c.t, process.Start())
	c.processes[name] = process
	c.t.Cleanup(func() {
		c.killProcess(name)
		if c.t.Failed() {
			c.t.Logf("%s:\n%.5000s", name, readLog())
		}
	})
	testkit.WaitUntil(c.t, name+" serves", func() bool { return strings.Contains(readLog(), `"serving"`) })
}

// killProcess sends SIGKILL and waits for the exit.
func (c *cluster) killProcess(name string) {
	_ = c.processes[name].Process.Kill()
	_ = c.processes[name].Wait()
}

// setRelayDown stops or starts the relay in order: it answers every message that it has stored.
func (c *cluster) setRelayDown(isDown bool) {
	c.isRelayStopping.Store(isDown)
	c.relay.SetDown(isDown)
}

// cutDatabaseConnections ends the processes' connections to this test's database, and returns their count.
func (c *cluster) cutDatabaseConnections() int {
	var count int
	require.NoError(c.t, c.pool.QueryRow(c.t.Context(), `
		SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, applicationName).Scan(&count))
	return count
}

// listAddresses returns the addresses of the deliveries that match an SQL condition.
func (c *cluster) listAddresses(condition string) []string {
	rows, _ := c.pool.Query(c.t.Context(), "SELECT address FROM deliveries WHERE "+condition)
	addresses, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(c.t, err)
	return addresses
}

func getProcessName(message smtprelay.Message) string {
	name, _, _ := strings.Cut(message.From, "+")
	return name
}

// gate lets a limited number of callers pass, so that a fault always strikes in the middle of a burst.
type gate struct {
	changed *sync.Cond
	permits int
	isOpen  bool
}

func newGate() *gate { return &gate{changed: sync.NewCond(&sync.Mutex{})} }

func (g *gate) pass() {
	g.changed.L.Lock()
	defer g.changed.L.Unlock()
	for !g.isOpen && g.permits == 0 {
		g.changed.Wait()
	}
	g.permits--
}

func (g *gate) addPermits(count int) { g.update(func() { g.permits += count }) }

func (g *gate) open() { g.update(func() { g.isOpen = true }) }

func (g *gate) update(change func()) {
	g.changed.L.Lock()
	defer g.changed.L.Unlock()
	change()
	g.changed.Broadcast()
}
