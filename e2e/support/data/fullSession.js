/** Creates a session that another customer's party fills. `freeCapacity` cancels their booking. */
export async function createFullSession(business, { capacity = 1, ...overrides } = {}) {
  const session = await business.createSession({ capacity, ...overrides });
  const booker = await business.createCustomer({ name: 'Robin Vale' });
  const companions = Array.from({ length: capacity - 1 }, () => ({
    name: 'Guest',
    paysOwn: false,
  }));
  const booking = await booker.book(session, { companions });

  return {
    session,
    freeCapacity: () =>
      booker.http.post(`/bookings/${booking.id}/cancel`, { isRefundExpected: false }),
  };
}
