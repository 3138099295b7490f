package memory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/memory"
	"yearpost.app/server/testkit"
)

const tomorrowMorning = "2027-01-11T09:00"

// storeOutdatedInstants stores what rules with another offset would have resolved.
func (f *fixture) storeOutdatedInstants() {
	_, err := f.server.Deps.Pool.Exec(f.T.Context(), "UPDATE memories SET deliver_at = deliver_at + interval '1 hour'")
	require.NoError(f.T, err)
}

func TestStartKeepsTheLocalTimeAfterAZoneChangesItsRules(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.NewDatabaseURL(t)
	f := newSender(testkit.NewServerOn(t, databaseURL))
	expected := f.scheduleAt(tomorrowMorning)
	f.storeOutdatedInstants()

	testkit.NewServerOn(t, databaseURL)

	assert.Equal(t, expected.DeliverAt, f.GetMemory(expected.ID).DeliverAt)
}

func TestResolvingImminentSchedulesLeavesLaterOnesAlone(t *testing.T) {
	f := newFixture(t)
	later := f.scheduleAt(testkit.ShortRangeDate)
	f.storeOutdatedInstants()

	require.NoError(t, memory.New(f.server.Deps).ResolveImminentSchedules(t.Context()))

	assert.Equal(t, later.DeliverAt.Add(time.Hour), f.GetMemory(later.ID).DeliverAt)
}

func TestResolvingPendingSchedulesReachesAMemoryAfterTheFirstPage(t *testing.T) {
	f := newFixture(t)
	expected := f.scheduleAt(testkit.ShortRangeDate)
	f.storeOutdatedInstants()
	_, err := f.server.Deps.Pool.Exec(t.Context(), `
		INSERT INTO memories (id, user_id, loved_one_id, title, status, local_date_time, time_zone, deliver_at, created_at, updated_at)
		SELECT gen_random_uuid(), user_id, loved_one_id, title, status, local_time, 'UTC', local_time AT TIME ZONE 'UTC', created_at, updated_at
		FROM memories, generate_series(timestamp '2027-02-01', timestamp '2027-02-09', interval '1 minute') AS local_time`)
	require.NoError(t, err)

	require.NoError(t, memory.New(f.server.Deps).ResolvePendingSchedules(t.Context()))

	assert.Equal(t, expected.DeliverAt, f.GetMemory(expected.ID).DeliverAt)
}
