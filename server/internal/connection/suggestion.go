package connection

import (
	"context"
	"fmt"

	"highbeam/server/internal/access"
	"highbeam/server/internal/pagination"
)

const suggestionCount = 20

// candidatesSQL samples the connections of the viewer's latest connections, and the newest drivers of the viewer's
// city and country. It does not follow an employer, whose connections are mostly applicants.
const candidatesSQL = `
	SELECT user_id, sum(mutual_count) AS mutual_count, min(source_rank) AS source_rank FROM (
		SELECT second_degree.peer_id AS user_id, 1 AS mutual_count, 0 AS source_rank
		FROM (SELECT peer_id FROM connection_members WHERE user_id = @viewer AND status = 'accepted'
			ORDER BY updated_at DESC LIMIT 20) first_degree
		JOIN users intermediate ON intermediate.id = first_degree.peer_id AND intermediate.role = 'driver'
		CROSS JOIN LATERAL (SELECT peer_id FROM connection_members WHERE user_id = intermediate.id AND status = 'accepted'
			ORDER BY updated_at DESC LIMIT 20) second_degree
		UNION ALL
		(SELECT id, 0, 1 FROM users WHERE role = 'driver' AND city_id = @city ORDER BY id DESC LIMIT 60)
		UNION ALL
		(SELECT id, 0, 2 FROM users WHERE role = 'driver' AND country = (SELECT country FROM users WHERE id = @viewer)
			ORDER BY id DESC LIMIT 40)
	) sampled GROUP BY user_id`

// ListSuggestions returns drivers who have no connection or request with the viewer, most mutual connections first.
func (s *Service) ListSuggestions(ctx context.Context, viewer access.Viewer) (SuggestionList, error) {
	db := s.db.WithContext(ctx)
	var rows []contactRow
	err := db.Table("(?) candidates", db.Raw(candidatesSQL, map[string]any{"viewer": viewer.UserID, "city": viewer.CityID})).
		Select(contactColumns+", candidates.mutual_count").
		Joins("JOIN users ON users.id = candidates.user_id").
		Joins(joinViewerConnection, viewer.UserID, viewer.UserID).
		Where("users.role = 'driver' AND users.id <> ? AND connections.id IS NULL", viewer.UserID).
		Where(access.IsVisibleUser(viewer.UserID, "users.id")).
		Order("candidates.mutual_count DESC, candidates.source_rank, users.id DESC").Limit(suggestionCount).Find(&rows).Error
	if err != nil {
		return SuggestionList{}, fmt.Errorf("list suggestions for user %s: %w", viewer.UserID, err)
	}
	return SuggestionList{Items: s.buildContactPage(viewer, pagination.Page[contactRow]{Items: rows}).Items}, nil
}
