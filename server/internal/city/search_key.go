package city

import (
	"strings"

	"highbeam/server/internal/text"
)

var wordAbbreviations = map[string]string{"saint": "st", "sainte": "ste", "sankt": "st", "mount": "mt", "fort": "ft"}

// buildSearchKey returns the form in which names and queries are compared. After a change to it, run generate_data.sh.
func buildSearchKey(value string) string {
	return joinSearchWords(text.SplitSearchWords(value))
}

// joinSearchWords abbreviates every word but the last, which may be the
// incomplete start of a longer one: "fort" must still match "Fortaleza".
func joinSearchWords(words []string) string {
	var key strings.Builder
	for index, word := range words {
		if abbreviation, exists := wordAbbreviations[word]; exists && index < len(words)-1 {
			word = abbreviation
		}
		if index > 0 {
			key.WriteByte(' ')
		}
		key.WriteString(word)
	}
	return key.String()
}
