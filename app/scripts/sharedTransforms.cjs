// Metro's transformer, run once per file however many bundles hold that file. Metro's own cache
// is per platform, though only assets and code that names Platform come out differently.
const worker = require('metro-transform-worker');

const results = new Map();

function transform(config, projectRoot, filename, source, options) {
  const isPerPlatform = options.type === 'asset' || source.includes('Platform');
  const platform = isPerPlatform ? options.platform : null;
  const key = JSON.stringify({ ...options, platform, filename });
  if (!results.has(key)) {
    results.set(
      key,
      worker.transform(config, projectRoot, filename, source, options),
    );
  }
  return results.get(key);
}

module.exports = { transform, getCacheKey: worker.getCacheKey };
