import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useClockValue } from '@/hooks/useSystem';
import { isImageOld } from '@/lib/cameras/cameraImage';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { CameraImageState, CameraStatus } from './useCameraImage';

const STATUS_ICONS: Record<Exclude<CameraStatus, 'available'>, IconName> = {
  cameraOffline: 'cctv-off',
  phoneOffline: 'cloud-offline-outline',
  imageFailed: 'image-outline',
};

/** The age of the image on screen, or null while there is none. */
export function useImageAgeLabel({ status, capturedAt }: CameraImageState): string | null {
  const formatter = useFormatter();
  return useClockValue((now) =>
    status === 'available' ? formatter.formatAge(now - Date.parse(capturedAt)) : null,
  );
}

export function CameraImage({ image }: { image: CameraImageState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, layers, capturedAt, camera } = image;
  const isOld = useClockValue((now) => isImageOld(capturedAt, now));

  if (status !== 'available') {
    return (
      <View style={[styles.frame, layout.centered, layout.tightStack]}>
        <Icon name={STATUS_ICONS[status]} color="textSecondary" size={26} />
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={layout.centeredText}
        >
          {t(`cameras.status.${status}`)}
        </Typography>
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {layers.map((capture) => (
        <Image
          key={capture.url}
          source={{ uri: capture.url }}
          accessibilityLabel={t('cameras.imageLabel', { name: camera.name })}
          cachePolicy="memory"
          onLoad={() => image.handleLoad(capture)}
          onError={() => image.handleError(capture)}
          style={StyleSheet.absoluteFill}
        />
      ))}
      {isOld && (
        <View style={styles.badge}>
          <Badge tone="warning" label={t('cameras.oldImage')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.surfaceMuted },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
}));
