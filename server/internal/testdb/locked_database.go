package testdb

import (
	"cmp"
	"crypto/sha256"
	"database/sql/driver"
	_ "embed" // Required by go:embed.
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/database"
	"highbeam/server/migrations"
)

const (
	// advisoryLockClass is the first key of the advisory lock on a pool index. The lock covers that index of every schema.
	advisoryLockClass = 0x7e57
	// minStaleAge keeps two checkouts with different schemas from dropping each other's databases on every run.
	minStaleAge = 24 * time.Hour
)

var (
	//go:embed delete_rows.sql
	deleteRowsSQL string

	//go:embed mark_reusable.sql
	markReusableSQL string
)

// lockedDatabase is a database that this process holds until it exits.
type lockedDatabase struct {
	name, url string
	poolIndex int
	// server is the connection to the postgres database that holds the lock.
	server    *pgx.Conn
	connector driver.Connector
	// connection is the one that the previous test returned, or nil.
	connection *stdlib.Conn
}

func lockDatabase(t testing.TB) *lockedDatabase {
	t.Helper()
	server := connect(t, buildURL(t, "postgres"))
	poolIndex := lockPoolIndex(t, server)
	name := fmt.Sprintf("highbeam_test_%s_%d", hashSchema(t), poolIndex)
	databaseURL := buildURL(t, name)
	connector, err := database.NewConnector(databaseURL)
	require.NoError(t, err)
	return &lockedDatabase{name: name, url: databaseURL, poolIndex: poolIndex, server: server, connector: connector}
}

// reset empties the database, and returns its only connection, with the state of a new session.
func (d *lockedDatabase) reset(t testing.TB) *stdlib.Conn {
	t.Helper()
	if !isReusable(t, d.server, d.name) {
		d.recreate(t)
	}
	if d.connection == nil || d.connection.Ping(t.Context()) != nil {
		opened, err := d.connector.Connect(t.Context())
		require.NoError(t, err)
		d.connection = opened.(*stdlib.Conn)
	}
	session := d.connection.Conn()
	require.NoError(t, session.DeallocateAll(t.Context()))
	for _, script := range []string{deleteRowsSQL, "DISCARD ALL"} {
		_, err := session.Exec(t.Context(), script)
		require.NoError(t, err)
	}
	return d.connection
}

// recreate also drops the databases of earlier schemas at the same pool index.
func (d *lockedDatabase) recreate(t testing.TB) {
	t.Helper()
	if d.connection != nil {
		require.NoError(t, d.connection.Close())
		d.connection = nil
	}
	for _, name := range append(listDatabases(t, d.server, d.poolIndex, minStaleAge), d.name) {
		_, err := d.server.Exec(t.Context(), "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
		require.NoError(t, err)
	}
	_, err := d.server.Exec(t.Context(), "CREATE DATABASE "+d.name)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), d.url))
	executeScript(t, d.url, markReusableSQL)
}

// listDatabases returns the test databases at poolIndex, of any schema, that were created at least minAge ago.
func listDatabases(t testing.TB, server *pgx.Conn, poolIndex int, minAge time.Duration) []string {
	t.Helper()
	const query = `SELECT datname FROM pg_database WHERE datname ~ $1
		AND (pg_stat_file('base/' || oid || '/PG_VERSION', true)).modification <= now() - $2::interval`
	rows, err := server.Query(t.Context(), query, fmt.Sprintf("^highbeam_test_[0-9a-f]{12}_%d$", poolIndex), minAge)
	require.NoError(t, err)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return names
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
