package httpapi

import (
	"passfold/server/internal/cancellation"
	"passfold/server/internal/reservation"
)

// BookingServices holds the services behind the schedule, booking and waitlist routes.
type BookingServices struct {
	Reservations  *reservation.Service
	Cancellations *cancellation.Service
}
