package httpapi

// BookingServices holds the services behind the schedule, booking and waitlist routes.
type BookingServices struct{}
