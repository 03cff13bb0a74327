import {transformFile} from '@swc/core';
import {glob, mkdir, mkdtemp, writeFile} from 'node:fs/promises';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
/** Under the server's directory, so that the output resolves its packages. */
const CACHE_DIRECTORY = path.join(SERVER_DIRECTORY, 'node_modules/.cache');

/** The equivalent of tsconfig.json. */
const COMPILER_OPTIONS = {
  jsc: {
    target: 'es2024',
    parser: {syntax: 'typescript', decorators: true},
    transform: {
      legacyDecorator: true,
      decoratorMetadata: true,
      useDefineForClassFields: false,
    },
    rewriteRelativeImportExtensions: true,
  },
} as const;

export function getCompiledPath(
  outputDirectory: string,
  sourcePath: string,
): string {
  return path
    .join(outputDirectory, path.relative(SERVER_DIRECTORY, sourcePath))
    .replace(/\.ts$/, '.js');
}

export async function createOutputDirectory(): Promise<string> {
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  const directory = await mkdtemp(path.join(CACHE_DIRECTORY, 'cluster-'));
  await writeFile(path.join(directory, 'package.json'), '{"type": "module"}');
  return directory;
}

/** A process that runs compiled code restarts quickly, and its memory holds no compiler. */
export async function compileServer(
  outputDirectory: string,
  entryPath: string,
): Promise<void> {
  const sourcePaths = await Array.fromAsync(
    glob('{src,dev}/**/*.ts', {
      cwd: SERVER_DIRECTORY,
      exclude: ['**/*.spec.ts'],
    }),
  );
  const absolutePaths = new Set(
    [...sourcePaths, entryPath].map(sourcePath =>
      path.resolve(SERVER_DIRECTORY, sourcePath),
    ),
  );
  await Promise.all(
    [...absolutePaths].map(async sourcePath => {
      const {code} = await transformFile(sourcePath, COMPILER_OPTIONS);
      const compiledPath = getCompiledPath(outputDirectory, sourcePath);
      await mkdir(path.dirname(compiledPath), {recursive: true});
      await writeFile(compiledPath, code);
    }),
  );
}
