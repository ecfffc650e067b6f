// Fails when a production bundle contains development code or a browser renderer.
import { exportApp, formatExportSize, PLATFORMS } from './exportApp';

const DEVELOPMENT_MODULE = /^\/?(dev|e2e|tools|backend|(core|mobile)\/test)\//;
const BROWSER_MODULE = /node_modules\/(react-native-web|react-dom)\//;

for (const platform of PLATFORMS) {
  const appExport = exportApp(platform);
  const { modulePaths } = appExport;
  if (!modulePaths.includes('/mobile/index.ts')) {
    throw new Error(
      `The ${platform} source map does not list /mobile/index.ts, so its paths cannot be checked`,
    );
  }

  const forbiddenPaths = modulePaths.filter(
    (path) => DEVELOPMENT_MODULE.test(path) || BROWSER_MODULE.test(path),
  );
  if (forbiddenPaths.length > 0)
    throw new Error(`The ${platform} bundle contains:\n${forbiddenPaths.join('\n')}`);

  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/ or react-native-web; ${formatExportSize(appExport)}`,
  );
}
