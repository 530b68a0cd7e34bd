const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const threeModule = path.join(__dirname, 'node_modules/three/build/three.module.js');

// Without this, fiber's require() pulls in a second, CommonJS copy of three.
config.resolver.resolveRequest = (context, name, platform) =>
    name === 'three'
        ? { type: 'sourceFile', filePath: threeModule }
        : context.resolveRequest(context, name, platform);

module.exports = config;
