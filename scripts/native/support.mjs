import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export function readText(file) {
  return readFileSync(file, 'utf8');
}

export function readJson(file) {
  return JSON.parse(readText(file));
}

/** Returns the command's standard output, and throws if its exit code is not 0. */
export function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}
