package text

import (
	"slices"
	"strings"
	"unicode"
)

// Keyword search is an overlap test between two term lists, which a GIN index answers.
// A document stores each word, its prefixes, and the word with each one letter deleted. Two words
// that are one insertion, deletion, substitution or transposition apart share such a term.
const (
	prefixMarker       = "*"
	minPrefixLength    = 2
	minFuzzyWordLength = 5
	maxWordLength      = 24
	maxQueryWordCount  = 10
	// minBodyWordBytes leaves out "a" and "2", and keeps a single Han, kana or Thai character.
	minBodyWordBytes = 3
)

// BuildSearchTerms returns the terms that make a document findable by the words of values.
func BuildSearchTerms(values ...string) []string {
	return ExpandSearchWords(ListSearchWords(values...)...)
}

// ListSearchWords returns the distinct folded words and symbols of values, sorted.
func ListSearchWords(values ...string) []string {
	document := strings.Join(values, " ")
	words := listSymbols(document)
	for _, word := range splitWords(document) {
		words = append(words, string(word))
	}
	slices.Sort(words)
	return slices.Compact(words)
}

// ExpandSearchWords returns the distinct terms of words, which come from ListSearchWords. A body term is its own only term.
func ExpandSearchWords(words ...string) []string {
	terms := append([]string{}, words...)
	for _, word := range words {
		if IsBodyTerm(word) {
			continue
		}
		characters := []rune(word)
		for length := minPrefixLength; length < len(characters); length++ {
			terms = append(terms, string(characters[:length])+prefixMarker)
		}
		if len(characters) >= minFuzzyWordLength {
			terms = append(terms, listDeletions(characters)...)
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

// BuildBodyTerms returns the terms that make a long text findable by its whole words, without
// prefixes or typos, so that the index grows by about one term for each word.
func BuildBodyTerms(body string) []string {
	var terms []string
	for _, characters := range splitWords(body) {
		// A query's deletions have no marker, so "tour" does not match "our".
		for _, word := range []string{string(characters), strings.TrimSuffix(string(characters), "s")} {
			if len(word) >= minBodyWordBytes {
				terms = append(terms, word+prefixMarker)
			}
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

// IsBodyTerm reports whether term has the form that BuildBodyTerms returns.
func IsBodyTerm(term string) bool {
	return term != prefixMarker && strings.HasSuffix(term, prefixMarker)
}

// BuildQueryTerms returns one term list for each word of query. A document matches if it has a term of every list.
// A query without words, such as "%", searches for its symbols.
func BuildQueryTerms(query string) [][]string {
	var termLists [][]string
	for _, word := range splitWords(query) {
		terms := []string{string(word), string(word) + prefixMarker}
		// The typed word can be one letter shorter than the stored one.
		if len(word) >= minFuzzyWordLength-1 {
			terms = append(terms, listDeletions(word)...)
		}
		termLists = append(termLists, terms)
	}
	if len(termLists) == 0 {
		termLists = slices.Collect(slices.Chunk(listSymbols(query), 1))
	}
	return termLists[:min(len(termLists), maxQueryWordCount)]
}

// splitWords folds value into words. In a script without spaces, each character is a word.
func splitWords(value string) [][]rune {
	var spaced strings.Builder
	for _, character := range ConvertDigitsToASCII(value) {
		if unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai) {
			spaced.WriteString(" " + string(character) + " ")
		} else {
			spaced.WriteRune(character)
		}
	}
	var words [][]rune
	for _, word := range SplitSearchWords(spaced.String()) {
		characters := []rune(word)
		words = append(words, characters[:min(len(characters), maxWordLength)])
	}
	return words
}

func listDeletions(word []rune) []string {
	deletions := make([]string, len(word))
	for index := range word {
		deletions[index] = string(word[:index]) + string(word[index+1:])
	}
	return deletions
}

func listSymbols(value string) []string {
	symbols := []string{}
	for _, character := range value {
		if unicode.In(character, unicode.Punct, unicode.Symbol) {
			symbols = append(symbols, string(character))
		}
	}
	return symbols
}
