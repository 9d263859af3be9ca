package sfu

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
)

// SFU implements MediaRoom with pion.
type SFU struct {
	config   Config
	tokenKey []byte
	logger   *slog.Logger

	// mutex guards the next two fields. It is taken before the mutex of a room.
	mutex     sync.Mutex
	transport *transport
	rooms     map[uuid.UUID]*room
	openRooms sync.WaitGroup
}

// New returns an SFU that signs join tokens with tokenKey. It does no I/O.
func New(config Config, tokenKey []byte, logger *slog.Logger) *SFU {
	return &SFU{config: config, tokenKey: tokenKey, logger: logger, rooms: map[uuid.UUID]*room{}}
}

// Start implements MediaRoom.
func (s *SFU) Start(ctx context.Context) (err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.transport, err = openTransport(ctx, s.config)
	return err
}

// Close implements MediaRoom.
func (s *SFU) Close() error {
	s.mutex.Lock()
	opened, rooms := s.transport, slices.Collect(maps.Values(s.rooms))
	s.transport = nil
	s.mutex.Unlock()
	if opened == nil {
		return nil
	}
	for _, room := range rooms {
		room.stop()
	}
	s.openRooms.Wait()
	return opened.close()
}

// CreateRoom implements MediaRoom.
func (s *SFU) CreateRoom(roomID uuid.UUID, options RoomOptions) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.transport == nil {
		return apperror.ErrUnavailable
	}
	if existing := s.rooms[roomID]; existing != nil && existing.keepOpen() {
		return nil
	}
	created := newRoom(s.transport.api, options, s.logger.With("room", roomID))
	s.rooms[roomID] = created
	s.openRooms.Go(func() {
		created.run()
		s.mutex.Lock()
		defer s.mutex.Unlock()
		if s.rooms[roomID] == created {
			delete(s.rooms, roomID)
		}
	})
	return nil
}

// End implements MediaRoom.
func (s *SFU) End(roomID uuid.UUID) {
	if room := s.findRoom(roomID); room != nil {
		room.stop()
		<-room.ended
	}
}

// Negotiate implements MediaRoom.
func (s *SFU) Negotiate(ctx context.Context, userID uuid.UUID, offer MediaOffer) (MediaAnswer, error) {
	claims, err := s.parseJoinToken(offer.Token, userID)
	if err != nil {
		return MediaAnswer{}, err
	}
	room := s.findRoom(claims.RoomID)
	if room == nil {
		return MediaAnswer{}, ErrRoomNotFound
	}
	return room.negotiate(ctx, claims.Admission, offer)
}

// RefreshMembers implements MediaRoom.
func (s *SFU) RefreshMembers(ctx context.Context, roomID uuid.UUID) {
	if room := s.findRoom(roomID); room != nil {
		room.refreshMembersOrLog(ctx)
	}
}

// RequestKeyFrame implements MediaRoom.
func (s *SFU) RequestKeyFrame(roomID uuid.UUID) {
	if room := s.findRoom(roomID); room != nil && room.sinkVideo != nil {
		room.sinkVideo.requestKeyFrame()
	}
}

func (s *SFU) findRoom(roomID uuid.UUID) *room {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.rooms[roomID]
}
