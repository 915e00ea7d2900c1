const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');
const tailwind = require('tailwindcss');
const config = require('../../tailwind.config.js');

const content = ['./src/**/*.tsx', '!./src/**/*.web.tsx'];

postcss([tailwind({...config, content})])
  .process('@tailwind utilities;', {from: undefined})
  .then(({css}) => {
    const options = {...cssToReactNativeRuntimeOptions, inlineRem: 16};
    console.log(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });
