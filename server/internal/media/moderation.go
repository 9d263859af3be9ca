package media

import (
	"context"

	"github.com/google/uuid"
)

// ReadForModerator returns the image id whatever its purpose. The caller must have authenticated an admin.
func (s *Service) ReadForModerator(ctx context.Context, id uuid.UUID) ([]byte, error) {
	return s.readBlob(ctx, id, Full)
}
