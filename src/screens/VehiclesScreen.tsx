import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StorageAlert } from '@/components/StorageAlert';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { ListItem } from '@/components/ui/ListItem';
import { useRecord } from '@/hooks/useRecords';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getVehicleLabel } from '@/i18n/labels';
import { MAX_VEHICLE_COUNT } from '@/lib/vehicles/vehicleList';

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const vehicles = useRecord('vehicles');
  const addAction = {
    label: t('vehicles.add'),
    onPress: () => navigation.navigate('VehicleForm', {}),
  };
  return (
    <Screen title={t('vehicles.title')}>
      <ScrollContent>
        <StorageAlert />
        {vehicles.length === 0 ? (
          <EmptyView
            icon="car-outline"
            title={t('vehicles.emptyTitle')}
            message={t('vehicles.emptyMessage')}
            action={addAction}
          />
        ) : (
          <>
            <ListCard>
              {vehicles.map((vehicle) => (
                <ListItem
                  key={vehicle.id}
                  icon="car-outline"
                  title={vehicle.plate}
                  subtitle={getVehicleLabel(t, vehicle)}
                  trailing={
                    vehicle.isDefault ? (
                      <Badge tone="accent" label={t('vehicles.default')} />
                    ) : undefined
                  }
                  onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
                />
              ))}
            </ListCard>
            {vehicles.length < MAX_VEHICLE_COUNT ? (
              <Button icon="add" {...addAction} />
            ) : (
              <InlineAlert
                tone="accent"
                icon="information-circle-outline"
                title={t('vehicles.limitReached', { max: MAX_VEHICLE_COUNT })}
              />
            )}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
