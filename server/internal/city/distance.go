package city

import (
	"cmp"
	"math"
	"slices"
)

const (
	earthRadiusKm       = 6371.0
	radiansPerDegree    = math.Pi / 180
	kmPerLatitudeDegree = earthRadiusKm * radiansPerDegree
)

// MeasureDistanceKm returns the great-circle distance between two stored city ids.
func MeasureDistanceKm(firstID, secondID int32) float64 {
	first, second := Get(firstID), Get(secondID)
	return computeHaversineKm(&first, &second)
}

// FindIDsWithin returns id followed by the ids of the cities within radiusKm
// of it, nearest first. A radiusKm of 0 or an unknown id gives only id.
func FindIDsWithin(id int32, radiusKm float64) []int32 {
	ids := []int32{id}
	origin, exists := Find(id)
	if !exists || radiusKm <= 0 {
		return ids
	}

	type neighbor struct {
		id         int32
		distanceKm float64
	}
	var neighbors []neighbor
	cities := loadCities()
	maxLatitudeDelta := radiusKm / kmPerLatitudeDegree
	for index := range cities {
		candidate := &cities[index]
		// The latitude bound skips the trigonometry for nearly every row.
		if math.Abs(candidate.latitude-origin.latitude) > maxLatitudeDelta || candidate.ID == id {
			continue
		}
		if distanceKm := computeHaversineKm(&origin, candidate); distanceKm <= radiusKm {
			neighbors = append(neighbors, neighbor{candidate.ID, distanceKm})
		}
	}
	slices.SortFunc(neighbors, func(a, b neighbor) int {
		return cmp.Or(cmp.Compare(a.distanceKm, b.distanceKm), cmp.Compare(a.id, b.id))
	})
	for _, found := range neighbors {
		ids = append(ids, found.id)
	}
	return ids
}

func computeHaversineKm(first, second *City) float64 {
	latitudeSine := math.Sin((second.latitude - first.latitude) * radiansPerDegree / 2)
	longitudeSine := math.Sin((second.longitude - first.longitude) * radiansPerDegree / 2)
	cosineProduct := math.Cos(first.latitude*radiansPerDegree) * math.Cos(second.latitude*radiansPerDegree)
	haversine := latitudeSine*latitudeSine + cosineProduct*longitudeSine*longitudeSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}
