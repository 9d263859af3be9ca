package account

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/city"
)

// DataExport is one consistent snapshot of a user's data.
type DataExport struct {
	ExportedAt time.Time       `json:"exportedAt"`
	Sections   []ExportSection `json:"sections"`
	Cities     []city.City     `json:"cities" doc:"The cities that the rows' city_id values refer to"`
}

// ExportSection holds the rows of one kind of data.
type ExportSection struct {
	Name string          `json:"name"`
	Rows json.RawMessage `json:"rows" doc:"An array of objects with snake_case keys"`
}

// ExportData returns what userID created, and no private data of another user.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (DataExport, error) {
	export := DataExport{ExportedAt: s.clock.Now()}
	arguments := map[string]any{"user": userID, "origin": s.publicURL}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, query := range exportQueries {
			var rows string
			statement := "SELECT coalesce(json_agg(exported), '[]') FROM (" + query.statement + ") exported"
			if err := tx.Raw(statement, arguments).Scan(&rows).Error; err != nil {
				return fmt.Errorf("export %s of user %s: %w", query.sectionName, userID, err)
			}
			export.Sections = append(export.Sections, ExportSection{Name: query.sectionName, Rows: json.RawMessage(rows)})
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return DataExport{}, err
	}
	export.Cities, err = listReferencedCities(export.Sections)
	return export, err
}

func listReferencedCities(sections []ExportSection) ([]city.City, error) {
	citiesByID := map[int32]city.City{}
	for _, section := range sections {
		var rows []struct {
			CityID int32 `json:"city_id"`
		}
		if err := json.Unmarshal(section.Rows, &rows); err != nil {
			return nil, fmt.Errorf("read city ids of section %s: %w", section.Name, err)
		}
		for _, row := range rows {
			if found, exists := city.Find(row.CityID); exists {
				citiesByID[row.CityID] = found
			}
		}
	}
	return slices.SortedFunc(maps.Values(citiesByID), func(a, b city.City) int { return int(a.ID - b.ID) }), nil
}
