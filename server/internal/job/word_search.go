package job

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/city"
)

// northingMarginKm covers the rounding of northing_km, and a city that has moved in the city data since a job was saved.
const northingMarginKm = 5

// distinctSQL is SELECT DISTINCT that returns each row as it reads it, so that a limit stops the scan.
const distinctSQL = "WITH RECURSIVE found AS ((?) UNION SELECT * FROM found WHERE false) TABLE found"

// hasOneWord reports whether job_listing_words can answer the search. The GIN index of job_listings is faster
// at intersecting several words, and a page's own index is faster for its few jobs.
func (s search) hasOneWord() bool {
	return len(s.wordLists) == 1 && s.params.PageID == uuid.Nil
}

// selectWordRange returns the index entries that a one-word search reads.
// A job has an entry for each of its words that the query word can mean.
func (s search) selectWordRange() *gorm.DB {
	query := s.db.Table("job_listing_words AS jobs").Select(keyColumns).Where("jobs.word = ANY(?)", pq.StringArray(s.wordLists[0]))
	if s.params.CityID == 0 {
		return query
	}
	northingKm := gorm.Expr("compute_northing_km(?::text::cube)", city.Get(s.params.CityID).FormatCoordinates())
	reachKm := int(s.params.RadiusKm) + northingMarginKm
	return query.Where("jobs.northing_km BETWEEN ? - ?::smallint AND ? + ?::smallint", northingKm, reachKm, northingKm, reachKm)
}

// selectWordMatches returns the jobs of a one-word search from the index alone, without the visibility check.
func (s search) selectWordMatches() *gorm.DB {
	query := s.params.apply(s.selectWordRange(), s.profile, s.now).Where("jobs.closes_at > ?", s.now)
	if s.params.FitsLicence && s.profile != nil {
		// cardinality is several times cheaper than <@.
		query = query.Where("(cardinality(jobs.credential_hashes) = 0 OR jobs.credential_hashes <@ hash_codes(?))", listMetCredentials(*s.profile))
	}
	return s.db.Raw(distinctSQL, query)
}
