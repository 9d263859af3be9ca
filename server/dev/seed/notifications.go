package seed

import (
	"context"
	"fmt"
	"time"

	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

// readAge is the age from which a sample counts as read.
const readAge = 25 * time.Hour

type notificationSample struct {
	userName, actorName   string
	category              model.NotificationCategory
	title, body, linkPath string
	age                   time.Duration
}

func (s *seeder) seedNotifications(context.Context) error {
	var nightJob model.Job
	if err := s.db.Take(&nightJob, "title = ?", "Class 1 night trunker").Error; err != nil {
		return fmt.Errorf("get the seeded night job: %w", err)
	}
	var application model.Application
	if err := s.db.Take(&application, "driver_id = ? AND status = 'shortlisted'", s.users["Amara Okafor"].ID).Error; err != nil {
		return fmt.Errorf("get the seeded shortlisted application: %w", err)
	}
	applicationPath, applicantsPath := "/applications/"+application.ID.String(), "/my-jobs/"+nightJob.ID.String()+"/applicants"

	samples := []notificationSample{
		{"Amara Okafor", "", model.NotificationJobAlert, "New job for your alert", "Class 1 night trunker at Pennine Freight, Leeds.", job.BuildPath(nightJob.ID), 2 * time.Hour},
		{"Amara Okafor", "", model.NotificationApplicationStatus, "You're shortlisted", "You are on the shortlist for ADR tanker driver.", applicationPath, 24 * time.Hour},
		{"Amara Okafor", "", model.NotificationApplicationStatus, "Application viewed", "Your application for ADR tanker driver was opened.", applicationPath, 48 * time.Hour},
		{"Amara Okafor", "", model.NotificationVerification, "Your licence is verified", "Employers now see the badge beside your name.", "/profile/licence", 20 * 24 * time.Hour},
		{"Helen Marsh", "Sam Moyo", model.NotificationApplicationReceived, "New applicant", "Sam Moyo applied for Class 1 night trunker.", applicantsPath, time.Hour},
		{"Helen Marsh", "Tomasz Kowal", model.NotificationApplicationReceived, "New applicant", "Tomasz Kowal applied for Class 1 night trunker.", applicantsPath, 90 * time.Minute},
	}
	for _, sample := range samples {
		row := model.Notification{
			ID: model.NewID(), UserID: s.users[sample.userName].ID, Category: sample.category, Title: sample.title,
			Body: sample.body, LinkPath: sample.linkPath, DedupeKey: sample.body, CreatedAt: s.now.Add(-sample.age),
		}
		if actor, hasActor := s.users[sample.actorName]; hasActor {
			row.ActorID = &actor.ID
		}
		if sample.age >= readAge {
			row.ReadAt = &s.now
		}
		if err := s.db.Create(&row).Error; err != nil {
			return fmt.Errorf("create notification %q: %w", sample.title, err)
		}
	}
	return nil
}
