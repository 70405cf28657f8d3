import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** State that survives a restart. Change `value` in place, then `save`. */
export function jsonFile<Value>(path: string, initial: Value) {
  const file = {
    value: existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Value) : initial,
    save() {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(`${path}.draft`, JSON.stringify(file.value));
      renameSync(`${path}.draft`, path);
    },
  };
  return file;
}
