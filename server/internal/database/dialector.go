package database

import "gorm.io/driver/postgres"

// redactingDialector is the PostgreSQL dialector, except that it never writes bound values into a logged statement.
// The logger's ParameterizedQueries option is not enough, because DB.Scan bypasses it.
type redactingDialector struct{ postgres.Dialector }

// Explain returns statement with its placeholders. GORM calls it for every statement, logged or not.
func (redactingDialector) Explain(statement string, _ ...any) string {
	return statement
}
