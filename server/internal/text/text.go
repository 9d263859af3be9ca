// Package text normalizes, measures and folds text that users type.
package text

import (
	"strings"
	"unicode"

	"github.com/clipperhouse/uax29/v2/graphemes"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Normalize returns value in NFC with LF line endings, without leading or trailing blank characters.
func Normalize(value string) string {
	return strings.TrimFunc(norm.NFC.String(lineEndingReplacer.Replace(value)), isBlank)
}

func isBlank(character rune) bool {
	return unicode.IsSpace(character) || character == '\u200b' || character == '\ufeff'
}

// CountGraphemes returns the number of characters that a user sees in value.
func CountGraphemes(value string) int {
	count := 0
	for iterator := graphemes.FromString(value); iterator.Next(); {
		count++
	}
	return count
}

// Truncate returns at most maxGraphemes characters of value, followed by an ellipsis if any were removed.
func Truncate(value string, maxGraphemes int) string {
	iterator := graphemes.FromString(value)
	for count := 0; iterator.Next(); count++ {
		if count == maxGraphemes {
			return strings.TrimSpace(value[:iterator.Start()]) + "…"
		}
	}
	return value
}

// CollapseSpaces replaces each run of white space in value with one space.
func CollapseSpaces(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

// FoldCase returns a key that is equal for values that differ only in letter case or spacing.
func FoldCase(value string) string {
	return CollapseSpaces(cases.Fold().String(norm.NFKC.String(value)))
}

// EscapeLike escapes the wildcards of a SQL LIKE pattern in value.
func EscapeLike(value string) string {
	return likeReplacer.Replace(value)
}

var likeReplacer = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// ConvertDigitsToASCII replaces the decimal digits of every script in value with 0 to 9.
func ConvertDigitsToASCII(value string) string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsDigit(character) {
			return character
		}
		// Unicode encodes digits as contiguous runs of 0 to 9, and some runs are adjacent.
		runStart := character
		for unicode.IsDigit(runStart - 1) {
			runStart--
		}
		return '0' + (character-runStart)%10
	}, value)
}
