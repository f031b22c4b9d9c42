module.exports = {
  name: 'Wayfork',
  slug: 'wayfork-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
