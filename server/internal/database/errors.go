package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// IsConstraintViolation reports whether err violates the constraint or unique index named constraintName.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}

// ReplaceNotFound returns notFoundError if err is GORM's ErrRecordNotFound, and err otherwise.
func ReplaceNotFound(err, notFoundError error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return notFoundError
	}
	return err
}

// IsTransient reports whether a retry can succeed: a lost connection, a timeout, a shutdown or a deadlock.
func IsTransient(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
		for _, class := range []string{"08", "40", "53", "57"} {
			if strings.HasPrefix(postgresError.Code, class) {
				return true
			}
		}
		return false
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, context.DeadlineExceeded) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrTxDone) || errors.Is(err, io.ErrUnexpectedEOF)
}
