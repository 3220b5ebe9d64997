export interface ByteRange {
  start: number;
  end: number;
}

/** The bytes between the brackets of an array, and the same bytes cut at commas between its elements. */
export interface ScannedArray extends ByteRange {
  pages: ByteRange[];
}

const MIN_PAGE_BYTES = 200_000;

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/**
 * Locates the arrays that are fields of a JSON document's root object, given its UTF-8 bytes in chunks.
 * It tracks only strings and nesting, and leaves the syntax to JSON.parse.
 */
export class JsonScanner {
  readonly arrays: ScannedArray[] = [];
  private depth = 0;
  private isInString = false;
  private isEscaped = false;
  private openArray: ScannedArray | null = null;
  private pageStart = 0;

  get isComplete(): boolean {
    return this.depth <= 0 && !this.isInString;
  }

  scanChunk(chunk: Uint8Array, chunkOffset: number): void {
    for (let index = 0; index < chunk.length; index += 1) {
      const byte = chunk[index];
      if (this.isInString) {
        if (this.isEscaped) this.isEscaped = false;
        else if (byte === BACKSLASH) this.isEscaped = true;
        else if (byte === QUOTE) this.isInString = false;
      } else if (byte === QUOTE) {
        this.isInString = true;
      } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
        this.depth += 1;
        if (this.depth === 2 && byte === OPEN_BRACKET) this.startArray(chunkOffset + index + 1);
      } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
        if (this.depth === 2) this.endArray(chunkOffset + index);
        this.depth -= 1;
      } else if (byte === COMMA && this.depth === 2) {
        if (chunkOffset + index - this.pageStart >= MIN_PAGE_BYTES) this.endPage(chunkOffset + index);
      }
    }
  }

  private startArray(start: number): void {
    this.openArray = { start, end: start, pages: [] };
    this.pageStart = start;
  }

  private endPage(end: number): void {
    this.openArray?.pages.push({ start: this.pageStart, end });
    this.pageStart = end + 1;
  }

  private endArray(end: number): void {
    if (this.openArray === null) return;
    this.endPage(end);
    this.arrays.push({ ...this.openArray, end });
    this.openArray = null;
  }
}
