/** @type {import('./screenGroups').ScreenGroups} */
export const accountScreens = {};
