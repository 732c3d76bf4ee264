package app

import (
	"passfold/server/internal/account"
	"passfold/server/internal/checkin"
	"passfold/server/internal/waiver"
	"passfold/server/internal/worker"
)

// wireVisits adds the services and jobs of waivers, check-in and account deletion.
func (a *App) wireVisits() {
	a.API.Waivers = &waiver.Service{DB: a.DB, Clock: a.Clock, Storage: a.Storage}
	a.API.Checkins = &checkin.Service{DB: a.DB, Clock: a.Clock}
	a.API.Accounts = &account.Service{DB: a.DB, Clock: a.Clock}
	a.addJob(worker.Job{Name: "mark_no_shows", Run: a.API.Checkins.MarkNoShows})
}
