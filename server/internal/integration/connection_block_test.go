package integration

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/connection"
)

func TestBlock_StopsRequestsBothWays(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	server.CreateConnection(t, amara, tomasz)

	amara.Put(t, "/blocks/"+tomasz.ID.String(), nil).RequireOK(t)

	assert.Equal(t, "not_found", sendConnectionRequest(t, tomasz, amara).ErrorCode())
	assert.Equal(t, "not_found", sendConnectionRequest(t, amara, tomasz).ErrorCode())
	assert.Equal(t, "not_found", tomasz.Get(t, buildConnectionPath(amara, "")).ErrorCode())
	assert.Equal(t, connection.StateBlocked, getContact(t, amara, tomasz).State)
	assert.Equal(t, []string{"Tomasz Kowal"}, listContactNames(t, amara, "/blocks?"))
	assert.Empty(t, listContactNames(t, tomasz, "/blocks?"))
}

func TestUnblock_IsForTheBlockerAndRestoresNoConnection(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	server.CreateConnection(t, amara, tomasz)
	amara.Put(t, "/blocks/"+tomasz.ID.String(), nil).RequireOK(t)

	tomasz.Delete(t, "/blocks/"+amara.ID.String()).RequireOK(t)
	assert.Equal(t, connection.StateBlocked, getContact(t, amara, tomasz).State)
	amara.Delete(t, "/blocks/"+tomasz.ID.String()).RequireOK(t)

	assert.Equal(t, connection.StateNone, getContact(t, tomasz, amara).State)
}

func TestBlock_LeavesNoConcurrentRequest(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)

	apitest.RunConcurrently(8, func(index int) *apitest.Response {
		if index == 4 {
			return amara.Put(t, "/blocks/"+tomasz.ID.String(), nil)
		}
		return sendConnectionRequest(t, tomasz, amara)
	})

	assert.Zero(t, server.CountRows(t, "connections", "true"))
}

func TestBlock_CallsHandlersOnce(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	var reportedIDs []uuid.UUID
	server.Connections.OnBlock(func(_ context.Context, blockerID, blockedID uuid.UUID) {
		reportedIDs = append(reportedIDs, blockerID, blockedID)
	})

	for range 2 {
		require.NoError(t, server.Connections.BlockUser(t.Context(), amara.ID, tomasz.ID))
	}

	assert.Equal(t, []uuid.UUID{amara.ID, tomasz.ID}, reportedIDs)
}

func TestBlock_RefusesSelfAndUnknownUser(t *testing.T) {
	t.Parallel()
	_, amara, _ := createDrivers(t)

	assert.Equal(t, "not_found", amara.Put(t, "/blocks/"+amara.ID.String(), nil).ErrorCode())
	assert.Equal(t, "not_found", amara.Put(t, "/blocks/"+uuid.NewString(), nil).ErrorCode())
}

func TestDeleteUserData_DeletesConnectionsAndBlocks(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	employer := server.CreateEmployer(t)
	server.CreateConnection(t, tomasz, amara)
	server.CreateConnection(t, tomasz, employer)
	server.CreateBlock(t, employer, amara)

	require.NoError(t, connection.DeleteUserData(server.DB, amara.ID))

	assert.Equal(t, 1, server.CountRows(t, "connections", "true"))
	assert.Zero(t, server.CountRows(t, "blocks", "true"))
}
