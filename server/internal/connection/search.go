package connection

import (
	"context"
	"fmt"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/pagination"
)

// The search and the suggestions read names, cities and connections only, so they cannot reveal a job search.

const maxQueryWords = 6

// splitQuerySQL returns the words of a query with the rarest first, because the first one drives the index scan.
const splitQuerySQL = `
	SELECT prefix FROM (SELECT prefix FROM split_name_words(?) prefix LIMIT ?) prefixes
	ORDER BY CASE WHEN count(*) OVER () > 1 THEN (SELECT count(*) FROM (SELECT FROM driver_name_words
		WHERE word >= prefix AND word < prefix || chr(1114111) ORDER BY word LIMIT 1000) sampled) END, length(prefix) DESC, prefix`

// SearchParams are the query parameters of searchDrivers.
type SearchParams struct {
	pagination.Params
	Query  string `query:"query" maxLength:"200" doc:"Each word must start a word of the name"`
	CityID int32  `query:"cityId" minimum:"0"`
}

type searchKey struct {
	Word   string    `json:"w"`
	UserID uuid.UUID `json:"i"`
}

// SearchDrivers returns the drivers that match a name, a city or both, in alphabetical order.
func (s *Service) SearchDrivers(ctx context.Context, viewer access.Viewer, params SearchParams) (pagination.Page[Contact], error) {
	var empty pagination.Page[Contact]
	key, err := pagination.DecodeCursor[searchKey](params.Cursor)
	if err != nil {
		return empty, err
	}
	db := s.db.WithContext(ctx)
	var words []string
	err = db.Raw(splitQuerySQL, params.Query, maxQueryWords).Scan(&words).Error
	if err != nil {
		return empty, fmt.Errorf("split search query: %w", err)
	}
	if len(words) == 0 && params.CityID == 0 {
		return empty, nil
	}

	matches := selectNameMatches(db, words).
		Where("matched.user_id <> ?", viewer.UserID).Where(access.IsVisibleUser(viewer.UserID, "matched.user_id"))
	if params.CityID != 0 {
		if _, err := city.Validate("cityId", params.CityID); err != nil {
			return empty, err
		}
		matches = matches.Where("matched.city_id = ?", params.CityID)
	}
	if key != nil {
		matches = matches.Where("(matched.word, matched.user_id) > (?, ?)", key.Word, key.UserID)
	}
	const order = "matched.word, matched.user_id"
	var rows []contactRow
	err = db.Table("(?) matched", matches.Order(order).Limit(params.Limit+1)).
		Select(contactColumns+", matched.word AS matched_word").
		Joins("JOIN users ON users.id = matched.user_id").
		Joins(joinViewerConnection, viewer.UserID, viewer.UserID).Order(order).Find(&rows).Error
	if err != nil {
		return empty, fmt.Errorf("search drivers: %w", err)
	}
	page, err := pagination.BuildPage(rows, params.Limit, func(row contactRow) searchKey {
		return searchKey{Word: row.MatchedWord, UserID: row.ID}
	})
	return s.buildContactPage(viewer, page), err
}

// selectNameMatches returns one row for each driver who has all the prefixes: the first word with prefixes[0].
func selectNameMatches(db *gorm.DB, prefixes []string) *gorm.DB {
	indexPrefix := ""
	if len(prefixes) > 0 {
		indexPrefix, prefixes = prefixes[0], prefixes[1:]
	}
	// The filters are boolean subqueries: PostgreSQL underestimates an equality or a join here, and then sorts every
	// match instead of reading one page in index order.
	query := db.Table("driver_name_words matched").Select("matched.word, matched.user_id").
		Where("matched.word >= ? AND matched.word < ?", indexPrefix, indexPrefix+string(unicode.MaxRune)).
		Where("(SELECT bool_and(word < ? OR word >= matched.word) FROM driver_name_words WHERE user_id = matched.user_id)", indexPrefix)
	for _, prefix := range prefixes {
		query = query.Where("strpos(matched.word_starts, ' ' || left(?, 3)) > 0", prefix).
			Where("(SELECT bool_or(starts_with(word, ?)) FROM driver_name_words WHERE user_id = matched.user_id)", prefix)
	}
	return query
}
