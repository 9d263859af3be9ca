package city

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"sync"

	"highbeam/server/internal/text"
)

// A match scores its city's population times the factors that apply, so results
// are biggest first among matches of the same kind.
const (
	primaryNameFactor = 20
	exactMatchFactor  = 30
)

// Search returns up to limit cities with a name or alternate name that starts
// with query, ignoring case, accents and punctuation. The query may end with a
// region or country ("leeds, england"). A non-empty country (ISO 3166-1
// alpha-2) restricts the results. An empty query gives the biggest cities.
func Search(query, country string, limit int) []City {
	country = strings.ToUpper(country)
	isInCountry := func(candidate *City) bool { return country == "" || candidate.Country == country }
	words := text.SplitSearchWords(query)
	if len(words) == 0 {
		return listBiggestCities(isInCountry, limit)
	}

	// The longest run of leading words that matches is the name; the rest names its area.
	for nameLength := len(words); nameLength > 0; nameLength-- {
		isInArea := createAreaFilter(words[nameLength:])
		scores := scoreByName(joinSearchWords(words[:nameLength]), func(candidate *City) bool {
			return isInCountry(candidate) && isInArea(candidate)
		})
		if len(scores) > 0 {
			return selectTopCities(scores, limit)
		}
	}
	return []City{}
}

func scoreByName(key string, isAllowed func(*City) bool) map[*City]int {
	rows := loadSearchRows()
	firstIndex, _ := slices.BinarySearch(rows, key)
	scores := map[*City]int{}
	for _, row := range rows[firstIndex:] {
		if !strings.HasPrefix(row, key) {
			break
		}
		entry := mustParseSearchRow(row)
		if !isAllowed(entry.city) {
			continue
		}
		score := entry.city.population
		if entry.isPrimaryName {
			score *= primaryNameFactor
		}
		if entry.key == key {
			score *= exactMatchFactor
		}
		scores[entry.city] = max(scores[entry.city], score)
	}
	return scores
}

// loadCitiesByPopulation returns all cities, biggest first.
var loadCitiesByPopulation = sync.OnceValue(func() []*City {
	cities := loadCities()
	sorted := make([]*City, len(cities))
	for index := range cities {
		sorted[index] = &cities[index]
	}
	slices.SortFunc(sorted, func(a, b *City) int { return cmp.Compare(b.population, a.population) })
	return sorted
})

func listBiggestCities(isAllowed func(*City) bool, limit int) []City {
	cities := []City{}
	for _, candidate := range loadCitiesByPopulation() {
		if len(cities) == limit {
			break
		}
		if isAllowed(candidate) {
			cities = append(cities, *candidate)
		}
	}
	return cities
}

// createAreaFilter accepts a city if each of areaWords starts a word of its region or country.
func createAreaFilter(areaWords []string) func(*City) bool {
	resultsByArea := map[[2]string]bool{}
	return func(candidate *City) bool {
		if len(areaWords) == 0 {
			return true
		}
		area := [2]string{candidate.Region, candidate.Country}
		isMatch, isCached := resultsByArea[area]
		if !isCached {
			areaKey := " " + strings.Join(text.SplitSearchWords(describeArea(candidate)), " ")
			isMatch = !slices.ContainsFunc(areaWords, func(word string) bool { return !strings.Contains(areaKey, " "+word) })
			resultsByArea[area] = isMatch
		}
		return isMatch
	}
}

func selectTopCities(scores map[*City]int, limit int) []City {
	ranked := slices.SortedFunc(maps.Keys(scores), func(a, b *City) int {
		return cmp.Or(cmp.Compare(scores[b], scores[a]), cmp.Compare(a.ID, b.ID))
	})
	cities := make([]City, min(limit, len(ranked)))
	for index := range cities {
		cities[index] = *ranked[index]
	}
	return cities
}
