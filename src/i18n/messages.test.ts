import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './en';
import { fr } from './fr';

function findMatches(serverDirectory, pattern) {
  const directory = path.join(__dirname, '../../server', serverDirectory);
  return readdirSync(directory, { recursive: true })
    .filter(fileName => /\.(ts|sql)$/.test(fileName))
    .flatMap(fileName => [
      ...readFileSync(path.join(directory, fileName), 'utf8').matchAll(pattern),
    ])
    .map(match => match[1]);
}

/** Replaces each message with the names of its placeholders. */
function listPlaceholders(messages) {
  if (typeof messages === 'string') return new Set(messages.match(/(?<=\{\{)(?!count)\w+/g));
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test("each of the server's error codes has exactly one message", () => {
  const serverCodes = new Set([
    ...findMatches('src', /new ApiError\(\s*\d+,\s*'(\w+)'/g),
    ...findMatches('migrations', /CONSTRAINT (\w+)\s+(?:UNIQUE|EXCLUDE)/g),
    ...findMatches('migrations', /CREATE UNIQUE INDEX (\w+)\s+ON/g),
  ]);
  const translatedCodes = Object.values(fr).flatMap(area => Object.keys(area.errors ?? {}));
  const countMessages = code => translatedCodes.filter(translated => translated === code).length;
  expect([...serverCodes].filter(code => countMessages(code) !== 1)).toEqual([]);
});

test('English messages have the same placeholders as French ones', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(fr));
});
