import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';

const PROJECT_FILE = 'ios/Sunisle.xcodeproj/project.pbxproj';

const project = xcode.project(PROJECT_FILE).parseSync();
const { objects } = project.hash.project;
const info = plist.parse(readFileSync('ios/Sunisle/Info.plist', 'utf8'));
const appFonts = readdirSync('src/assets/fonts').filter((file) =>
  file.endsWith('.ttf'),
);

it('defines every object that it refers to', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);
  const referencedIds = readFileSync(PROJECT_FILE, 'utf8').match(
    /\b[0-9A-F]{24}\b/g,
  );

  expect(referencedIds.filter((id) => !definedIds.includes(id))).toEqual([]);
});

it('refers only to app files that exist', () => {
  const files = Object.values(objects.PBXFileReference)
    .map((reference) => reference.path?.replaceAll('"', ''))
    .filter((file) => file?.startsWith('Sunisle/'));

  expect(files).toContain('Sunisle/zh-Hant.lproj/InfoPlist.strings');
  expect(files.filter((file) => !existsSync(`ios/${file}`))).toEqual([]);
});

it.each(['AppDelegate.swift', 'SceneDelegate.swift'])('compiles %s', (file) => {
  const sources = project.pbxSourcesBuildPhaseObj().files;

  expect(sources.map(({ comment }) => comment)).toContain(`${file} in Sources`);
});

it('declares the scene delegate that the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

it.each(appFonts)('bundles and registers %s', (font) => {
  const resources = project.pbxResourcesBuildPhaseObj().files;

  expect(resources.map(({ comment }) => comment)).toContain(
    `${font} in Resources`,
  );
  expect(info.UIAppFonts).toContain(font);
});

it.each(['en', 'zh-Hant'])('has every permission text in %s', (language) => {
  const strings = readFileSync(
    `ios/Sunisle/${language}.lproj/InfoPlist.strings`,
    'utf8',
  );

  expect(strings.match(/\w+UsageDescription/g).sort()).toEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  );
});

it.each([
  ['Debug', 'ios/debug.env'],
  ['Release', '.env.release'],
])("keeps the server's .env out of a %s build", (configuration, envFile) => {
  expect(project.getBuildProperty('ENVFILE', configuration)).toBe(envFile);
});
