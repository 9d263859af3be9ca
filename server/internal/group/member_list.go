package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// ListMembers returns the members that viewer can see, longest-standing first.
func (s *Service) ListMembers(ctx context.Context, viewer access.Viewer, groupID uuid.UUID, params pagination.Params) (pagination.Page[GroupMember], error) {
	page, err := s.findMembers(ctx, viewer.UserID, groupID, params)
	if err != nil {
		return pagination.Page[GroupMember]{}, err
	}
	userIDs := pagination.MapPage(page, func(member model.GroupMember) uuid.UUID { return member.UserID }).Items
	contactsByID, err := connection.ListContactsByID(s.db.WithContext(ctx), viewer, userIDs, s.clock.Now())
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

func (s *Service) findMembers(ctx context.Context, viewerID, groupID uuid.UUID, params pagination.Params) (pagination.Page[model.GroupMember], error) {
	key, err := pagination.DecodeCursor[pagination.TimeKey](params.Cursor)
	if err != nil {
		return pagination.Page[model.GroupMember]{}, err
	}
	query := s.db.WithContext(ctx).Where("group_id = ?", groupID).Where(access.IsVisibleUser(viewerID, "group_members.user_id"))
	if key != nil {
		query = query.Where("(created_at, user_id) > (?, ?)", key.Time, key.ID)
	}
	var members []model.GroupMember
	if err := query.Order("created_at, user_id").Limit(params.Limit + 1).Find(&members).Error; err != nil {
		return pagination.Page[model.GroupMember]{}, fmt.Errorf("list members of group %s: %w", groupID, err)
	}
	return pagination.BuildPage(members, params.Limit, func(member model.GroupMember) pagination.TimeKey {
		return pagination.TimeKey{Time: member.CreatedAt, ID: member.UserID}
	})
}
