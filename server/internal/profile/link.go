package profile

import (
	"context"
	"crypto/rand"
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"highbeam/server/internal/model"
)

const (
	// slugSecretLength base32 characters hold 80 random bits.
	slugSecretLength  = 16
	maxSlugNameLength = 24
)

var slugPattern = regexp.MustCompile(`^[A-Za-z0-9-]{1,64}$`)

// EnablePublicLink returns the driver's public link, and creates one if the link is off.
func (s *Service) EnablePublicLink(ctx context.Context, driverID uuid.UUID) (PublicLink, error) {
	var slug *string
	err := s.runLocked(ctx, driverID, func(tx *gorm.DB, profile model.DriverProfile) error {
		if slug = profile.PublicSlug; slug != nil {
			return nil
		}
		var user model.User
		if err := tx.Take(&user, "id = ?", driverID).Error; err != nil {
			return err
		}
		slug = new(createSlug(user.DisplayName))
		return updateProfileColumns(tx, driverID, map[string]any{"public_slug": slug})
	})
	return PublicLink{URL: s.buildPublicURL(slug)}, err
}

// DisablePublicLink turns the driver's link off for good. A later link has another slug.
func (s *Service) DisablePublicLink(ctx context.Context, driverID uuid.UUID) error {
	return updateProfileColumns(s.db.WithContext(ctx), driverID, map[string]any{"public_slug": nil})
}

func (s *Service) buildPublicURL(slug *string) string {
	if slug == nil {
		return ""
	}
	return s.publicOrigin + "/d/" + *slug
}

// createSlug returns the ASCII letters of displayName followed by a random secret.
func createSlug(displayName string) string {
	name := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return ' '
		}
		if character >= 'a' && character <= 'z' {
			return character
		}
		return -1
	}, strings.ToLower(norm.NFD.String(displayName)))
	words := strings.Fields(name[:min(len(name), maxSlugNameLength)])
	return strings.Join(append(words, strings.ToLower(rand.Text()[:slugSecretLength])), "-")
}
