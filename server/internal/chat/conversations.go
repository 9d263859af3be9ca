package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/text"
)

const (
	previewGraphemes = 100
	// maxCountedRows is past the "99+" of a badge.
	maxCountedRows = 100
)

type conversationRow struct {
	model.User
	ConversationID uuid.UUID
	LastMessageAt  time.Time
	UnreadCount    int
	BusinessName   string
	Body           string
	HasImage       bool
	IsOwnMessage   bool
}

func selectConversations(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("conversation_members members").
		Where("members.user_id = ?", viewerID).Where(access.IsListedChatPeer(viewerID, "members.peer_id"))
}

// ListConversations returns the viewer's conversations, latest message first.
func (s *Service) ListConversations(
	ctx context.Context, viewerID uuid.UUID, params pagination.Params,
) (pagination.Page[ConversationSummary], error) {
	query := selectConversations(s.db.WithContext(ctx), viewerID).
		Select(`users.*, members.id AS conversation_id, members.last_message_at, members.unread_count, messages.body,
			messages.image_id IS NOT NULL AS has_image, messages.sender_id = members.user_id AS is_own_message,
			CASE WHEN users.deleted_at IS NULL THEN ` + connection.BusinessNameSQL + ` END AS business_name`).
		Joins("JOIN users ON users.id = members.peer_id").
		Joins("JOIN messages ON messages.conversation_id = members.id AND messages.sequence = members.last_sequence")
	page, err := pagination.FindNewest(query, params, "members.last_message_at", "members.id", func(row conversationRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.LastMessageAt, ID: row.ConversationID}
	})
	now := s.clock.Now()
	return pagination.MapPage(page, func(row conversationRow) ConversationSummary {
		return ConversationSummary{
			Peer: summary.BuildUser(row.User, now), BusinessName: row.BusinessName,
			Preview: text.Truncate(text.CollapseSpaces(row.Body), previewGraphemes), HasImage: row.HasImage,
			IsOwnMessage: row.IsOwnMessage, LastMessageAt: row.LastMessageAt, UnreadCount: row.UnreadCount,
		}
	}), err
}

// GetInboxCounts returns the viewer's unread messages and unanswered connection requests.
func (s *Service) GetInboxCounts(ctx context.Context, viewerID uuid.UUID) (InboxCounts, error) {
	db := s.db.WithContext(ctx)
	var counts InboxCounts
	err := db.Raw(`SELECT (SELECT coalesce(sum(unread_count), 0) FROM (?) unread) AS unread_count,
			(SELECT count(*) FROM (?) requests) AS request_count`,
		selectConversations(db, viewerID).Select("unread_count").Where("unread_count > 0").Limit(maxCountedRows),
		connection.SelectIncomingRequests(db, viewerID).Select("id").Limit(maxCountedRows)).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count inbox of user %s: %w", viewerID, err)
	}
	return counts, nil
}

// GetContext returns the latest application of the pair's driver to a job of the pair's employer.
func (s *Service) GetContext(ctx context.Context, viewer access.Viewer, peerID uuid.UUID) (ConversationContext, error) {
	driverID, employerID := viewer.UserID, peerID
	if viewer.Role == model.RoleEmployer {
		driverID, employerID = peerID, viewer.UserID
	}
	var row struct {
		model.BusinessPage
		ApplicationID, JobID uuid.UUID
		JobTitle             string
		Status               model.ApplicationStatus
		AppliedAt            time.Time
	}
	result := s.db.WithContext(ctx).Table("applications").
		Select(`business_pages.*, applications.id AS application_id, applications.job_id, jobs.title AS job_title,
			applications.status, applications.created_at AS applied_at`).
		Joins("JOIN jobs ON jobs.id = applications.job_id").
		Joins("JOIN business_pages ON business_pages.id = jobs.page_id").
		Where("applications.driver_id = ? AND jobs.owner_id = ?", driverID, employerID).
		Where(access.IsVisibleUser(viewer.UserID, "applications.driver_id")).
		Where(access.IsVisibleUser(viewer.UserID, "jobs.owner_id")).
		Order("applications.created_at DESC, applications.id DESC").Limit(1).Find(&row)
	if result.Error != nil {
		return ConversationContext{}, fmt.Errorf("find application shared with user %s: %w", peerID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ConversationContext{}, nil
	}
	return ConversationContext{Application: &RelatedApplication{
		ID: row.ApplicationID, JobID: row.JobID, JobTitle: row.JobTitle,
		Business: summary.BuildBusiness(row.BusinessPage), Status: row.Status, CreatedAt: row.AppliedAt,
	}}, nil
}
