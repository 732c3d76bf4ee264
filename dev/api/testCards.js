/** The numbers that the fake gateway knows. Any future expiry and any security code work. */
export const TEST_CARDS = {
  approved: { number: '4242 4242 4242 4242', outcome: 'Approved' },
  approvedMastercard: { number: '5555 5555 5555 4444', outcome: 'Approved' },
  declined: { number: '4000 0000 0000 9995', outcome: 'Declined: insufficient funds' },
  challenged: { number: '4000 0000 0000 3220', outcome: 'Asks for 3-D Secure' },
  timedOut: { number: '4000 0000 0000 0119', outcome: 'Takes the money, then times out' },
};

export const APPROVED_CARD = {
  number: '4242424242424242',
  expMonth: 12,
  expYear: 2040,
  cvc: '123',
};
