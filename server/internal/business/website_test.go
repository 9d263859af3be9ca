package business

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestNormalizeWebsite_AcceptsUsualSpellings(t *testing.T) {
	for input, expected := range map[string]string{
		"":                                 "",
		"www.example.com":                  "https://www.example.com",
		"Example.COM/Jobs?Area=1":          "https://example.com/Jobs?Area=1",
		"HTTP://example.com/":              "http://example.com/",
		"example.com:8443":                 "https://example.com:8443",
		"müller.example":                   "https://müller.example",
		"example.com/?from=https://a.test": "https://example.com/?from=https://a.test",
	} {
		actual, err := normalizeWebsite(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeWebsite_RejectsOtherText(t *testing.T) {
	for _, input := range []string{
		"javascript:alert(1)", "JavaScript://example.com/%0Aalert(1)", "data:text/html,hello", "ftp://example.com",
		"mailto:jobs@example.com", "jobs@example.com", "our website", "example", "https://", "example.com/two words",
	} {
		_, err := normalizeWebsite(input)

		assert.ErrorIs(t, err, errInvalidWebsite, input)
	}
}

func TestNormalizeWebsite_ReturnsStableWebURL(t *testing.T) {
	fragments := rapid.SampledFrom([]string{"http", "https", "javascript", "://", ":", "/", ".", "@", "?", "#", "Example.com", "é", "80"})
	rapid.Check(t, func(t *rapid.T) {
		input := ""
		for _, fragment := range rapid.SliceOfN(fragments, 1, 6).Draw(t, "fragments") {
			input += fragment
		}
		normalized, err := normalizeWebsite(input)
		if err != nil {
			return
		}
		parsed, err := url.Parse(normalized)
		require.NoError(t, err)
		assert.Contains(t, []string{"http", "https"}, parsed.Scheme)
		repeated, err := normalizeWebsite(normalized)
		require.NoError(t, err)
		assert.Equal(t, normalized, repeated)
	})
}
