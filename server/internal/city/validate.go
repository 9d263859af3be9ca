package city

import (
	"fmt"

	"highbeam/server/internal/apperror"
)

// Validate returns the city with a client-supplied id, or an error on field if there is none.
func Validate(field string, id int32) (City, error) {
	found, exists := Find(id)
	if !exists {
		return City{}, apperror.NewField(field, "invalid", fmt.Sprintf("no city has id %d", id))
	}
	return found, nil
}
