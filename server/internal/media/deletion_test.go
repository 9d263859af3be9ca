package media

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

const expiredAge = unusedRetention + time.Hour

func (f fixture) listIDs(t *testing.T) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	require.NoError(t, f.db.Model(&model.Media{}).Pluck("id", &ids).Error)
	return ids
}

func (f fixture) countBlobs(t *testing.T) int {
	t.Helper()
	blobs, _, err := f.bucket.ListPage(t.Context(), blob.FirstPageToken, 1000, nil)
	require.NoError(t, err)
	return len(blobs)
}

func TestDeleteUnused_DeletesExpiredImagesBeyondOneBatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range deletionBatchSize + 1 {
		f.storeImage(t, model.MediaPost, expiredAge)
	}

	require.NoError(t, f.DeleteUnused(t.Context()))

	assert.Empty(t, f.listIDs(t))
	assert.Zero(t, f.countBlobs(t))
}

func TestDeleteUnused_KeepsRecentImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.storeImage(t, model.MediaPost, unusedRetention-time.Hour)

	require.NoError(t, f.DeleteUnused(t.Context()))

	assert.True(t, f.canRead(t.Context(), t, id))
}

func TestDeleteUnused_KeepsImageThatNewTableReferences(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.storeImage(t, model.MediaPost, expiredAge)
	f.storeImage(t, model.MediaPost, expiredAge)
	require.NoError(t, f.db.Exec(`CREATE TABLE "Order" (id int, "imageId" uuid REFERENCES media ON DELETE SET NULL)`).Error)
	require.NoError(t, f.db.Exec(`INSERT INTO "Order" VALUES (1, ?)`, id).Error)

	require.NoError(t, f.DeleteUnused(t.Context()))

	assert.Equal(t, []uuid.UUID{id}, f.listIDs(t))
	assert.True(t, f.canRead(t.Context(), t, id))
}

func TestDeleteUnused_KeepsImageThatIsBeingAttached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.storeImage(t, model.MediaAvatar, expiredAge)
	tx := f.db.Begin()
	defer tx.Rollback()
	require.NoError(t, CheckOwnership(tx, "photoId", &id, f.owner.UserID, model.MediaAvatar))

	require.NoError(t, f.DeleteUnused(t.Context()))

	assert.True(t, f.canRead(t.Context(), t, id))
}

func TestDeleteUnused_KeepsRowWhenBlobStoreFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.storeImage(t, model.MediaPost, expiredAge)
	require.NoError(t, f.bucket.Close())

	require.ErrorIs(t, f.DeleteUnused(t.Context()), apperror.ErrUnavailable)

	assert.Equal(t, []uuid.UUID{id}, f.listIDs(t))
}

func TestDeleteUserImages_DeletesOnlyThatUsersImages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeImage(t, model.MediaLicence, 0)
	otherID := fixture{Service: f.Service, owner: f.createViewer(t)}.storeImage(t, model.MediaAvatar, 0)

	require.NoError(t, f.DeleteUserImages(t.Context(), f.owner.UserID))

	assert.Equal(t, []uuid.UUID{otherID}, f.listIDs(t))
	assert.Equal(t, 2, f.countBlobs(t))
}

func TestDeleteUserImages_KeepsItsProgressAfterAFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var lastID uuid.UUID
	for range deletionBatchSize + 1 {
		lastID = f.storeImage(t, model.MediaPost, 0)
	}
	require.NoError(t, f.db.Exec("CREATE TABLE restriction (image_id uuid REFERENCES media)").Error)
	require.NoError(t, f.db.Exec("INSERT INTO restriction VALUES (?)", lastID).Error)

	require.Error(t, f.DeleteUserImages(t.Context(), f.owner.UserID))

	assert.Equal(t, []uuid.UUID{lastID}, f.listIDs(t))
}
