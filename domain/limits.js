const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: 256 * 1024,
  pageSize: 200,

  photoBytes: 10 * MB,
  photoPixels: 50_000_000,
  photosPerRecord: 10,

  importBytes: 20 * MB,
  importUnpackedBytes: 200 * MB,
  importRows: 100_000,

  // In characters.
  noteTitle: 120,
  noteBody: 10_000,
  paragraph: 2000,
  phrase: 200,
  shortestDeclineReason: 5,
};

export const SIGN_IN = {
  codeDigits: 6,
  codeMinutes: 10,
  triesPerCode: 5,
  codesPerQuarterHour: 5,
  wrongTriesPerDay: 20,
  idleDays: 30,
};
