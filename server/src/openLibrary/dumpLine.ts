import { isUtf8 } from 'node:buffer';
import { MAX_LINE_BYTES } from '../catalogue/lines';
import {
  parseAuthorName,
  parseEdition,
  parseKey,
  parseWork,
  type Edition,
  type Work,
} from './documents';

/** Type, key, revision, time and JSON. */
const DOCUMENT_LINE_PATTERN = /^\/type\/([^\t]+)\t([^\t]+)\t\d+\t[^\t]+\t(.+)$/s;
/** Work key, edition key, shelf or rating, and date. */
const READING_LOG_LINE_PATTERN = /^\/works\/(OL\d+W)\t[^\t]*\t[^\t]+\t[^\t]+$/;

export type DumpLine =
  | { kind: 'work'; id: string; work: Work }
  | { kind: 'edition'; id: string; edition: Edition }
  | { kind: 'author'; id: string; name: string | null }
  | { kind: 'readingLog'; workId: string }
  /** A blank line, or another type of document, such as a redirect. */
  | { kind: 'ignored' }
  | { kind: 'invalid'; problem: string };

export function isDumpLine(line: Buffer): boolean {
  const text = line.toString().trim();
  return DOCUMENT_LINE_PATTERN.test(text) || READING_LOG_LINE_PATTERN.test(text);
}

function parseDocument(type: string, key: string, json: string): DumpLine {
  if (type !== 'work' && type !== 'edition' && type !== 'author') return { kind: 'ignored' };
  const id = parseKey(key);
  if (!id) return { kind: 'invalid', problem: 'expected a key such as /works/OL1W' };
  try {
    const document: unknown = JSON.parse(json);
    if (type === 'work') return { kind: type, id, work: parseWork(document) };
    if (type === 'edition') return { kind: type, id, edition: parseEdition(document) };
    return { kind: type, id, name: parseAuthorName(document) };
  } catch (error) {
    return { kind: 'invalid', problem: `invalid JSON: ${(error as Error).message}` };
  }
}

export function parseDumpLine(line: Buffer): DumpLine {
  if (line.length > MAX_LINE_BYTES)
    return { kind: 'invalid', problem: `longer than ${MAX_LINE_BYTES} bytes` };
  if (!isUtf8(line)) return { kind: 'invalid', problem: 'invalid UTF-8' };
  const text = line.toString().trim();
  if (!text) return { kind: 'ignored' };

  const [, type, key, json] = DOCUMENT_LINE_PATTERN.exec(text) ?? [];
  if (type && key && json) return parseDocument(type, key, json);
  const workId = READING_LOG_LINE_PATTERN.exec(text)?.[1];
  if (workId) return { kind: 'readingLog', workId };
  return {
    kind: 'invalid',
    problem: 'expected the tab-separated columns of a dump or reading log',
  };
}
