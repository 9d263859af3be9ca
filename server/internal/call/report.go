package call

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/report"
)

// CaptureRoom records who is in a room and its alerts, for a driver. Calls are never recorded.
func CaptureRoom(tx *gorm.DB, viewer access.Viewer, roomID uuid.UUID, now time.Time) (model.ReportSnapshot, error) {
	return report.QuerySnapshot(tx, `
		WITH alerts AS (?), participants AS (SELECT * FROM call_participants WHERE room_id = ?)
		SELECT created_by AS owner_id, name AS title, concat_ws(E'\n\n',
			(SELECT 'In the call: ' || string_agg(display_name, ', ' ORDER BY joined_at) FROM participants JOIN users ON users.id = user_id),
			(SELECT string_agg(author_name || ' (' || kind || '): ' || note, E'\n') FROM alerts)) AS body,
			ARRAY(SELECT user_id FROM participants UNION SELECT author_id FROM alerts) AS named_user_ids
		FROM call_rooms WHERE id = ? AND ? AND ?`,
		queryAlerts(tx, now, roomID), roomID, roomID, viewer.Role == model.RoleDriver, isVisibleRoom(viewer.UserID))
}
