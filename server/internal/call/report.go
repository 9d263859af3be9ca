package call

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/report"
)

// CaptureRoom records who is in a room and its alerts. Calls are never recorded.
func CaptureRoom(tx *gorm.DB, viewer access.Viewer, roomID uuid.UUID, now time.Time) (model.ReportSnapshot, error) {
	return report.QuerySnapshot(tx, `
		SELECT created_by AS owner_id, name AS title, concat_ws(E'\n\n',
			(SELECT 'In the call: ' || string_agg(display_name, ', ' ORDER BY joined_at)
				FROM call_participants JOIN users ON users.id = user_id WHERE room_id = call_rooms.id),
			(SELECT string_agg(author_name || ' (' || kind || '): ' || note, E'\n') FROM (?) alerts)) AS body
		FROM call_rooms WHERE id = ? AND ?`,
		queryAlerts(tx, now, roomID), roomID, isVisibleRoom(viewer.UserID))
}
