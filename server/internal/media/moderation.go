package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

// ReadForModerator returns the image id whatever its purpose. The caller must have authenticated an admin.
func (s *Service) ReadForModerator(ctx context.Context, id uuid.UUID) ([]byte, error) {
	return s.readBlob(ctx, id, Full)
}

// getServableMedia returns the row id. An image that only reports still reference is ErrNotFound.
func (s *Service) getServableMedia(ctx context.Context, id uuid.UUID) (model.Media, error) {
	db := s.db.WithContext(ctx)
	var row struct {
		model.Media
		IsReported bool
	}
	err := db.Select("media.*, EXISTS (SELECT FROM reports WHERE image_id = media.id) AS is_reported").Take(&row, "id = ?", id).Error
	if err != nil || !row.IsReported {
		return row.Media, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}

	condition, err := buildUnreferencedCondition(db, "reports")
	if err != nil {
		return model.Media{}, err
	}
	var isUnreferenced bool
	if err := db.Raw("SELECT "+condition+" FROM media WHERE id = ?", id).Scan(&isUnreferenced).Error; err != nil {
		return model.Media{}, fmt.Errorf("find references to media %s: %w", id, err)
	}
	if isUnreferenced {
		return model.Media{}, apperror.ErrNotFound
	}
	return row.Media, nil
}
