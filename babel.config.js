module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, where the import() of a lazy screen must become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
