package city

import (
	"cmp"
	"math"
	"slices"
	"sort"
	"sync"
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
	maxLatitudeDelta := radiusKm / kmPerLatitudeDegree
	for _, candidate := range listCitiesBetween(origin.latitude-maxLatitudeDelta, origin.latitude+maxLatitudeDelta) {
		if distanceKm := computeHaversineKm(&origin, candidate); distanceKm <= radiusKm && candidate.ID != id {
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

var loadCitiesByLatitude = sync.OnceValue(func() []*City {
	cities := loadCities()
	sorted := make([]*City, len(cities))
	for index := range cities {
		sorted[index] = &cities[index]
	}
	slices.SortFunc(sorted, func(a, b *City) int { return cmp.Compare(a.latitude, b.latitude) })
	return sorted
})

// listCitiesBetween returns the cities from minLatitude to maxLatitude inclusive. Callers must not modify the slice.
func listCitiesBetween(minLatitude, maxLatitude float64) []*City {
	sorted := loadCitiesByLatitude()
	start := sort.Search(len(sorted), func(index int) bool { return sorted[index].latitude >= minLatitude })
	end := sort.Search(len(sorted), func(index int) bool { return sorted[index].latitude > maxLatitude })
	return sorted[start:end]
}

func computeHaversineKm(first, second *City) float64 {
	latitudeSine := math.Sin((second.latitude - first.latitude) * radiansPerDegree / 2)
	longitudeSine := math.Sin((second.longitude - first.longitude) * radiansPerDegree / 2)
	cosineProduct := math.Cos(first.latitude*radiansPerDegree) * math.Cos(second.latitude*radiansPerDegree)
	haversine := latitudeSine*latitudeSine + cosineProduct*longitudeSine*longitudeSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}
