// Package pagination implements keyset paging with opaque cursors.
package pagination

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
)

// Params are the query parameters of every list operation.
type Params struct {
	Cursor string `query:"cursor" maxLength:"1024" doc:"nextCursor of the previous page"`
	Limit  int    `query:"limit" minimum:"1" maximum:"100" default:"20"`
}

// Page is one page of a list.
type Page[Item any] struct {
	Items      []Item `json:"items"`
	NextCursor string `json:"nextCursor,omitempty" doc:"Absent on the last page"`
}

// TimeKey is the sort key of a list that is ordered by a timestamp, then by id.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// ErrInvalidCursor reports a cursor that EncodeCursor did not produce.
var ErrInvalidCursor = apperror.NewField("cursor", "invalid", "cursor is malformed")

// EncodeCursor returns the cursor for the sort key of a page's last row.
func EncodeCursor[Key any](key Key) (string, error) {
	encoded, err := json.Marshal(key)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// DecodeCursor returns the sort key in cursor, or nil if cursor is empty.
func DecodeCursor[Key any](cursor string) (*Key, error) {
	if cursor == "" {
		return nil, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || bytes.Contains(encoded, []byte(`\u0000`)) {
		return nil, ErrInvalidCursor
	}
	var key Key
	if err := json.Unmarshal(encoded, &key, json.RejectUnknownMembers(true)); err != nil {
		return nil, ErrInvalidCursor
	}
	return &key, nil
}

// BuildPage turns the rows of a query with LIMIT limit+1 into a page.
func BuildPage[Row, Key any](rows []Row, limit int, getKey func(Row) Key) (Page[Row], error) {
	if len(rows) <= limit {
		return Page[Row]{Items: rows}, nil
	}
	nextCursor, err := EncodeCursor(getKey(rows[limit-1]))
	return Page[Row]{Items: rows[:limit], NextCursor: nextCursor}, err
}

// FindNewest runs query for one page, ordered by timeColumn and idColumn descending.
// Both column names are SQL and must be constants.
func FindNewest[Row any](
	query *gorm.DB, params Params, timeColumn, idColumn string, getKey func(Row) TimeKey,
) (Page[Row], error) {
	return findOrdered(query, params, timeColumn, idColumn, descending, getKey)
}

// FindOldest is FindNewest in ascending order.
func FindOldest[Row any](
	query *gorm.DB, params Params, timeColumn, idColumn string, getKey func(Row) TimeKey,
) (Page[Row], error) {
	return findOrdered(query, params, timeColumn, idColumn, ascending, getKey)
}

// sortOrder holds the SQL of one direction: the ORDER BY keyword, and the operator that selects later rows.
type sortOrder struct{ keyword, operator string }

var (
	ascending  = sortOrder{"ASC", ">"}
	descending = sortOrder{"DESC", "<"}
)

func findOrdered[Row any](
	query *gorm.DB, params Params, timeColumn, idColumn string, order sortOrder, getKey func(Row) TimeKey,
) (Page[Row], error) {
	key, err := DecodeCursor[TimeKey](params.Cursor)
	if err != nil {
		return Page[Row]{}, err
	}
	if key != nil {
		query = query.Where("("+timeColumn+", "+idColumn+") "+order.operator+" (?, ?)", key.Time, key.ID)
	}
	var rows []Row
	err = query.Order(timeColumn + " " + order.keyword + ", " + idColumn + " " + order.keyword).Limit(params.Limit + 1).Find(&rows).Error
	if err != nil {
		return Page[Row]{}, fmt.Errorf("find page ordered by %s: %w", timeColumn, err)
	}
	return BuildPage(rows, params.Limit, getKey)
}

// MapPage converts each row of page with buildItem.
func MapPage[Row, Item any](page Page[Row], buildItem func(Row) Item) Page[Item] {
	items := make([]Item, len(page.Items))
	for index, row := range page.Items {
		items[index] = buildItem(row)
	}
	return Page[Item]{Items: items, NextCursor: page.NextCursor}
}
