package seed

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

const jobDayLength = 24 * time.Hour

type applicationSample struct {
	driverName, jobTitle, note string
	age                        time.Duration
	// statuses follow submitted, in order.
	statuses []model.ApplicationStatus
}

var applicationSamples = []applicationSample{
	{"Sam Moyo", "Class 1 night trunker", "", time.Hour, nil},
	{"Tomasz Kowal", "Class 1 night trunker", "I know the Daventry run well and can start Monday.", 90 * time.Minute, []model.ApplicationStatus{"viewed", "shortlisted"}},
	{"Priya Sandhu", "Class 1 night trunker", "Passed in the autumn, keen to learn and happy on nights.", 100 * time.Minute, []model.ApplicationStatus{"viewed"}},
	{"Marek Nowak", "Class 1 night trunker", "", 110 * time.Minute, []model.ApplicationStatus{"viewed", "hired"}},
	{"Amara Okafor", "ADR tanker driver", "Six years on fuel tankers, ADR valid until 2029.", 3 * jobDayLength, []model.ApplicationStatus{"viewed", "shortlisted"}},
	{"Amara Okafor", "7.5 t home delivery driver", "", 4 * jobDayLength, nil},
	{"Amara Okafor", "Class 1 driving instructor", "", 8 * jobDayLength, []model.ApplicationStatus{"viewed", "rejected"}},
	{"Callum Reid", "Class 2 day driver", "", 2 * jobDayLength, nil},
	{"Sam Moyo", "Class 2 day driver", "", 3 * jobDayLength, []model.ApplicationStatus{"viewed", "hired"}},
	{"Joy Dlamini", "Coach driver, day tours", "Eight years of tours and school runs.", 20 * time.Hour, []model.ApplicationStatus{"viewed"}},
}

func (s *seeder) seedJobs(context.Context) error {
	jobs := map[string]model.Job{}
	for _, sample := range jobSamples {
		posting := s.buildJob(sample)
		if err := errors.Join(job.IndexWords(s.db, posting.SearchWords), s.db.Create(&posting).Error); err != nil {
			return fmt.Errorf("create job %s: %w", posting.Title, err)
		}
		jobs[posting.Title] = posting
	}
	var rows []any
	for _, sample := range applicationSamples {
		rows = append(rows, s.buildApplicationRows(sample, jobs[sample.jobTitle])...)
	}
	driver := s.users["Amara Okafor"]
	rows = append(rows,
		&model.SavedJob{DriverID: driver.ID, JobID: jobs["Christmas relief driver"].ID, CreatedAt: s.now.Add(-9 * jobDayLength)},
		&model.SavedJob{DriverID: driver.ID, JobID: jobs["Class 1 night trunker"].ID},
		&model.JobAlert{ID: model.NewID(), DriverID: driver.ID, Filter: fmt.Sprintf(`{"cityId": %d, "radiusKm": 40, "fitsLicence": true}`, *driver.CityID)},
	)
	for _, row := range rows {
		if err := s.db.Create(row).Error; err != nil {
			return fmt.Errorf("create %T: %w", row, err)
		}
	}
	return nil
}

func (s *seeder) buildJob(sample jobSample) model.Job {
	page, posting := s.pages[sample.businessName], sample.job
	posting.ID, posting.PageID, posting.OwnerID, posting.CityID = model.NewID(), page.ID, page.OwnerID, page.CityID
	posting.Status, posting.OpeningCount = cmp.Or(posting.Status, model.JobOpen), cmp.Or(posting.OpeningCount, 1)
	posting.CreatedAt, posting.ClosingDate = s.now.Add(-sample.age), s.getDate(sample.closingDayCount)
	posting.PayMin, posting.PayMax = &sample.payMin, &sample.payMax
	posting.Currency = job.GetLocalCurrency(page.CityID)
	if posting.Status != model.JobDraft {
		posting.PublishedAt = &posting.CreatedAt
	}
	job.SetDerivedFields(&posting, page.Name)
	return posting
}

func (s *seeder) buildApplicationRows(sample applicationSample, posting model.Job) []any {
	application := &model.Application{
		ID: model.NewID(), JobID: posting.ID, DriverID: s.users[sample.driverName].ID, Note: sample.note, CreatedAt: s.now.Add(-sample.age),
	}
	rows := []any{application}
	for index, status := range append([]model.ApplicationStatus{model.ApplicationSubmitted}, sample.statuses...) {
		application.Status, application.UpdatedAt = status, application.CreatedAt.Add(time.Duration(index)*sample.age/3)
		rows = append(rows, &model.ApplicationEvent{ID: model.NewID(), ApplicationID: application.ID, Status: status, CreatedAt: application.UpdatedAt})
	}
	return rows
}
