package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

func TestRequest_ReachesTheAddresseeOnce(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	socket := tomasz.ConnectSocket(t)

	sendConnectionRequest(t, amara, tomasz).RequireOK(t)
	sendConnectionRequest(t, amara, tomasz).RequireOK(t)

	change := apitest.DecodeFrame[connection.ConnectionChange](t, socket.AwaitEvent(t, "connection:changed"))
	assert.Equal(t, connection.ConnectionChange{UserID: amara.ID, State: connection.StateIncoming}, change)
	assert.Equal(t, []string{"Tomasz Kowal"}, listContactNames(t, amara, "/connections?state=outgoing"))
	assert.Equal(t, []string{"Amara Okafor"}, listContactNames(t, tomasz, "/connections?state=incoming"))
	assert.Empty(t, listContactNames(t, amara, "/connections?state=incoming"))
	assert.Equal(t, 1, server.CountRows(t, "notifications", "user_id = ?", tomasz.ID))
}

func TestAccept_IsForTheAddresseeOnly(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	sendConnectionRequest(t, amara, tomasz).RequireOK(t)

	assert.Equal(t, "request_not_pending", amara.Post(t, buildConnectionPath(tomasz, "/accept"), nil).ErrorCode())
	tomasz.Post(t, buildConnectionPath(amara, "/accept"), nil).RequireOK(t)
	tomasz.Post(t, buildConnectionPath(amara, "/accept"), nil).RequireOK(t)

	assert.Equal(t, connection.StateConnected, getContact(t, amara, tomasz).State)
	assert.Equal(t, 1, server.CountRows(t, "notifications", "title = 'Tomasz Kowal accepted your request'"))
}

func TestRequest_CrossedRequestsAcceptEachOther(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	users := []*apitest.Client{amara, tomasz}

	responses := apitest.RunConcurrently(8, func(index int) *apitest.Response {
		return sendConnectionRequest(t, users[index%2], users[1-index%2])
	})

	assert.Equal(t, map[string]int{"": 8}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, server.CountRows(t, "connections", "status = 'accepted'"))
}

func TestDecline_MakesTheRequesterWait30Days(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	sendConnectionRequest(t, amara, tomasz).RequireOK(t)
	tomasz.Post(t, buildConnectionPath(amara, "/decline"), nil).RequireOK(t)
	for _, path := range []string{buildConnectionPath(tomasz, "/request"), buildConnectionPath(tomasz, "")} {
		amara.Delete(t, path).RequireOK(t)
	}
	amara.Put(t, "/blocks/"+tomasz.ID.String(), nil).RequireOK(t)
	amara.Delete(t, "/blocks/"+tomasz.ID.String()).RequireOK(t)

	server.Clock.Advance(29 * 24 * time.Hour)
	assert.Equal(t, "request_declined", sendConnectionRequest(t, amara, tomasz).ErrorCode())
	assert.WithinDuration(t, server.Clock.Now().Add(24*time.Hour), *getContact(t, amara, tomasz).RetryAt, time.Hour)

	server.Clock.Advance(24 * time.Hour)
	sendConnectionRequest(t, amara, tomasz).RequireOK(t)
	assert.Equal(t, connection.StateOutgoing, getContact(t, amara, tomasz).State)
}

func TestDecline_LetsTheAddresseeRequestAtOnce(t *testing.T) {
	t.Parallel()
	_, amara, tomasz := createDrivers(t)
	sendConnectionRequest(t, amara, tomasz).RequireOK(t)
	tomasz.Post(t, buildConnectionPath(amara, "/decline"), nil).RequireOK(t)

	sendConnectionRequest(t, tomasz, amara).RequireOK(t)

	assert.Equal(t, connection.StateIncoming, getContact(t, amara, tomasz).State)
}

func TestCancel_WithdrawsTheRequest(t *testing.T) {
	t.Parallel()
	_, amara, tomasz := createDrivers(t)
	sendConnectionRequest(t, amara, tomasz).RequireOK(t)

	amara.Delete(t, buildConnectionPath(tomasz, "/request")).RequireOK(t)

	assert.Equal(t, "request_not_pending", tomasz.Post(t, buildConnectionPath(amara, "/accept"), nil).ErrorCode())
}

func TestRemove_EndsOnlyThatConnection(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	server.CreateConnection(t, amara, tomasz)
	server.CreateConnection(t, amara, server.CreateEmployer(t))
	server.CreateConnection(t, server.CreateDriver(t, apitest.UserOptions{Name: "Joy Dlamini"}), amara)

	tomasz.Delete(t, buildConnectionPath(amara, "")).RequireOK(t)

	assert.Equal(t, []string{"Joy Dlamini", "Helen Marsh"}, listContactNames(t, amara, "/connections?state=connected&limit=1"))
}

func TestRequest_NeedsADriverAndAnotherMember(t *testing.T) {
	t.Parallel()
	server, driver, _ := createDrivers(t)
	employer, otherEmployer := server.CreateEmployer(t), server.CreateEmployer(t)

	assert.Empty(t, sendConnectionRequest(t, driver, employer).ErrorCode())
	assert.Empty(t, sendConnectionRequest(t, otherEmployer, driver).ErrorCode())
	assert.Equal(t, "connection_not_allowed", sendConnectionRequest(t, employer, otherEmployer).ErrorCode())
	assert.Equal(t, "connection_not_allowed", sendConnectionRequest(t, driver, driver).ErrorCode())
	assert.Equal(t, "not_found", sendConnectionRequest(t, driver, server.CreateAccount(t, model.RoleDriver)).ErrorCode())
}

func TestGetContact_WithholdsDriverDetailsFromAnUnconnectedEmployer(t *testing.T) {
	t.Parallel()
	server, driver, _ := createDrivers(t)
	employer := server.CreateEmployer(t)

	assert.Nil(t, getContact(t, employer, driver).City)
	assert.Equal(t, "Pennine Freight", getContact(t, driver, employer).Description)
	sendConnectionRequest(t, driver, employer).RequireOK(t)
	assert.Equal(t, "Leeds", getContact(t, employer, driver).City.Name)
}

func TestCreateRequest_IgnoresARefusal(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createDrivers(t)
	server.CreateBlock(t, tomasz, amara)

	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Connections.CreateRequest(tx, amara.ID, tomasz.ID)
	}))

	assert.Zero(t, server.CountRows(t, "connections", "true"))
}
