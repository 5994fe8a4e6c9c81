import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Button } from '@/components/ui/Button';
import { useVehicleForm } from '@/features/vehicles/useVehicleForm';
import { VehicleFormFields } from '@/features/vehicles/VehicleFormFields';
import { useRecord } from '@/hooks/useRecords';
import type { RouteProps } from '@/hooks/useStackNavigation';

export function VehicleFormScreen({ route }: RouteProps<'VehicleForm'>): ReactNode {
  const { t } = useTranslation();
  // The list as it was on opening, so that the screen does not change while it closes after a save.
  const [vehicles] = useState(useRecord('vehicles'));
  const vehicle = vehicles.find(({ id }) => id === route.params.vehicleId);
  const form = useVehicleForm(vehicle);
  return (
    <Screen title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}>
      <ScrollContent>
        <VehicleFormFields
          form={form}
          canBecomeDefault={vehicles.length > 0 && !vehicle?.isDefault}
        />
        {vehicle && (
          <Button
            variant="textDanger"
            icon="trash-outline"
            label={t('vehicles.delete')}
            onPress={form.confirmDelete}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
