package group

import (
	"context"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// ListMembers returns the members that viewer can see, longest-standing first.
func (s *Service) ListMembers(ctx context.Context, viewer access.Viewer, groupID uuid.UUID, params pagination.Params) (pagination.Page[GroupMember], error) {
	db := s.db.WithContext(ctx)
	query := db.Where("group_id = ?", groupID).Where(access.IsVisibleUser(viewer.UserID, "group_members.user_id"))
	page, err := pagination.FindOldest(query, params, "created_at", "user_id", func(member model.GroupMember) pagination.TimeKey {
		return pagination.TimeKey{Time: member.CreatedAt, ID: member.UserID}
	})
	if err != nil {
		return pagination.Page[GroupMember]{}, err
	}
	userIDs := pagination.MapPage(page, func(member model.GroupMember) uuid.UUID { return member.UserID }).Items
	contactsByID, err := connection.ListContactsByID(db, viewer, userIDs, s.clock.Now())
	if err != nil {
		return pagination.Page[GroupMember]{}, err
	}
	members := pagination.Page[GroupMember]{NextCursor: page.NextCursor}
	for _, member := range page.Items {
		if contact, isVisible := contactsByID[member.UserID]; isVisible {
			members.Items = append(members.Items, GroupMember{Contact: contact, Role: member.Role})
		}
	}
	return members, nil
}
