require('tsx/cjs');

const { default: rootConfig } = require('../app.config.ts');

/** Native builds are made from the root, so its plugins and asset paths do not apply here. */
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  orientation: rootConfig.orientation,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  extra: rootConfig.extra,
  platforms: [...rootConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
