package business

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzNormalizeWebsite(f *testing.F) {
	for _, seed := range []string{"Example.com/a?b=c://d", "HTTP://münchen.example:8080", "javascript:alert(1)", "https://a@example.com"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		normalized, err := normalizeWebsite(input)
		if err != nil || input == "" {
			return
		}
		parsed, err := url.Parse(normalized)
		require.NoError(t, err)
		assert.Contains(t, []string{"http", "https"}, parsed.Scheme)
		assert.Nil(t, parsed.User)
		again, err := normalizeWebsite(normalized)
		require.NoError(t, err)
		assert.Equal(t, normalized, again)
	})
}
