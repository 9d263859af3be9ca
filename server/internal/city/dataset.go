package city

import (
	"bytes"
	"compress/gzip"
	_ "embed" // Required by go:embed.
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"
	"sync"
)

//go:generate ./generate_data.sh

// The data is from GeoNames (https://www.geonames.org), licensed CC BY 4.0.
var (
	// cityFile has one row per city in ascending id order. Columns: id, name,
	// region, country, time zone, latitude, longitude, population.
	//go:embed data/cities.tsv.gz
	cityFile []byte

	// searchIndexFile has the sorted rows of BuildSearchRows. Only Search reads it.
	//go:embed data/search_index.tsv.gz
	searchIndexFile []byte
)

const columnCount = 8

// loadCities returns all cities in ascending id order. Callers must not modify the slice.
var loadCities = sync.OnceValue(func() []City {
	rows := mustReadRows(cityFile)
	cities := make([]City, len(rows))
	for index, row := range rows {
		parsed, err := parseCity(row)
		if err != nil {
			panic(fmt.Errorf("parse embedded city row %d: %w", index+1, err))
		}
		cities[index] = parsed
	}
	return cities
})

func parseCity(row string) (City, error) {
	var columns [columnCount]string
	for index := range columns {
		columns[index], row, _ = strings.Cut(row, "\t")
	}
	id, idErr := strconv.ParseInt(columns[0], 10, 32)
	latitude, latitudeErr := strconv.ParseFloat(columns[5], 64)
	longitude, longitudeErr := strconv.ParseFloat(columns[6], 64)
	population, populationErr := strconv.Atoi(columns[7])
	return City{
		ID:         int32(id),
		Name:       columns[1],
		Region:     columns[2],
		Country:    columns[3],
		TimeZone:   columns[4],
		latitude:   latitude,
		longitude:  longitude,
		population: population,
	}, errors.Join(idErr, latitudeErr, longitudeErr, populationErr)
}

// mustReadRows decompresses an embedded file. A corrupt one is a build defect, so it panics.
func mustReadRows(compressed []byte) []string {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		panic(fmt.Errorf("open embedded city data: %w", err))
	}
	var content strings.Builder
	if _, err := io.Copy(&content, reader); err != nil {
		panic(fmt.Errorf("decompress embedded city data: %w", err))
	}
	return strings.Split(strings.TrimSuffix(content.String(), "\n"), "\n")
}
