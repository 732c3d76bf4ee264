// Package demo fills the dev server with businesses, timetables and test logins. It uses only the
// HTTP API, so the data obeys the same rules as a real deployment's.
package demo

import (
	"context"
	"embed"
	"net/http"
	"time"

	"github.com/google/uuid"
)

const (
	historyDayCount  = 30
	scheduleDayCount = 28
)

//go:embed data
var dataFiles embed.FS

// Manifest is the response of GET /dev/demo.
type Manifest struct {
	Logins     []Login      `json:"logins"`
	Businesses []StaffLogin `json:"businesses"`
}

// Login is a test user.
type Login struct {
	Email       string `json:"email"`
	Name        string `json:"name"`
	Description string `json:"description"`
}

// StaffLogin is a demo business with its staff key.
type StaffLogin struct {
	ID          uuid.UUID `json:"id"`
	Name        string    `json:"name"`
	StaffAPIKey string    `json:"staffApiKey"`
}

var (
	regularLogin  = Login{"alex@example.com", "Alex Reid", "Regular at three places"}
	memberLogin   = Login{"sam@example.com", "Sam Okafor", "Member with no pack"}
	newcomerLogin = Login{"robin@example.com", "Newcomer", "No places yet"}
)

// Clock is the server's clock.
type Clock interface {
	Now() time.Time
	SetTime(instant time.Time)
}

// seeder keeps the first error and skips every later request, so that a scenario reads as a list of steps.
type seeder struct {
	ctx     context.Context
	handler http.Handler
	// baseURL is the start of the links in emails.
	baseURL string
	clock   Clock
	// now is the time at which seeding started. Day offsets count from it.
	now time.Time
	err error
}

// Seed creates the demo data through handler. It moves clock through the last month, and leaves it
// at the time at which seeding started.
func Seed(ctx context.Context, handler http.Handler, baseURL string, clock Clock) (Manifest, error) {
	s := &seeder{ctx: ctx, handler: handler, baseURL: baseURL, clock: clock, now: clock.Now()}
	s.setClockToDay(-historyDayCount - 1)
	studio := s.createBusiness("harbour-studio")
	club := s.createBusiness("northside-padel")
	spa := s.createBusiness("linden-spa")
	gym := s.createBusiness("kita-bouldering")

	s.seedRegularHistory(studio, club, spa)
	s.seedMember(studio, club, gym)
	s.seedRegularUpcomingWeek(studio, club)

	return Manifest{
		Logins:     []Login{regularLogin, memberLogin, newcomerLogin},
		Businesses: []StaffLogin{studio.StaffLogin, club.StaffLogin, spa.StaffLogin, gym.StaffLogin},
	}, s.err
}

func (s *seeder) getDay(dayOffset int) time.Time {
	return s.now.AddDate(0, 0, dayOffset)
}

func (s *seeder) setClockToDay(dayOffset int) {
	s.clock.SetTime(s.getDay(dayOffset))
}

func (s *seeder) recordError(err error) {
	if s.err == nil {
		s.err = err
	}
}

func (s *seeder) readDataFile(name string) []byte {
	content, err := dataFiles.ReadFile("data/" + name)
	s.recordError(err)
	return content
}
