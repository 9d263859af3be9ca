package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

// CaptureUser captures a profile. Besides the profile's own audience, it admits a viewer
// who blocks the user, has a connection request with them, or could hold their public link.
func CaptureUser(tx *gorm.DB, viewer access.Viewer, userID uuid.UUID, now time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT users.id AS owner_id, users.display_name AS title, users.photo_id AS image_id,
			concat_ws(E'\n\n', nullif(headline, ''), nullif(array_to_string(skills || languages, ', '), ''), (
				SELECT string_agg(concat_ws(E'\n', entry.role || ', ' || employer_name, nullif(description, '')), E'\n\n' ORDER BY start_date DESC)
				FROM work_entries entry WHERE entry.user_id = users.id)) AS body
		FROM users LEFT JOIN driver_profiles ON driver_profiles.user_id = users.id
		WHERE users.id = ? AND users.onboarded_at IS NOT NULL AND users.deleted_at IS NULL AND (? OR ? OR (? AND (
			public_slug IS NOT NULL OR EXISTS (SELECT FROM connection_members link WHERE link.user_id = ? AND link.peer_id = users.id))))`,
		userID, access.CanViewProfile(viewer, "users.id", now), access.IsBlockedByViewer(viewer.UserID, "users.id"),
		access.IsVisibleUser(viewer.UserID, "users.id"), viewer.UserID)
}

// CaptureHireMeCard captures a card that the employer can see.
func CaptureHireMeCard(tx *gorm.DB, viewer access.Viewer, cardID uuid.UUID, now time.Time) (model.ReportSnapshot, error) {
	if viewer.Role != model.RoleEmployer {
		return model.ReportSnapshot{}, apperror.ErrNotFound
	}
	return QuerySnapshot(tx, `
		SELECT driver_id AS owner_id, users.display_name AS title, headline AS body, users.photo_id AS image_id
		FROM hire_me_cards JOIN users ON users.id = driver_id WHERE hire_me_cards.id = ? AND ?`,
		cardID, access.IsVisibleCard(viewer.UserID, now))
}

// CaptureBusinessPage captures a page of the directory.
func CaptureBusinessPage(tx *gorm.DB, viewer access.Viewer, pageID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT owner_id, name AS title, concat_ws(E'\n\n', nullif(description, ''), nullif(website, '')) AS body, logo_id AS image_id
		FROM business_pages WHERE id = ? AND ?`,
		pageID, access.IsVisibleUser(viewer.UserID, "business_pages.owner_id"))
}

// CaptureNewsPost captures a page's news post.
func CaptureNewsPost(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT page.owner_id, body, image_id, 'Posted by ' || page.name AS context
		FROM news_posts JOIN business_pages page ON page.id = page_id WHERE news_posts.id = ? AND ?`,
		postID, access.IsVisibleUser(viewer.UserID, "page.owner_id"))
}

// CaptureJob captures a published job.
func CaptureJob(tx *gorm.DB, viewer access.Viewer, jobID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT jobs.owner_id, title, jobs.description AS body, 'Advertised by ' || page.name AS context
		FROM jobs JOIN business_pages page ON page.id = page_id
		WHERE jobs.id = ? AND status <> 'draft' AND removed_at IS NULL AND ?`,
		jobID, access.IsVisibleUser(viewer.UserID, "jobs.owner_id"))
}
