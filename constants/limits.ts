export interface Range {
  min: number;
  max: number;
}

/** The server's field limits. A test compares them with its OpenAPI file. Lengths count code points. */
export const LIMITS = {
  name: { min: 2, max: 30 },
  bio: { min: 0, max: 300 },
  title: { min: 1, max: 60 },
  synopsis: { min: 0, max: 500 },
  tag: { min: 1, max: 20 },
  tagCount: { min: 0, max: 5 },
  creditName: { min: 1, max: 60 },
  creditCount: { min: 0, max: 50 },
  episodeNumber: { min: 1, max: 9999 },
  searchQuery: { min: 1, max: 50 },
  reportNote: { min: 0, max: 500 },
} satisfies Record<string, Range>;

export const SIGN_IN_CODE_LENGTH = 6;
