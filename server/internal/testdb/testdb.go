// Package testdb gives each test exclusive use of an empty, migrated PostgreSQL database.
// Databases are reused across tests and runs, because deleting rows is far cheaper than CREATE DATABASE.
package testdb

import (
	"database/sql/driver"
	"sync"
	"testing"
)

// idle holds the databases that this process has locked and that no test uses.
var idle struct {
	sync.Mutex
	databases []*lockedDatabase
}

// Create returns the URL of an empty, migrated database on the server of DATABASE_URL.
// No other test, in any process, uses that database until t ends.
func Create(t testing.TB) string {
	t.Helper()
	url, _ := CreateWithConnector(t)
	return url
}

// CreateWithConnector is Create with a connector whose first connection is already open.
// Close the connector's pool before t ends, so that the next test can have that connection.
func CreateWithConnector(t testing.TB) (string, driver.Connector) {
	t.Helper()
	locked := takeIdleDatabase()
	if locked == nil {
		locked = lockDatabase(t)
	}
	connector := newRetainingConnector(locked.connector, locked.reset(t))
	t.Cleanup(func() {
		locked.connection = connector.takeConnection()
		idle.Lock()
		defer idle.Unlock()
		idle.databases = append(idle.databases, locked)
	})
	return locked.url, connector
}

// takeIdleDatabase returns nil if every database of this process is in use.
func takeIdleDatabase() *lockedDatabase {
	idle.Lock()
	defer idle.Unlock()
	if len(idle.databases) == 0 {
		return nil
	}
	lastIndex := len(idle.databases) - 1
	locked := idle.databases[lastIndex]
	idle.databases = idle.databases[:lastIndex]
	return locked
}
