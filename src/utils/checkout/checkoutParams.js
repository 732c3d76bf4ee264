/** Returns the params of the Checkout route that pays the user's order for `booking`. */
export function getCheckoutParams(booking) {
  return { orderId: booking.orderId, bookingId: booking.id };
}
