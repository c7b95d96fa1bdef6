import { readFileSync } from 'node:fs';
import { DomUtils, parseDocument } from 'htmlparser2';

const infoPlistKeys = DomUtils.getElementsByTagName(
  'key',
  parseDocument(readFileSync('ios/Dotleaf/Info.plist', 'utf8'), {
    xmlMode: true,
  }),
);
const keyNames = infoPlistKeys.map(DomUtils.textContent);

function getStrings(keyName) {
  const value = DomUtils.nextElementSibling(
    infoPlistKeys[keyNames.indexOf(keyName)],
  );
  return DomUtils.getElementsByTagName('string', value).map(
    DomUtils.textContent,
  );
}

it('has a usage description only for the photo library', () => {
  expect(keyNames.filter(name => name.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

it.each(getStrings('CFBundleLocalizations'))(
  'has the usage description in the %s localization',
  language => {
    const strings = readFileSync(
      `ios/Dotleaf/Supporting/${language}.lproj/InfoPlist.strings`,
      'utf8',
    );

    expect(strings).toMatch(/^"NSPhotoLibraryUsageDescription" = ".+";$/m);
  },
);

it('has no cleartext HTTP exception in Info.plist', () => {
  expect(keyNames).not.toContain('NSAppTransportSecurity');
});

it('opens dotleaf:// links', () => {
  expect(getStrings('CFBundleURLSchemes')).toEqual(['dotleaf']);
});

it('supports the four orientations that iPad multitasking requires', () => {
  expect(getStrings('UISupportedInterfaceOrientations~ipad')).toHaveLength(4);
});
