package job

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/pagination"
)

// A keyword is common if it matches one in commonKeywordInterval of the newest probeJobCount jobs. The newest
// ScanJobCount jobs then hold pagination.MaxMatchCount matches, even if the true share is half of that.
const (
	commonKeywordInterval = 8
	probeJobCount         = 200
	ScanJobCount          = 2 * commonKeywordInterval * pagination.MaxMatchCount
)

// scanFirstSQL takes the matches of the scan, those of the probe, and all matches. It returns each match once
// whatever the probe finds, so a misleading probe costs time but changes no result.
var scanFirstSQL = fmt.Sprintf(`
	WITH scanned AS MATERIALIZED (SELECT * FROM (?) scan WHERE (SELECT count(*) FROM (?) probe) >= %d)
	TABLE scanned UNION ALL SELECT * FROM (?) every_match WHERE id NOT IN (SELECT id FROM scanned)`,
	probeJobCount/commonKeywordInterval)

// selectCountedMatches returns the rows of s.matches, the cheapest first, because the count stops at pagination.MaxMatchCount.
func (s search) selectCountedMatches() *gorm.DB {
	filtered := s.params.applyCredentials(s.prefiltered, s.profile).Session(&gorm.Session{})
	rows := filtered.Where(hasWords(s.wordLists))
	if s.hasOneWord() {
		rows = s.selectWordMatches()
	}
	switch {
	case s.params.CityID != 0 || s.params.PageID != uuid.Nil:
		// Few of the newest jobs are in one area or of one page, and each has its own index.
	case s.hasOneWord() && !s.params.FitsLicence && s.params.MinPay == 0:
		// The word's first index entries fill the count.
	case len(s.wordLists) > 0:
		// A scan is faster for a common keyword. The GIN index collects every match before it returns one,
		// and job_listing_words can hold the jobs of other countries before those with the licence or the currency.
		scan := filtered.Where(hasCommonWords(s.wordLists)).Session(&gorm.Session{})
		rows = s.db.Raw(scanFirstSQL, s.limitToNewest(scan, ScanJobCount), s.limitToNewest(scan, probeJobCount), rows)
	case s.params.FitsLicence && s.profile != nil:
		// job_listings_no_credentials_idx answers the first part without the table, and job_listings_credentials_idx narrows the second.
		hasFirstCredential := gorm.Expr("(hash_codes(jobs.required_credentials))[1] = ANY(hash_codes(?))", listMetCredentials(*s.profile))
		rows = pagination.UnionAll([]*gorm.DB{
			s.prefiltered.Where("jobs.required_credentials = '{}'"), filtered.Where("jobs.required_credentials <> '{}'").Where(hasFirstCredential),
		})
	}
	visibleRows := s.db.Table("(?) AS jobs", rows).Where(isVisibleListing(s.viewerID))
	if s.hasOneWord() {
		// A limit that is a subquery makes PostgreSQL prefer a fast start. Without it, it can sort every match to join the hidden owners.
		return s.db.Raw("? LIMIT (SELECT ?::bigint)", visibleRows, pagination.MaxSortedCount)
	}
	return visibleRows
}

// limitToNewest makes query read the newest jobCount listings instead of all.
func (s search) limitToNewest(query *gorm.DB, jobCount int) *gorm.DB {
	return query.Table("(?) AS jobs", s.db.Table("job_listings").Order("published_at DESC, id DESC").Limit(jobCount))
}
