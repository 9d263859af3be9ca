package integration

import (
	"database/sql"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/testdb"
	"highbeam/server/migrations"
)

const searchIndexesVersion = 14

// previousRowsSQL stores an open job, an active and a withdrawn card, and the names of a driver and an employer.
const previousRowsSQL = `
	INSERT INTO users (id, auth_id, role, display_name, city_id, created_at) VALUES
		(gen_random_uuid(), gen_random_uuid(), 'driver', 'Amara Okafor', 1, now()),
		(gen_random_uuid(), gen_random_uuid(), 'employer', 'Helen Shaw', 1, now());
	INSERT INTO driver_profiles (user_id, licence_classes, expanded_classes, credentials, licence_number, licence_expiry, verification, updated_at)
	SELECT id, '{GB:C}', '{GB:C,GB:B}', '{GB:ADR}', '1', '2100-01-01', 'pending', now() FROM users WHERE role = 'driver';
	INSERT INTO hire_me_cards (id, driver_id, headline, city_id, job_type, available_from, status, posted_at, expires_at)
	SELECT gen_random_uuid(), user_id, '', 1, 'gig', current_date, status, now(), now()
	FROM driver_profiles, unnest('{active,withdrawn}'::text[]) status;
	INSERT INTO business_pages (id, owner_id, name, category, city_id, created_at)
	SELECT id, id, 'Pennine', 'fleet', 1, now() FROM users WHERE role = 'employer';
	INSERT INTO jobs (id, page_id, owner_id, title, city_id, job_type, vehicle_type, currency, pay_period, description, closing_date,
		status, closes_at, pay_group, comparable_pay, coordinates, search_words, published_at, created_at)
	SELECT id, id, id, '', 1, 'gig', 'van', 'GBP', 'hour', '', current_date, 'open', now(), '', 0, '(0,0,0)', '{night,depot*}', now(), now()
	FROM business_pages`

// migratePreviousRows returns a database that held previousRowsSQL before the migration.
func migratePreviousRows(t *testing.T) *sql.DB {
	t.Helper()
	db, err := sql.Open("pgx", testdb.Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	_, err = db.ExecContext(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), searchIndexesVersion-1)
	require.NoError(t, err)
	_, err = db.ExecContext(t.Context(), previousRowsSQL)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), searchIndexesVersion)
	require.NoError(t, err)
	return db
}

func TestSearchIndexesMigration(t *testing.T) {
	t.Parallel()
	db := migratePreviousRows(t)

	for name, testCase := range map[string]struct{ query, expected string }{
		"keeps the words of a job": {
			"SELECT search_vector::text FROM job_listings", "'depot*' 'night'",
		},
		"answers the job search of the previous release": {
			"SELECT count(*) FROM job_listings jobs WHERE jobs.search_words && '{night}'", "1",
		},
		"lists only the active card": {
			"SELECT string_agg(qualification, ',' ORDER BY qualification) FROM hire_me_card_listings", ",class:GB:B,class:GB:C,credential:GB:ADR",
		},
		"indexes only the name of the driver": {
			"SELECT string_agg(word || word_starts, ',' ORDER BY word) FROM driver_name_words", "amara ama oka,okafor ama oka",
		},
	} {
		t.Run(name, func(t *testing.T) {
			var actual string
			require.NoError(t, db.QueryRowContext(t.Context(), testCase.query).Scan(&actual))
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
