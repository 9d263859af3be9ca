package city

import (
	"fmt"
	"math"
)

// FormatCoordinates returns the city's point on the unit sphere as a PostgreSQL cube.
// The straight-line distance between two such points orders them as the great-circle distance does.
func (c City) FormatCoordinates() string {
	latitudeSine, latitudeCosine := math.Sincos(c.latitude * radiansPerDegree)
	longitudeSine, longitudeCosine := math.Sincos(c.longitude * radiansPerDegree)
	return fmt.Sprintf("(%.7f, %.7f, %.7f)", latitudeCosine*longitudeCosine, latitudeCosine*longitudeSine, latitudeSine)
}
