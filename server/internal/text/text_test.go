package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"highbeam/server/internal/text"
)

func TestNormalize_TrimsAndComposes(t *testing.T) {
	assert.Equal(t, "Jos\u00e9\nSilva", text.Normalize("\ufeff Jose\u0301\r\nSilva\u00a0"))
}

func TestNormalize_IsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		normalized := text.Normalize(rapid.String().Draw(t, "value"))

		assert.Equal(t, normalized, text.Normalize(normalized))
	})
}

func TestCountGraphemes_CountsAnEmojiSequenceOnce(t *testing.T) {
	assert.Equal(t, 2, text.CountGraphemes("👩🏽\u200d🔧🇬🇧"))
}

func TestTruncate_KeepsWholeGraphemes(t *testing.T) {
	assert.Equal(t, "a🇬🇧…", text.Truncate("a🇬🇧🇩🇪", 2))
}

func TestFoldCase_IgnoresCaseAndSpacing(t *testing.T) {
	assert.Equal(t, text.FoldCase("Night Shift"), text.FoldCase(" NIGHT\u00a0 shift"))
}

func TestEscapeLike_EscapesWildcards(t *testing.T) {
	assert.Equal(t, `50\%\_\\`, text.EscapeLike(`50%_\`))
}

func TestConvertDigitsToASCII_ConvertsEveryDigitOfAScript(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		zero := rapid.SampledFrom([]rune{'0', '٠', '۰', '०', '০', '๐', '０', '𝟘'}).Draw(t, "zero")
		digit := rapid.Int32Range(0, 9).Draw(t, "digit")

		assert.Equal(t, string('0'+digit), text.ConvertDigitsToASCII(string(zero+digit)))
	})
}
