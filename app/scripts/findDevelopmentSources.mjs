import path from 'node:path';

const WORKSPACE_PATTERN = /^(node_modules\/@lapwing\/)?(dev|test|bench)\//;
const TEST_FILE_PATTERN = /^(?!.*node_modules\/).*\.test\.jsx?$/;

/** Returns the paths among a source map's absolute `sources` that must not ship. */
export function findDevelopmentSources(sources, repositoryDirectory) {
  return sources
    .map(source => path.relative(repositoryDirectory, source).replaceAll(path.sep, '/'))
    .filter(source => WORKSPACE_PATTERN.test(source) || TEST_FILE_PATTERN.test(source));
}
