package apperror_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apperror"
)

func TestWithParams_MatchesItsOriginal(t *testing.T) {
	err := apperror.ErrRateLimited.WithParams(map[string]string{"retryAfterSeconds": "30"})

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
	assert.NotErrorIs(t, err, apperror.ErrNotFound)
}

func TestNewField_MatchesNoOtherValidationError(t *testing.T) {
	assert.NotErrorIs(t, apperror.NewField("name", "required", ""), apperror.NewField("body", "required", ""))
}
