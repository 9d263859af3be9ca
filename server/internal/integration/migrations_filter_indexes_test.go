package integration

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/migrations"
)

const (
	listingWordsVersion  = 16
	filterIndexesVersion = 17
)

func TestFilterIndexMigrations(t *testing.T) {
	t.Parallel()
	db := migratePreviousRows(t)
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), filterIndexesVersion)
	require.NoError(t, err)

	for name, testCase := range map[string]struct{ query, expected string }{
		"indexes the words of an open job": {
			"SELECT string_agg(word, ',' ORDER BY word) FROM job_listing_words JOIN jobs USING (id)", "depot*,night",
		},
		"keeps the listing of the job": {
			"SELECT search_vector::text FROM job_listings", "'depot*' 'night'",
		},
		"pairs each class of the active card with its credential": {
			`SELECT count(*) FROM hire_me_card_listings
			WHERE qualification IN (build_pair_qualification('GB:B', 'GB:ADR'), build_pair_qualification('GB:C', 'GB:ADR'))`, "2",
		},
		"keeps the other listings of the card": {
			"SELECT string_agg(qualification, ',' ORDER BY qualification) FROM hire_me_card_listings WHERE qualification NOT LIKE 'pair:%'",
			",class:GB:B,class:GB:C,credential:GB:ADR",
		},
	} {
		t.Run(name, func(t *testing.T) {
			var actual string
			require.NoError(t, db.QueryRowContext(t.Context(), testCase.query).Scan(&actual))
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
