const { readFileSync } = require('node:fs');

/** Paths in `app.json` are relative to the parent of this project root. */
function rebasePath(_key, value) {
  const isRelativePath = typeof value === 'string' && value.startsWith('./');
  return isRelativePath ? value.replace('./', '../') : value;
}

const appJson = readFileSync(require.resolve('../app.json'), 'utf8');
const { expo } = JSON.parse(appJson, rebasePath);

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  // `npm run typecheck` generates the route types from the production root.
  experiments: { typedRoutes: false },
  web: {
    output: 'single',
    // Expo resolves a relative favicon path from the working directory.
    favicon: require.resolve('../assets/identity/favicon.png'),
  },
};
