package job

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
)

// countVisibleApplications is the ApplicationCounts of the jobs row as JSON, without the drivers whom ownerID cannot see.
// It subtracts those from the stored totals, so its cost does not depend on the number of other applicants.
// The LIMIT makes PostgreSQL look up each blocked user, and not scan the job's applications.
func countVisibleApplications(ownerID uuid.UUID) clause.Expr {
	return gorm.Expr(`(SELECT jsonb_object_agg(status, total) FROM (
		SELECT status, sum(application_count) AS total FROM (
			SELECT status, application_count FROM application_counts WHERE job_id = jobs.id
			UNION ALL
			SELECT status, -1 FROM applications WHERE job_id = jobs.id AND is_driver_inactive
			UNION ALL
			SELECT hidden.status, -1 FROM unnest(ARRAY(SELECT DISTINCT id FROM (?) blocked)) blocked_id, LATERAL (
				SELECT status FROM applications
				WHERE job_id = jobs.id AND driver_id = blocked_id AND NOT is_driver_inactive LIMIT 1) hidden
		) terms GROUP BY status) totals)`, access.SelectBlockedUserIDs(ownerID))
}
