/** @type {import('./screenGroups').ScreenGroups} */
export const paymentScreens = {};
