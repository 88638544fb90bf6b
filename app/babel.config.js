module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the parts of Paper that are never imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
