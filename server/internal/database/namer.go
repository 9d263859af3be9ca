package database

import (
	"sync"

	"gorm.io/gorm/schema"
)

// maxIdentifierLength is PostgreSQL's limit.
const maxIdentifierLength = 63

var tableNamesByType sync.Map

// cachingNamer is GORM's default naming strategy, except that it derives each table name once in a process.
// Pluralizing a name runs about a hundred regular expressions.
type cachingNamer struct{ schema.NamingStrategy }

func newCachingNamer() cachingNamer {
	return cachingNamer{schema.NamingStrategy{IdentifierMaxLength: maxIdentifierLength}}
}

// TableName implements schema.Namer.
func (n cachingNamer) TableName(typeName string) string {
	if cached, isCached := tableNamesByType.Load(typeName); isCached {
		return cached.(string)
	}
	tableName := n.NamingStrategy.TableName(typeName)
	tableNamesByType.Store(typeName, tableName)
	return tableName
}
