package httpapi_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
)

func TestNormalizeInput_RefusesNaN(t *testing.T) {
	input := struct {
		RadiusKm float64 `query:"radiusKm"`
	}{math.NaN()}

	assert.Equal(t, apperror.NewField("radiusKm", "invalid", "number is NaN"), httpapi.NormalizeInput(&input))
}
