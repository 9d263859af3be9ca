package seed

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/report"
)

// The name and authenticator secret of every development admin.
const (
	AdminName       = "Morgan Ellis"
	AdminTOTPSecret = "NBUWO2DCMVQW2LLEMV3C2YLENVUW4LLL" //nolint:gosec // A test login, absent from the production binary.
)

type ticketSample struct {
	name           string
	category       model.TicketCategory
	ageHours       int
	message, reply string
	isClosed       bool
}

var ticketSamples = []ticketSample{
	{"Amara Okafor", "feedback", 300, "Could job cards show how many nights out a job has? It's the first thing I look for.",
		"Thanks, Amara. Employers can set home time on a job, and it shows as a tag on the card.", true},
	{"Amara Okafor", "account", 30, "I'm renewing my licence next month. Will I lose my verified badge when I change the date?",
		"Only until we've checked the new one. Update the date and add a photo under Licence, and we'll review it.", false},
	{"Amara Okafor", "bug", 5, "The keyboard covered the Send button in a chat after I turned my phone sideways.", "", false},
	{"Owen Pryce", "account", 52, "How do we get the verified badge for Aire Coaches? I can send our operator licence.", "", false},
	{"Marek Nowak", "feedback", 19, "Please add Polish. Many drivers at my depot would join.", "", false},
}

type reportSample struct {
	reporter   string
	targetType model.ReportTargetType
	// targetSQL selects the id of the target. Its parameter is the reporter's id.
	targetSQL string
	reason    model.ReportReason
	ageHours  int
	details   string
}

var reportSamples = []reportSample{
	{"Sam Moyo", "group_post", "SELECT id FROM group_posts WHERE author_id <> ? ORDER BY image_id IS NULL, created_at LIMIT 1",
		"dangerous", 27, "This looks like it was taken from the driver's seat while moving."},
	{"Priya Sandhu", "job", "SELECT id FROM jobs WHERE owner_id <> ? AND status = 'open' ORDER BY created_at LIMIT 1",
		"scam", 9, "I rang about this job and the pay they quoted was lower than the advert."},
	{"Callum Reid", "group_reply", "SELECT id FROM group_replies WHERE author_id <> ? ORDER BY created_at LIMIT 1", "spam", 2, ""},
}

func (s *seeder) seedSupport(ctx context.Context) error {
	admin, err := s.app.Console.Credentials.SaveAdmin(ctx, "admin@example.com", AdminName, AdminTOTPSecret)
	if err != nil {
		return fmt.Errorf("seed admin: %w", err)
	}
	for _, sample := range ticketSamples {
		if err := s.createTicket(ctx, admin, sample); err != nil {
			return fmt.Errorf("seed ticket of %s: %w", sample.name, err)
		}
	}
	for _, sample := range reportSamples {
		if err := s.createReport(ctx, sample); err != nil {
			return fmt.Errorf("seed report by %s: %w", sample.reporter, err)
		}
	}
	return nil
}

// createTicket writes the rows directly, because the service would date them all now.
func (s *seeder) createTicket(ctx context.Context, admin model.User, sample ticketSample) error {
	createdAt := s.now.Add(-time.Duration(sample.ageHours) * time.Hour)
	ticket := model.SupportTicket{
		ID: model.NewID(), UserID: s.users[sample.name].ID, Category: sample.category, Message: sample.message,
		DeviceInfo: "Highbeam 1.0.0, Galaxy A15, Android 15", Status: model.TicketOpen, CreatedAt: createdAt, StatusChangedAt: createdAt,
	}
	if sample.reply == "" {
		return s.db.Create(&ticket).Error
	}
	ticket.IsAnswered, ticket.ReplyCount, ticket.StatusChangedAt = true, 1, createdAt.Add(3*time.Hour)
	if sample.isClosed {
		ticket.Status = model.TicketClosed
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := tx.Create(&ticket).Error; err != nil {
			return err
		}
		return tx.Create(&model.SupportReply{
			ID: model.NewID(), TicketID: ticket.ID, AuthorID: admin.ID, Body: sample.reply, CreatedAt: ticket.StatusChangedAt,
		}).Error
	})
}

func (s *seeder) createReport(ctx context.Context, sample reportSample) error {
	reporter := s.users[sample.reporter]
	request := report.CreateReportRequest{ID: new(model.NewID()), TargetType: sample.targetType, Reason: sample.reason, Details: sample.details}
	if err := s.db.Raw(sample.targetSQL, reporter.ID).Row().Scan(&request.TargetID); err != nil {
		return err
	}
	if err := s.app.Reports.CreateReport(ctx, access.Viewer{UserID: reporter.ID, Role: reporter.Role}, request); err != nil {
		return err
	}
	return s.db.Model(&model.Report{ID: *request.ID}).Update("created_at", s.now.Add(-time.Duration(sample.ageHours)*time.Hour)).Error
}
