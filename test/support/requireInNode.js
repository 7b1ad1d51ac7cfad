// Jest replaces an imported node:module with its own loader.
const { createRequire } = process.getBuiltinModule('node:module');

/** Node's own require, for ES modules that Jest cannot transform (fontkit uses import.meta). */
export const requireInNode = createRequire(__filename);
