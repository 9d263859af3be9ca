package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestCreateSlug_FoldsAccents(t *testing.T) {
	assert.Regexp(t, `^rosa-jimenez-oneil-[a-z2-7]{16}$`, createSlug("Rosa Jiménez-O'Neil"))
}

func TestCreateSlug_MatchesRoutePatternForAnyName(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		assert.Regexp(t, slugPattern, createSlug(rapid.String().Draw(t, "displayName")))
	})
}
