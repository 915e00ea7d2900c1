module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'#': './src'}}],
    // The plural rules and zod use this syntax, which React Native's preset does not cover.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      {include: require('./buildSettings')},
    ],
  ],
};
