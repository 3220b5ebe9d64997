import { SaxesParser } from 'saxes';

import type { Parts } from './unpackParts';
import { createProgressReporter, type ProgressListener } from '../../bulkJob';

/** Tag names have no namespace prefix. */
interface XmlHandlers {
  onOpenTag?(name: string, attributes: Record<string, string | undefined>): void;
  /** `text` is the element's content, if it has no child elements. */
  onCloseTag?(name: string, text: string): void;
}

/** Parses the part at `path`, and rejects if it is missing or malformed. */
export type PartReader = (path: string, handlers: XmlHandlers) => Promise<void>;

const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

function createParser({ onOpenTag, onCloseTag }: XmlHandlers) {
  const parser = new SaxesParser({ xmlns: false, position: false });
  let content = '';
  parser.on('opentag', ({ name, attributes }) => {
    content = '';
    onOpenTag?.(removePrefix(name), attributes);
  });
  parser.on('text', (text) => (content += text));
  parser.on('cdata', (text) => (content += text));
  parser.on('closetag', ({ name }) => onCloseTag?.(removePrefix(name), content));
  return parser;
}

/** The reader yields to the event loop between chunks, and reports its progress through all of `parts`. */
export function createPartReader(parts: Parts, onProgress: ProgressListener): PartReader {
  const totalBytes = [...parts.values()].flat().reduce((sum, chunk) => sum + chunk.length, 0);
  const reportProgress = createProgressReporter(onProgress);
  let parsedBytes = 0;

  return async (path, handlers) => {
    const chunks = parts.get(path);
    if (chunks === undefined) throw new Error(`Archive has no part ${path}`);
    const parser = createParser(handlers);
    const decoder = new TextDecoder();
    for (const chunk of chunks) {
      parser.write(decoder.decode(chunk, { stream: true }));
      parsedBytes += chunk.length;
      await reportProgress(parsedBytes / totalBytes);
    }
    parser.close();
  };
}
