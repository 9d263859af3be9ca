package text

import (
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/unicode/bidi"
)

var rightToLeftClasses = []bidi.Class{bidi.R, bidi.AL, bidi.RLE, bidi.RLO, bidi.RLI}

// FormatSentence fills the %s verbs of an English format with names. A right-to-left name becomes a Unicode
// directional isolate, because a bare one reorders the words, numbers and punctuation beside it.
func FormatSentence(format string, names ...string) string {
	arguments := make([]any, len(names))
	for index, name := range names {
		if strings.ContainsFunc(name, isRightToLeft) {
			name = "\u2068" + name + "\u2069"
		}
		arguments[index] = name
	}
	return fmt.Sprintf(format, arguments...)
}

// ForceLeftToRight keeps the word order of an English sentence that may start with a right-to-left name.
func ForceLeftToRight(sentence string) string {
	if strings.ContainsFunc(sentence, isRightToLeft) {
		return "\u200e" + sentence
	}
	return sentence
}

func isRightToLeft(character rune) bool {
	properties, _ := bidi.LookupRune(character)
	return slices.Contains(rightToLeftClasses, properties.Class())
}
