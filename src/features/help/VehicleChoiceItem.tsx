import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { useStores } from '@/context/AppContext';
import { useRecord } from '@/hooks/useRecords';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getVehicleLabel } from '@/i18n/labels';
import type { VehicleProfile } from '@/lib/records/types';

/** The vehicle of this request. Choosing another one leaves the default unchanged. */
export function VehicleChoiceItem({ vehicle }: { vehicle: VehicleProfile | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { overlay, helpDraft } = useStores();
  const vehicles = useRecord('vehicles');

  if (!vehicle) {
    return (
      <ListItem
        icon="add"
        title={t('vehicles.emptyTitle')}
        onPress={() => navigation.navigate('VehicleForm', {})}
      />
    );
  }

  const showVehicleOptions = (): void =>
    overlay.showSheet({
      title: t('help.vehicleQuestion'),
      options: vehicles.map((option) => ({
        label: option.plate,
        description: getVehicleLabel(t, option),
        isSelected: option.id === vehicle.id,
        onSelect: () => helpDraft.setState({ vehicleId: option.id }),
      })),
      actions: [
        {
          label: t('vehicles.manage'),
          variant: 'secondary',
          onPress: () => navigation.push('Vehicles'),
        },
      ],
    });

  return (
    <ListItem
      icon="car-outline"
      title={vehicle.plate}
      subtitle={getVehicleLabel(t, vehicle)}
      onPress={showVehicleOptions}
    />
  );
}
