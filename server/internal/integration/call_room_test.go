package integration

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/call"
	"highbeam/server/internal/model"
)

func TestListRooms_PagesNearestFirstAfterTheTrafficRoom(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)
	createRoom(t, driver, "In Bradford", apitest.Bradford)
	createRoom(t, driver, "In London", apitest.London)
	createRoom(t, driver, "In Leeds", apitest.Leeds)

	first := listRooms(t, driver, "&limit=1")
	second := listRooms(t, driver, "&limit=1&cursor="+url.QueryEscape(first.NextCursor))

	assert.Equal(t, []string{"Leeds traffic room", "In Leeds"}, listRoomNames(first))
	assert.Equal(t, []string{"In Bradford"}, listRoomNames(second))
	assert.Equal(t, 13, second.Items[0].DistanceKm)
	assert.Empty(t, second.NextCursor)
}

func TestListRooms_ShowsAnotherCitysTrafficRoomOnlyWhileOccupied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	local, neighbour := createCall(t, server, 1)[0], connectCallers(t, server, 1)[0]

	neighbour.join(t, call.GetTrafficRoomID(apitest.Bradford))
	occupied := listRooms(t, local.Client, "")
	neighbour.leave(t)

	assert.Equal(t, []string{"Leeds traffic room", "Bradford traffic room"}, listRoomNames(occupied))
	assert.Equal(t, []string{"Leeds traffic room"}, listRoomNames(listRooms(t, local.Client, "")))
}

func TestListRooms_HidesTheRoomsAndPresenceOfABlockedDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer, blocked := server.CreateDriver(t), createCall(t, server, 1)[0]
	room := createRoom(t, blocked.Client, "Night shift", apitest.Leeds)
	server.CreateBlock(t, viewer, blocked.Client)

	page := listRooms(t, viewer, "")

	require.Len(t, page.Items, 1)
	assert.Equal(t, 1, page.Items[0].ParticipantCount)
	assert.Empty(t, page.Items[0].Participants)
	assert.Equal(t, "not_found", connectCaller(t, viewer).requestJoin(t, room.ID).ErrorCode())
}

func TestCreateRoom_AcceptsARetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, request := server.CreateDriver(t), call.CreateCallRoomRequest{ID: new(uuid.New()), Name: "Night shift", CityID: apitest.Leeds}

	driver.Post(t, "/call-rooms", request).RequireOK(t)
	driver.Post(t, "/call-rooms", request).RequireOK(t)

	assert.Equal(t, 1, server.CountRows(t, "call_rooms", "true"))
}

func TestCreateRoom_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, foreignRoom := server.CreateDriver(t), createRoom(t, server.CreateDriver(t), "Night shift", apitest.Leeds)
	for _, testCase := range []struct {
		request  call.CreateCallRoomRequest
		expected map[string]string
	}{
		{call.CreateCallRoomRequest{Name: " ab ", CityID: apitest.Leeds}, map[string]string{"name": "too_short"}},
		{call.CreateCallRoomRequest{Name: "Room", CityID: 1}, map[string]string{"cityId": "invalid"}},
		{call.CreateCallRoomRequest{ID: &leedsRoomID, Name: "Room", CityID: apitest.Leeds}, map[string]string{"id": "invalid"}},
		{call.CreateCallRoomRequest{ID: &foreignRoom.ID, Name: "Room", CityID: apitest.Leeds}, map[string]string{"id": "invalid"}},
	} {
		assert.Equal(t, testCase.expected, driver.Post(t, "/call-rooms", testCase.request).FieldErrors())
	}
}

func TestCreateRoom_AllowsThreeRoomsForEachDriver(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)

	responses := apitest.RunConcurrently(5, func(int) *apitest.Response {
		return driver.Post(t, "/call-rooms", call.CreateCallRoomRequest{Name: "Night shift", CityID: apitest.Leeds})
	})

	assert.Equal(t, map[string]int{"": 3, "call_room_limit": 2}, apitest.CountErrorCodes(responses))
}

func TestDeleteRoom_EndsTheCallOnlyForItsCreator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator, guest := server.CreateDriver(t), connectCallers(t, server, 1)[0]
	room := createRoom(t, creator, "Night shift", apitest.Leeds)
	guest.join(t, room.ID)

	assert.Equal(t, "not_found", guest.Delete(t, "/call-rooms/"+room.ID.String()).ErrorCode())
	creator.Delete(t, "/call-rooms/"+room.ID.String()).RequireOK(t)

	assert.Equal(t, "closed", apitest.DecodeFrame[call.CallRemoval](t, guest.socket.AwaitEvent(t, "room:removed")).Reason)
	assert.Equal(t, "not_found", guest.requestJoin(t, room.ID).ErrorCode())
}

func TestDeleteExpired_KeepsAnOccupiedRoom(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	participant := createCall(t, server, 1)[0]
	createRoom(t, participant.Client, "Unused", apitest.Leeds)
	server.Clock.Advance(8 * 24 * time.Hour)

	require.NoError(t, server.Calls.DeleteExpired(t.Context()))

	assert.Equal(t, 0, server.CountRows(t, "call_rooms", "NOT is_traffic_room"))
	assert.Equal(t, 1, server.CountRows(t, "call_rooms", "is_traffic_room"))
}

func TestDeleteUserData_RemovesRoomsAndAlerts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := createCall(t, server, 1)[0]
	createRoom(t, driver.Client, "Night shift", apitest.Leeds)
	putAlert(t, driver, "jam", "").RequireOK(t)

	require.NoError(t, call.DeleteUserData(server.DB, driver.ID))

	assert.Zero(t, server.CountRows(t, "call_rooms", "NOT is_traffic_room"))
	assert.Zero(t, server.CountRows(t, "traffic_alerts", "true"))
	assert.Zero(t, server.CountRows(t, "call_participants", "true"))
}

func TestCaptureRoom_RecordsParticipantsAndAlerts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := createCall(t, server, 1)[0]
	putAlert(t, driver, "jam", "M62").RequireOK(t)

	snapshot, err := call.CaptureRoom(server.DB, access.Viewer{UserID: driver.ID, Role: model.RoleDriver}, leedsRoomID, server.Clock.Now())

	require.NoError(t, err)
	assert.Equal(t, "In the call: Amara Okafor\n\nAmara Okafor (jam): M62", snapshot.Body)
}

func TestReportRoom_RefusesAnEmployer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCall(t, server, 1)

	assert.Equal(t, "not_found", server.CreateEmployer(t).SendReport(t, "call_room", leedsRoomID).ErrorCode())
}

func TestReportRoom_KeepsNoNameOrAlertOfAPurgedParticipant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	participant := createCall(t, server, 1)[0]
	putAlert(t, participant, "jam", "M62").RequireOK(t)
	server.CreateDriver(t).SendReport(t, "call_room", leedsRoomID).RequireOK(t)
	participant.Delete(t, "/me").RequireOK(t)
	server.Clock.Advance(time.Minute)

	require.NoError(t, server.Accounts.PurgeDueAccounts(t.Context()))

	assert.Equal(t, 1, server.CountRows(t, "reports", "body = '' AND named_user_ids IS NULL"))
}
