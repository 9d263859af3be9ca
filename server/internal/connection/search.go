package connection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/pagination"
)

// The search and the suggestions read names, cities and connections only, so they cannot reveal a job search.

const maxQueryWords = 6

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
	err = db.Raw("SELECT word FROM split_name_words(?) word ORDER BY length(word) DESC, word LIMIT ?", params.Query, maxQueryWords).
		Scan(&words).Error
	if err != nil {
		return empty, fmt.Errorf("split search query: %w", err)
	}
	if len(words) == 0 && params.CityID == 0 {
		return empty, nil
	}

	query := selectNameMatches(db, words).Select(contactColumns+", matched.word AS matched_word").
		Joins("JOIN users ON users.id = matched.user_id").
		Joins(joinViewerConnection, viewer.UserID, viewer.UserID).
		Where("users.id <> ?", viewer.UserID).Where(access.IsVisibleUser(viewer.UserID, "users.id"))
	if params.CityID != 0 {
		query = query.Where("matched.city_id = ?", params.CityID)
	}
	if key != nil {
		query = query.Where("(matched.word, matched.user_id) > (?, ?)", key.Word, key.UserID)
	}
	var rows []contactRow
	if err := query.Order("matched.word, matched.user_id").Limit(params.Limit + 1).Find(&rows).Error; err != nil {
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
	// A range, unlike LIKE, uses the index in a generic plan too.
	upperBound := indexPrefix + string('\U0010FFFF')
	query := db.Table("driver_name_words matched").
		Where("matched.word >= ? AND matched.word < ?", indexPrefix, upperBound).
		Where("matched.word = (SELECT min(word) FROM driver_name_words WHERE user_id = matched.user_id AND word >= ?)", indexPrefix)
	for _, prefix := range prefixes {
		query = query.Where("EXISTS (SELECT FROM driver_name_words WHERE user_id = matched.user_id AND starts_with(word, ?))", prefix)
	}
	return query
}
