package city

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
)

// The last column of a search row tells which name its key is from.
const (
	primaryNameKind   = "p"
	alternateNameKind = "a"
)

// loadSearchRows returns the sorted rows of every city. They are generated ahead of time,
// because building half a million keys would delay the first search by seconds.
var loadSearchRows = sync.OnceValue(func() []string { return mustReadRows(searchIndexFile) })

// BuildSearchRows returns a row for each distinct search key of the city at cityIndex of the dataset.
// Columns: key, cityIndex, name kind.
func BuildSearchRows(cityIndex int, name string, alternateNames []string) []string {
	formatRow := func(key, kind string) string { return fmt.Sprintf("%s\t%d\t%s", key, cityIndex, kind) }
	keys := []string{buildSearchKey(name)}
	rows := []string{formatRow(keys[0], primaryNameKind)}
	for _, alternateName := range alternateNames {
		if key := buildSearchKey(alternateName); key != "" && !slices.Contains(keys, key) {
			keys = append(keys, key)
			rows = append(rows, formatRow(key, alternateNameKind))
		}
	}
	return rows
}

type searchEntry struct {
	key           string
	city          *City
	isPrimaryName bool
}

// mustParseSearchRow parses an embedded row. A corrupt one is a build defect, so it panics.
func mustParseSearchRow(row string) searchEntry {
	key, remainder, _ := strings.Cut(row, "\t")
	indexText, kind, _ := strings.Cut(remainder, "\t")
	cityIndex, err := strconv.Atoi(indexText)
	if err != nil {
		panic(fmt.Errorf("parse embedded search row %q: %w", row, err))
	}
	return searchEntry{key: key, city: &loadCities()[cityIndex], isPrimaryName: kind == primaryNameKind}
}
