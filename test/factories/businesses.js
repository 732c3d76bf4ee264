import { defineFactory } from './common';

export const createBusiness = defineFactory({
  id: 'business-1',
  name: 'Northside Studio',
  town: 'Leeds',
  address: '12 Canal Wharf',
  phone: '0113 496 0000',
  timezone: 'Europe/London',
  utcOffset: '+00:00',
  currency: 'GBP',
  currencyDigits: 2,
  checkinWindowMin: 30,
  offerHoldMin: 15,
  pointsPerCheckin: 10,
  isLinked: true,
});
