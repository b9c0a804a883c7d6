const { readFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { bundleAlertFilter } = require('./appIntents/bundleAlertFilter');

const FILE_NAME = 'SlipjaiIntents.swift';

/** Adds the App Intents to the main iOS target. Shortcuts does not list intents that exist only in an extension. */
module.exports = function withAppIntents(config) {
    return withXcodeProject(config, (modConfig) => {
        const { platformProjectRoot, projectName } = modConfig.modRequest;
        const intentsSwift = readFileSync(path.join(__dirname, 'appIntents', FILE_NAME), 'utf8');
        modConfig.modResults = IOSConfig.XcodeProjectFile.createBuildSourceFile({
            project: modConfig.modResults,
            nativeProjectRoot: platformProjectRoot,
            filePath: path.join(projectName, FILE_NAME),
            fileContents: `${intentsSwift}\nprivate let alertFilterScript = ###"""\n${bundleAlertFilter()}\n"""###\n`,
            overwrite: true,
        });
        return modConfig;
    });
};
