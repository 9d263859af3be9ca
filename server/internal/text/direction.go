package text

import (
	"strings"

	"golang.org/x/text/unicode/bidi"
)

// ForceLeftToRight keeps the word order of an English sentence that may start with a right-to-left name.
func ForceLeftToRight(sentence string) string {
	if strings.ContainsFunc(sentence, isRightToLeft) {
		return "\u200e" + sentence
	}
	return sentence
}

func isRightToLeft(character rune) bool {
	properties, _ := bidi.LookupRune(character)
	return properties.Class() == bidi.R || properties.Class() == bidi.AL
}
