module.exports = {
  // Nothing is memoized by hand, so a component that React Compiler cannot handle fails the build.
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
};
