/** @type {import('./screenGroups').ScreenGroups} */
export const visitScreens = {};
