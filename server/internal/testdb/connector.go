package testdb

import (
	"context"
	"database/sql/driver"

	"github.com/jackc/pgx/v5/stdlib"
)

// retainingConnector lends one open connection to a pool, and gets it back when the pool closes it.
// A new PostgreSQL backend spends longer on loading its catalog caches than on the queries of a typical test.
type retainingConnector struct {
	driver.Connector
	// retained holds the connection while no pool has it.
	retained chan *stdlib.Conn
}

func newRetainingConnector(base driver.Connector, connection *stdlib.Conn) retainingConnector {
	connector := retainingConnector{Connector: base, retained: make(chan *stdlib.Conn, 1)}
	connector.retained <- connection
	return connector
}

// Connect implements driver.Connector.
func (c retainingConnector) Connect(ctx context.Context) (driver.Conn, error) {
	if connection := c.takeConnection(); connection != nil {
		return retainedConn{Conn: connection, retained: c.retained}, nil
	}
	return c.Connector.Connect(ctx)
}

// takeConnection returns nil if the connection is in use or closed.
func (c retainingConnector) takeConnection() *stdlib.Conn {
	select {
	case connection := <-c.retained:
		return connection
	default:
		return nil
	}
}

type retainedConn struct {
	*stdlib.Conn
	retained chan<- *stdlib.Conn
}

// Close returns the connection to its connector, unless it is broken or in a transaction.
func (c retainedConn) Close() error {
	const idleStatus = 'I'
	if session := c.Conn.Conn().PgConn(); session.IsClosed() || session.IsBusy() || session.TxStatus() != idleStatus {
		return c.Conn.Close()
	}
	c.retained <- c.Conn
	return nil
}
