// Package media stores uploaded images and decides who can read them.
package media

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const (
	publicCacheControl  = "public, max-age=31536000, immutable"
	privateCacheControl = "no-store"
)

// Authorizer reports whether viewer, who is not the owner, can read the private image mediaID.
type Authorizer func(ctx context.Context, viewer access.Viewer, mediaID uuid.UUID) (bool, error)

// Service owns the media table and the blob store.
type Service struct {
	db             *gorm.DB
	bucket         *blob.Bucket
	clock          clock.Clock
	fileSemaphore  *semaphore.Weighted
	pixelSemaphore *semaphore.Weighted
	authorizers    map[model.MediaPurpose]Authorizer
}

// File is a stored JPEG and the Cache-Control header to send with it.
type File struct {
	Content      []byte
	CacheControl string
}

// NewService returns a Service that keeps image bytes in bucket.
func NewService(db *gorm.DB, bucket *blob.Bucket, timeSource clock.Clock) *Service {
	return &Service{
		db:             db,
		bucket:         bucket,
		clock:          timeSource,
		fileSemaphore:  semaphore.NewWeighted(maxFilesInMemory),
		pixelSemaphore: semaphore.NewWeighted(pixelBudget),
		authorizers:    map[model.MediaPurpose]Authorizer{model.MediaLicence: authorizeAdmin},
	}
}

func authorizeAdmin(_ context.Context, viewer access.Viewer, _ uuid.UUID) (bool, error) {
	return viewer.Role == model.RoleAdmin, nil
}

// AuthorizePurpose sets who besides the owner can read the images of a private purpose.
// Call it during start-up only: it is not safe to call while requests are served.
func (s *Service) AuthorizePurpose(purpose model.MediaPurpose, authorize Authorizer) {
	s.authorizers[purpose] = authorize
}

// Store validates and re-encodes the image in source, and saves it for ownerID, which is uuid.Nil for a game cover.
func (s *Service) Store(ctx context.Context, ownerID uuid.UUID, purpose model.MediaPurpose, source io.Reader) (model.Media, error) {
	encoded, err := s.transcodeFile(ctx, source)
	if err != nil {
		return model.Media{}, err
	}
	stored := model.Media{
		ID:       model.NewID(),
		OwnerID:  ownerID,
		Purpose:  purpose,
		Width:    encoded.width,
		Height:   encoded.height,
		ByteSize: len(encoded.contentByVariant[Full]),
	}
	// The row is written first, so that DeleteUnused finds the blobs of an upload that fails midway.
	if err := s.db.WithContext(ctx).Create(&stored).Error; err != nil {
		return model.Media{}, fmt.Errorf("create media row: %w", err)
	}
	if err := s.writeBlobs(ctx, stored.ID, encoded); err != nil {
		return model.Media{}, err
	}
	return stored, nil
}

// transcodeFile leaves source unread, in its temporary file, while maxFilesInMemory other files are in progress.
func (s *Service) transcodeFile(ctx context.Context, source io.Reader) (encodedImage, error) {
	if err := s.fileSemaphore.Acquire(ctx, 1); err != nil {
		return encodedImage{}, wrapUnavailable("wait to read the uploaded file", err)
	}
	defer s.fileSemaphore.Release(1)
	return transcodeImage(ctx, s.pixelSemaphore, source)
}

// Open returns a variant of the image id. A private image is ErrNotFound
// unless the viewer in ctx (see access.WithViewer) can read it.
func (s *Service) Open(ctx context.Context, id uuid.UUID, variant Variant) (File, error) {
	stored, err := s.getServableMedia(ctx, id)
	if err != nil {
		return File{}, err
	}
	cacheControl := publicCacheControl
	if !isPublicPurpose(stored.Purpose) {
		if err := s.authorizePrivateRead(ctx, stored); err != nil {
			return File{}, err
		}
		cacheControl = privateCacheControl
	}
	content, err := s.readBlob(ctx, id, variant)
	return File{Content: content, CacheControl: cacheControl}, err
}

func isPublicPurpose(purpose model.MediaPurpose) bool {
	return purpose == model.MediaAvatar || purpose == model.MediaLogo || purpose == model.MediaPost ||
		purpose == model.MediaGameCover
}

func (s *Service) authorizePrivateRead(ctx context.Context, stored model.Media) error {
	viewer, isSignedIn := access.FindViewer(ctx)
	if isSignedIn && viewer.UserID == stored.OwnerID {
		return nil
	}
	authorize, hasAuthorizer := s.authorizers[stored.Purpose]
	if !isSignedIn || !hasAuthorizer {
		return apperror.ErrNotFound
	}
	isAllowed, err := authorize(ctx, viewer, stored.ID)
	if err != nil {
		return fmt.Errorf("authorize read of media %s: %w", stored.ID, err)
	}
	if !isAllowed {
		return apperror.ErrNotFound
	}
	return nil
}

// CheckOwnership returns an error on field unless id is nil or is an image that
// ownerID uploaded for purpose. It locks the row against deletion until tx ends.
func CheckOwnership(tx *gorm.DB, field string, id *uuid.UUID, ownerID uuid.UUID, purpose model.MediaPurpose) error {
	if id == nil {
		return nil
	}
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Where("id = ? AND owner_id = ? AND purpose = ?", *id, ownerID, purpose).Take(&model.Media{}).Error
	return database.ReplaceNotFound(err,
		apperror.NewField(field, "invalid", fmt.Sprintf("the account has no image with this id and purpose %s", purpose)))
}
