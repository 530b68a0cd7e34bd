const { getDefaultConfig } = require('expo/metro-config');
const { mkdirSync } = require('node:fs');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
const threeModule = path.join(__dirname, 'node_modules/three/build/three.module.js');

// Without this, fiber's require() pulls in a second, CommonJS copy of three.
config.resolver.resolveRequest = (context, name, platform) =>
    name === 'three'
        ? { type: 'sourceFile', filePath: threeModule }
        : context.resolveRequest(context, name, platform);

// Metro knows a changed file by its date, and a packed release gives every file the same one. With its index in
// the system's temporary folder, a new release unpacked where an old one stood would run the old code.
config.fileMapCacheDirectory = path.join(__dirname, 'node_modules/.cache');
mkdirSync(config.fileMapCacheDirectory, { recursive: true });

module.exports = config;
