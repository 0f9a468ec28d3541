module.exports = {
  dependencies: {
    // On Android it needs a Google Maps key even for local tiles, so the map there is a WebView.
    'react-native-maps': { platforms: { android: null } },
  },
};
