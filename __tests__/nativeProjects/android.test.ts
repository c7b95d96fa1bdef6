import { readFileSync } from 'node:fs';
import { DomUtils, parseDocument } from 'htmlparser2';

function findElements(path, tagName) {
  const xml = readFileSync(`android/app/src/${path}`, 'utf8');
  return DomUtils.getElementsByTagName(
    tagName,
    parseDocument(xml, { xmlMode: true }),
  );
}

it('requests only network permissions', () => {
  const permissions = findElements(
    'main/AndroidManifest.xml',
    'uses-permission',
  )
    .filter(({ attribs }) => attribs['tools:node'] !== 'remove')
    .map(({ attribs }) => attribs['android:name']);

  expect(permissions).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
  ]);
});

it.each([
  ['main', 'false'],
  ['debug', 'true'],
])(
  'sets usesCleartextTraffic in the %s manifest to %s',
  (sourceSet, expected) => {
    const [application] = findElements(
      `${sourceSet}/AndroidManifest.xml`,
      'application',
    );

    expect(application.attribs['android:usesCleartextTraffic']).toBe(expected);
  },
);

it('opens dotleaf:// links', () => {
  const [data] = findElements('main/AndroidManifest.xml', 'data');

  expect(data.attribs).toEqual({ 'android:scheme': 'dotleaf' });
});

it.each([
  ['full-backup-content', 'backup_rules.xml'],
  ['cloud-backup', 'data_extraction_rules.xml'],
  ['device-transfer', 'data_extraction_rules.xml'],
])('includes only the database and the photos in %s', (tagName, fileName) => {
  const rules = findElements(`main/res/xml/${fileName}`, tagName);

  expect(
    DomUtils.getElementsByTagName('include', rules).map(
      ({ attribs }) => attribs,
    ),
  ).toEqual([
    { domain: 'file', path: 'database' },
    { domain: 'file', path: 'photos' },
  ]);
});

it('does not assign the debug key to a build type', () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');

  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});
