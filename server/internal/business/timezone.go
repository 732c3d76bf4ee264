package business

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Minimal container images have no time zone database.
)

// locationsByName caches time.LoadLocation, which parses a file on each call.
var locationsByName sync.Map

// GetLocation returns the business's time zone, which was validated when it was stored.
func (b Business) GetLocation() *time.Location {
	if cached, ok := locationsByName.Load(b.Timezone); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(b.Timezone)
	if err != nil {
		panic(fmt.Errorf("load timezone %q of business %s: %w", b.Timezone, b.ID, err))
	}
	locationsByName.Store(b.Timezone, location)
	return location
}

// isTimezone excludes "" and "Local", which time.LoadLocation accepts and IANA does not define.
func isTimezone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}
