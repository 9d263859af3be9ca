package seed

import (
	"context"
	"fmt"
	"time"

	"highbeam/server/internal/call"
	"highbeam/server/internal/model"
)

// seedCalls fills the Leeds traffic room with drivers who never leave. They send media only with --fake-media.
func (s *seeder) seedCalls(context.Context) error {
	trafficRoom, _ := call.BuildTrafficRoom(call.GetTrafficRoomID(getCity("Leeds", "GB").ID))
	trafficRoom.LastUsedAt = s.now
	rows := []any{&trafficRoom}
	for _, sample := range []struct{ name, creator string }{
		{"Night trunkers on the M62", "Tomasz Kowal"},
		{"New pass questions", "Priya Sandhu"},
		{"A1(M) tea break", "Sam Moyo"},
	} {
		creator := s.users[sample.creator]
		rows = append(rows, &model.CallRoom{
			ID: model.NewID(), CityID: *creator.CityID, Name: sample.name, CreatedBy: &creator.ID,
			MaxParticipants: call.MaxParticipants, LastUsedAt: s.now,
		})
	}
	for index, name := range []string{"Tomasz Kowal", "Priya Sandhu", "Sam Moyo", "Joy Dlamini"} {
		user := s.users[name]
		session := model.Session{ID: model.NewID(), UserID: user.ID, DeviceName: "Cab phone", LastUsedAt: s.now}
		rows = append(rows, &session, &model.CallParticipant{
			UserID: user.ID, RoomID: trafficRoom.ID, JoinID: model.NewID(), SessionID: session.ID,
			JoinedAt: s.now.Add(time.Duration(index-20) * time.Minute), ExpiresAt: s.now.AddDate(10, 0, 0),
		})
	}
	rows = append(rows, &model.TrafficAlert{
		RoomID: trafficRoom.ID, AuthorID: s.users["Tomasz Kowal"].ID, Kind: "accident", Note: "M621 westbound, J2",
		CreatedAt: s.now.Add(-4 * time.Minute),
	})
	for _, row := range rows {
		if err := s.db.Create(row).Error; err != nil {
			return fmt.Errorf("create %T: %w", row, err)
		}
	}
	return nil
}
