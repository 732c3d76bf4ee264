import { accountScreens } from './accountScreens';
import { paymentScreens } from './paymentScreens';
import { scheduleScreens } from './scheduleScreens';
import { visitScreens } from './visitScreens';

/**
 * A feature's screens by route name, grouped by what they need.
 *
 * @typedef {Record<string, import('react').ComponentType>} Screens
 * @typedef {object} ScreenGroups
 * @property {Screens} [signedOut]
 * @property {Screens} [user] Need a signed-in user.
 * @property {Screens} [business] Need an active business, and close when it changes.
 * @property {Screens} [tabs] Business screens in the tab bar.
 */

const FEATURES = [accountScreens, scheduleScreens, paymentScreens, visitScreens];

/**
 * @param {keyof ScreenGroups} groupName
 * @returns {Screens}
 */
export function getScreens(groupName) {
  return Object.assign({}, ...FEATURES.map((feature) => feature[groupName]));
}
