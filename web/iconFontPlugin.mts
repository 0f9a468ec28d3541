import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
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

/** Reduces the 1.3 MB icon font to the icons whose names appear as string literals in the source. */
export function createIconFontPlugin(): Plugin {
  return {
    name: 'icon-font-subset',
    async buildStart() {
      const codePoints: Record<string, number> = requireModule(
        `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`,
      );
      const literals = new Set(
        (await Promise.all(SOURCE_DIRECTORIES.map(listStringLiterals))).flat(),
      );
      const glyphs = Object.entries(codePoints)
        .filter(([name]) => literals.has(name))
        .map(([, codePoint]) => String.fromCodePoint(codePoint));
      const font = await readFile(
        requireModule.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
      );
      const subset = await subsetFont(font, glyphs.join(''), { targetFormat: 'woff2' });
      await writeFile(new URL('./icons.generated.woff2', import.meta.url), subset);
    },
  };
}
