const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const tsx = require("tsx/cjs/api");

const phoneConfig = require("../metro.config");

const { handlePreviewRequest } = tsx.require("./server/handlePreviewRequest.ts", __filename);

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, "..")];
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  handlePreviewRequest(request, response, () => middleware(request, response, next));

module.exports = config;
