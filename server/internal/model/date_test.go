package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/model"
)

func TestDateGetStart_HandlesASkippedMidnight(t *testing.T) {
	santiago, err := time.LoadLocation("America/Santiago")
	require.NoError(t, err)

	start := model.Date("2024-09-08").GetStart(santiago)

	assert.Equal(t, "2024-09-08T01:00:00-03:00", start.Format(time.RFC3339))
}

func TestDateAddDays_CrossesALeapDay(t *testing.T) {
	assert.Equal(t, model.Date("2028-03-01"), model.Date("2028-02-28").AddDays(2))
}

func TestDateValidate_RejectsYearZero(t *testing.T) {
	assert.Error(t, model.Date("0000-01-01").Validate())
}
