/** Evaluates an asset import to the file's path, which the Node implementation of Graphics loads. */
module.exports = {
  process: (_content, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
