package city

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const (
	leedsID    = 2644688
	bradfordID = 2654993
	londonID   = 2643743
	saoPauloID = 3448439
	unknownID  = 1
)

func drawCity(t *rapid.T) City {
	cities := loadCities()
	return cities[rapid.IntRange(0, len(cities)-1).Draw(t, "index")]
}

func TestFind_ReturnsCity(t *testing.T) {
	leeds, exists := Find(leedsID)

	require.True(t, exists)
	assert.Equal(t, []string{"Leeds", "England", "GB", "Europe/London"}, []string{leeds.Name, leeds.Region, leeds.Country, leeds.TimeZone})
}

func TestFind_ReportsUnknownID(t *testing.T) {
	for _, id := range []int32{-1, 0, unknownID, 1<<31 - 1} {
		_, exists := Find(id)
		assert.False(t, exists, id)
	}
}

func TestFind_ReachesEveryCity(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := drawCity(t)
		found, _ := Find(expected.ID)
		assert.Equal(t, expected, found)
	})
}

func TestGet_KeepsUnknownID(t *testing.T) {
	assert.Equal(t, City{ID: unknownID}, Get(unknownID))
}

func TestLoadLocation_AppliesDaylightSaving(t *testing.T) {
	noon := time.Date(2027, time.July, 1, 12, 0, 0, 0, time.UTC)

	assert.Equal(t, 13, noon.In(Get(leedsID).LoadLocation()).Hour())
}

func TestDataset_HasTimeZoneAndCountryForEveryCity(t *testing.T) {
	citiesByArea := map[string]City{}
	for _, found := range loadCities() {
		citiesByArea[found.Country+found.TimeZone] = found
	}
	for _, found := range citiesByArea {
		assert.Equal(t, found.TimeZone, found.LoadLocation().String())
		assert.True(t, IsCountryCode(found.Country), found.Country)
	}
}

func TestMeasureDistanceKm_ReturnsGreatCircleDistance(t *testing.T) {
	assert.InDelta(t, 272, MeasureDistanceKm(leedsID, londonID), 3)
}

func TestFindIDsWithin_ExcludesCitiesOutsideRadius(t *testing.T) {
	ids := FindIDsWithin(leedsID, 40)

	assert.Contains(t, ids, int32(bradfordID))
	assert.NotContains(t, ids, int32(londonID))
}

func TestFindIDsWithin_ReturnsOnlyOriginForZeroRadius(t *testing.T) {
	assert.Equal(t, []int32{leedsID}, FindIDsWithin(leedsID, 0))
}

func TestFindIDsWithin_OrdersNearestFirst(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		origin := drawCity(t)
		radiusKm := rapid.Float64Range(0, 100).Draw(t, "radiusKm")

		ids := FindIDsWithin(origin.ID, radiusKm)

		var distances []float64
		for _, id := range ids {
			distances = append(distances, MeasureDistanceKm(origin.ID, id))
		}
		assert.Equal(t, origin.ID, ids[0])
		assert.IsNonDecreasing(t, append(distances, radiusKm))
	})
}

func TestListCountries_DescribesCountries(t *testing.T) {
	assert.Subset(t, ListCountries(), []Country{
		{Code: "GB", Name: "United Kingdom", CallingCode: 44, Currency: "GBP"},
		{Code: "HR", Name: "Croatia", CallingCode: 385, Currency: "EUR"},
		{Code: "PK", Name: "Pakistan", CallingCode: 92, Currency: "PKR"},
	})
}

func TestListCountries_HasNameAndCurrencyForEveryCountry(t *testing.T) {
	for _, country := range ListCountries() {
		assert.NotEmpty(t, country.Name, country.Code)
		assert.NotEqual(t, "XXX", country.Currency, country.Code)
	}
}
