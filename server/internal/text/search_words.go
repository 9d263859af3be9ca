package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacements covers the letters that Unicode does not decompose into a base letter and a mark.
var letterReplacements = map[rune]string{
	'ß': "ss", 'æ': "ae", 'œ': "oe", 'ø': "o", 'ł': "l", 'đ': "d", 'ð': "d", 'þ': "th", 'ı': "i", 'ħ': "h", 'ς': "σ",
}

// SplitSearchWords returns the words of value in lower case, without accents or punctuation.
func SplitSearchWords(value string) []string {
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
