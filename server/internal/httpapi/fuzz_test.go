package httpapi

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

func FuzzNormalizeInput(f *testing.F) {
	f.Add(" e\u0301 ", "2028-02-29")
	f.Add("a\x00", "0000-01-01")
	f.Fuzz(func(t *testing.T, title, date string) {
		input := struct {
			Title string     `json:"title" minGraphemes:"1" maxGraphemes:"5"`
			Date  model.Date `json:"date"`
		}{title, model.Date(date)}
		if NormalizeInput(&input) != nil {
			return
		}
		assert.True(t, utf8.ValidString(input.Title) && !strings.ContainsRune(input.Title, 0))
		assert.Contains(t, []int{1, 2, 3, 4, 5}, text.CountGraphemes(input.Title))
		assert.Equal(t, input.Date, model.GetDate(input.Date.GetStart(time.UTC)))
	})
}

func FuzzParseBearerToken(f *testing.F) {
	for _, seed := range []string{"Bearer a.b.c", "bearer  a ", "Basic a", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, header string) {
		token := ParseBearerToken(header)
		assert.Equal(t, token, ParseBearerToken("Bearer "+token))
		assert.True(t, token == "" || strings.HasPrefix(strings.ToLower(header), "bearer "))
	})
}
