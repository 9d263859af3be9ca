package publicweb

import (
	"strings"

	"github.com/gofiber/fiber/v3"
)

// appLinkPaths are the shared driver profile, job, business and stream links.
// Android reads the same list from the intent filters in app.config.ts.
var appLinkPaths = []string{"/d/*", "/j/*", "/b/*", "/s/*"}

func registerAppLinkRoutes(router fiber.Router, config Config) {
	if config.IOSAppID != "" {
		router.Get("/.well-known/apple-app-site-association", newDocumentHandler(buildAppleAssociation(config)))
	}
	if config.AndroidPackage != "" && len(config.AndroidCertFingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", newDocumentHandler(buildAssetLinks(config)))
	}
}

func newDocumentHandler[Document any](document Document) fiber.Handler {
	return func(c fiber.Ctx) error {
		c.Set(fiber.HeaderCacheControl, "public, max-age=3600")
		return c.JSON(document, fiber.MIMEApplicationJSON)
	}
}

func buildAppleAssociation(config Config) fiber.Map {
	components := make([]fiber.Map, len(appLinkPaths))
	for index, path := range appLinkPaths {
		components[index] = fiber.Map{"/": path}
	}
	return fiber.Map{"applinks": fiber.Map{
		"details": []fiber.Map{{"appIDs": []string{config.IOSAppID}, "components": components}},
	}}
}

func buildAssetLinks(config Config) []fiber.Map {
	fingerprints := make([]string, len(config.AndroidCertFingerprints))
	for index, fingerprint := range config.AndroidCertFingerprints {
		// Android accepts only upper-case hexadecimal fingerprints.
		fingerprints[index] = strings.ToUpper(strings.TrimSpace(fingerprint))
	}
	return []fiber.Map{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": fiber.Map{
			"namespace":                "android_app",
			"package_name":             config.AndroidPackage,
			"sha256_cert_fingerprints": fingerprints,
		},
	}}
}
