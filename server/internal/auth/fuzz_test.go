package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParsePhone(f *testing.F) {
	f.Add("07700 900123", "gb")
	f.Add("+1 (214) 555-0100 x5", "")
	f.Add("tel:٠٧٧٠٠٩٠٠١٢٣;phone-context=+44", "GB")
	f.Fuzz(func(t *testing.T, input, country string) {
		destination, err := parsePhone(input, country)
		if err != nil {
			return
		}
		require.Regexp(t, `^\+[1-9]\d+$`, string(destination))
		assert.False(t, destination.IsEmail())
	})
}

func FuzzExtractDigits(f *testing.F) {
	for _, seed := range []string{"042 917", "٠٤٢-９１７", "code: 𝟎𝟜𝟤"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		assert.Regexp(t, `^[0-9]*$`, ExtractDigits(input))
	})
}
