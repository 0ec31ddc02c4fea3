import { assertFileSize, createFileError } from './importErrors';

const SIGNATURE_BYTE_COUNT = 64;

// Each pattern is matched against the first bytes, read as one character per byte.
const REJECTED_SIGNATURES = {
  WORKBOOK: /^(PK\x03\x04|\xD0\xCF\x11\xE0)/,
  VCARD: /^(\xEF\xBB\xBF)?\s*BEGIN:VCARD/i,
  DOCUMENT: /^(\xEF\xBB\xBF)?\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html|<table|\[?\s*\{\s*")/i,
  // UTF-16 text of ASCII letters is valid UTF-8 with a zero after each letter.
  NOT_UTF8: /\0[^\0]\0/,
};

/** Returns the text of a UTF-8 file without its BOM. Throws an AppError for any other file. */
export function decodeCsvText(bytes) {
  assertFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  for (const [code, pattern] of Object.entries(REJECTED_SIGNATURES)) {
    if (pattern.test(signature)) {
      throw createFileError(code, `The file signature matches ${code}`);
    }
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createFileError('NOT_UTF8', `bytes are not valid UTF-8: ${error.message}`);
  }
}
