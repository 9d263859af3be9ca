package pagination

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MaxMatchCount is the number of matches at which SelectCandidates stops counting.
const MaxMatchCount = 1000

// Materializing matches makes PostgreSQL plan it for every row, through the filters' indexes. It still reads
// only the rows of the sample, and evaluates only the branch of the union whose condition holds.
var candidatesSQL = fmt.Sprintf(`
	WITH matches AS MATERIALIZED (?), sample AS (TABLE matches LIMIT %[1]d), total AS (SELECT count(*) FROM sample)
	SELECT *, (TABLE total) AS match_count FROM (
		SELECT * FROM sample WHERE (TABLE total) < %[1]d
		UNION ALL SELECT * FROM (?) indexed_page WHERE (TABLE total) = %[1]d) candidates`, MaxMatchCount)

// SelectCandidates returns a subquery that holds one page of a filtered list, in no order, with the column match_count.
// The caller applies the cursor, the order and the limit to it.
//
// matches selects every row that passes the filters. indexedPage selects the same columns of at least the page's rows
// by reading an index in sort order. That reads the whole index if few rows match, and PostgreSQL cannot
// estimate correlated filters. So the actual count decides: below MaxMatchCount, the matches themselves are returned.
func SelectCandidates(matches, indexedPage *gorm.DB) clause.Expr {
	return gorm.Expr(candidatesSQL, matches, indexedPage)
}

// MaxSortedCount is the number of rows below which PreferMatches returns every match.
const MaxSortedCount = 5000

// matches is the common table expression of candidatesSQL.
var preferMatchesSQL = fmt.Sprintf(`
	WITH is_small AS (SELECT count(*) < %[1]d FROM (? LIMIT %[1]d) bounded)
	SELECT * FROM (TABLE matches LIMIT %[1]d) every_match WHERE (TABLE is_small)
	UNION ALL SELECT * FROM (?) indexed_page WHERE NOT (TABLE is_small)`, MaxSortedCount)

// PreferMatches returns an indexedPage argument of SelectCandidates for matches that cost much less for each row than the
// index scan. It holds every match if superset, which has a row or more for each, has fewer than MaxSortedCount rows.
func PreferMatches(superset, indexedPage *gorm.DB) *gorm.DB {
	return indexedPage.Session(&gorm.Session{NewDB: true}).Raw(preferMatchesSQL, superset, indexedPage)
}

// UnionAll returns a query of the rows of each of queries, which must not be empty. Materializing them keeps
// PostgreSQL from running them in parallel, so a later one does not start if the earlier ones fill a limit.
func UnionAll(queries []*gorm.DB) *gorm.DB {
	union := queries[0]
	for _, query := range queries[1:] {
		union = query.Session(&gorm.Session{NewDB: true}).
			Raw("WITH earlier AS MATERIALIZED (?), later AS MATERIALIZED (?) TABLE earlier UNION ALL TABLE later", union, query)
	}
	return union
}

// IsOlder is true for the rows after key in a list ordered by timeColumn and idColumn descending, and for every row if key is nil.
func IsOlder(key *TimeKey, timeColumn, idColumn string) clause.Expr {
	if key == nil {
		return gorm.Expr("true")
	}
	return gorm.Expr("("+timeColumn+", "+idColumn+") < (?, ?)", key.Time, key.ID)
}
