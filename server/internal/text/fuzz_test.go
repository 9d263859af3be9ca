package text

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzNormalize(f *testing.F) {
	for _, seed := range []string{" e\u0301\r\n", "\u200b\u0301a", "a\r\r\nb"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if utf8.ValidString(input) {
			normalized := Normalize(input)
			assert.Equal(t, normalized, Normalize(normalized))
			assert.NotContains(t, normalized, "\r")
		}
	})
}

func FuzzBuildQueryTerms(f *testing.F) {
	for _, seed := range []string{"King's Lynn", "C+E ٤٤t", "運転手", "%", "Straße"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, document string) {
		storedTerms := BuildSearchTerms(document)
		for _, queryTerms := range BuildQueryTerms(document) {
			assert.Contains(t, storedTerms, queryTerms[0], "a document must match its own text")
		}
	})
}
