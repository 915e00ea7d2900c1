module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    [
      'transform-inline-environment-variables',
      {include: require('./buildSettings')},
    ],
  ],
};
