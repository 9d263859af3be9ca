package admin

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestGetAxisMax_FitsTheValueClosely(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		maxValue := rapid.IntRange(0, 10_000_000).Draw(t, "maxValue")

		axisMax := getAxisMax(maxValue)

		assert.GreaterOrEqual(t, axisMax, maxValue)
		assert.LessOrEqual(t, axisMax, max(2, 2*maxValue))
		assert.Zero(t, axisMax%2)
	})
}
