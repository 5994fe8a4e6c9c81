import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoadLine } from '@/components/RoadLine';
import { useFormatter } from '@/context/LanguageProvider';
import { getRoadName } from '@/i18n/labels';
import type { CameraGridRow } from '@/lib/cameras/listCameras';
import { spacing } from '@/theme/tokens';
import { CameraCard, CameraRow } from './CameraCard';

export function CameraGridItem({ row }: { row: CameraGridRow }): ReactNode {
  const formatter = useFormatter();
  if (row.kind === 'road') {
    return (
      <View accessible role="heading" style={styles.heading}>
        <RoadLine
          road={row.road}
          text={getRoadName(row.road)}
          variant="body"
          weight="medium"
          color="textPrimary"
        />
      </View>
    );
  }
  return (
    <CameraRow>
      {row.cameras.map((camera, column) => (
        <CameraCard key={column} camera={camera} locationLabel={formatter.formatKm(camera.km)} />
      ))}
    </CameraRow>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs } });
