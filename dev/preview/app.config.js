const { version } = require('../../package.json');

module.exports = {
  name: 'Highbeam',
  slug: 'highbeam-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
