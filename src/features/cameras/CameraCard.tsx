import { Children, memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FavouriteMark } from '@/components/Favourites';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { CAMERA_COLUMN_COUNT } from '@/lib/cameras/listCameras';
import type { Camera } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { CameraImage, useImageAgeLabel } from './CameraImage';
import { useCameraImage } from './useCameraImage';

interface CameraCardProps {
  camera: Camera;
  /** The km or the distance, shown before the image's age. */
  locationLabel: string;
}

export const CameraCard = memo(function CameraCard({
  camera,
  locationLabel,
}: CameraCardProps): ReactNode {
  const navigation = useStackNavigation();
  const image = useCameraImage(camera);
  const ageLabel = useImageAgeLabel(image);
  return (
    <Card
      variant="flush"
      onPress={() => navigation.push('Camera', { id: camera.id })}
      style={styles.card}
    >
      <CameraImage image={image} />
      <View style={styles.caption}>
        <View style={layout.row}>
          <Typography variant="label" weight="medium" numberOfLines={2} style={layout.fill}>
            {camera.name}
          </Typography>
          <FavouriteMark type="camera" id={camera.id} />
        </View>
        <Typography variant="caption" color="textSecondary">
          {joinParts([locationLabel, ageLabel])}
        </Typography>
      </View>
    </Card>
  );
});

/** One row of camera cards. A missing card leaves its column empty. */
export function CameraRow({ children }: PropsWithChildren): ReactNode {
  const cards = Children.toArray(children);
  return (
    <View style={layout.columns}>
      {Array.from({ length: CAMERA_COLUMN_COUNT }, (_, column) => (
        <View key={column} style={layout.fill}>
          {cards[column]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
