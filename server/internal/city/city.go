// Package city is the in-memory catalogue of cities and countries. Tables
// store a city as its GeoNames id.
package city

import (
	"fmt"
	"sort"
	"sync"
	"time"
	_ "time/tzdata" // Time zones must resolve on hosts without a zone database.

	"highbeam/server/internal/model"
)

// City is a populated place of at least 1,000 inhabitants.
type City struct {
	ID       int32  `json:"id" doc:"GeoNames id"`
	Name     string `json:"name"`
	Region   string `json:"region" doc:"First-level division; empty where the country has none"`
	Country  string `json:"country" doc:"ISO 3166-1 alpha-2 code"`
	TimeZone string `json:"timeZone" doc:"IANA time zone name"`

	latitude   float64
	longitude  float64
	population int
}

// Find returns the city with the GeoNames id, and whether it exists.
func Find(id int32) (City, bool) {
	cities := loadCities()
	index := sort.Search(len(cities), func(index int) bool { return cities[index].ID >= id })
	if index == len(cities) || cities[index].ID != id {
		return City{}, false
	}
	return cities[index], true
}

// Get returns the city for an id that was validated before it was stored. An
// id that is no longer in the dataset gives a City with only ID set, so that
// one such row does not fail a whole list.
func Get(id int32) City {
	found, _ := Find(id)
	found.ID = id
	return found
}

// GetDate returns the calendar date of instant in the city.
func (c City) GetDate(instant time.Time) model.Date {
	return model.GetDate(instant.In(c.LoadLocation()))
}

var locationsByTimeZone sync.Map

// LoadLocation returns the city's time zone, or UTC if TimeZone is empty.
// It panics on an unknown TimeZone, which the dataset does not contain.
func (c City) LoadLocation() *time.Location {
	cached, _ := locationsByTimeZone.Load(c.TimeZone)
	if location, isCached := cached.(*time.Location); isCached {
		return location
	}
	location, err := time.LoadLocation(c.TimeZone)
	if err != nil {
		panic(fmt.Errorf("load time zone of city %d: %w", c.ID, err))
	}
	locationsByTimeZone.Store(c.TimeZone, location)
	return location
}
