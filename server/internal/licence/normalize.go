package licence

import (
	"fmt"
	"strings"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/text"
)

const (
	maxCodeCount      = 20
	maxFreeTextLength = 40
	// maxFreeTextBytes keeps a code below the size limit of an index entry, as a grapheme has no maximum size.
	maxFreeTextBytes = 2000
)

// NormalizeClasses returns client-supplied class codes in their stored form,
// without duplicates, or an error on field. Free text is stored in upper case,
// so that "br:e" meets a requirement for "BR:E".
func NormalizeClasses(field string, codes []string) ([]string, error) {
	return normalizeCodes(classTables, field, codes)
}

// NormalizeCredentials is NormalizeClasses for credential codes.
func NormalizeCredentials(field string, codes []string) ([]string, error) {
	return normalizeCodes(credentialTables, field, codes)
}

func normalizeCodes(tables map[string]table, field string, codes []string) ([]string, error) {
	if len(codes) > maxCodeCount {
		return nil, apperror.NewField(field, "too_long", fmt.Sprintf("expected at most %d codes", maxCodeCount))
	}
	normalized := []string{}
	for _, code := range codes {
		storedCode, err := normalizeCode(tables, field, code)
		if err != nil {
			return nil, err
		}
		normalized = appendUnique(normalized, storedCode)
	}
	return normalized, nil
}

func normalizeCode(tables map[string]table, field, code string) (string, error) {
	prefix, localCode := splitCode(strings.ToUpper(code))
	jurisdiction := resolveJurisdiction(strings.TrimSpace(prefix))
	localCode = text.CollapseSpaces(text.Normalize(localCode))

	if definitions, isCatalogued := tables[jurisdiction]; isCatalogued {
		if _, exists := definitions.findDefinition(localCode); !exists {
			return "", apperror.NewField(field, "invalid", "code is not in the catalogue of jurisdiction "+jurisdiction)
		}
		return joinCode(jurisdiction, localCode), nil
	}
	if !city.IsCountryCode(jurisdiction) || localCode == "" {
		return "", apperror.NewField(field, "invalid", "expected a code of the form <jurisdiction>:<text>")
	}
	if text.CountGraphemes(localCode) > maxFreeTextLength || len(localCode) > maxFreeTextBytes {
		return "", apperror.NewField(field, "too_long", fmt.Sprintf("expected at most %d graphemes of free text", maxFreeTextLength))
	}
	return joinCode(jurisdiction, localCode), nil
}
