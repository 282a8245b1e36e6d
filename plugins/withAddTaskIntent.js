const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withEntitlementsPlist } = require('expo/config-plugins');

const FILE_NAME = 'AddTaskIntent.swift';

/** Compiles the intent into the app's own target: iOS finds an app's Siri phrases nowhere else. */
module.exports = function withAddTaskIntent(config) {
  const configWithSource = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: fs.readFileSync(path.join(__dirname, 'swift', FILE_NAME), 'utf8'),
    overwrite: true,
  });

  return withEntitlementsPlist(configWithSource, (mod) => {
    mod.modResults['com.apple.developer.siri'] = true;
    return mod;
  });
};
