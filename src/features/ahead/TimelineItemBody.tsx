import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { CameraImage, useImageAgeLabel } from '@/features/cameras/CameraImage';
import { useCameraImage } from '@/features/cameras/useCameraImage';
import { ServiceIcons } from '@/features/restAreas/ServiceIcons';
import type { TimelineItem } from '@/lib/ahead/timeline';
import type { Camera } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { describeTimelineItem } from './describeTimelineItem';

const MARKER_SIZE = 34;

function CameraThumbnail({ camera }: { camera: Camera }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const image = useCameraImage(camera);
  const ageLabel = useImageAgeLabel(image);
  return (
    <>
      <Typography variant="caption" color="textSecondary">
        {joinParts([formatter.formatKm(camera.km), ageLabel])}
      </Typography>
      <View style={styles.thumbnail}>
        <CameraImage image={image} />
      </View>
    </>
  );
}

interface TimelineItemBodyProps {
  timelineItem: TimelineItem;
  isFirst: boolean;
  isLast: boolean;
}

/** The part of a timeline row that does not change as the car moves. */
export const TimelineItemBody = memo(function TimelineItemBody({
  timelineItem,
  isFirst,
  isLast,
}: TimelineItemBodyProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone, title, subtitle } = describeTimelineItem(t, useFormatter(), timelineItem);
  return (
    <>
      <View style={styles.rail}>
        <View style={[styles.line, styles.upperLine, isFirst && styles.hiddenLine]} />
        <IconTile icon={icon} tone={tone} size={MARKER_SIZE} isRound />
        <View style={[styles.line, styles.lowerLine, isLast && styles.hiddenLine]} />
      </View>
      <View style={styles.text}>
        <Typography weight="medium" numberOfLines={3}>
          {title}
        </Typography>
        {subtitle && (
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
        {timelineItem.kind === 'camera' && <CameraThumbnail camera={timelineItem.item} />}
        {timelineItem.kind === 'restArea' && (
          <View style={styles.services}>
            <ServiceIcons services={timelineItem.item.services} />
          </View>
        )}
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  rail: { alignItems: 'center', gap: 3 },
  line: { width: 3, backgroundColor: colors.border },
  upperLine: { height: 11 },
  lowerLine: { flex: 1 },
  hiddenLine: { opacity: 0 },
  text: { flex: 1, paddingVertical: spacing.md },
  services: { marginTop: 6 },
  thumbnail: { maxWidth: 220, marginTop: 6, overflow: 'hidden', borderRadius: radii.control },
}));
