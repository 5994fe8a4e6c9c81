import { collapseWhitespace } from '@/lib/format/text';
import { includesValue } from '@/lib/includesValue';
import { parsePlate, type PlateError } from './parsePlate';

export const MAX_DESCRIPTION_LENGTH = 60;
export const MAX_COLOUR_LENGTH = 24;

export const VEHICLE_COLOURS = [
  'white',
  'silver',
  'grey',
  'black',
  'blue',
  'red',
  'green',
  'yellow',
  'orange',
  'brown',
] as const;
export type VehicleColour = (typeof VEHICLE_COLOURS)[number];

export interface VehicleFields {
  plate: string;
  description: string;
  /** A `VehicleColour` key, text that the user typed, or empty. */
  colour: string;
  isDefault: boolean;
}

export interface VehicleFormErrors {
  plate?: PlateError;
  description?: 'length';
  colour?: 'length';
}

export function isVehicleColour(colour: string): colour is VehicleColour {
  return includesValue(VEHICLE_COLOURS, colour);
}

export function parseVehicleForm(
  form: VehicleFields,
): { fields: VehicleFields; errors?: never } | { fields?: never; errors: VehicleFormErrors } {
  const plateResult = parsePlate(form.plate);
  const description = collapseWhitespace(form.description);
  const typedColour = collapseWhitespace(form.colour);
  const colour = isVehicleColour(typedColour.toLowerCase())
    ? typedColour.toLowerCase()
    : typedColour;

  const errors: VehicleFormErrors = {};
  if (description.length > MAX_DESCRIPTION_LENGTH) errors.description = 'length';
  if (colour.length > MAX_COLOUR_LENGTH) errors.colour = 'length';
  if ('error' in plateResult) return { errors: { ...errors, plate: plateResult.error } };
  if (errors.description || errors.colour) return { errors };
  return { fields: { plate: plateResult.plate, description, colour, isDefault: form.isDefault } };
}
