package pagination_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"highbeam/server/internal/pagination"
)

func TestDecodeCursor_ReturnsTheEncodedKey(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		microseconds := rapid.Int64Range(0, 4e15).Draw(t, "microseconds")
		expected := pagination.TimeKey{Time: time.UnixMicro(microseconds).UTC(), ID: uuid.New()}
		cursor, err := pagination.EncodeCursor(expected)
		require.NoError(t, err)

		actual, err := pagination.DecodeCursor[pagination.TimeKey](cursor)

		require.NoError(t, err)
		assert.Equal(t, expected, *actual)
	})
}

func TestBuildPage_HasNoCursorOnTheLastPage(t *testing.T) {
	page, err := pagination.BuildPage([]int{1, 2}, 2, func(row int) int { return row })

	require.NoError(t, err)
	assert.Equal(t, pagination.Page[int]{Items: []int{1, 2}}, page)
}

func TestBuildPage_PointsTheCursorAtTheLastReturnedRow(t *testing.T) {
	page, err := pagination.BuildPage([]int{1, 2, 3}, 2, func(row int) int { return row })
	require.NoError(t, err)

	key, err := pagination.DecodeCursor[int](page.NextCursor)

	require.NoError(t, err)
	assert.Equal(t, 2, *key)
}

func FuzzDecodeCursor(f *testing.F) {
	for _, seed := range []string{"", "!", "e30", "bnVsbA", "eyJ0IjoxfQ", "eyJ4IjoxfQ"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := pagination.DecodeCursor[pagination.TimeKey](cursor); err != nil {
			assert.ErrorIs(t, err, pagination.ErrInvalidCursor)
		}
	})
}
