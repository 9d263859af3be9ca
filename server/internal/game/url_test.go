package game

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

const devOrigin = "http://localhost:8083"

func TestNormalizeURL_AcceptsUsualSpellings(t *testing.T) {
	for input, expected := range map[string]string{
		"games.example.com":                         "https://games.example.com/",
		"HTTPS://Games.Example.COM:443/Rally?map=2": "https://games.example.com/Rally?map=2",
		"https://spiele.münchen.de:8443/#":          "https://spiele.xn--mnchen-3ya.de:8443/",
		"games.example.com:065535":                  "https://games.example.com:65535/",
		devOrigin + "/?track=sprint":                devOrigin + "/?track=sprint",
	} {
		normalized, errorCode := normalizeURL(input, devOrigin)
		assert.Empty(t, errorCode, input)
		assert.Equal(t, expected, normalized)
	}
}

func TestNormalizeURL_NamesTheCause(t *testing.T) {
	for input, expectedCode := range map[string]string{
		"http://games.example.com":        "not_https",
		"http://localhost:8084":           "not_https",
		"file:///games/index.html":        "not_https",
		"https://games.example.com/#play": "has_fragment",
		"javascript:alert(1)":             "invalid",
		"https://user@games.example.com":  "invalid",
		"https://localhost":               "invalid",
		"https://192.0.2.1/":              "invalid",
		"https://*.example.com/":          "invalid",
		"https://games.example.com/a b":   "invalid",
		"https://games.example.com:65536": "invalid",
		"https://games.example.com:0":     "invalid",
		"://":                             "invalid",
	} {
		_, errorCode := normalizeURL(input, devOrigin)
		assert.Equal(t, expectedCode, errorCode, input)
	}
}

func TestNormalizeURL_ReturnsStableHTTPSAddress(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := rapid.StringMatching(`(https://|http://|//)?[a-zA-Zü]{1,4}(\.[a-z0-9]{0,3}){0,2}(:[0-9]{0,4})?[/?#%a-z;"]{0,6}`).Draw(t, "input")
		normalized, errorCode := normalizeURL(input, "")
		if errorCode != "" {
			return
		}
		repeated, _ := normalizeURL(normalized, "")
		assert.Equal(t, normalized, repeated)
		assert.True(t, strings.HasPrefix(normalized, "https://") && !strings.Contains(normalized, "#"), normalized)
	})
}
