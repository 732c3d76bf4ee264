package app

// wireVisits adds the services and jobs of waivers, check-in and account deletion.
func (a *App) wireVisits() {}
