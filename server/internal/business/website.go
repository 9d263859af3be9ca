package business

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"

	"highbeam/server/internal/apperror"
)

var (
	errInvalidWebsite = apperror.NewField("website", "invalid_website", "website is not an http or https address with a domain name")

	// domainPattern matches two or more labels in any script. The last starts with a letter, which excludes IP addresses.
	domainPattern = regexp.MustCompile(`^([\pL\pM\pN_-]+\.)+\pL[\pL\pM\pN-]+$`)
)

// normalizeWebsite returns value as an http or https URL. An empty value stays empty.
func normalizeWebsite(value string) (string, error) {
	if value == "" {
		return "", nil
	}
	scheme, rest, hasScheme := strings.Cut(value, "://")
	if !hasScheme || strings.ContainsAny(scheme, "/?#") {
		scheme, rest = "https", value
	}
	scheme = strings.ToLower(scheme)
	parsed, err := url.Parse(scheme + "://" + rest)
	if err != nil || (scheme != "https" && scheme != "http") || strings.ContainsFunc(rest, unicode.IsSpace) ||
		parsed.User != nil || !domainPattern.MatchString(parsed.Hostname()) {
		return "", errInvalidWebsite
	}
	// URL.String would percent-encode an international domain name.
	return scheme + "://" + strings.Replace(rest, parsed.Host, strings.ToLower(parsed.Host), 1), nil
}
