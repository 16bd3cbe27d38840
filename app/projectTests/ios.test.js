import fs from 'node:fs';
import path from 'node:path';
import { SYNC_SERVICE } from '@lapwing/shared/sync/syncTransport.js';
import plist from 'plist';
import { expect, it } from 'vitest';
import xcode from 'xcode';
import {
  APP_MANIFEST,
  FONT_FILE_NAMES,
  IOS_MODULE_NAMES,
  listFiles,
  readAppFile,
  resolveAppPath,
} from './projectFiles.js';

const readPlist = filePath => plist.parse(readAppFile('ios', filePath));

const project = xcode.project(resolveAppPath('ios/Lapwing.xcodeproj/project.pbxproj')).parseSync();
const getBuildSetting = name => project.getBuildProperty(name, 'Release').replaceAll('"', '');
const info = readPlist(getBuildSetting('INFOPLIST_FILE'));

const listPhaseFiles = phase =>
  phase.files
    .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map(fileRef => project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', ''))
    .map(filePath => resolveAppPath('ios', filePath))
    .sort();

const resourcePaths = listPhaseFiles(project.pbxResourcesBuildPhaseObj());

it("has Lapwing's name, identifier and version", () => {
  expect(info.CFBundleDisplayName).toBe('Lapwing');
  expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.lapwing');
  expect(getBuildSetting('MARKETING_VERSION')).toBe(APP_MANIFEST.version);
});

it('compiles every source file', () => {
  expect(listPhaseFiles(project.pbxSourcesBuildPhaseObj())).toEqual(
    listFiles('ios/Lapwing', /\.(swift|mm)$/),
  );
});

it('bundles every asset, and references none that is missing', () => {
  const assetPaths = [
    // A directory is a folder reference, which takes in every file that is placed there.
    ...listFiles('map/assets', /^[^/\\]+$/),
    ...listFiles('ios/Lapwing', /\.(storyboard|xcassets|xcprivacy)$/),
  ];
  const imagePaths = listFiles('ios/Lapwing', /(icon|image)set.Contents\.json$/).flatMap(filePath =>
    JSON.parse(readAppFile(filePath)).images.map(image =>
      path.join(filePath, '..', image.filename),
    ),
  );
  expect(resourcePaths).toEqual(expect.arrayContaining(assetPaths));
  expect([...resourcePaths, ...imagePaths].filter(filePath => !fs.existsSync(filePath))).toEqual(
    [],
  );
});

it("registers the theme's fonts and the icon font, which its pod bundles", () => {
  const fontPaths = resourcePaths.filter(filePath => filePath.endsWith('.ttf'));
  const fileNames = fontPaths.map(filePath => path.basename(filePath));
  expect(fileNames.map(fileName => fileName.replace(/_\d+/, '-'))).toEqual(FONT_FILE_NAMES);
  expect(info.UIAppFonts).toEqual([...fileNames, 'MaterialDesignIcons.ttf']);
});

it.each(IOS_MODULE_NAMES)('registers the TurboModule %s', moduleName => {
  const className = APP_MANIFEST.codegenConfig.ios.modulesProvider[moduleName];
  expect(readAppFile(`ios/Lapwing/Modules/${className}.mm`)).toContain(
    `@interface ${className} : Native${moduleName}SpecBase`,
  );
});

it.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // The app requests neither, but App Store Connect requires a string for each API that a pod links.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('explains the permission %s', key => {
  expect(info[key]).toMatch(/^Lapwing .+\.$/);
});

it('declares the capabilities for recording, HealthKit and sync', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['audio', 'bluetooth-central', 'location'],
    NSBonjourServices: [`_${SYNC_SERVICE.type}._${SYNC_SERVICE.protocol}`],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  });
  expect(readPlist(getBuildSetting('CODE_SIGN_ENTITLEMENTS'))).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  });
});

it.each([
  ['geolocation-service/ios/LocationOptions.swift', '== "otherNavigation" ? .otherNavigation'],
  ['geolocation-service/ios/LocationProvider.swift', '.activityType = options.activityType'],
  ['sqlite-storage/platforms/ios/SQLite.m', 'data.length > 0 ? (const char *) data.bytes : ""'],
])('compiles the patched react-native-%s that its double imitates', (filePath, code) => {
  expect(readAppFile(`../node_modules/react-native-${filePath}`)).toContain(code);
});

it('checks the addresses in config.json when it archives, and only then', () => {
  const phases = Object.values(project.hash.project.objects.PBXShellScriptBuildPhase);
  expect(phases.filter(phase => phase.shellScript?.includes('checkStoreConfig.mjs'))).toMatchObject(
    [{ name: '"Check store configuration"', runOnlyForDeploymentPostprocessing: 1 }],
  );
  expect(project.getFirstTarget().firstTarget.buildPhases).toContainEqual(
    expect.objectContaining({ comment: 'Check store configuration' }),
  );
});

it.each(['gpx', 'tcx', 'fit', 'pmtiles'])('opens .%s files from other apps', extension => {
  const type = info.UTImportedTypeDeclarations.find(({ UTTypeTagSpecification }) =>
    UTTypeTagSpecification['public.filename-extension'].includes(extension),
  );
  expect(
    info.CFBundleDocumentTypes.flatMap(({ LSItemContentTypes }) => LSItemContentTypes),
  ).toContain(type.UTTypeIdentifier);
});

it('receives copies of opened files, because the file cache moves what it is given', () => {
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});
