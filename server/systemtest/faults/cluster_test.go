//go:build faults

package faults_test

import (
	"fmt"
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
	"yearpost.app/server/testkit/release"
	"yearpost.app/server/testkit/smtprelay"
)

const (
	processCount    = 3
	smtpConnections = 32
	applicationName = "yearpost-faults"
)

// cluster is server processes that share one database, one blob directory and one SMTP relay.
type cluster struct {
	t            *testing.T
	installation release.Installation
	pool         *pgxpool.Pool
	relay        *smtprelay.Relay
	gate         *gate
	// isRelayStopping makes the relay refuse new messages on the connections that are still open.
	isRelayStopping atomic.Bool
	// releasedCount is the number of permits that the gate has been given.
	releasedCount int
	// processes are keyed by the local part of their return path, which tells who sent a message.
	processes map[string]*release.Process
}

// newCluster starts no process. Its relay withholds every reply until the gate gets permits.
func newCluster(t *testing.T) *cluster {
	t.Helper()
	databaseURL := testkit.NewDatabaseURL(t)
	c := &cluster{t: t, pool: testkit.OpenPool(t, databaseURL), gate: newGate(), processes: map[string]*release.Process{}}
	c.relay = smtprelay.New(t, smtprelay.Options{
		CheckRecipient: func(string) error {
			if c.isRelayStopping.Load() {
				return &smtp.SMTPError{Code: 421, EnhancedCode: smtp.EnhancedCode{4, 3, 2}, Message: "shutting down"}
			}
			return nil
		},
		OnMessage: func(smtprelay.Message) { c.gate.pass() },
	})
	c.installation = release.Installation{
		BinaryPath:    release.Build(t),
		DatabaseURL:   databaseURL + "&application_name=" + applicationName,
		BlobDirectory: t.TempDir(),
		SMTPPort:      c.relay.Port,
	}
	t.Cleanup(c.gate.open)
	return c
}

// startProcess returns once the new process serves.
func (c *cluster) startProcess() {
	c.t.Helper()
	name := fmt.Sprintf("process-%d", len(c.processes))
	c.processes[name] = c.installation.StartServer(c.t,
		"DATABASE_CONNECTIONS=8",
		"SMTP_CONNECTIONS="+strconv.Itoa(smtpConnections),
		"MAIL_RETURN_PATH="+name+"@yearpost.example",
	)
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
