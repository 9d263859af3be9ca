package game

import (
	"cmp"
	"errors"
	"net"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/net/idna"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// The limits of a listing.
const (
	MinPlayerCount     = 2
	MaxPlayerCount     = 8
	MaxDurationMinutes = 20
)

// Listing is what a developer states about a game. The JSON names are the names of its field errors.
type Listing struct {
	Title           string             `json:"title" minGraphemes:"1" maxGraphemes:"40"`
	URL             string             `json:"url" minGraphemes:"1" maxGraphemes:"500"`
	Description     string             `json:"description" minGraphemes:"1" maxGraphemes:"300"`
	CoverID         uuid.UUID          `json:"cover"`
	Category        model.GameCategory `json:"category"`
	ScoreType       model.ScoreType    `json:"scoreType"`
	MinPlayers      int                `json:"minPlayers"`
	MaxPlayers      int                `json:"maxPlayers"`
	DurationMinutes int                `json:"durationMinutes"`
}

// normalizeListing cleans listing in place, and returns one error that names every invalid field.
func (s *Service) normalizeListing(listing *Listing) error {
	var fields []apperror.FieldError
	if err := httpapi.NormalizeInput(listing); err != nil {
		textError, isValidation := errors.AsType[*apperror.Error](err)
		if !isValidation {
			return err
		}
		fields = textError.Fields
	}
	check := func(isValid bool, field, code, message string) {
		isReported := slices.ContainsFunc(fields, func(reported apperror.FieldError) bool { return reported.Field == field })
		if !isValid && !isReported {
			fields = append(fields, apperror.FieldError{Field: field, Code: code, Message: message})
		}
	}
	listing.Title = text.CollapseSpaces(listing.Title)
	gameURL, urlErrorCode := normalizeURL(listing.URL, s.insecureOrigin)
	listing.URL = gameURL

	check(urlErrorCode == "", "url", urlErrorCode, "url must be an HTTPS address with a domain name and no credentials or fragment")
	check(listing.CoverID != uuid.Nil, "cover", "required", "cover is required")
	check(slices.Contains(model.GameCategories, listing.Category), "category", "invalid", "category is unknown")
	check(listing.ScoreType == model.ScoreTime || listing.ScoreType == model.ScorePoints, "scoreType", "invalid", "scoreType is unknown")
	check(isPlayerCount(listing.MinPlayers), "minPlayers", "invalid", "minPlayers is outside 2 to 8")
	check(isPlayerCount(listing.MaxPlayers), "maxPlayers", "invalid", "maxPlayers is outside 2 to 8")
	check(!isPlayerCount(listing.MinPlayers) || listing.MinPlayers <= listing.MaxPlayers,
		"maxPlayers", "player_range", "maxPlayers is below minPlayers")
	check(listing.DurationMinutes >= 1 && listing.DurationMinutes <= MaxDurationMinutes,
		"durationMinutes", "invalid", "durationMinutes is outside 1 to 20")
	if len(fields) > 0 {
		return apperror.NewValidation(fields...)
	}
	return nil
}

func isPlayerCount(count int) bool { return count >= MinPlayerCount && count <= MaxPlayerCount }

// normalizeURL returns value in the form that a browser reports, so that origins compare as strings.
// An address without a scheme is taken as HTTPS. errorCode is empty for a valid address.
func normalizeURL(value, insecureOrigin string) (normalized, errorCode string) {
	if scheme, _, hasScheme := strings.Cut(value, "://"); !hasScheme || strings.ContainsAny(scheme, "/?#") {
		value = "https://" + value
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.User != nil || strings.ContainsFunc(value, unicode.IsSpace) {
		return "", "invalid"
	}
	if parsed.Fragment != "" {
		return "", "has_fragment"
	}
	if parsed.Path == "" {
		parsed.Path = "/"
	}
	if parsed.Scheme+"://"+parsed.Host == insecureOrigin {
		return parsed.String(), ""
	}
	if parsed.Scheme != "https" {
		return "", "not_https"
	}
	host, err := idna.Lookup.ToASCII(parsed.Hostname())
	if err != nil || !utf8.ValidString(parsed.Host) || !isDomainName(host) {
		return "", "invalid"
	}
	port, err := strconv.ParseUint(cmp.Or(parsed.Port(), "443"), 10, 16)
	if err != nil || port == 0 {
		return "", "invalid"
	}
	if port != 443 {
		host = net.JoinHostPort(host, strconv.FormatUint(port, 10))
	}
	parsed.Host = host
	return parsed.String(), ""
}

// isDomainName requires two labels, the last of which starts with a letter. That excludes localhost and IP addresses.
func isDomainName(host string) bool {
	labels := strings.Split(host, ".")
	return len(labels) >= 2 && !slices.Contains(labels, "") && unicode.IsLetter(rune(labels[len(labels)-1][0]))
}
