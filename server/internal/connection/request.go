package connection

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

// declineCooldown is how long a requester waits after a decline.
const declineCooldown = 30 * 24 * time.Hour

var (
	errNotAllowed = apperror.New(apperror.Forbidden, "connection_not_allowed", "a connection needs two users, one of them a driver")
	errCooldown   = apperror.New(apperror.Conflict, "request_declined", "the previous request was declined less than 30 days ago")
	errNoRequest  = apperror.New(apperror.Conflict, "request_not_pending", "the user has no pending request to the viewer")
)

// CreateRequest sends a request as a side effect of another action, without a notification.
// A pair that cannot connect is not an error. tx must come from database.RunTransaction.
func (s *Service) CreateRequest(tx *gorm.DB, requesterID, addresseeID uuid.UUID) error {
	_, err := s.saveRequest(tx, requesterID, addresseeID)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return nil
	}
	return err
}

// RequestConnection sends peerID a request, or accepts the request that peerID has sent.
func (s *Service) RequestConnection(ctx context.Context, viewerID, peerID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		status, err := s.saveRequest(tx, viewerID, peerID)
		if err != nil {
			return err
		}
		return s.notifyPeer(tx, viewerID, peerID, status)
	})
}

// saveRequest returns the status that it wrote, or "" if the pair was already pending or connected.
func (s *Service) saveRequest(tx *gorm.DB, requesterID, addresseeID uuid.UUID) (model.ConnectionStatus, error) {
	connection, err := lockConnection(tx, requesterID, addresseeID)
	if err != nil {
		return "", err
	}
	if err := checkPair(tx, requesterID, addresseeID); err != nil {
		return "", err
	}
	isRequester := connection.RequesterID == requesterID
	switch connection.Status {
	case model.ConnectionAccepted:
		return "", nil
	case model.ConnectionPending:
		if isRequester {
			return "", nil
		}
		return model.ConnectionAccepted, s.saveAnswer(tx, connection, model.ConnectionAccepted)
	case model.ConnectionDeclined:
		if isRequester && s.clock.Now().Before(connection.UpdatedAt.Add(declineCooldown)) {
			return "", errCooldown
		}
		if err := deleteConnection(tx, connection); err != nil {
			return "", err
		}
	}
	request := model.Connection{ID: model.NewID(), RequesterID: requesterID, AddresseeID: addresseeID, Status: model.ConnectionPending}
	if err := tx.Create(&request).Error; err != nil {
		return "", fmt.Errorf("create connection request to user %s: %w", addresseeID, err)
	}
	s.publishChange(tx, requesterID, addresseeID, StateOutgoing, StateIncoming)
	return model.ConnectionPending, nil
}

// checkPair returns an error unless the two users can see each other and have roles that can connect.
func checkPair(tx *gorm.DB, userID, peerID uuid.UUID) error {
	peer, err := access.GetVisibleUser(tx, userID, peerID)
	if err != nil {
		return err
	}
	user, err := access.GetVisibleUser(tx, peerID, userID)
	if err != nil {
		return err
	}
	if userID == peerID || !canConnect(user.Role, peer.Role) {
		return errNotAllowed
	}
	return nil
}

func canConnect(role, peerRole model.Role) bool {
	hasAdmin := role == model.RoleAdmin || peerRole == model.RoleAdmin
	return !hasAdmin && (role == model.RoleDriver || peerRole == model.RoleDriver)
}

// AnswerRequest accepts or declines the request of requesterID. Repeating an answer succeeds.
func (s *Service) AnswerRequest(ctx context.Context, viewerID, requesterID uuid.UUID, answer model.ConnectionStatus) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		connection, err := lockConnection(tx, viewerID, requesterID)
		if err != nil {
			return err
		}
		if err := checkPair(tx, viewerID, requesterID); err != nil {
			return err
		}
		if connection.Status == answer {
			return nil
		}
		if connection.Status != model.ConnectionPending || connection.AddresseeID != viewerID {
			return errNoRequest
		}
		if err := s.saveAnswer(tx, connection, answer); err != nil {
			return err
		}
		return s.notifyPeer(tx, viewerID, requesterID, answer)
	})
}

func (s *Service) saveAnswer(tx *gorm.DB, connection model.Connection, answer model.ConnectionStatus) error {
	if err := tx.Model(&connection).Update("status", answer).Error; err != nil {
		return fmt.Errorf("set connection %s to %s: %w", connection.ID, answer, err)
	}
	if answer == model.ConnectionAccepted {
		s.publishChange(tx, connection.AddresseeID, connection.RequesterID, StateConnected, StateConnected)
	} else {
		s.publishChange(tx, connection.AddresseeID, connection.RequesterID, StateNone, StateDeclined)
	}
	return nil
}

// CancelRequest withdraws the viewer's pending request. It leaves an answered request as it is.
func (s *Service) CancelRequest(ctx context.Context, viewerID, peerID uuid.UUID) error {
	return s.deleteMatching(ctx, viewerID, peerID, func(connection model.Connection) bool {
		return connection.Status == model.ConnectionPending && connection.RequesterID == viewerID
	})
}

// RemoveConnection ends an accepted connection. The pair's messages stay.
func (s *Service) RemoveConnection(ctx context.Context, viewerID, peerID uuid.UUID) error {
	return s.deleteMatching(ctx, viewerID, peerID, func(connection model.Connection) bool {
		return connection.Status == model.ConnectionAccepted
	})
}

func (s *Service) deleteMatching(ctx context.Context, viewerID, peerID uuid.UUID, isMatch func(model.Connection) bool) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		connection, err := lockConnection(tx, viewerID, peerID)
		if err != nil || !isMatch(connection) {
			return err
		}
		s.publishChange(tx, viewerID, peerID, StateNone, StateNone)
		return deleteConnection(tx, connection)
	})
}

func deleteConnection(tx *gorm.DB, connection model.Connection) error {
	if err := tx.Delete(&connection).Error; err != nil {
		return fmt.Errorf("delete connection %s: %w", connection.ID, err)
	}
	return nil
}
