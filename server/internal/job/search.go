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
	Group string    `json:"g"`
	Pay   int64     `json:"p"`
	ID    uuid.UUID `json:"i"`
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
	const order = "sort_distance, jobs.id"
	query := s.db.Table("(?) AS jobs", nearest.Order(order).Limit(s.params.Limit+1))
	return buildPage(s.selectRows(query, ", sort_distance").Order(order), s.params.Limit, func(row summaryRow) distanceKey {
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
	const isAfterKey = "(jobs.pay_group, jobs.comparable_pay, jobs.id) < (?, ?, ?)"
	localGroup := getPayGroup(GetLocalCurrency(s.originCityID), "year")
	local := s.matches.Select("jobs.*, 1 AS group_rank").Where("jobs.pay_group = ?", localGroup)
	others := s.matches.Select("jobs.*, 2 AS group_rank").Where("jobs.pay_group <> ?", localGroup)
	if key != nil && key.Group == localGroup {
		local = local.Where(isAfterKey, key.Group, key.Pay, key.ID)
	} else if key != nil {
		local, others = local.Where("false"), others.Where(isAfterKey, key.Group, key.Pay, key.ID)
	}
	rowLimit := s.params.Limit + 1
	query := s.db.Table("((?) UNION ALL (?)) AS jobs", local.Order(order).Limit(rowLimit), others.Order(order).Limit(rowLimit))
	return buildPage(s.selectRows(query, "").Order("group_rank, "+order), s.params.Limit, func(row summaryRow) payKey {
		return payKey{Group: row.Job.PayGroup, Pay: row.Job.ComparablePay, ID: row.Job.ID}
	})
}

func buildPage[Key any](query *gorm.DB, limit int, getKey func(summaryRow) Key) (pagination.Page[summaryRow], error) {
	var rows []summaryRow
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		return pagination.Page[summaryRow]{}, fmt.Errorf("search jobs: %w", err)
	}
	return pagination.BuildPage(rows, limit, getKey)
}
