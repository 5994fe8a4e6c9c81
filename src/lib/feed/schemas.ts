import * as v from 'valibot';
import {
  CHARGE_TYPES,
  CONTACT_GROUPS,
  FEED_DIRECTIONS,
  REST_AREA_SERVICES,
  RESTRICTION_STATUSES,
  RESTRICTION_TYPES,
  SEVERITIES,
  SITE_CATEGORIES,
  VEHICLE_CLASSES,
} from './enums';
import {
  booleanField,
  createEnumField,
  createFallbackEnumField,
  createNullableField,
  createOpenEnumField,
  createOpenEnumListField,
  dateTimeField,
  idField,
  imageUrlField,
  kmField,
  latitudeField,
  longitudeField,
  phoneField,
  requiredTextField,
  roadField,
  textField,
} from './fields';

const directionField = createEnumField(FEED_DIRECTIONS);

const coordinateFields = {
  lat: createNullableField(latitudeField),
  lon: createNullableField(longitudeField),
};

/** Zero is a placeholder for a missing coordinate, and one coordinate alone is no position. */
function clearPartialCoordinates<Row extends { lat: number | null; lon: number | null }>(
  row: Row,
): Row {
  return row.lat && row.lon ? row : { ...row, lat: null, lon: null };
}

const restrictionSchema = v.pipe(
  v.object({
    id: idField,
    road: roadField,
    direction: createFallbackEnumField(FEED_DIRECTIONS, 'both'),
    kmFrom: kmField,
    kmTo: kmField,
    type: createFallbackEnumField(RESTRICTION_TYPES, 'other'),
    severity: createFallbackEnumField(SEVERITIES, 'medium'),
    description: textField,
    ...coordinateFields,
    startsAt: dateTimeField,
    endsAt: createNullableField(dateTimeField),
    updatedAt: dateTimeField,
    status: createEnumField(RESTRICTION_STATUSES),
  }),
  v.transform((row) => clearPartialCoordinates(row)),
);

const cameraSchema = v.pipe(
  v.object({
    id: idField,
    road: roadField,
    km: kmField,
    direction: directionField,
    name: requiredTextField,
    imageUrl: imageUrlField,
    capturedAt: dateTimeField,
    ...coordinateFields,
    online: booleanField,
  }),
  v.transform((row) => clearPartialCoordinates(row)),
);

const restAreaSchema = v.pipe(
  v.object({
    id: idField,
    name: requiredTextField,
    road: roadField,
    direction: directionField,
    km: kmField,
    ...coordinateFields,
    services: createOpenEnumListField(REST_AREA_SERVICES),
    open24h: booleanField,
  }),
  v.transform((row) => clearPartialCoordinates(row)),
);

const touristSiteSchema = v.pipe(
  v.object({
    id: idField,
    name: requiredTextField,
    category: createFallbackEnumField(SITE_CATEGORIES, 'other'),
    description: textField,
    imageUrl: createNullableField(imageUrlField),
    ...coordinateFields,
    nearestExit: textField,
  }),
  v.transform((row) => clearPartialCoordinates(row)),
);

const polylineField = v.pipe(
  v.nullish(v.array(v.tuple([latitudeField, longitudeField])), () => []),
  v.filterItems(([lat, lon]) => lat !== 0 && lon !== 0),
);

const chargedSectionSchema = v.object({
  id: idField,
  road: roadField,
  kmFrom: kmField,
  kmTo: kmField,
  vehicleClasses: createOpenEnumListField(VEHICLE_CLASSES),
  chargeType: createEnumField(CHARGE_TYPES),
  polyline: polylineField,
});

const contactSchema = v.object({
  id: idField,
  group: createOpenEnumField(CONTACT_GROUPS),
  label: requiredTextField,
  phone: phoneField,
  tollFree: booleanField,
  smsCapable: booleanField,
});

const newsItemSchema = v.object({
  id: idField,
  title: requiredTextField,
  body: textField,
  publishedAt: dateTimeField,
});

export const ROW_SCHEMAS = {
  restrictions: restrictionSchema,
  cameras: cameraSchema,
  'rest-areas': restAreaSchema,
  sites: touristSiteSchema,
  'charged-sections': chargedSectionSchema,
  contacts: contactSchema,
  news: newsItemSchema,
};
