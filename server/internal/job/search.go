package job

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/pagination"
)

const maxTotalCount = 1000

// SearchParams are the query parameters of a job search.
type SearchParams struct {
	pagination.Params
	JobFilter
	PageID uuid.UUID `query:"pageId" doc:"Only the jobs of this business page"`
	Sort   string    `query:"sort" enum:"newest,nearest,pay" default:"newest"`
}

type distanceKey struct {
	Distance float64   `json:"d"`
	ID       uuid.UUID `json:"i"`
}

type payKey struct {
	SectionIndex int       `json:"s"`
	Group        string    `json:"g"`
	Pay          int64     `json:"p"`
	ID           uuid.UUID `json:"i"`
}

// search is one search request. matches is a reusable query of every job that it finds.
type search struct {
	summarizer
	db      *gorm.DB
	matches *gorm.DB
	params  SearchParams
}

// SearchJobs lists the open jobs that match params. Without a filter it lists every open job.
func (s *Service) SearchJobs(ctx context.Context, viewer access.Viewer, params SearchParams) (JobSearchPage, error) {
	if err := params.Normalize(); err != nil {
		return JobSearchPage{}, err
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	summarizer, err := loadSummarizer(db, viewer, now)
	if err != nil {
		return JobSearchPage{}, err
	}
	summarizer.originCityID = cmp.Or(params.CityID, viewer.CityID)
	matches := db.Table("jobs").Where(IsOpen(now)).Where(access.IsVisibleUser(viewer.UserID, "jobs.owner_id"))
	if params.PageID != uuid.Nil {
		matches = matches.Where("jobs.page_id = ?", params.PageID)
	}
	matches = params.apply(matches, summarizer.profile, now).Session(&gorm.Session{})
	return search{summarizer: summarizer, db: db, matches: matches, params: params}.run()
}

func (s search) run() (JobSearchPage, error) {
	findPage := s.findNewest
	switch s.params.Sort {
	case "nearest":
		findPage = s.findNearest
	case "pay":
		findPage = s.findHighestPaid
	}
	rows, err := findPage()
	if err != nil {
		return JobSearchPage{}, err
	}
	result := JobSearchPage{Page: pagination.MapPage(rows, s.buildSummary)}
	switch {
	case s.params.Cursor != "":
	case rows.NextCursor == "":
		result.TotalCount = len(rows.Items)
	default:
		err = s.db.Raw("SELECT count(*) FROM (?) capped", s.matches.Select("1").Limit(maxTotalCount)).Scan(&result.TotalCount).Error
	}
	return result, err
}

func (s search) findNewest() (pagination.Page[summaryRow], error) {
	return pagination.FindNewest(s.selectRows(s.matches, ""), s.params.Params, "jobs.published_at", "jobs.id",
		func(row summaryRow) pagination.TimeKey {
			return pagination.TimeKey{Time: *row.Job.PublishedAt, ID: row.Job.ID}
		})
}

func (s search) findNearest() (pagination.Page[summaryRow], error) {
	key, err := pagination.DecodeCursor[distanceKey](s.params.Cursor)
	if err != nil {
		return pagination.Page[summaryRow]{}, err
	}
	distance := gorm.Expr("jobs.coordinates <-> ?::text::cube", city.Get(s.originCityID).FormatCoordinates())
	nearest := s.matches.Select("jobs.*, ? AS sort_distance", distance)
	if key != nil {
		nearest = nearest.Where("(?, jobs.id) > (?, ?)", distance, key.Distance, key.ID)
	}
	// Before PostgreSQL 17 the GiST index serves only an order by distance alone, so the outer query orders the ties.
	query := s.db.Table("(? FETCH FIRST ? ROWS WITH TIES) AS jobs", nearest.Order("sort_distance"), s.params.Limit+1)
	return buildPage(s.selectRows(query, ", sort_distance").Order("sort_distance, jobs.id"), s.params.Limit, func(row summaryRow) distanceKey {
		return distanceKey{Distance: row.SortDistance, ID: row.Job.ID}
	})
}

// findHighestPaid lists the jobs paid by time in the local currency, then each other pay group,
// then the jobs without pay. Amounts are compared only within a group.
func (s search) findHighestPaid() (pagination.Page[summaryRow], error) {
	key, err := pagination.DecodeCursor[payKey](s.params.Cursor)
	if err != nil {
		return pagination.Page[summaryRow]{}, err
	}
	const order = "jobs.pay_group DESC, jobs.comparable_pay DESC, jobs.id DESC"
	localGroup := getPayGroup(GetLocalCurrency(s.originCityID), "year")
	// Each section is one range of the pay index. The empty group of the jobs without pay ends the last one.
	var sections []any
	for sectionIndex, operator := range []string{"=", ">", "<"} {
		section := s.matches.Select("jobs.*, ?::integer AS section_index", sectionIndex).Where("jobs.pay_group "+operator+" ?", localGroup)
		if key != nil && sectionIndex < key.SectionIndex {
			section = section.Where("false")
		} else if key != nil && sectionIndex == key.SectionIndex {
			section = section.Where("(jobs.pay_group, jobs.comparable_pay, jobs.id) < (?, ?, ?)", key.Group, key.Pay, key.ID)
		}
		if sectionIndex > 0 {
			// PostgreSQL evaluates this once, and skips the section if the local jobs fill the page.
			section = section.Where("(SELECT count(*) FROM local_jobs) <= ?", s.params.Limit)
		}
		sections = append(sections, section.Order(order).Limit(s.params.Limit+1))
	}
	query := s.db.Table("(WITH local_jobs AS (?) TABLE local_jobs UNION ALL (?) UNION ALL (?)) AS jobs", sections...)
	return buildPage(s.selectRows(query, ", section_index").Order("section_index, "+order), s.params.Limit, func(row summaryRow) payKey {
		return payKey{SectionIndex: row.SectionIndex, Group: row.Job.PayGroup, Pay: row.Job.ComparablePay, ID: row.Job.ID}
	})
}

func buildPage[Key any](query *gorm.DB, limit int, getKey func(summaryRow) Key) (pagination.Page[summaryRow], error) {
	var rows []summaryRow
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		return pagination.Page[summaryRow]{}, fmt.Errorf("search jobs: %w", err)
	}
	return pagination.BuildPage(rows, limit, getKey)
}
