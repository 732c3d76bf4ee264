package app

// wireBookings adds the services and jobs of the schedule, bookings and waitlists.
func (a *App) wireBookings() {}
