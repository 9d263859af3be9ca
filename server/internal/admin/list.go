package admin

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/text"
)

const pageSize = 25

// listParams are the query parameters of every list.
type listParams struct {
	Search string `query:"search" maxGraphemes:"200"`
	Filter string `query:"filter"`
	Cursor string `query:"cursor"`
}

// listRow is an item with the user whom it concerns. User is the zero value if there is none.
type listRow[Item any] struct {
	Item Item
	User model.User
}

// list is the content of a list page. The "pager" partial takes it.
type list[Item any] struct {
	listParams
	Rows []listRow[Item]
	// FirstURL and NextURL are empty on the first and the last page.
	FirstURL string
	NextURL  string
}

// listQuery describes a list. Column names are SQL and must be constants.
type listQuery[Item any] struct {
	Query         *gorm.DB
	TimeColumn    string
	IDColumn      string
	IsOldestFirst bool
	GetKey        func(Item) pagination.TimeKey
	GetUserID     func(Item) *uuid.UUID
}

func readListParams(c fiber.Ctx) (listParams, error) {
	params := listParams{Search: c.Query("search"), Filter: c.Query("filter"), Cursor: c.Query("cursor")}
	return params, httpapi.NormalizeInput(&params)
}

// loadList returns the page of query that params.Cursor selects.
func loadList[Item any](db *gorm.DB, params listParams, query listQuery[Item]) (list[Item], error) {
	findPage := pagination.FindNewest[Item]
	if query.IsOldestFirst {
		findPage = pagination.FindOldest[Item]
	}
	found, err := findPage(query.Query, pagination.Params{Cursor: params.Cursor, Limit: pageSize}, query.TimeColumn, query.IDColumn, query.GetKey)
	if err != nil {
		return list[Item]{}, err
	}
	result := list[Item]{listParams: params}
	if params.Cursor != "" {
		result.FirstURL = params.buildURL("")
	}
	if found.NextCursor != "" {
		result.NextURL = params.buildURL(found.NextCursor)
	}
	result.Rows, err = attachUsers(db, found.Items, query.GetUserID)
	return result, err
}

func (p listParams) buildURL(cursor string) string {
	return "?" + url.Values{"search": {p.Search}, "filter": {p.Filter}, "cursor": {cursor}}.Encode()
}

func attachUsers[Item any](db *gorm.DB, items []Item, getUserID func(Item) *uuid.UUID) ([]listRow[Item], error) {
	userIDs := make([]uuid.UUID, len(items))
	for index, item := range items {
		if userID := getUserID(item); userID != nil {
			userIDs[index] = *userID
		}
	}
	var users []model.User
	if err := db.Find(&users, "id IN ?", userIDs).Error; err != nil {
		return nil, fmt.Errorf("find users of list rows: %w", err)
	}
	usersByID := map[uuid.UUID]model.User{}
	for _, user := range users {
		usersByID[user.ID] = user
	}
	rows := make([]listRow[Item], len(items))
	for index, item := range items {
		rows[index] = listRow[Item]{Item: item, User: usersByID[userIDs[index]]}
	}
	return rows, nil
}

// filterByWords keeps the rows whose expression contains every word of search, ignoring case and accents.
// expression is SQL and must be a constant.
func filterByWords(query *gorm.DB, expression, search string) *gorm.DB {
	for word := range strings.FieldsSeq(search) {
		query = query.Where("fold_search_text("+expression+") LIKE fold_search_text(?)", "%"+text.EscapeLike(word)+"%")
	}
	return query
}
