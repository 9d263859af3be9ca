package licence

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzNormalizeClasses(f *testing.F) {
	for _, seed := range []string{"GB:CE", "de:c1e", " br : e ", "BR:ß:ǆ", ":"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, code string) {
		stored, err := NormalizeClasses("classes", []string{code})
		if err != nil {
			return
		}
		// An edit form sends the stored codes back, and a changed code would reset the verification.
		again, err := NormalizeClasses("classes", stored)
		require.NoError(t, err)
		assert.Equal(t, stored, again)
	})
}
