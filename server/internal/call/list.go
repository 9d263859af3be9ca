package call

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

const previewParticipantCount = 3

// listKey sorts by the city's index in the list of nearby cities.
type listKey struct {
	CityIndex int64     `json:"c"`
	ID        uuid.UUID `json:"i"`
}

type listRow struct {
	model.CallRoom
	CityIndex int64
}

// ListRooms returns the rooms within radiusKm of cityID, nearest first. The first page starts with that city's
// traffic room, in addition to the limit. The traffic rooms of other cities appear only while they are occupied.
func (s *Service) ListRooms(
	ctx context.Context, viewer access.Viewer, cityID int32, radiusKm int, params pagination.Params,
) (page pagination.Page[CallRoomSummary], err error) {
	if _, err := city.Validate("cityId", cityID); err != nil {
		return page, err
	}
	key, err := pagination.DecodeCursor[listKey](params.Cursor)
	if err != nil {
		return page, err
	}
	var rooms []model.CallRoom
	if key == nil {
		trafficRoom, _ := BuildTrafficRoom(GetTrafficRoomID(cityID))
		key, rooms = &listKey{}, append(rooms, trafficRoom)
	}

	db := s.db.WithContext(ctx)
	var rows []listRow
	err = db.Raw(`
		SELECT call_rooms.*, nearby.city_index
		FROM unnest(?::integer[]) WITH ORDINALITY AS nearby (city_id, city_index) JOIN call_rooms USING (city_id)
		WHERE (nearby.city_index, call_rooms.id) > (?, ?) AND ? AND (NOT is_traffic_room OR
			(nearby.city_index > 1 AND EXISTS (SELECT FROM call_participants WHERE room_id = call_rooms.id)))
		ORDER BY nearby.city_index, call_rooms.id LIMIT ?`,
		pq.Int32Array(city.FindIDsWithin(cityID, float64(radiusKm))), key.CityIndex, key.ID,
		isVisibleRoom(viewer.UserID), params.Limit+1).Scan(&rows).Error
	if err != nil {
		return page, fmt.Errorf("list rooms around city %d: %w", cityID, err)
	}
	rowPage, err := pagination.BuildPage(rows, params.Limit, func(row listRow) listKey { return listKey{row.CityIndex, row.ID} })
	if err != nil {
		return page, err
	}
	for _, row := range rowPage.Items {
		rooms = append(rooms, row.CallRoom)
	}
	page.NextCursor = rowPage.NextCursor
	page.Items, err = s.buildSummaries(db, viewer.UserID, cityID, rooms)
	return page, err
}

// buildSummaries takes two queries, whatever the number of rooms.
func (s *Service) buildSummaries(db *gorm.DB, viewerID uuid.UUID, originCityID int32, rooms []model.CallRoom) ([]CallRoomSummary, error) {
	roomIDs := make([]uuid.UUID, len(rooms))
	for index, room := range rooms {
		roomIDs[index] = room.ID
	}
	var participants []struct {
		model.User
		RoomID    uuid.UUID
		IsVisible bool
	}
	err := db.Raw(`SELECT users.*, room_id, ? AS is_visible FROM call_participants JOIN users ON users.id = user_id
		WHERE room_id IN ? ORDER BY joined_at`, access.IsVisibleUser(viewerID, "users.id"), roomIDs).Scan(&participants).Error
	if err != nil {
		return nil, fmt.Errorf("list participants of %d rooms: %w", len(rooms), err)
	}
	var alerts []alertRow
	now := s.clock.Now()
	if err := queryAlerts(db, now, roomIDs...).Where(access.IsUnblockedUser(viewerID, "author_id")).Scan(&alerts).Error; err != nil {
		return nil, fmt.Errorf("list alerts of %d rooms: %w", len(rooms), err)
	}

	summaries := make([]CallRoomSummary, len(rooms))
	for index, room := range rooms {
		built := CallRoomSummary{
			ID: room.ID, Name: room.Name, CityName: city.Get(room.CityID).Name, IsTrafficRoom: room.IsTrafficRoom,
			DistanceKm: int(math.Round(city.MeasureDistanceKm(originCityID, room.CityID))),
			IsOwn:      room.CreatedBy != nil && *room.CreatedBy == viewerID, MaxParticipants: room.MaxParticipants,
		}
		for _, participant := range participants {
			if participant.RoomID != room.ID {
				continue
			}
			built.ParticipantCount++
			if participant.IsVisible && len(built.Participants) < previewParticipantCount {
				built.Participants = append(built.Participants, summary.BuildUser(participant.User, now))
			}
		}
		if alertIndex := slices.IndexFunc(alerts, func(alert alertRow) bool { return alert.RoomID == room.ID }); alertIndex >= 0 {
			built.LatestAlert = new(alerts[alertIndex].buildSummary())
		}
		summaries[index] = built
	}
	return summaries, nil
}
