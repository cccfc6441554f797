module.exports = {
  dependencies: {
    // iOS decodes QR codes itself, and this package's ML Kit has no arm64 simulator binary.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
