import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`;
const SOURCE_DIRECTORIES = ['../src/', './platform/'].map(path => new URL(path, import.meta.url));
const requireModule = createRequire(import.meta.url);

async function listStringLiterals(directory: URL): Promise<string[]> {
  const fileNames = await readdir(directory, { recursive: true });
  const sources = await Promise.all(
    fileNames
      .filter(name => /\.tsx?$/.test(name))
      .map(name => readFile(new URL(name, directory), 'utf8')),
  );
  return sources.flatMap(source => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
}

async function findUsedIcons(): Promise<Record<string, number>> {
  const codePoints: Record<string, number> = requireModule(GLYPH_MAP);
  const literals = new Set((await Promise.all(SOURCE_DIRECTORIES.map(listStringLiterals))).flat());
  return Object.fromEntries(Object.entries(codePoints).filter(([name]) => literals.has(name)));
}

async function writeFontSubset(codePoints: number[]): Promise<void> {
  const font = await readFile(
    requireModule.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
  );
  const text = String.fromCodePoint(...codePoints);
  const subset = await subsetFont(font, text, { targetFormat: 'woff2' });
  await writeFile(new URL('./icons.generated.woff2', import.meta.url), subset);
}

/**
 * Reduces the 1.3 MB icon font and its 230 kB glyph map to the icons whose names appear as string
 * literals in the source.
 */
export function createIconFontPlugin(): Plugin {
  let usedIcons: Record<string, number>;
  return {
    name: 'icon-font-subset',
    enforce: 'pre',
    async buildStart() {
      usedIcons = await findUsedIcons();
      await writeFontSubset(Object.values(usedIcons));
    },
    transform: { filter: { id: `**/${GLYPH_MAP}` }, handler: () => JSON.stringify(usedIcons) },
  };
}
