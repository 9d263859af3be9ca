package text_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"highbeam/server/internal/text"
)

func isMatch(document, query string) bool {
	documentTerms := text.BuildSearchTerms(document)
	for _, terms := range text.BuildQueryTerms(query) {
		if !slices.ContainsFunc(terms, func(term string) bool { return slices.Contains(documentTerms, term) }) {
			return false
		}
	}
	return true
}

func TestSearchTerms_MatchTheirOwnDocument(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		document := rapid.String().Draw(t, "document")

		assert.True(t, isMatch(document, document))
	})
}

func TestSearchTerms_TolerateOneTypo(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-z]{5,15}`).Draw(t, "word")
		index := rapid.IntRange(0, len(word)-2).Draw(t, "index")
		head, first, second, tail := word[:index], word[index:index+1], word[index+1:index+2], word[index+2:]

		assert.True(t, isMatch(word, head+second+tail), "deletion")
		assert.True(t, isMatch(word, head+"x"+first+second+tail), "insertion")
		assert.True(t, isMatch(word, head+"x"+second+tail), "substitution")
		assert.True(t, isMatch(word, head+second+first+tail), "transposition")
	})
}
