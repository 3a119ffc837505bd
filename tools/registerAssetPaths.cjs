// Preloaded with --require: evaluates an asset import to the file's path, which createNodeGraphics loads.
for (const extension of ['.png', '.jpg', '.webp', '.ttf', '.m4a', '.wav']) {
  require.extensions[extension] = (assetModule, filePath) => {
    assetModule.exports = filePath;
  };
}
