package publicweb

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	appleAssociationPath = "/.well-known/apple-app-site-association"
	assetLinksPath       = "/.well-known/assetlinks.json"
)

func fetchPath(t *testing.T, config Config, path string) (status int, body string) {
	t.Helper()
	router := fiber.New()
	RegisterRoutes(router, config)
	response, err := router.Test(httptest.NewRequest(http.MethodGet, path, nil), fiber.TestConfig{})
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestPages_NameOperatorAndContact(t *testing.T) {
	config := Config{OperatorName: "Marsh & Sons", OperatorContact: "legal@example.com"}

	for _, path := range []string{"/", "/terms", "/privacy"} {
		status, body := fetchPath(t, config, path)

		assert.Equal(t, http.StatusOK, status, path)
		assert.Contains(t, body, "Marsh &amp; Sons", path)
		assert.Contains(t, body, `href="mailto:legal@example.com"`, path)
	}
}

func TestCredits_AttributesGeoNames(t *testing.T) {
	_, body := fetchPath(t, Config{}, "/credits")

	assert.Contains(t, body, "GeoNames")
	assert.Contains(t, body, "CC BY 4.0")
}

func TestBuildContactURL(t *testing.T) {
	for contact, expected := range map[string]string{
		"legal@example.com":        "mailto:legal@example.com",
		"https://example.com/help": "https://example.com/help",
		"1 Dock Street, Leeds":     "",
		"javascript:alert(1)":      "",
	} {
		assert.Equal(t, expected, buildContactURL(contact), "contact %q", contact)
	}
}

func TestAppleAssociation_ListsSharedLinkPaths(t *testing.T) {
	_, body := fetchPath(t, Config{IOSAppID: "TEAM123456.com.example.highbeam"}, appleAssociationPath)

	assert.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["TEAM123456.com.example.highbeam"],
		"components": [{"/": "/d/*"}, {"/": "/j/*"}, {"/": "/b/*"}, {"/": "/s/*"}]
	}]}}`, body)
}

func TestAssetLinks_ListsNormalizedFingerprints(t *testing.T) {
	config := Config{AndroidPackage: "com.example.highbeam", AndroidCertFingerprints: []string{"AA:01", " bb:02"}}

	_, body := fetchPath(t, config, assetLinksPath)

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "com.example.highbeam", "sha256_cert_fingerprints": ["AA:01", "BB:02"]}
	}]`, body)
}

func TestAppLinks_AreNotFoundWithoutConfiguration(t *testing.T) {
	for _, path := range []string{appleAssociationPath, assetLinksPath} {
		status, _ := fetchPath(t, Config{}, path)

		assert.Equal(t, http.StatusNotFound, status, path)
	}
}
