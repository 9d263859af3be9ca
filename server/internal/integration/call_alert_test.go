package integration

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/call"
)

var alertsPath = "/call-rooms/" + leedsRoomID.String() + "/alerts/"

func putAlert(t *testing.T, author caller, kind, note string) *apitest.Response {
	return author.Put(t, alertsPath+kind, call.PutTrafficAlertRequest{Note: note})
}

func TestPutAlert_AddsANoteToTheSameAlert(t *testing.T) {
	t.Parallel()
	callers := createCall(t, apitest.NewServer(t), 2)

	putAlert(t, callers[0], "accident", "").RequireOK(t)
	putAlert(t, callers[0], "accident", " M621 westbound ").RequireOK(t)

	state := callers[1].awaitState(t, func(state call.CallState) bool { return len(state.Alerts) > 0 && state.Alerts[0].Note != "" })
	require.Len(t, state.Alerts, 1)
	assert.Equal(t, "M621 westbound", state.Alerts[0].Note)
}

func TestPutAlert_ExpiresAfterHalfAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createCall(t, server, 1)[0]
	putAlert(t, author, "jam", "").RequireOK(t)

	server.Clock.Advance(29 * time.Minute)
	assert.NotNil(t, getRoom(t, author.Client, leedsRoomID).LatestAlert)
	server.Clock.Advance(time.Minute)

	assert.Nil(t, getRoom(t, author.Client, leedsRoomID).LatestAlert)
	assert.Empty(t, author.join(t, leedsRoomID).State.Alerts)
}

func TestPutAlert_RefusesADriverOutsideTheRoom(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCall(t, server, 1)

	assert.Equal(t, "not_in_call", putAlert(t, connectCallers(t, server, 1)[0], "jam", "").ErrorCode())
}

func TestPutAlert_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	author := createCall(t, apitest.NewServer(t), 1)[0]

	assert.Equal(t, map[string]string{"kind": "invalid"}, putAlert(t, author, "police", "").FieldErrors())
	assert.Equal(t, map[string]string{"note": "too_long"}, putAlert(t, author, "jam", strings.Repeat("a", 81)).FieldErrors())
}

func TestPutAlert_IsHiddenFromABlockedDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := createCall(t, server, 1)[0], connectCallers(t, server, 1)[0]
	server.CreateBlock(t, author.Client, viewer.Client)

	putAlert(t, author, "jam", "").RequireOK(t)

	assert.Empty(t, viewer.join(t, leedsRoomID).State.Alerts)
	assert.Nil(t, getRoom(t, viewer.Client, leedsRoomID).LatestAlert)
}

func TestDeleteAlert_ClearsOnlyTheCallersOwn(t *testing.T) {
	t.Parallel()
	callers := createCall(t, apitest.NewServer(t), 2)
	putAlert(t, callers[0], "jam", "First").RequireOK(t)
	putAlert(t, callers[1], "jam", "Second").RequireOK(t)

	callers[1].Delete(t, alertsPath+"jam").RequireOK(t)

	assert.Equal(t, "First", getRoom(t, callers[0].Client, leedsRoomID).LatestAlert.Note)
}
