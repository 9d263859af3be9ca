package application

import (
	"context"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/job"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/requirement"
	"highbeam/server/internal/summary"
)

const applicantColumns = `applications.*,
	users.id AS user_id, users.role AS user_role, users.display_name AS user_display_name,
	users.photo_id AS user_photo_id, users.verified_until AS user_verified_until,
	profiles.licence_classes AS profile_licence_classes, profiles.licence_expiry AS profile_licence_expiry,
	profiles.credentials AS profile_credentials, profiles.vehicle_types AS profile_vehicle_types,
	profiles.years_experience AS profile_years_experience`

// ApplicantsParams are the parameters of a job's applicant list.
type ApplicantsParams struct {
	job.Path
	pagination.Params
	Status model.ApplicationStatus `query:"status"`
}

type applicantRow struct {
	model.Application
	User    model.User          `gorm:"embedded;embeddedPrefix:user_"`
	Profile model.DriverProfile `gorm:"embedded;embeddedPrefix:profile_"`
}

// ListApplicants lists the applications to a job of ownerID, newest first.
func (s *Service) ListApplicants(ctx context.Context, ownerID uuid.UUID, params ApplicantsParams) (pagination.Page[Applicant], error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	posting, err := job.GetOwn(db, ownerID, params.JobID)
	if err != nil {
		return pagination.Page[Applicant]{}, err
	}
	query := db.Table("applications").Select(applicantColumns).
		Joins("JOIN users ON users.id = applications.driver_id").
		Joins("JOIN driver_profiles profiles ON profiles.user_id = applications.driver_id").
		Where("applications.job_id = ?", posting.ID).Where(access.IsVisibleUser(ownerID, "applications.driver_id"))
	if params.Status != "" {
		query = query.Where("applications.status = ?", params.Status)
	}
	rows, err := pagination.FindNewest(query, params.Params, "applications.created_at", "applications.id",
		func(row applicantRow) pagination.TimeKey { return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID} })
	return pagination.MapPage(rows, func(row applicantRow) Applicant {
		return Applicant{
			Application:     buildApplication(row.Application),
			Driver:          summary.BuildUser(row.User, now),
			LicenceClasses:  licence.DescribeClasses(row.Profile.LicenceClasses),
			YearsExperience: row.Profile.YearsExperience,
			Match:           requirement.Match(posting, row.Profile, now),
		}
	}), err
}
