package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"highbeam/server/internal/apperror"
)

// ContentType is the type of every stored image.
const ContentType = "image/jpeg"

// Variant is one stored size of an image.
type Variant string

// The variants.
const (
	Full      Variant = "full"
	Thumbnail Variant = "thumbnail"
)

func buildBlobKey(id uuid.UUID, variant Variant) string {
	return fmt.Sprintf("%s/%s.jpg", variant, id)
}

func (s *Service) writeBlobs(ctx context.Context, id uuid.UUID, encoded encodedImage) error {
	for variant, content := range encoded.contentByVariant {
		key := buildBlobKey(id, variant)
		if err := s.bucket.WriteAll(ctx, key, content, &blob.WriterOptions{ContentType: ContentType}); err != nil {
			return wrapUnavailable("write blob "+key, err)
		}
	}
	return nil
}

func (s *Service) readBlob(ctx context.Context, id uuid.UUID, variant Variant) ([]byte, error) {
	key := buildBlobKey(id, variant)
	content, err := s.bucket.ReadAll(ctx, key)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, wrapUnavailable("read blob "+key, err)
	}
	return content, nil
}

// deleteBlobs succeeds for a blob that is already absent, so that it can be retried.
func (s *Service) deleteBlobs(ctx context.Context, id uuid.UUID) error {
	for _, variant := range []Variant{Full, Thumbnail} {
		key := buildBlobKey(id, variant)
		if err := s.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return wrapUnavailable("delete blob "+key, err)
		}
	}
	return nil
}

// wrapUnavailable gives the client a retryable error, and keeps cause for the log.
func wrapUnavailable(action string, cause error) error {
	return fmt.Errorf("%w: %s: %w", apperror.ErrUnavailable, action, cause)
}
