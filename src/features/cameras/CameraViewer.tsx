import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteToggle } from '@/components/Favourites';
import { RoadLine } from '@/components/RoadLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { getDirectionLabel } from '@/i18n/labels';
import type { Camera } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { layout } from '@/theme/layout';
import { CARD_PADDING, spacing } from '@/theme/tokens';
import { CameraImage, useImageAgeLabel } from './CameraImage';
import { useCameraImage } from './useCameraImage';

export function CameraViewer({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const image = useCameraImage(camera);
  const ageLabel = useImageAgeLabel(image);
  return (
    <Card variant="flush">
      <CameraImage image={image} />
      <View style={[layout.row, styles.caption]}>
        <View style={[layout.fill, layout.tightStack]}>
          <Typography role="heading" variant="heading">
            {camera.name}
          </Typography>
          <RoadLine
            road={camera.road}
            text={joinParts([formatter.formatKm(camera.km), getDirectionLabel(t, camera)])}
          />
          <Typography variant="caption" color="textSecondary">
            {t(`cameras.hint.${image.status}`, { age: ageLabel })}
          </Typography>
        </View>
        <FavouriteToggle type="camera" id={camera.id} />
      </View>
      {image.status === 'imageFailed' && (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={image.retry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { padding: CARD_PADDING, paddingRight: spacing.xs } });
