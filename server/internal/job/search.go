package job

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/pagination"
)

// keyColumns are the columns of job_listings that any sort and the visibility check need.
const keyColumns = "jobs.id, jobs.owner_id, jobs.city_id, jobs.published_at, jobs.pay_group, jobs.comparable_pay"

// SearchParams are the query parameters of a job search.
type SearchParams struct {
	pagination.Params
	JobFilter
	PageID uuid.UUID `query:"pageId" doc:"Only the jobs of this business page"`
	Sort   string    `query:"sort" enum:"newest,nearest,pay" default:"newest"`
}

// search is one search request. Its queries are reusable, and select the keyColumns.
type search struct {
	summarizer
	db *gorm.DB
	// prefiltered holds the open jobs that pass JobFilter.apply.
	prefiltered *gorm.DB
	// matches holds every job that the search finds, and suits a scan in sort order that stops after one page.
	matches   *gorm.DB
	wordLists [][]string
	params    SearchParams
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
	wordLists, err := findQueryWords(db, params.Query)
	if err != nil {
		return JobSearchPage{}, err
	}
	if params.Sort != "newest" || params.PageID != uuid.Nil || !reflect.ValueOf(params.JobFilter).IsZero() {
		db = database.UseCustomPlans(db)
	}
	query := db.Table("job_listings AS jobs").Select(keyColumns).Where("jobs.closes_at > ?", now)
	if params.PageID != uuid.Nil {
		query = query.Where("jobs.page_id = ?", params.PageID)
	}
	prefiltered := params.apply(query, summarizer.profile, now).Session(&gorm.Session{})
	matches := params.applyCredentials(prefiltered, summarizer.profile).
		Where(hasCommonWords(wordLists)).Where(isVisibleListing(viewer.UserID)).Session(&gorm.Session{})
	return search{summarizer: summarizer, db: db, prefiltered: prefiltered, matches: matches, wordLists: wordLists, params: params}.run()
}

func isVisibleListing(viewerID uuid.UUID) clause.Expr {
	return access.IsVisibleUser(viewerID, "jobs.owner_id")
}

func (s search) run() (JobSearchPage, error) {
	buildSort := s.buildNewestSort
	switch s.params.Sort {
	case "nearest":
		buildSort = s.buildNearestSort
	case "pay":
		buildSort = s.buildPaySort
	}
	sort, err := buildSort()
	if err != nil {
		return JobSearchPage{}, err
	}
	// The newest jobs are adjacent in the table, so outside a city their scan is cheaper than a sort of thousands.
	if s.hasOneWord() && (s.params.Sort != "newest" || s.params.CityID != 0) {
		sort.indexedPage = pagination.PreferMatches(s.selectWordRange(), sort.indexedPage)
	}
	order := "sort_rank, " + sort.tieOrder
	keys := s.db.Table("(?) AS jobs", pagination.SelectCandidates(s.selectCountedMatches(), sort.indexedPage)).
		Select("jobs.id, match_count, ? AS sort_rank", sort.rank).Where(sort.isAfterCursor).Order(order).Limit(s.params.Limit + 1)
	query := s.db.Table("(?) AS page_keys", keys).Joins("JOIN jobs ON jobs.id = page_keys.id")
	var rows []summaryRow
	if err := s.selectRows(query, ", sort_rank, match_count").Order(order).Find(&rows).Error; err != nil {
		return JobSearchPage{}, fmt.Errorf("search jobs: %w", err)
	}
	page, err := pagination.BuildPage(rows, s.params.Limit, sort.getKey)
	result := JobSearchPage{Page: pagination.MapPage(page, s.buildSummary)}
	if s.params.Cursor == "" && len(rows) > 0 {
		result.TotalCount = rows[0].MatchCount
	}
	return result, err
}
