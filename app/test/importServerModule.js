const { pathToFileURL } = require('node:url');

let loader;

/** Imports TypeScript with Node's own module system. `path` is relative to the repository's root. */
exports.importServerModule = async (path) => {
  const { register } = await import('tsx/esm/api');
  loader ??= register({ namespace: 'server' });
  return loader.import(`../../${path}`, pathToFileURL(__filename).href);
};
