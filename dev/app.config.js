const { experiments } = require('../app.config');

module.exports = {
  name: 'Wayfork',
  slug: 'wayfork-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  experiments,
};
