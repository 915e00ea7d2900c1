export const LIMITS = {
  imageBytes: 8 * 1024 * 1024,
  imagePixels: 50_000_000,
  uploadSidePx: 1024,
  analysisTimeoutMs: 20_000,
  jsonBytes: 1024 * 1024,
  changesPerCall: 500,
  recordsPerAccount: 600_000,
  unknownFieldsLength: 4000,
  nameLength: 200,
  queryLength: 300,
} as const;
