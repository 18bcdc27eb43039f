import { readFileSync } from 'node:fs';

// dist/ mirrors src/, so this path is valid from both.
export const DATA_DIRECTORY = new URL('../../../data/', import.meta.url);

export function readDataFile(fileName: string): string {
  return readFileSync(new URL(fileName, DATA_DIRECTORY), 'utf8');
}

/** Reads a tab-separated file whose header row names each `Column`. */
export function readTable<Column extends string>(fileName: string): Record<Column, string>[] {
  const [header = [], ...rows] = readDataFile(fileName)
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((cells) => {
    const entries = header.map((column, index) => [column, cells[index] ?? '']);
    return Object.fromEntries(entries) as Record<Column, string>;
  });
}

export function splitList(cell: string): string[] {
  return cell === '' ? [] : cell.split(',');
}
