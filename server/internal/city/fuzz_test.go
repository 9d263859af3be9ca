package city

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzSearch(f *testing.F) {
	f.Add("St. Étienne, Loire", "FR")
	f.Add("\u0301,,", "")
	f.Add("東京", "jp")
	f.Fuzz(func(t *testing.T, query, country string) {
		const limit = 5
		results := Search(query, country, limit)
		assert.LessOrEqual(t, len(results), limit)
		for _, result := range results {
			_, err := Validate("cityId", result.ID)
			assert.NoError(t, err)
		}
	})
}
