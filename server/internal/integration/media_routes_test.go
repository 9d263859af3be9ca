package integration

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
)

func buildImageFile(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 800, 40))))
	return content.Bytes()
}

// buildPaddedImageFile pads with every byte value, as in a real image: the multipart parser is slowest on content without a carriage return.
func buildPaddedImageFile(t *testing.T, byteSize int) []byte {
	t.Helper()
	byteValues := make([]byte, 256)
	for index := range byteValues {
		byteValues[index] = byte(index)
	}
	content := bytes.Repeat(byteValues, byteSize/len(byteValues)+1)[:byteSize]
	copy(content, buildImageFile(t))
	return content
}

// uploadFile omits the file part if content is nil.
func uploadFile(t *testing.T, client *apitest.Client, purpose string, content []byte) *apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("purpose", purpose))
	if content != nil {
		part, err := form.CreateFormFile("file", "photo.jpg")
		require.NoError(t, err)
		_, err = part.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return client.Send(t, http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

func createAccount(t *testing.T) *apitest.Client {
	t.Helper()
	return apitest.NewServer(t).CreateAccount(t, model.RoleDriver)
}

func TestUploadMedia_StoresImageBeforeOnboarding(t *testing.T) {
	t.Parallel()

	response := uploadFile(t, createAccount(t), "avatar", buildImageFile(t))

	uploaded := apitest.Decode[media.UploadedMedia](t, response)
	assert.Equal(t, http.StatusCreated, response.Status)
	assert.Equal(t, image.Pt(800, 40), image.Pt(uploaded.Width, uploaded.Height))
}

func TestUploadMedia_RequiresSession(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "unauthenticated", uploadFile(t, apitest.NewServer(t).Anonymous(), "avatar", buildImageFile(t)).ErrorCode())
}

func TestUploadMedia_RejectsBadFields(t *testing.T) {
	t.Parallel()
	account := createAccount(t)

	for name, testCase := range map[string]struct {
		purpose  string
		content  []byte
		expected map[string]string
	}{
		"not an image":    {"avatar", []byte("%PDF-1.7"), map[string]string{"file": "unsupported_image"}},
		"empty file":      {"avatar", []byte{}, map[string]string{"file": "unsupported_image"}},
		"no file":         {"avatar", nil, map[string]string{"file": "required"}},
		"unknown purpose": {"banner", buildImageFile(t), map[string]string{"purpose": "invalid"}},
		"empty purpose":   {"", buildImageFile(t), map[string]string{"purpose": "invalid"}},
	} {
		response := uploadFile(t, account, testCase.purpose, testCase.content)

		assert.Equal(t, testCase.expected, response.FieldErrors(), "%s: %s", name, response.Body)
	}
}

func TestUploadMedia_RejectsJSONBody(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "validation_failed", createAccount(t).Post(t, "/media", apitest.Object{"purpose": "avatar"}).ErrorCode())
}

func TestUploadMedia_EnforcesSizeLimit(t *testing.T) {
	t.Parallel()
	account := createAccount(t)

	for byteSize, expectedCode := range map[int]string{
		media.MaxFileBytes:         "",
		media.MaxFileBytes + 1:     "body_too_large",
		media.MaxFileBytes + 1<<20: "body_too_large",
	} {
		content := buildPaddedImageFile(t, byteSize)

		assert.Equal(t, expectedCode, uploadFile(t, account, "post", content).ErrorCode(), byteSize)
	}
}

func TestUploadMedia_IsUnavailableWhenBlobStoreFails(t *testing.T) {
	t.Parallel()
	account := createAccount(t)
	require.NoError(t, account.Server.Bucket.Close())

	response := uploadFile(t, account, "avatar", buildImageFile(t))

	assert.Equal(t, "unavailable", response.ErrorCode())
	assert.NotContains(t, string(response.Body), "blob")
}

func TestGetMedia_ServesPublicImageWithImmutableCache(t *testing.T) {
	t.Parallel()
	account := createAccount(t)
	uploaded := apitest.Decode[media.UploadedMedia](t, uploadFile(t, account, "logo", buildImageFile(t)))

	for url, expectedWidth := range map[string]int{uploaded.URL: 800, uploaded.ThumbnailURL: 400} {
		response := account.Server.Anonymous().Get(t, url).RequireOK(t)

		header, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, header.Width)
		assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
		assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
	}
}

func TestGetMedia_ServesLicenceOnlyToOwnerWithoutCache(t *testing.T) {
	t.Parallel()
	owner := createAccount(t)
	employer := owner.Server.CreateEmployer(t)
	uploaded := apitest.Decode[media.UploadedMedia](t, uploadFile(t, owner, "licence", buildImageFile(t)))

	for _, url := range []string{uploaded.URL, uploaded.ThumbnailURL} {
		assert.Equal(t, "no-store", owner.Get(t, url).RequireOK(t).Header.Get("Cache-Control"))
		assert.Equal(t, "not_found", employer.Get(t, url).ErrorCode())
		assert.Equal(t, "not_found", owner.Server.Anonymous().Get(t, url).ErrorCode())
	}
}

func TestGetMedia_RejectsBadID(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	assert.Equal(t, "not_found", client.Get(t, "/media/"+model.NewID().String()).ErrorCode())
	assert.Equal(t, "validation_failed", client.Get(t, "/media/photo.jpg").ErrorCode())
}
