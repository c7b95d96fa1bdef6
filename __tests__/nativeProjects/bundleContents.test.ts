import {
  listDevelopmentModules,
  listPackageSizes,
} from '../../scripts/bundleContents';

it.each([
  '/dev/preview.tsx',
  '/test/renderApp.tsx',
  '/node_modules/react-native-web/dist/index.js',
])('reports %s as a development module', source => {
  expect(listDevelopmentModules(['/App.tsx', source])).toEqual([source]);
});

it("does not report a library's own dev directory", () => {
  expect(listDevelopmentModules(['/node_modules/expo/dev/index.js'])).toEqual(
    [],
  );
});

it('sums source sizes by innermost package, largest first', () => {
  const sizes = listPackageSizes({
    sources: [
      '/App.tsx',
      '/node_modules/@scope/a/one.js',
      '/node_modules/b/node_modules/@scope/a/two.js',
    ],
    sourcesContent: ['123', '12', '12'],
  });

  expect(sizes).toEqual([
    ['@scope/a', 4],
    ['dotleaf', 3],
  ]);
});
