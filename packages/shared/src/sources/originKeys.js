// An origin key is a draft's `sourceId`, such as `health:<workout id>` or `strava:<activity id>`.

// Release 1 wrote the start time before the leg, and no leg count.
const FILE_KEY_PATTERN = /^(file:\d+:\d+):(?:[^:]+:)?(\d+)(?:\/(\d+))?$/;

export const buildFileKey = ({ hash, byteCount, legIndex, legCount }) =>
  `file:${hash}:${byteCount}:${legIndex}/${legCount}`;

/** The legs of one file share a `familyKey`, and readings of one leg share a `legKey`. */
export function parseOriginKey(originKey) {
  const [, familyKey = originKey, legIndex = 0, legCount] = FILE_KEY_PATTERN.exec(originKey) ?? [];
  return {
    familyKey,
    legKey: `${familyKey} ${legIndex}`,
    minLegCount: Number(legCount ?? Number(legIndex) + 1),
  };
}

/** The part of the key before its id, such as `strava` or `api:strava`. */
export const getOriginName = originKey => /^(?:api:)?[^:]*/.exec(originKey)[0];
