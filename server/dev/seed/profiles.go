package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/lib/pq"

	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

type profileSample struct {
	name                           string
	credentials, skills, languages pq.StringArray
	availability                   model.Availability
}

var profileSamples = []profileSample{
	{"Amara Okafor", []string{"GB:ADR", "GB:CPC"}, []string{"Tail lift", "Temperature-controlled loads"}, []string{}, "immediate"},
	{"Tomasz Kowal", []string{"GB:CPC"}, []string{"Load securing", "Container work"}, []string{"English", "Polish"}, "one_month"},
	{"Priya Sandhu", []string{}, []string{"Multi-drop", "Customer service"}, []string{"English", "Punjabi"}, "immediate"},
	{"Sam Moyo", []string{"GB:CPC", "GB:HIAB"}, []string{"Shunting", "Night driving"}, []string{"English", "Shona"}, "two_weeks"},
	{"Joy Dlamini", []string{"GB:CPC"}, []string{"First aid", "Wheelchair passengers"}, []string{"English", "Zulu"}, "one_week"},
	{"Callum Reid", []string{}, []string{"Multi-drop"}, []string{"English"}, "not_looking"},
	{"Lena Vogt", []string{}, []string{"Container work"}, []string{"German", "English"}, "one_month"},
	{"Dwayne Carter", []string{}, []string{"Pre-trip inspections"}, []string{"English"}, "two_weeks"},
}

// A workSample has no end month while it is the current job.
type workSample struct {
	name, role, employerName, startMonth, endMonth, description string
}

var workSamples = []workSample{
	{"Amara Okafor", "Class 1 driver", "Northway Parcels", "2021-03", "", "Night trunking between the Wakefield hub and Daventry. No accidents and no tachograph infringements."},
	{"Amara Okafor", "Class 2 driver", "Calder Chilled", "2016-01", "2021-02", "Chilled store deliveries across Yorkshire, up to 14 drops a day."},
	{"Tomasz Kowal", "Tramper", "Dearne Valley Haulage", "2020-09", "", "Curtainsiders and containers out of Felixstowe."},
	{"Priya Sandhu", "Van driver", "Shipley Couriers", "2023-05", "2025-08", ""},
	{"Sam Moyo", "Night trunker", "Ouse Logistics", "2017-06", "", "Trunking and yard shunting."},
	{"Sam Moyo", "Tipper driver", "Wolds Aggregates", "2011-02", "2017-05", ""},
	{"Joy Dlamini", "Coach driver", "Dales Touring", "2018-04", "", "Tours of Scotland and Ireland, and school runs in term time."},
}

type cardSample struct {
	name, headline           string
	jobType                  model.JobType
	ageHours, daysUntilStart int
	viewCount                int
	status                   model.HireMeCardStatus
}

var cardSamples = []cardSample{
	{"Amara Okafor", "Night trunking wanted, clean licence, can start Monday", "full_time", 144, -6, 14, model.CardActive},
	{"Amara Okafor", "Weekend tanker shifts wanted", "part_time", 600, -25, 5, model.CardWithdrawn},
	{"Tomasz Kowal", "Tramper, happy with four nights out", "contract", 150, 22, 9, model.CardActive},
	{"Priya Sandhu", "New pass, keen to learn, days or nights", "full_time", 170, -7, 3, model.CardActive},
	{"Sam Moyo", "Fifteen years on nights, looking for a regular run", "full_time", 200, 14, 11, model.CardActive},
	{"Joy Dlamini", "Coach driver free for tours and rail replacement", "gig", 260, 5, 6, model.CardActive},
	{"Lena Vogt", "Port shuttles or long haul from Hamburg", "full_time", 300, 30, 4, model.CardActive},
	{"Dwayne Carter", "Regional tanker work, home on weekends", "full_time", 320, 10, 8, model.CardActive},
}

func (s *seeder) seedProfiles(context.Context) error {
	for _, runStep := range []func() error{s.updateProfiles, s.createWorkEntries, s.createCards, s.createShortlist} {
		if err := runStep(); err != nil {
			return fmt.Errorf("seed profiles: %w", err)
		}
	}
	return nil
}

func (s *seeder) updateProfiles() error {
	for index, sample := range driverSamples {
		err := s.db.Updates(&model.DriverProfile{
			UserID:             s.users[sample.name].ID,
			ExpandedClasses:    licence.ExpandClasses(sample.classes),
			LicenceSubmittedAt: s.now.Add(time.Duration(index-len(driverSamples)) * 5 * time.Hour),
		}).Error
		if err != nil {
			return err
		}
	}
	for _, sample := range profileSamples {
		err := s.db.Updates(&model.DriverProfile{
			UserID: s.users[sample.name].ID, Credentials: sample.credentials, Skills: sample.skills,
			Languages: sample.languages, Availability: sample.availability,
		}).Error
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createWorkEntries() error {
	var entries []model.WorkEntry
	for _, sample := range workSamples {
		entry := model.WorkEntry{
			ID: model.NewID(), UserID: s.users[sample.name].ID, Role: sample.role, EmployerName: sample.employerName,
			StartDate: model.Date(sample.startMonth + "-01"), Description: sample.description,
		}
		if sample.endMonth != "" {
			entry.EndDate = new(model.Date(sample.endMonth + "-01"))
		}
		entries = append(entries, entry)
	}
	return s.db.Create(&entries).Error
}

func (s *seeder) createCards() error {
	var cards []model.HireMeCard
	for _, sample := range cardSamples {
		driver, postedAt := s.users[sample.name], s.now.Add(-time.Duration(sample.ageHours)*time.Hour)
		cards = append(cards, model.HireMeCard{
			ID: model.NewID(), DriverID: driver.ID, Headline: sample.headline, CityID: *driver.CityID, JobType: sample.jobType,
			AvailableFrom: s.getDate(sample.daysUntilStart), Status: sample.status, ViewCount: sample.viewCount,
			PostedAt: postedAt, ExpiresAt: postedAt.AddDate(0, 0, 30),
		})
	}
	return s.db.Create(&cards).Error
}

func (s *seeder) createShortlist() error {
	employerID := s.users["Helen Marsh"].ID
	starredID, unavailableID := s.users["Amara Okafor"].ID, s.users["Callum Reid"].ID
	err := s.db.Create([]model.ShortlistEntry{
		{EmployerID: employerID, DriverID: starredID},
		{EmployerID: employerID, DriverID: unavailableID, CreatedAt: s.now.AddDate(0, 0, -12)},
	}).Error
	if err != nil {
		return err
	}
	return s.db.Create(&model.ShortlistNote{EmployerID: employerID, DriverID: starredID, Note: "Knows the Daventry run. Call after 2 pm."}).Error
}
