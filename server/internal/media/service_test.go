package media

import (
	"bytes"
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/testdb"
)

type fixture struct {
	*Service
	owner access.Viewer
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return newFixtureWithBucket(t, memblob.OpenBucket(nil))
}

func newFixtureWithBucket(t *testing.T, bucket *blob.Bucket) fixture {
	t.Helper()
	_, connector := testdb.CreateWithConnector(t)
	db, err := database.OpenConnector(connector, 3, clock.System{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	created := fixture{Service: NewService(db, bucket, clock.System{})}
	created.owner = created.createViewer(t)
	return created
}

func (f fixture) createViewer(t *testing.T) access.Viewer {
	t.Helper()
	user := model.User{ID: model.NewID(), AuthID: model.NewID(), Role: model.RoleDriver, Email: new(uuid.NewString() + "@example.com")}
	require.NoError(t, f.db.Create(&user).Error)
	return access.Viewer{UserID: user.ID, Role: user.Role}
}

func (f fixture) storeImage(t *testing.T, purpose model.MediaPurpose, age time.Duration) uuid.UUID {
	t.Helper()
	stored, err := f.Store(t.Context(), f.owner.UserID, purpose, bytes.NewReader(buildPNG(t, 8, 8)))
	require.NoError(t, err)
	require.NoError(t, f.db.Model(&stored).Update("created_at", time.Now().Add(-age)).Error)
	return stored.ID
}

func (f fixture) canRead(ctx context.Context, t *testing.T, id uuid.UUID) bool {
	t.Helper()
	_, err := f.Open(ctx, id, Full)
	if err != nil {
		require.ErrorIs(t, err, apperror.ErrNotFound)
	}
	return err == nil
}

func TestOpen_AdmitsReadersOfPurpose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contextsByReader := map[string]context.Context{
		"owner":     access.WithViewer(t.Context(), f.owner),
		"admin":     access.WithViewer(t.Context(), access.Viewer{UserID: model.NewID(), Role: model.RoleAdmin}),
		"employer":  access.WithViewer(t.Context(), access.Viewer{UserID: model.NewID(), Role: model.RoleEmployer}),
		"anonymous": t.Context(),
	}
	everyone := []string{"owner", "admin", "employer", "anonymous"}

	for purpose, expected := range map[model.MediaPurpose][]string{
		model.MediaAvatar:  everyone,
		model.MediaLogo:    everyone,
		model.MediaPost:    everyone,
		model.MediaLicence: {"owner", "admin"},
		model.MediaMessage: {"owner"},
	} {
		id := f.storeImage(t, purpose, 0)
		var readers []string
		for reader, ctx := range contextsByReader {
			if f.canRead(ctx, t, id) {
				readers = append(readers, reader)
			}
		}
		assert.ElementsMatch(t, expected, readers, purpose)
	}
}

func TestAuthorizePurpose_AdmitsOnlyApprovedViewer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	recipient, outsider := f.createViewer(t), f.createViewer(t)
	id := f.storeImage(t, model.MediaMessage, 0)

	f.AuthorizePurpose(model.MediaMessage, func(_ context.Context, viewer access.Viewer, mediaID uuid.UUID) (bool, error) {
		return viewer == recipient && mediaID == id, nil
	})

	assert.True(t, f.canRead(access.WithViewer(t.Context(), recipient), t, id))
	assert.False(t, f.canRead(access.WithViewer(t.Context(), outsider), t, id))
}

func TestCheckOwnership_AcceptsOwnImageAndNoImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.storeImage(t, model.MediaAvatar, 0)

	assert.NoError(t, CheckOwnership(f.db, "photoId", &id, f.owner.UserID, model.MediaAvatar))
	assert.NoError(t, CheckOwnership(f.db, "photoId", nil, f.owner.UserID, model.MediaAvatar))
}

func TestCheckOwnership_RejectsOtherImages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.storeImage(t, model.MediaLicence, 0)

	for name, err := range map[string]error{
		"other owner":   CheckOwnership(f.db, "photoId", &id, f.createViewer(t).UserID, model.MediaLicence),
		"other purpose": CheckOwnership(f.db, "photoId", &id, f.owner.UserID, model.MediaAvatar),
		"unknown id":    CheckOwnership(f.db, "photoId", new(model.NewID()), f.owner.UserID, model.MediaLicence),
	} {
		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, name)
		assert.Equal(t, "photoId", appError.Fields[0].Field, name)
	}
}
