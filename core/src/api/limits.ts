export const limits = {
  jsonBytes: 1_048_576,
  textCharacters: 10_000,
  nameCharacters: 200,
  pageRows: 200,
  rangeDays: 400,
  importRows: 20_000,
} as const;
