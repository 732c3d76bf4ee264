/** @type {import('./screenGroups').ScreenGroups} */
export const scheduleScreens = {};
