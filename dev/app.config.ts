import appJson from '../apps/mobile/app.json';

// The production configuration without Firebase. Asset paths are rewritten to stay valid from this directory.
const baseConfig = JSON.parse(JSON.stringify(appJson.expo).replaceAll('./assets/', '../apps/mobile/assets/')) as object;

export default {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../apps/mobile/assets/icon.png' },
};
