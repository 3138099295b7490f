//go:build faults

// Package faults_test runs real processes of cmd/yearpost on real time. Run it with `npm run test:faults`.
package faults_test

import (
	"maps"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/testkit"
	"yearpost.app/server/testkit/smtprelay"
)

// recoveryTimeout covers the rescue of a killed process's jobs, and a delivery's first two retries.
const recoveryTimeout = 10 * time.Minute

// maxDuplicatesPerKill allows each connection one message without a reply and one not yet recorded.
const maxDuplicatesPerKill = 2 * smtpConnections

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

func TestOrderlyShutdownDuringABurstRepeatsNothing(t *testing.T) {
	c := newCluster(t)
	expected := c.startBurst()
	process := c.processes[getProcessName(c.advanceBurst())]

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	c.advanceBurst()
	c.finishBurst()

	require.NoError(t, process.Wait())
	require.Len(t, c.relay.Messages(), len(expected))
}

func TestFaultsLoseNoMemoryAndRepeatOnlySendsInFlightAtAKill(t *testing.T) {
	c := newCluster(t)
	expected := c.startBurst()
	duplicateCountByKilledProcess := map[string]int{}
	killSendingProcess := func() {
		name := getProcessName(c.advanceBurst())
		c.processes[name].Kill()
		duplicateCountByKilledProcess[name] = 0
		c.startProcess()
	}

	killSendingProcess()
	if !testing.Short() {
		killSendingProcess()
	}
	c.advanceBurst()
	cutCount := c.cutDatabaseConnections()
	c.advanceBurst()
	c.setRelayDown(true)
	c.gate.open()
	waitUntil(t, "attempts fail", func() bool { return len(c.listAddresses("last_error IS NOT NULL")) > 0 })
	c.setRelayDown(false)
	copiesByAddress := c.finishBurst()

	require.Positive(t, cutCount)
	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(copiesByAddress)))
	for address, copies := range copiesByAddress {
		for _, repeated := range copies[:len(copies)-1] {
			name := getProcessName(repeated)
			require.Contains(t, duplicateCountByKilledProcess, name, "the send to %s was repeated without a kill", address)
			duplicateCountByKilledProcess[name]++
		}
	}
	t.Logf("%d memories delivered, %d after a retry; %d database connections cut",
		len(expected), len(c.listAddresses("attempts > 1")), cutCount)
	for name, duplicateCount := range duplicateCountByKilledProcess {
		t.Logf("%d duplicates from killing %s, which had %d connections", duplicateCount, name, smtpConnections)
		require.LessOrEqual(t, duplicateCount, maxDuplicatesPerKill)
	}
}
