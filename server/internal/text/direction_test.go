package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/text"
)

func TestFormatSentence_LeavesLeftToRightNamesBare(t *testing.T) {
	assert.Equal(t, "Zoë applied for 100% nights.", text.FormatSentence("%s applied for %s.", "Zoë", "100% nights"))
}

func TestFormatSentence_IsolatesEachRightToLeftName(t *testing.T) {
	assert.Equal(t, "\u2068نور\u2069 at \u2068חיפה 2\u2069.", text.FormatSentence("%s at %s.", "نور", "חיפה 2"))
}

func TestFormatSentence_IsolatesDirectionOverride(t *testing.T) {
	assert.Equal(t, "\u2068\u202eSam\u2069 replied", text.FormatSentence("%s replied", "\u202eSam"))
}
