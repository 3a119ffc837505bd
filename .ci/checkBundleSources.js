// Fails unless the export has an Android and an iOS bundle, and neither holds a module from dev/, test/ or tools/.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|test|tools)\//;
const APP_SOURCE_PATTERN = /^\/?src\/components\/App\.tsx$/;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);

  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source maps in ${bundleDirectory} do not list src/components/App.tsx`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) throw new Error(`The ${platform} bundle holds ${unshippedSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or tools/`);
}
