import { LapwingError } from '../../LapwingError.js';
import { SeriesBuilder } from '../SeriesBuilder.js';
import { MAX_FILE_POINT_COUNT, appendWithinLimit } from '../fileLimits.js';
import { formatLabel } from '../labels.js';
import { buildRouteItem } from '../routeItems.js';
import { createFitDecoder } from './fitDecoder.js';
import { buildFitDrafts } from './fitDrafts.js';
import { FIELD_READERS, getTypeNumber } from './fitFields.js';
import {
  MESSAGES,
  RECORD_FIELDS,
  RECORD_MESSAGE_NUMBER,
  TOTAL_DISTANCE_FIELD_NUMBER,
} from './fitProfile.js';
import { createRecordCollector } from './fitRecords.js';
import { buildFitWorkout } from './fitWorkout.js';

// For each kind of message other than `record`.
const MAX_MESSAGE_COUNT = 200_000;
const MAX_SESSION_COUNT = 200;

const ACTIVITY_FILE_TYPE = 4;
const ITEM_TYPES_BY_FILE_TYPE = {
  5: { kind: 'workout', buildItem: buildFitWorkout },
  6: {
    kind: 'route',
    buildItem: ({ courses }, builder) => buildRouteItem(courses[0]?.name, builder),
  },
};

function assertSupportedFile({ type = ACTIVITY_FILE_TYPE }) {
  if (type === ACTIVITY_FILE_TYPE || type in ITEM_TYPES_BY_FILE_TYPE) return;
  throw new LapwingError(
    'no_activity',
    `FIT file type ${type} is not activity (${ACTIVITY_FILE_TYPE})`,
  );
}

const getDeveloperFieldKey = ({ developerIndex, number }) => `${developerIndex}:${number}`;

function describeDeveloperField(description) {
  const { typeByte, name, unit = null, scale, valueOffset = 0, nativeNumber } = description;
  if (typeByte === undefined || !name) return undefined;
  // A Connect IQ app that counts pool lengths overrides the distance of its laps and session.
  const isDistance = nativeNumber === TOTAL_DISTANCE_FIELD_NUMBER && /^m(et|$)/i.test(unit);
  return {
    type: getTypeNumber(typeByte),
    profile: {
      kind: 'scalar',
      name: isDistance ? 'distanceM' : null,
      label: formatLabel(name),
      unit,
      scale: scale || 1,
      valueOffset,
    },
  };
}

function readMessage(view, messageOffset, fields, isLittleEndian) {
  const message = {};
  for (const field of fields) {
    const { kind, name, label, unit, scale, valueOffset } = field.profile;
    const raw = FIELD_READERS[kind](view, messageOffset + field.offset, field, isLittleEndian);
    if (raw === undefined) continue;
    const value = kind === 'scalar' ? raw / scale - valueOffset : raw;
    if (name) message[name] = value;
    if (!label || value === 0) continue;
    (message.extras ??= []).push({ key: label, value: Number(value.toFixed(3)), unit });
  }
  return message;
}

/** See `createActivityFileReader` for the interface. */
export function createFitReader() {
  const builder = new SeriesBuilder(MAX_FILE_POINT_COUNT, () => decoder.getReadFraction());
  const { createRecordReader, flushRecords } = createRecordCollector(builder);
  const messages = Object.fromEntries(
    Object.values(MESSAGES).map(({ listName }) => [listName, []]),
  );
  const developerFieldsByKey = new Map();

  function addMessage(listName, message) {
    const limit = listName === 'sessions' ? MAX_SESSION_COUNT : MAX_MESSAGE_COUNT;
    appendWithinLimit(messages[listName], message, limit);
    if (listName === 'fileIds') assertSupportedFile(messages.fileIds[0]);
    if (listName === 'fieldDescriptions') {
      developerFieldsByKey.set(getDeveloperFieldKey(message), describeDeveloperField(message));
      decoder.clearDefinitionCache();
    }
  }

  const listKnownFields = ({ fields, developerFields }, profileFields) =>
    [
      ...fields.map(({ number, offset, size, type }) => ({
        number,
        offset,
        size,
        type,
        profile: profileFields[number],
      })),
      ...developerFields.map(field => ({
        ...field,
        ...developerFieldsByKey.get(getDeveloperFieldKey(field)),
      })),
    ].filter(field => field.profile);

  const decoder = createFitDecoder(definition => {
    if (definition.messageNumber === RECORD_MESSAGE_NUMBER) {
      return createRecordReader(definition, listKnownFields(definition, RECORD_FIELDS));
    }
    const messageProfile = MESSAGES[definition.messageNumber];
    if (!messageProfile) return null;
    const fields = listKnownFields(definition, messageProfile.fields);
    return (view, messageOffset, timestamp) => {
      const message = readMessage(view, messageOffset, fields, definition.isLittleEndian);
      message.timestamp = timestamp;
      addMessage(messageProfile.listName, message);
    };
  });

  return {
    write(bytes) {
      decoder.write(bytes);
      flushRecords();
    },
    end() {
      const itemType = ITEM_TYPES_BY_FILE_TYPE[messages.fileIds[0]?.type];
      return {
        drafts: itemType ? [] : buildFitDrafts(messages, builder),
        buildItems: kind =>
          itemType?.kind === kind ? [itemType.buildItem(messages, builder)] : [],
        hasOmittedSeries: builder.hasOmittedSeries(),
        isTruncated: decoder.isTruncated(),
      };
    },
  };
}
