/** Books `session` with a self-paying companion, and returns the app's path for the link. */
export async function createPaymentLink(booker, session, email) {
  const companions = [{ name: 'Jo Lindqvist', email, paysOwn: true }];
  const { id, participants } = await booker.book(session, { companions });
  return { bookingId: id, path: new URL(participants[1].paymentUrl).pathname };
}
