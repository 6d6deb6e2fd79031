const { inlineApiAddress } = require('./scripts/apiAddressSetting');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  // Tests learn their server's address only once it is running.
  plugins: api.env('test')
    ? []
    : [[inlineApiAddress, { isRelease: !api.env('development') }]],
});
