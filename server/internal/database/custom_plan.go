package database

import (
	"context"
	"database/sql"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// UseCustomPlans returns a session of db whose queries PostgreSQL plans for their actual arguments.
// After five runs, a prepared statement can switch to one plan for all arguments. For a filter
// that matches either a few rows or most of a table, that plan is up to 30 times slower.
func UseCustomPlans(db *gorm.DB) *gorm.DB {
	session := db.WithContext(db.Statement.Context)
	session.Statement.ConnPool = unpreparedPool{session.Statement.ConnPool}
	return session
}

type unpreparedPool struct{ gorm.ConnPool }

// QueryContext runs query as an unnamed statement. pgx takes the mode as the first argument.
func (p unpreparedPool) QueryContext(ctx context.Context, query string, arguments ...any) (*sql.Rows, error) {
	return p.ConnPool.QueryContext(ctx, query, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
}
