import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** One entry of a source file: a header of `|`-separated cells, then `name: value` lines. */
export interface SourceBlock {
  /** `file:line`, for error messages. */
  location: string;
  id: string;
  /** The header's cells after the id. */
  cells: string[];
  fields: Map<string, string>;
  syntaxErrors: string[];
}

export function splitList(value: string | undefined, separator: string): string[] {
  return value ? value.split(separator).map((item) => item.trim()) : [];
}

export function readSourceBlocks(rootDirectory: string, file: string, fieldNames: readonly string[]): SourceBlock[] {
  const blocks: SourceBlock[] = [];
  let block: SourceBlock | undefined;
  for (const [index, rawLine] of readFileSync(join(rootDirectory, file), 'utf8')
    .normalize('NFC')
    .split('\n')
    .entries()) {
    const line = rawLine.trim();
    if (!line) {
      block = undefined;
    } else if (!block) {
      const [id = '', ...cells] = splitList(line, '|');
      block = { location: `${file}:${index + 1}`, id, cells, fields: new Map(), syntaxErrors: [] };
      blocks.push(block);
    } else {
      const [name = ''] = line.split(':', 1);
      if (!fieldNames.includes(name)) block.syntaxErrors.push(`unknown field "${name}"`);
      else if (block.fields.has(name)) block.syntaxErrors.push(`field "${name}" is given twice`);
      else block.fields.set(name, line.slice(name.length + 1).trim());
    }
  }
  return blocks;
}

/** Returns the paths, relative to `rootDirectory`, of the source files in `subdirectory`. */
export function listSourceFiles(rootDirectory: string, subdirectory: string): string[] {
  return readdirSync(join(rootDirectory, subdirectory))
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => `${subdirectory}/${name}`);
}
