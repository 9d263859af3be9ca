package webpage

import (
	"maps"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v3"
)

func setPageHeaders(c fiber.Ctx, page Page) {
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	// A page can be private or revoked at any time, so no cache may keep it.
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderContentSecurityPolicy, buildContentSecurityPolicy(page))
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderXFrameOptions, "DENY")
	// Paths can hold secret slugs. "no-referrer" would also null the Origin of form posts.
	c.Set(fiber.HeaderReferrerPolicy, "same-origin")
	c.Set(fiber.HeaderPermissionsPolicy, "camera=(), microphone=(), geolocation=()")
	if page.IsNoIndex {
		c.Set(fiber.HeaderXRobotsTag, "noindex, nofollow")
	}
}

func buildContentSecurityPolicy(page Page) string {
	sourcesByDirective := map[string][]string{
		"default-src":     nil,
		"base-uri":        nil,
		"frame-ancestors": nil,
		"font-src":        {"'self'"},
		"form-action":     {"'self'"},
		"img-src":         {"'self'"},
		"style-src":       {"'self'"},
	}
	if len(page.Scripts) > 0 {
		sourcesByDirective["script-src"] = []string{"'self'"}
	}
	for directive, sources := range page.Sources {
		sourcesByDirective[directive] = append(sourcesByDirective[directive], sources...)
	}

	directives := make([]string, 0, len(sourcesByDirective))
	for _, directive := range slices.Sorted(maps.Keys(sourcesByDirective)) {
		sources := sourcesByDirective[directive]
		if len(sources) == 0 {
			sources = []string{"'none'"}
		}
		directives = append(directives, directive+" "+strings.Join(sources, " "))
	}
	return strings.Join(directives, "; ")
}
