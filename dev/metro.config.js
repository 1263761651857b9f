const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

// The platform itself is the only thing that the preview maps. No library is swapped.
const WEB_PLATFORM_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

const PAGE_FILES = { '/preview': 'frame.html', '/preview/app': 'app.html' };

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    webContext,
    WEB_PLATFORM_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const pageFile = PAGE_FILES[request.url.split('?')[0]];
    if (!pageFile) {
      return metroMiddleware(request, response, next);
    }
    const page = readFileSync(path.join(__dirname, 'pages', pageFile), 'utf8');
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(page.replace('%API_URL%', process.env.PUBLIC_URL));
  };
}

/** Serves the phone bundles as usual, and the browser preview beside them. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: { enhanceMiddleware },
});
