const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const config = getDefaultConfig(__dirname);
// The server's packages and media are no part of the app, so Metro need not watch them.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList.push(new RegExp(`^${escapeRegExp(serverDirectory)}`));

// A release bundle has this value inlined, and Metro's cache key does not cover it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
