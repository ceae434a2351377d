import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';

import execa from 'execa';
import * as v from 'valibot';

import {PROJECT_DIRECTORY} from './support/paths';
import {runScript} from './support/runScript';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_BYTES = 5 * BYTES_PER_MEGABYTE;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');

const FORBIDDEN_MODULE_PATTERNS = [
  /^(dev|e2e|scripts|server|test)\//,
  /\.(test|web)\.[jt]sx?$/,
  /node_modules\/(@testing-library|idb-keyval|leaflet|react-dom|react-native-web)\//,
];

const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({sources: v.array(v.string())}),
);

async function buildBundle(platform: string, bundlePath: string) {
  await execa(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {cwd: PROJECT_DIRECTORY, preferLocal: true},
  );
}

async function compileBytecode(bundlePath: string) {
  const executable = HERMES_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`Hermes has no compiler for ${process.platform}`);
  }
  const compilerPath = require.resolve(`hermes-compiler/hermesc/${executable}`);
  const compilerArguments = [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ];

  // The Linux compiler is published for x86-64 only.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    await execa('qemu-x86_64', [compilerPath, ...compilerArguments]);
  } else {
    await execa(compilerPath, compilerArguments);
  }
}

async function findForbiddenModules(bundlePath: string): Promise<string[]> {
  const {sources} = v.parse(
    sourceMapSchema,
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  return sources
    .map(source =>
      path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
    )
    .filter(modulePath =>
      FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
    );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  await buildBundle(platform, bundlePath);

  const forbiddenModules = await findForbiddenModules(bundlePath);
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development, test or web modules:\n${forbiddenModules.join('\n')}`,
    );
  }
  const {size} = await stat(bundlePath);
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must be under ${formatMegabytes(MAX_BUNDLE_BYTES)}, but is ${formatMegabytes(size)}`,
    );
  }

  await compileBytecode(bundlePath);
  const bytecode = await stat(`${bundlePath}.hbc`);
  console.log(
    `${platform}: ${formatMegabytes(size)} of JavaScript, ${formatMegabytes(bytecode.size)} of Hermes bytecode`,
  );
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await checkBundle('android');
  await checkBundle('ios');
});
