import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/context/LanguageProvider';
import { CAMERA_COLUMN_COUNT, type NearbyCamera } from '@/lib/cameras/listCameras';
import { CameraCard, CameraRow } from './CameraCard';

export function NearbyCameras({ cameras }: { cameras: NearbyCamera[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rowCount = Math.ceil(cameras.length / CAMERA_COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, row) => (
    <CameraRow key={row}>
      {cameras
        .slice(row * CAMERA_COLUMN_COUNT, (row + 1) * CAMERA_COLUMN_COUNT)
        .map(({ camera, distanceKm }) => (
          <CameraCard
            key={camera.id}
            camera={camera}
            locationLabel={t('common.away', { distance: formatter.formatDistance(distanceKm) })}
          />
        ))}
    </CameraRow>
  ));
}
