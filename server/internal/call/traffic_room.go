package call

import (
	"encoding/binary"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
)

// trafficRoomIDPrefix is a version 8 UUID whose last four bytes are left for a city id.
var trafficRoomIDPrefix = uuid.MustParse("74726166-6669-8063-8000-000000000000")

const cityIDOffset = 12

// GetTrafficRoomID returns the id of a city's traffic room. The id contains cityID, so the room needs no row until
// somebody joins it.
func GetTrafficRoomID(cityID int32) uuid.UUID {
	roomID := trafficRoomIDPrefix
	binary.BigEndian.PutUint32(roomID[cityIDOffset:], uint32(cityID))
	return roomID
}

// BuildTrafficRoom returns the empty traffic room with roomID, or false if roomID is not a traffic room's.
func BuildTrafficRoom(roomID uuid.UUID) (model.CallRoom, bool) {
	location, isCity := city.Find(int32(binary.BigEndian.Uint32(roomID[cityIDOffset:])))
	if !isCity || GetTrafficRoomID(location.ID) != roomID {
		return model.CallRoom{}, false
	}
	return model.CallRoom{
		ID: roomID, CityID: location.ID, Name: location.Name + " traffic room", IsTrafficRoom: true, MaxParticipants: MaxParticipants,
	}, true
}
