import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { expect, it } from 'vitest';
import {
  APP_MANIFEST,
  FONT_FILE_NAMES,
  NATIVE_MODULE_NAMES,
  listFiles,
  readAppFile,
  resolveAppPath,
} from './projectFiles.js';

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, jsonPath, _isLeaf, isAttribute) => !isAttribute && jsonPath.includes('.'),
});
const readXml = filePath => parser.parse(readAppFile(MAIN_DIRECTORY, filePath), true);
const readKotlin = className => readAppFile(MAIN_DIRECTORY, `java/app/lapwing/${className}.kt`);
const listNames = elements => elements.map(({ name }) => name.replace('android.permission.', ''));

const { manifest } = readXml('AndroidManifest.xml');
const [application] = manifest.application;
const buildScript = readAppFile('android/app/build.gradle');

const findIntentFilter = actionName =>
  [...application.activity, ...application['activity-alias']]
    .flatMap(activity => activity['intent-filter'])
    .find(filter => listNames(filter.action).includes(actionName));

function listResourceIds(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const { resources } = readXml(filePath);
  if (type !== 'values') return [`@${type}/${path.parse(filePath).name}`];
  return Object.entries(resources).flatMap(([tagName, elements]) =>
    listNames(elements).map(name => `@${tagName}/${name}`),
  );
}

it("has Lapwing's name, identifier and version", () => {
  expect(readXml('res/values/strings.xml').resources.string).toContainEqual({
    name: 'app_name',
    '#text': 'Lapwing',
  });
  expect(buildScript).toContain('applicationId "app.lapwing"');
  expect(buildScript).toContain(`versionName "${APP_MANIFEST.version}"`);
});

it('defines the notification icon and every resource that its XML files reference', () => {
  const resourceIds = listFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/).flatMap(listResourceIds);
  const referencedIds = listFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(
    // AppCompat defines the resources with these two prefixes.
    filePath => readAppFile(filePath).match(/@\w+\/(?!abc_|\w+\.AppCompat)\w+/g) ?? [],
  );
  expect(resourceIds).toEqual(
    expect.arrayContaining(['@drawable/ic_notification', ...referencedIds]),
  );
});

it("bundles the theme's fonts under their family names", () => {
  const fontPaths = [...buildScript.matchAll(/from "\$nodeModules\/(.+)"/g)].map(([, filePath]) =>
    resolveAppPath('../node_modules', filePath),
  );
  const [, pattern, replacement] = /rename '(.+)', '(.+)'/.exec(buildScript);
  const assetNames = fontPaths
    .filter(fs.existsSync)
    .map(filePath => path.basename(filePath).replace(new RegExp(pattern), replacement));
  expect(assetNames).toEqual(FONT_FILE_NAMES);
});

it('bundles the map assets', () => {
  const [, directory] = /assets\.srcDir "(.+)"/.exec(buildScript);
  expect(listFiles(`android/app/${directory}`)).toEqual(listFiles('map/assets'));
});

it.each(NATIVE_MODULE_NAMES)('registers the TurboModule %s', moduleName => {
  expect(readKotlin('MainApplication')).toContain('add(LapwingPackage())');
  expect(readKotlin('LapwingPackage')).toContain(
    `Native${moduleName}Spec.NAME to ::${moduleName}Module`,
  );
});

it('requests the permissions of its features and removes those that only libraries add', () => {
  const permissions = manifest['uses-permission'];
  const requestedNames = listNames(permissions.filter(({ node }) => node !== 'remove'));
  expect(requestedNames.filter(name => !name.startsWith('health.READ_'))).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
    'RECEIVE_BOOT_COMPLETED',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
  ]);
  expect(listNames(permissions.filter(({ node }) => node === 'remove'))).toEqual(
    expect.arrayContaining(['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE']),
  );
});

it('declares the types of the foreground service', () => {
  expect(application.service).toMatchObject([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'location|connectedDevice',
    },
  ]);
});

it('meets the requirements of Health Connect', () => {
  const dataTypes = `EXERCISE EXERCISE_ROUTES HEART_RATE DISTANCE POWER STEPS ELEVATION_GAINED
    TOTAL_CALORIES_BURNED RESTING_HEART_RATE WEIGHT HEART_RATE_VARIABILITY SLEEP
    HEALTH_DATA_HISTORY`.split(/\s+/);
  expect(listNames(manifest['uses-permission'])).toEqual(
    expect.arrayContaining(dataTypes.map(dataType => `health.READ_${dataType}`)),
  );
  expect(findIntentFilter('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')).toBeDefined();
  expect(findIntentFilter('android.intent.action.VIEW_PERMISSION_USAGE')).toBeDefined();
  expect(readKotlin('MainActivity')).toContain('setPermissionDelegate(this)');
  expect(readAppFile('android/build.gradle')).toContain('minSdkVersion = 26');
});

it('checks the configuration of an app bundle with a script that exists', () => {
  expect(buildScript).toMatch(
    /"bundleRelease"\] \}\.configureEach \{\s+dependsOn\(checkStoreConfig/,
  );
  const [, scriptPath] = /commandLine "node", file\("(.+)"\)/.exec(buildScript);
  expect(fs.existsSync(resolveAppPath('android/app', scriptPath))).toBe(true);
});

it("replaces SQLite's default error handler, which deletes a damaged database", () => {
  const source = readAppFile(
    '../node_modules/react-native-sqlite-storage/platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java',
  );
  expect(source.match(/SQLiteDatabase\.open\w*Database\([^;]*/g)).toEqual([
    expect.stringContaining('corruptDatabase -> FLog.e('),
  ]);
});
