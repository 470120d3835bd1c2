const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const WORKLET_MARKER = /react-native-(reanimated|worklets|gesture-handler)|'worklet'/;
const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };

/** Jest transformer that leaves only worklets to Babel, because SWC is many times faster. */
function createTransformer({ platform }) {
  const createSwcTransformer = (parser) =>
    swcJest.createTransformer({
      jsc: {
        target: 'es2022',
        parser,
        transform: {
          react: { runtime: 'automatic' },
          // Both settings match Expo's Babel preset.
          useDefineForClassFields: false,
          optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
        },
      },
      // Imports run at first use, so a test loads only the part of an index file that it needs.
      module: { type: 'commonjs', lazy: { patterns: ['.*'] } },
      // The default, `inline`, makes each test file read and parse every module's source map.
      sourceMaps: true,
      inlineSourcesContent: false,
    });
  const flowTransformer = createSwcTransformer(FLOW_PARSER);
  // SWC selects the TypeScript parser by file extension.
  const typescriptTransformer = createSwcTransformer(undefined);
  const workletTransformer = babelJest.createTransformer({
    // `engine` selects the transforms of the phone's bundle, which are fewer than the default.
    caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
  });

  function selectTransformer(source, filePath) {
    if (!filePath.includes('node_modules') && WORKLET_MARKER.test(source))
      return workletTransformer;
    return /\.tsx?$/.test(filePath) ? typescriptTransformer : flowTransformer;
  }

  return {
    getCacheKey: (...parameters) => selectTransformer(...parameters).getCacheKey(...parameters),
    process: (...parameters) => selectTransformer(...parameters).process(...parameters),
  };
}

module.exports = { createTransformer };
