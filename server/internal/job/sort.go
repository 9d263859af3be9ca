package job

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/city"
	"highbeam/server/internal/pagination"
)

// searchSort is one order of the search results. Its SQL refers to the keyColumns of jobs.
type searchSort struct {
	// The results are ordered by rank ascending, then by tieOrder.
	rank          clause.Expr
	tieOrder      string
	isAfterCursor clause.Expr
	// indexedPage is the argument of pagination.SelectCandidates.
	indexedPage *gorm.DB
	getKey      func(summaryRow) any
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

func (s search) buildNewestSort() (searchSort, error) {
	key, err := pagination.DecodeCursor[pagination.TimeKey](s.params.Cursor)
	sort := searchSort{
		rank: gorm.Expr("0"), tieOrder: "jobs.published_at DESC, jobs.id DESC",
		isAfterCursor: pagination.IsOlder(key, "jobs.published_at", "jobs.id"),
		getKey:        func(row summaryRow) any { return pagination.TimeKey{Time: *row.Job.PublishedAt, ID: row.Job.ID} },
	}
	sort.indexedPage = s.matches.Where(sort.isAfterCursor).Order(sort.tieOrder).Limit(s.params.Limit + 1)
	return sort, err
}

// buildNearestSort reads cities by distance and at most one page of each, because all the jobs of a city tie.
func (s search) buildNearestSort() (searchSort, error) {
	key, err := pagination.DecodeCursor[distanceKey](s.params.Cursor)
	if key == nil {
		key = &distanceKey{Distance: -1}
	}
	distance := gorm.Expr("locations.coordinates <-> ?::text::cube", city.Get(s.originCityID).FormatCoordinates())
	rank := gorm.Expr("(SELECT ? FROM job_locations locations WHERE locations.city_id = jobs.city_id)", distance)
	// The limit is a subquery. With a constant, PostgreSQL expects a city to have less than a page of matches, and sorts them all.
	cityJobs := s.matches.Where("jobs.city_id = locations.city_id").
		Where("jobs.id > CASE WHEN ? = ? THEN ?::uuid ELSE ?::uuid END", distance, key.Distance, key.ID, uuid.Nil).
		Order("jobs.id")
	return searchSort{
		rank: rank, tieOrder: "jobs.id",
		isAfterCursor: gorm.Expr("(?, jobs.id) > (?, ?)", rank, key.Distance, key.ID),
		indexedPage: s.db.Raw(`SELECT city_jobs.* FROM job_locations locations CROSS JOIN LATERAL (? LIMIT (SELECT ?::bigint)) city_jobs
			WHERE ? >= ? ORDER BY ? FETCH FIRST ? ROWS WITH TIES`,
			cityJobs, s.params.Limit+1, distance, key.Distance, distance, s.params.Limit+1),
		getKey: func(row summaryRow) any { return distanceKey{Distance: row.SortRank, ID: row.Job.ID} },
	}, err
}

// buildPaySort lists the jobs paid by time in the local currency, then each other pay group,
// then the jobs without pay. Amounts are compared only within a group.
func (s search) buildPaySort() (searchSort, error) {
	key, err := pagination.DecodeCursor[payKey](s.params.Cursor)
	if key == nil {
		key = &payKey{SectionIndex: -1}
	}
	localGroup := getPayGroup(GetLocalCurrency(s.originCityID), "year")
	isLowerPaid := gorm.Expr("(jobs.pay_group, jobs.comparable_pay, jobs.id) < (?, ?, ?)", key.Group, key.Pay, key.ID)
	sort := searchSort{
		rank:     gorm.Expr("CASE WHEN jobs.pay_group = ? THEN 0 WHEN jobs.pay_group > ? THEN 1 ELSE 2 END", localGroup, localGroup),
		tieOrder: "jobs.pay_group DESC, jobs.comparable_pay DESC, jobs.id DESC",
		getKey: func(row summaryRow) any {
			return payKey{SectionIndex: int(row.SortRank), Group: row.Job.PayGroup, Pay: row.Job.ComparablePay, ID: row.Job.ID}
		},
	}
	sort.isAfterCursor = gorm.Expr("(? > ?::bigint OR (? = ?::bigint AND ?))", sort.rank, key.SectionIndex, sort.rank, key.SectionIndex, isLowerPaid)

	// Each section is one range of the pay index. The empty group of the jobs without pay ends the last one.
	var sections []any
	for sectionIndex, operator := range []string{"=", ">", "<"} {
		section := s.matches.Where("jobs.pay_group "+operator+" ?", localGroup)
		if sectionIndex < key.SectionIndex {
			section = section.Where("false")
		} else if sectionIndex == key.SectionIndex {
			section = section.Where(isLowerPaid)
		}
		if sectionIndex > 0 {
			// PostgreSQL evaluates this once, and skips the section if the local jobs fill the page.
			section = section.Where("(SELECT count(*) FROM local_jobs) <= ?", s.params.Limit)
		}
		sections = append(sections, section.Order(sort.tieOrder).Limit(s.params.Limit+1))
	}
	sort.indexedPage = s.db.Raw("WITH local_jobs AS (?) TABLE local_jobs UNION ALL (?) UNION ALL (?)", sections...)
	return sort, err
}
