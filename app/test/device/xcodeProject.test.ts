import { existsSync, readdirSync } from 'node:fs';
import { describe, expect, it } from '@jest/globals';
import { findAll, getAppPath, readAppFile } from './projectFiles';

const PROJECT_NAME = 'Kwian.xcodeproj';
const SCHEMES_DIR = `ios/${PROJECT_NAME}/xcshareddata/xcschemes`;
const TARGET_NAMES = ['Kwian', 'KwianCoop'];
const OBJECT_ID = /\b([0-9A-F]{24})\b/g;
// An object takes either one line, or several up to a brace at its own indentation.
const OBJECT =
  /^\t\t([0-9A-F]{24})(?: \/\*.+?\*\/)? = \{(.+|\n[^]+?\n\t\t)\};$/gm;

const project = readAppFile('ios', PROJECT_NAME, 'project.pbxproj');
const objects = new Map(
  [...project.matchAll(OBJECT)].map(([, id, body]) => [id, body]),
);

const getField = (id: string, name: string) =>
  new RegExp(`\\b${name} = "?([^";]+)`).exec(objects.get(id))?.[1];
const getReferences = (id: string, name: string) =>
  findAll(getField(id, name), OBJECT_ID);
const findObjects = (type: string) =>
  [...objects.keys()].filter(id => getField(id, 'isa') === type);
const findMissingFiles = (paths: string[]) =>
  paths.filter(path => !existsSync(getAppPath('ios', path)));

describe('the project', () => {
  const mentionedIds = findAll(project, OBJECT_ID);

  it('defines every object that it references', () => {
    expect(new Set(objects.keys())).toEqual(new Set(mentionedIds));
  });

  it('references every object that it defines', () => {
    const orphanIds = mentionedIds.filter(
      id => mentionedIds.indexOf(id) === mentionedIds.lastIndexOf(id),
    );
    expect(orphanIds).toEqual([]);
  });

  it('names only files that exist, or that `pod install` or a build creates', () => {
    const paths = findObjects('PBXFileReference')
      .filter(id => getField(id, 'sourceTree') !== 'BUILT_PRODUCTS_DIR')
      .map(id => getField(id, 'path'))
      .filter(path => !path.startsWith('Target Support Files/'));
    expect(paths).toContain('Shared/Info.plist');
    expect(findMissingFiles(paths)).toEqual([]);
  });

  it.each([
    [
      'a target',
      findObjects('PBXNativeTarget').map(id => getField(id, 'name')),
    ],
    [
      'a scheme',
      readdirSync(getAppPath(SCHEMES_DIR)).map(file => file.split('.')[0]),
    ],
    ['pods', findAll(readAppFile('ios/Podfile'), /'(Kwian\w*)'/g)],
    ['an npm script', findAll(readAppFile('package.json'), /--scheme (\w+)/g)],
  ])('has %s for each app', (_part, names) => {
    expect(names).toEqual(TARGET_NAMES);
  });
});

describe.each(TARGET_NAMES)('%s', targetName => {
  const scheme = readAppFile(SCHEMES_DIR, `${targetName}.xcscheme`);
  const targetId = findObjects('PBXNativeTarget').find(
    id => getField(id, 'name') === targetName,
  );
  const [productId] = getReferences(targetId, 'productReference');
  const configurationIds = getReferences(
    getReferences(targetId, 'buildConfigurationList')[0],
    'buildConfigurations',
  );

  it.each([
    ['ReferencedContainer', [`container:${PROJECT_NAME}`]],
    ['BlueprintIdentifier', [targetId]],
    ['BlueprintName', [targetName]],
    ['BuildableName', [getField(productId, 'path')]],
    ['buildConfiguration', configurationIds.map(id => getField(id, 'name'))],
  ])('resolves each %s of its scheme', (attribute, expected) => {
    const values = findAll(scheme, new RegExp(`${attribute} = "(.+?)"`, 'g'));
    expect(new Set(values)).toEqual(new Set(expected));
  });

  it('has build settings that name only files that exist', () => {
    const paths = configurationIds.flatMap(id => [
      getField(id, 'INFOPLIST_FILE'),
      getField(id, 'SWIFT_OBJC_BRIDGING_HEADER'),
      `../${getField(id, 'JS_ENTRY')}.js`,
    ]);
    expect(findMissingFiles(paths)).toEqual([]);
  });

  it("uses its own pods, and not the other app's", () => {
    const definitions = [
      ...configurationIds,
      ...getReferences(targetId, 'buildPhases'),
    ].map(id => objects.get(id));
    expect(new Set(findAll(definitions.join(), /Pods-(\w+)/g))).toEqual(
      new Set([targetName]),
    );
  });

  it('compiles the scene delegate that Info.plist names', () => {
    const [className] = findAll(
      readAppFile('ios/Shared/Info.plist'),
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );
    const sources = getReferences(targetId, 'buildPhases')
      .filter(id => getField(id, 'isa') === 'PBXSourcesBuildPhase')
      .flatMap(id => getReferences(id, 'files'))
      .flatMap(id => getReferences(id, 'fileRef'))
      .map(id => readAppFile('ios', getField(id, 'path')));
    expect(
      sources.find(source => source.includes(`class ${className}:`)),
    ).toContain('startReactNative');
  });
});
