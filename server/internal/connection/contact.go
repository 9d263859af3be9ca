package connection

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

// BusinessNameSQL is the name of the first business page of the users row, or NULL.
const BusinessNameSQL = `(SELECT name FROM business_pages WHERE owner_id = users.id ORDER BY created_at, id LIMIT 1)`

// contactColumns reads a contactRow from the tables users and connections.
const contactColumns = `users.*, connections.id AS connection_id, connections.status, connections.updated_at AS changed_at,
	connections.addressee_id = users.id AS is_outgoing,
	CASE users.role
		WHEN 'driver' THEN (SELECT headline FROM driver_profiles WHERE user_id = users.id)
		ELSE ` + BusinessNameSQL + `
	END AS description`

// joinViewerConnection takes the viewer's id twice.
const joinViewerConnection = `LEFT JOIN connections
	ON least(connections.requester_id, connections.addressee_id) = least(?::uuid, users.id)
	AND greatest(connections.requester_id, connections.addressee_id) = greatest(?::uuid, users.id)`

type contactRow struct {
	model.User
	ConnectionID uuid.UUID
	Status       model.ConnectionStatus
	ChangedAt    time.Time
	IsOutgoing   bool
	IsBlocked    bool
	Description  string
	MutualCount  int
	// MatchedWord is the sort key of a search by name.
	MatchedWord string
}

// GetContact returns the viewer's relation to peerID.
func (s *Service) GetContact(ctx context.Context, viewer access.Viewer, peerID uuid.UUID) (Contact, error) {
	contacts, err := ListContactsByID(s.db.WithContext(ctx), viewer, []uuid.UUID{peerID}, s.clock.Now())
	contact, isFound := contacts[peerID]
	if err == nil && !isFound {
		return contact, apperror.ErrNotFound
	}
	return contact, err
}

// ListContactsByID returns the viewer's relation to each of userIDs, except those hidden from the viewer.
func ListContactsByID(tx *gorm.DB, viewer access.Viewer, userIDs []uuid.UUID, now time.Time) (map[uuid.UUID]Contact, error) {
	var rows []contactRow
	err := tx.Table("users").
		Select(contactColumns+", ? AS is_blocked", access.IsBlockedByViewer(viewer.UserID, "users.id")).
		Joins(joinViewerConnection, viewer.UserID, viewer.UserID).
		Where("users.id IN ? AND users.onboarded_at IS NOT NULL", userIDs).
		Where(access.CanOpenChat(viewer.UserID, "users.id")).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find %d contacts: %w", len(userIDs), err)
	}
	contacts := make(map[uuid.UUID]Contact, len(rows))
	for _, row := range rows {
		contacts[row.ID] = buildContact(viewer, row, now)
	}
	return contacts, nil
}

// ListConnections returns the users whose state is connected, incoming or outgoing, latest first.
func (s *Service) ListConnections(
	ctx context.Context, viewer access.Viewer, state State, params pagination.Params,
) (pagination.Page[Contact], error) {
	query := selectMembers(s.db.WithContext(ctx), viewer.UserID, state).Select(contactColumns).
		Joins("JOIN connections ON connections.id = members.id").
		Joins("JOIN users ON users.id = members.peer_id")
	page, err := pagination.FindNewest(query, params, "members.updated_at", "members.id", func(row contactRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.ChangedAt, ID: row.ConnectionID}
	})
	return s.buildContactPage(viewer, page), err
}

// SelectIncomingRequests returns the query of the requests that wait for the answer of userID.
func SelectIncomingRequests(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return selectMembers(db, userID, StateIncoming)
}

func selectMembers(db *gorm.DB, userID uuid.UUID, state State) *gorm.DB {
	query := db.Table("connection_members members").
		Where("members.user_id = ?", userID).Where(access.IsVisibleUser(userID, "members.peer_id"))
	if state == StateConnected {
		return query.Where("members.status = 'accepted'")
	}
	return query.Where("members.status = 'pending' AND members.is_requester = ?", state == StateOutgoing)
}

func (s *Service) buildContactPage(viewer access.Viewer, page pagination.Page[contactRow]) pagination.Page[Contact] {
	now := s.clock.Now()
	return pagination.MapPage(page, func(row contactRow) Contact { return buildContact(viewer, row, now) })
}

func buildContact(viewer access.Viewer, row contactRow, now time.Time) Contact {
	contact := Contact{User: summary.BuildUser(row.User, now), State: getState(viewer, row, now), MutualCount: row.MutualCount}
	if contact.State == StateDeclined {
		contact.RetryAt = new(row.ChangedAt.Add(declineCooldown))
	}
	if canSeeDetails(viewer.Role, contact.State) && row.CityID != nil {
		contact.Description, contact.City = row.Description, new(city.Get(*row.CityID))
	}
	return contact
}

// canSeeDetails withholds a driver's headline and city from an employer until the driver asks or agrees to connect.
func canSeeDetails(viewerRole model.Role, state State) bool {
	if state == StateBlocked || state == StateUnavailable {
		return false
	}
	return viewerRole == model.RoleDriver || state == StateConnected || state == StateIncoming
}

func getState(viewer access.Viewer, row contactRow, now time.Time) State {
	switch {
	case row.DeletedAt != nil || row.ID == viewer.UserID:
		return StateUnavailable
	case row.IsBlocked:
		return StateBlocked
	case !canConnect(viewer.Role, row.Role):
		return StateUnavailable
	case row.Status == model.ConnectionAccepted:
		return StateConnected
	case row.Status == model.ConnectionPending && row.IsOutgoing:
		return StateOutgoing
	case row.Status == model.ConnectionPending:
		return StateIncoming
	case row.Status == model.ConnectionDeclined && row.IsOutgoing && now.Before(row.ChangedAt.Add(declineCooldown)):
		return StateDeclined
	default:
		return StateNone
	}
}
