const path = require('node:path');

const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: path.join('..', expo.icon),
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/favicon.png' },
};
