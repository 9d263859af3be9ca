package media

import (
	"fmt"

	"gorm.io/gorm"
)

// unreferencedConditionQuery joins one SQL condition for each foreign key to media. PostgreSQL quotes the identifiers.
const unreferencedConditionQuery = `
	SELECT string_agg(format('NOT EXISTS (SELECT FROM %s referrer WHERE referrer.%I = media.id)', conrelid::regclass, attname), ' AND ')
	FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
	WHERE contype = 'f' AND confrelid = 'media'::regclass AND conrelid::regclass::text <> ?`

// buildUnreferencedCondition returns SQL that is true for a media row that no table but ignoredTable references.
func buildUnreferencedCondition(db *gorm.DB, ignoredTable string) (string, error) {
	var condition string
	if err := db.Raw(unreferencedConditionQuery, ignoredTable).Scan(&condition).Error; err != nil {
		return "", fmt.Errorf("list foreign keys to media: %w", err)
	}
	return condition, nil
}
