package webpage

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSplitAddress_SplitsBeforeSeparators(t *testing.T) {
	assert.Equal(t, []string{"amara", "@example", ".com"}, splitAddress("amara@example.com"))
	assert.Equal(t, []string{"https:", "//example", ".com", "/"}, splitAddress("https://example.com/"))
}
