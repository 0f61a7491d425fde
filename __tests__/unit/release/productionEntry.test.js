import { build } from 'esbuild';

test('the production entry point reaches only src/ and assets/', async () => {
  const { metafile } = await build({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    loader: { '.js': 'jsx', '.png': 'empty' },
    metafile: true,
    write: false,
  });

  const rootNames = new Set(Object.keys(metafile.inputs).map((path) => path.split('/')[0]));

  expect(rootNames).toEqual(new Set(['index.js', 'src', 'assets']));
});
