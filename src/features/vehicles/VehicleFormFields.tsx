import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { TextField } from '@/components/ui/TextField';
import { getColourLabel } from '@/i18n/labels';
import { MAX_PLATE_LENGTH, MIN_PLATE_LENGTH } from '@/lib/vehicles/parsePlate';
import {
  MAX_COLOUR_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  VEHICLE_COLOURS,
} from '@/lib/vehicles/vehicleForm';
import { ColourSwatches } from './ColourSwatches';
import type { VehicleFormState } from './useVehicleForm';

interface VehicleFormFieldsProps {
  form: VehicleFormState;
  /** False for the only vehicle and for the default one, which stay the default. */
  canBecomeDefault: boolean;
}

export function VehicleFormFields({ form, canBecomeDefault }: VehicleFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const plateInput = useRef<TextInput>(null);
  const descriptionInput = useRef<TextInput>(null);
  const { fields, errors, updateFields } = form;
  const [colourText, setColourText] = useState(() => getColourLabel(t, fields.colour));

  /** A typed colour name selects its swatch, so that the SMS and the Slovak script can translate it. */
  function updateColourText(text: string): void {
    const swatch = VEHICLE_COLOURS.find(
      (colour) => t(`colours.${colour}`) === text.trim().toLowerCase(),
    );
    setColourText(text);
    updateFields({ colour: swatch ?? text });
  }

  function selectSwatch(colour: string): void {
    setColourText(getColourLabel(t, colour));
    updateFields({ colour });
  }

  function submitForm(): void {
    // Focusing scrolls the error into view.
    if (form.save()?.plate) plateInput.current?.focus();
  }

  return (
    <>
      <TextField
        ref={plateInput}
        label={t('vehicles.plate')}
        placeholder={t('vehicles.platePlaceholder')}
        value={fields.plate}
        error={
          errors.plate &&
          t(`vehicles.plateError.${errors.plate}`, { min: MIN_PLATE_LENGTH, max: MAX_PLATE_LENGTH })
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(plate) => updateFields({ plate })}
        onBlur={form.revealPlateError}
        onSubmitEditing={() => descriptionInput.current?.focus()}
      />
      <TextField
        ref={descriptionInput}
        label={t('vehicles.description')}
        placeholder={t('vehicles.descriptionPlaceholder')}
        value={fields.description}
        error={errors.description && t('vehicles.tooLong', { max: MAX_DESCRIPTION_LENGTH })}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(description) => updateFields({ description })}
      />
      <TextField
        label={t('vehicles.colour')}
        placeholder={t('vehicles.colourPlaceholder')}
        value={colourText}
        error={errors.colour && t('vehicles.tooLong', { max: MAX_COLOUR_LENGTH })}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={updateColourText}
      />
      <ColourSwatches colour={fields.colour} onChange={selectSwatch} />
      {canBecomeDefault && (
        <ListCard>
          <SwitchItem
            title={t('vehicles.makeDefault')}
            subtitle={t('vehicles.makeDefaultHint')}
            isOn={fields.isDefault}
            onChange={(isDefault) => updateFields({ isDefault })}
          />
        </ListCard>
      )}
      <Button label={t('vehicles.save')} onPress={submitForm} />
    </>
  );
}
