// Metro's transformer, for a process that bundles several platforms. Metro's own cache is keyed by
// platform, although only assets and the inlined `Platform.OS` and `Platform.select` depend on it.
const { getCacheKey, transform } = require('metro-transform-worker');

const PLATFORM_PATTERNS = [/\bPlatform\b/, /\b(OS|select)\b/];

const resultsByKey = new Map();

function transformOnce(config, projectRoot, filePath, content, options) {
  const dependsOnPlatform =
    options.type === 'asset' || PLATFORM_PATTERNS.every(pattern => pattern.test(content));
  const key = JSON.stringify([
    filePath,
    { ...options, platform: dependsOnPlatform && options.platform },
  ]);
  if (!resultsByKey.has(key)) {
    resultsByKey.set(key, transform(config, projectRoot, filePath, content, options));
  }
  return resultsByKey.get(key);
}

module.exports = { getCacheKey, transform: transformOnce };
