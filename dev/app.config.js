const { version } = require('../package.json');

// The development entry needs none of the production entry's native configuration.
module.exports = {
  name: '공모벨',
  slug: 'gongmo-bell-development',
  scheme: 'gongmobell',
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  extra: { serverPort: process.env.PORT ?? '4000', router: { sitemap: false } },
};
