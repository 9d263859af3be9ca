// Package testdb gives each test exclusive use of an empty, migrated PostgreSQL database.
// Databases are reused across tests and runs, because deleting rows is far cheaper than CREATE DATABASE.
package testdb

import (
	"cmp"
	"context"
	"crypto/sha256"
	_ "embed" // Required by go:embed.
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/database"
	"highbeam/server/migrations"
)

// advisoryLockClass is the first key of the advisory lock on a pool index.
const advisoryLockClass = 0x7e57

var (
	//go:embed delete_rows.sql
	deleteRowsSQL string

	//go:embed mark_reusable.sql
	markReusableSQL string
)

// Create returns the URL of an empty, migrated database on the server of DATABASE_URL.
// No other test, in any process, uses that database until t ends.
func Create(t testing.TB) string {
	t.Helper()
	server := connect(t, buildURL(t, "postgres"))
	t.Cleanup(func() { assert.NoError(t, server.Close(context.Background())) })

	name := fmt.Sprintf("highbeam_test_%s_%d", hashSchema(t), lockPoolIndex(t, server))
	databaseURL := buildURL(t, name)
	if isReusable(t, server, name) {
		executeScript(t, databaseURL, deleteRowsSQL)
		return databaseURL
	}
	for _, statement := range []string{"DROP DATABASE IF EXISTS %s WITH (FORCE)", "CREATE DATABASE %s"} {
		_, err := server.Exec(t.Context(), fmt.Sprintf(statement, name))
		require.NoError(t, err)
	}
	require.NoError(t, database.Migrate(t.Context(), databaseURL))
	executeScript(t, databaseURL, markReusableSQL)
	return databaseURL
}

// lockPoolIndex returns the lowest free index, which stays locked until server is closed.
func lockPoolIndex(t testing.TB, server *pgx.Conn) int {
	t.Helper()
	for index := 0; ; index++ {
		var isLocked bool
		row := server.QueryRow(t.Context(), "SELECT pg_try_advisory_lock($1, $2)", advisoryLockClass, index)
		require.NoError(t, row.Scan(&isLocked))
		if isLocked {
			return index
		}
	}
}

// isReusable reports whether the database exists and has the comment that mark_reusable.sql sets.
func isReusable(t testing.TB, server *pgx.Conn, name string) bool {
	t.Helper()
	const query = `SELECT EXISTS (
		SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = 'reusable')`
	var hasComment bool
	require.NoError(t, server.QueryRow(t.Context(), query, name).Scan(&hasComment))
	return hasComment
}

// hashSchema identifies the SQL that a database is created with.
func hashSchema(t testing.TB) string {
	t.Helper()
	paths, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := sha256.New()
	hash.Write([]byte(markReusableSQL))
	for _, path := range paths {
		content, err := fs.ReadFile(migrations.Files, path)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%.6x", hash.Sum(nil))
}

// buildURL returns DATABASE_URL, by default the local socket, with its database replaced by name.
func buildURL(t testing.TB, name string) string {
	t.Helper()
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"))
	require.NoError(t, err)
	query := parsed.Query()
	// pgx prefers either parameter to the path.
	query.Del("dbname")
	query.Del("database")
	query.Set("synchronous_commit", "off")
	parsed.Path, parsed.RawQuery = "/"+name, query.Encode()
	return parsed.String()
}

func connect(t testing.TB, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	return connection
}

func executeScript(t testing.TB, databaseURL, script string) {
	t.Helper()
	connection := connect(t, databaseURL)
	defer func() { assert.NoError(t, connection.Close(t.Context())) }()
	_, err := connection.Exec(t.Context(), script)
	require.NoError(t, err)
}
