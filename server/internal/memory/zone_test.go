package memory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func TestOffsetZoneIsStoredUnderItsIANAName(t *testing.T) {
	f := newFixture(t)
	request := api.ConfirmMemoryJSONRequestBody{LocalDateTime: "2027-07-10T09:00", TimeZone: "GMT+02:00"}

	actual := testkit.Decode[api.Memory](f.Post(testkit.GetMemoryPath(f.createDraft())+"/confirm", request))

	assert.Equal(t, "Etc/GMT-2", actual.TimeZone)
	assert.Equal(t, time.Date(2027, time.July, 10, 7, 0, 0, 0, time.UTC), actual.DeliverAt)
}

func TestMemoryInAZoneThatTzdataDroppedIsStillListed(t *testing.T) {
	f := newFixture(t)
	f.scheduleAt(testkit.ShortRangeDate)
	_, err := f.server.Deps.Pool.Exec(t.Context(), "UPDATE memories SET time_zone = 'US/Pacific-New'")
	require.NoError(t, err)

	assert.Len(t, f.listMemories("view=scheduled").Items, 1)
}
