const path = require('node:path');

const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: path.join('..', expo.icon),
  // The adaptive icon's paths are relative to the repository root, and only a native build uses it.
  android: { ...expo.android, adaptiveIcon: undefined },
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/favicon.png' },
};
