package media

import (
	"bytes"
	"image/jpeg"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/blobstore"
	"highbeam/server/internal/model"
)

// startS3 returns a loopback S3 server and its bucket's URL. The environment
// confines the AWS SDK to that server and to static credentials.
func startS3(t *testing.T) (*httptest.Server, string) {
	t.Helper()
	for name, value := range map[string]string{
		"AWS_ACCESS_KEY_ID": "test", "AWS_SECRET_ACCESS_KEY": "test", "AWS_PROFILE": "",
		"AWS_CONFIG_FILE": os.DevNull, "AWS_SHARED_CREDENTIALS_FILE": os.DevNull,
		"AWS_EC2_METADATA_DISABLED": "true", "AWS_MAX_ATTEMPTS": "1",
	} {
		t.Setenv(name, value)
	}
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return server, "s3://media?region=auto&use_path_style=true&endpoint=" + server.URL
}

func newFixtureWithURL(t *testing.T, bucketURL string) fixture {
	t.Helper()
	bucket, err := blobstore.OpenBucket(t.Context(), blobstore.Config{BucketURL: bucketURL})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, bucket.Close()) })
	return newFixtureWithBucket(t, bucket)
}

func TestBucket_StoresReadsAndDeletes(t *testing.T) {
	_, s3URL := startS3(t)
	for name, bucketURL := range map[string]string{
		"directory": "file://" + t.TempDir() + "/media?create_dir=true&no_tmp_dir=true",
		"S3":        s3URL,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixtureWithURL(t, bucketURL)

			file, err := f.Open(t.Context(), f.storeImage(t, model.MediaLogo, expiredAge), Thumbnail)
			require.NoError(t, err)
			_, err = jpeg.Decode(bytes.NewReader(file.Content))
			require.NoError(t, err)

			require.NoError(t, f.DeleteUnused(t.Context()))
			assert.Zero(t, f.countBlobs(t))
		})
	}
}

func TestBucket_IsUnavailableWhileS3IsDown(t *testing.T) {
	server, bucketURL := startS3(t)
	f := newFixtureWithURL(t, bucketURL)
	id := f.storeImage(t, model.MediaLogo, 0)
	server.Close()

	_, storeErr := f.Store(t.Context(), f.owner.UserID, model.MediaLogo, bytes.NewReader(buildPNG(t, 8, 8)))
	_, openErr := f.Open(t.Context(), id, Full)

	require.ErrorIs(t, storeErr, apperror.ErrUnavailable)
	assert.ErrorIs(t, openErr, apperror.ErrUnavailable)
}
