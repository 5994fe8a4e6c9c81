import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '@/context/AppContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { VehicleProfile } from '@/lib/records/types';
import {
  parseVehicleForm,
  type VehicleFields,
  type VehicleFormErrors,
} from '@/lib/vehicles/vehicleForm';
import { deleteVehicle, saveVehicle } from '@/lib/vehicles/vehicleList';

const EMPTY_FIELDS: VehicleFields = { plate: '', description: '', colour: '', isDefault: false };
const FIELD_NAMES = ['plate', 'description', 'colour', 'isDefault'] as const;

export interface VehicleFormState {
  fields: VehicleFields;
  errors: VehicleFormErrors;
  updateFields(changes: Partial<VehicleFields>): void;
  /** Shows the plate's error from now on. It is hidden during the first typing. */
  revealPlateError(): void;
  /** Saves and leaves the screen, or returns the errors. */
  save(): VehicleFormErrors | null;
  confirmDelete(): void;
}

/** The state of the form for `vehicle`, or for a new one. Leaving with unsaved changes asks first. */
export function useVehicleForm(vehicle: VehicleProfile | undefined): VehicleFormState {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { device } = useServices();
  const { records } = useStores();
  const askConfirmation = useConfirmation();
  const [identity] = useState(
    () => vehicle ?? { id: device.createUuid(), createdAt: new Date().toISOString() },
  );
  const initialFields = vehicle ?? EMPTY_FIELDS;
  const [fields, setFields] = useState(initialFields);
  const [isPlateErrorShown, setIsPlateErrorShown] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const result = parseVehicleForm(fields);

  const hasChanges = FIELD_NAMES.some((name) => fields[name] !== initialFields[name]);
  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    askConfirmation({
      title: t('vehicles.discardTitle'),
      message: t('vehicles.discardMessage'),
      confirmLabel: t('vehicles.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  // Going back waits for the render that disables `usePreventRemove`.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function save(): VehicleFormErrors | null {
    setIsPlateErrorShown(true);
    if (result.errors) return result.errors;
    const profile = { id: identity.id, createdAt: identity.createdAt, ...result.fields };
    records.update('vehicles', (vehicles) => saveVehicle(vehicles, profile));
    setIsFinished(true);
    return null;
  }

  function confirmDelete(): void {
    askConfirmation({
      title: t('vehicles.deleteTitle', { plate: initialFields.plate }),
      message: t('vehicles.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => {
        records.update('vehicles', (vehicles) => deleteVehicle(vehicles, identity.id));
        setIsFinished(true);
      },
    });
  }

  return {
    fields,
    errors: { ...result.errors, plate: isPlateErrorShown ? result.errors?.plate : undefined },
    updateFields: (changes) => setFields((previousFields) => ({ ...previousFields, ...changes })),
    revealPlateError: () => setIsPlateErrorShown((wasShown) => wasShown || fields.plate !== ''),
    save,
    confirmDelete,
  };
}
