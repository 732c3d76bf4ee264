import { getFakePermission, recordPhoneCall } from './fakePhoneStore';

export const fakeCalendar = {
  async addEvent(event) {
    if (getFakePermission('calendar') === 'denied') {
      return 'denied';
    }
    recordPhoneCall('calendar.addEvent', event);
    return 'added';
  },
};
