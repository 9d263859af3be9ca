package game

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzNormalizeURL(f *testing.F) {
	for _, seed := range []string{"Games.example.com:0443/rally?a=b", "https://münchen.example", "http://example.com", "example.com/#a", "://", "a.%ff", "a.\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		normalized, errorCode := normalizeURL(input, "")
		if errorCode != "" {
			return
		}
		assert.True(t, strings.HasPrefix(normalized, "https://"), normalized)
		assert.NotContains(t, normalized, "#")
		again, _ := normalizeURL(normalized, "")
		assert.Equal(t, normalized, again)
	})
}
