module.exports = {
  dependencies: {
    // Its pod breaks the iOS simulator, and iOS reads QR codes without it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
