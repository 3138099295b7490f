//go:build faults

// Package faults_test runs real processes of cmd/yearpost on real time. Run it with `npm run test:faults`.
package faults_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/testkit"
	"yearpost.app/server/testkit/smtprelay"
)

// recoveryTimeout covers the rescue of a killed process's jobs, and a delivery's first two retries.
const recoveryTimeout = 10 * time.Minute

func getMemoryCount() int {
	if testing.Short() {
		return 1000
	}
	return 2000
}

// startBurst returns the addresses of the due memories once every process runs.
func (c *cluster) startBurst() []string {
	addresses := testkit.SeedMemories(c.t, c.pool, getMemoryCount(), time.Now().Add(-time.Hour))
	for range processCount {
		c.startProcess()
	}
	return addresses
}

// advanceBurst lets a tenth of the burst through, and returns the latest message, which is still unanswered.
func (c *cluster) advanceBurst() smtprelay.Message {
	step := getMemoryCount() / 10
	c.releasedCount += step
	c.gate.addPermits(step)
	waitUntil(c.t, "the burst advances", func() bool { return len(c.relay.Messages()) > c.releasedCount })
	messages := c.relay.Messages()
	return messages[len(messages)-1]
}

// finishBurst returns the copies that each address has received once every memory is delivered.
func (c *cluster) finishBurst() map[string][]smtprelay.Message {
	c.gate.open()
	waitUntil(c.t, "every memory is delivered", func() bool {
		return testkit.CountMemories(c.t, c.pool, db.MemoryStatusDelivered) == getMemoryCount()
	})
	copiesByAddress := map[string][]smtprelay.Message{}
	for _, message := range c.relay.Messages() {
		copiesByAddress[message.To] = append(copiesByAddress[message.To], message)
	}
	return copiesByAddress
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(recoveryTimeout); !condition(); time.Sleep(50 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}

func TestWithoutFaultsEveryMemoryIsSentExactlyOnce(t *testing.T) {
	c := newCluster(t)
	expected := c.startBurst()

	copiesByAddress := c.finishBurst()

	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(copiesByAddress)))
	require.Len(t, c.relay.Messages(), len(expected))
}

func TestFaultsLoseNoMemoryAndRepeatOnlySendsInFlight(t *testing.T) {
	c := newCluster(t)
	expected := c.startBurst()
	unrecordedAtKill := map[string][]string{}
	killSendingProcess := func() {
		name := getProcessName(c.advanceBurst())
		c.killProcess(name)
		unrecordedAtKill[name] = c.listAddresses("status <> 'sent'")
		c.startProcess()
	}

	killSendingProcess()
	c.advanceBurst()
	cutCount := c.cutDatabaseConnections()
	if !testing.Short() {
		killSendingProcess()
	}
	c.advanceBurst()
	c.relay.SetDown(true)
	c.relay.CloseConnections()
	waitUntil(t, "attempts fail", func() bool { return len(c.listAddresses("last_error IS NOT NULL")) > processCount*smtpConnections })
	c.relay.SetDown(false)
	copiesByAddress := c.finishBurst()

	require.Positive(t, cutCount)
	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(copiesByAddress)))
	retried := c.listAddresses("attempts > 1")
	var killDuplicateCount, outageDuplicateCount int
	for address, copies := range copiesByAddress {
		for _, repeated := range copies[:len(copies)-1] {
			switch {
			case slices.Contains(unrecordedAtKill[getProcessName(repeated)], address):
				killDuplicateCount++
			case slices.Contains(retried, address):
				outageDuplicateCount++
			default:
				require.Fail(t, "a send was repeated that no fault had interrupted", address)
			}
		}
	}
	require.LessOrEqual(t, outageDuplicateCount, processCount*smtpConnections, "at most one reply is lost on each connection")
	t.Logf("%d memories delivered, %d after a retry; %d database connections cut", len(expected), len(retried), cutCount)
	t.Logf("duplicates: %d in flight at %d kills, %d in flight when the relay went down", killDuplicateCount, len(unrecordedAtKill), outageDuplicateCount)
}
