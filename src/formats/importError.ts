export const MAX_TEXT_FILE_MEGABYTES = 64;
export const MAX_TEXT_FILE_BYTES = MAX_TEXT_FILE_MEGABYTES * 1024 * 1024;
/** A file of short lines would exhaust memory long before it reached the byte limit. */
export const MAX_IMPORTED_LINE_COUNT = 500_000;

export type ImportErrorCode =
  | 'unavailableFile'
  | 'unsupportedFormat'
  | 'emptyFile'
  | 'invalidEncoding'
  | 'fileTooLarge'
  | 'tooManyLines'
  | 'invalidJson'
  | 'foreignJson'
  | 'invalidRecord'
  | 'newerVersion'
  | 'invalidXml'
  | 'foreignXml'
  | 'xmlEntities'
  | 'invalidZip'
  | 'foreignZip'
  | 'unsupportedZip'
  | 'unsafeZipPath'
  | 'zipTooLarge'
  | 'zipPastReadLimit';

/** A refusal of the whole file, thrown before anything is stored. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** A line number or a JSON path, for the codes whose message shows one. */
  readonly location: string;

  constructor(code: ImportErrorCode, location = '') {
    super(`Import refused with code ${code} ${location}`.trim());
    this.code = code;
    this.location = location;
  }
}
