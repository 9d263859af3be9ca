package city

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacements covers the letters that Unicode does not decompose into a base letter and a mark.
var letterReplacements = map[rune]string{
	'ß': "ss", 'æ': "ae", 'œ': "oe", 'ø': "o", 'ł': "l", 'đ': "d", 'ð': "d", 'þ': "th", 'ı': "i", 'ħ': "h", 'ς': "σ",
}

var wordAbbreviations = map[string]string{"saint": "st", "sainte": "ste", "sankt": "st", "mount": "mt", "fort": "ft"}

// splitSearchWords returns the words of value in lower case, without accents or punctuation.
func splitSearchWords(value string) []string {
	var folded strings.Builder
	for _, character := range norm.NFKD.String(value) {
		character = unicode.ToLower(character)
		switch {
		case letterReplacements[character] != "":
			folded.WriteString(letterReplacements[character])
		case unicode.In(character, unicode.Mn, unicode.Cf), strings.ContainsRune("'‘’ʻʼ`", character):
			// Dropped without a word break: "King's Lynn" is "kings lynn".
		case unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mc):
			folded.WriteRune(character)
		default:
			folded.WriteByte(' ')
		}
	}
	return strings.Fields(folded.String())
}

// buildSearchKey returns the form in which names and queries are compared.
func buildSearchKey(value string) string {
	return joinSearchWords(splitSearchWords(value))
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
