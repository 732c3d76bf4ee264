import { screen } from '@testing-library/react-native';

import { createBooking, createOrder } from './factories';
import { renderApp } from './renderApp';

/** Opens Booking detail for `booking` and waits for its ticket. Other options go to `renderApp`. */
export async function renderBookingDetail({ booking = createBooking(), routes, ...options } = {}) {
  const app = await renderApp({
    route: { name: 'BookingDetail', params: { bookingId: booking.id } },
    routes: { 'GET /bookings/:id': booking, 'GET /orders/:id': createOrder(), ...routes },
    ...options,
  });
  await screen.findByText(booking.session.title);

  /** Makes the route `pattern` apply `changes` to the booking, for later reads too. */
  function updateBookingOn(pattern, changes) {
    app.server.setRoute(pattern, () => {
      const updatedBooking = { ...booking, ...changes };
      app.server.setRoute('GET /bookings/:id', updatedBooking);
      return updatedBooking;
    });
  }

  return { ...app, updateBookingOn };
}
