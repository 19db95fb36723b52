const path = require('node:path');

const compiler = {
  sources: [path.join(__dirname, 'src'), path.join(__dirname, 'App.tsx')],
  // Nothing is memoized by hand, so a component that the compiler cannot handle fails the build.
  panicThreshold: 'all_errors',
};

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': compiler }]] };
