const {getConfig} = require('expo/config');
const path = require('node:path');

const {name, slug, scheme, orientation, userInterfaceStyle, extra} = getConfig(
  path.join(__dirname, '..'),
  {skipPlugins: true},
).exp;

// Native projects are built from the root, so only runtime fields are copied.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};
