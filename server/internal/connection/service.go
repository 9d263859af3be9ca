// Package connection keeps the connections and blocks between users, and finds drivers to connect with.
package connection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/realtime"
)

// BlockHandler runs after a block commits, on the node that took the request.
type BlockHandler func(ctx context.Context, blockerID, blockedID uuid.UUID)

// Service implements connections and blocks.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
	changedEvent  realtime.Event[ConnectionChange]
	blockHandlers []BlockHandler
}

// NewService returns a Service, and declares its event on hub.
func NewService(db *gorm.DB, timeSource clock.Clock, hub *realtime.Hub, notifications *notification.Service) *Service {
	return &Service{
		db:            db,
		clock:         timeSource,
		notifications: notifications,
		changedEvent:  realtime.NewEvent[ConnectionChange](hub, "connection:changed"),
	}
}

// OnBlock registers a handler for new blocks. Call it before the server starts.
func (s *Service) OnBlock(handler BlockHandler) {
	s.blockHandlers = append(s.blockHandlers, handler)
}

// publishChange tells both users their new state after tx commits. state is that of userID.
func (s *Service) publishChange(tx *gorm.DB, userID, peerID uuid.UUID, state, peerState State) {
	database.AfterCommit(tx, func(context.Context) {
		s.changedEvent.PublishToUsers(ConnectionChange{UserID: peerID, State: state}, userID)
		s.changedEvent.PublishToUsers(ConnectionChange{UserID: userID, State: peerState}, peerID)
	})
}

// lockConnection serializes the connection and block writes of a pair until tx ends.
// It returns the pair's row, whose Status is empty if there is none.
func lockConnection(tx *gorm.DB, userID, peerID uuid.UUID) (model.Connection, error) {
	var connection model.Connection
	lowID, highID := model.SortUserPair(userID, peerID)
	if err := database.LockKey(tx, "connection:"+lowID.String()+highID.String()); err != nil {
		return connection, err
	}
	err := tx.Where("least(requester_id, addressee_id) = ? AND greatest(requester_id, addressee_id) = ?", lowID, highID).
		Find(&connection).Error
	if err != nil {
		return connection, fmt.Errorf("find connection of users %s and %s: %w", userID, peerID, err)
	}
	return connection, nil
}

// DeleteUserData deletes the connections and blocks of userID.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.Connection{}, "requester_id = ? OR addressee_id = ?", userID, userID).Error; err != nil {
		return fmt.Errorf("delete connections of user %s: %w", userID, err)
	}
	if err := tx.Delete(&model.Block{}, "blocker_id = ? OR blocked_id = ?", userID, userID).Error; err != nil {
		return fmt.Errorf("delete blocks of user %s: %w", userID, err)
	}
	return nil
}
