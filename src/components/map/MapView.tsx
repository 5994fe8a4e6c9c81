import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/AppContext';
import { useMapBridge } from '@/hooks/useMapBridge';
import { useCoordinates } from '@/hooks/usePosition';
import type { MapContent } from '@/lib/map/protocol';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles, useColors } from '@/theme/useTheme';

/** Four decimals are about 10 m. */
const POSITION_FRACTION_DIGITS = 4;

interface MapViewProps {
  content: MapContent;
  onPinPress: (id: string) => void;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

/** The offline map with its controls and attribution. It fills its parent. */
export function MapView({
  content,
  onPinPress,
  isExpanded,
  onToggleExpanded,
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { MapHost } = useServices();
  const userPosition = useCoordinates(POSITION_FRACTION_DIGITS);
  const isVisible = useIsFocused();
  const bridge = useMapBridge({ content, userPosition, colors, isVisible, onPinPress });
  // Creating a WebView is slow, so the list is drawn first.
  const [isHostMounted, setIsHostMounted] = useState(false);
  useEffect(() => startTransition(() => setIsHostMounted(true)), []);
  const controlProps = { color: 'textPrimary', style: styles.control } as const;
  const isReady = bridge.status === 'ready';

  return (
    <View style={layout.fill}>
      {isHostMounted && (
        <MapHost key={bridge.hostKey} {...bridge.hostProps} accessibilityLabel={t('map.label')} />
      )}
      {!isReady && (
        <View style={[StyleSheet.absoluteFill, layout.centered, styles.cover]}>
          <Typography variant="label" color="textSecondary" style={layout.centeredText}>
            {t(bridge.status === 'failed' ? 'map.failed' : 'map.loading')}
          </Typography>
          {bridge.status === 'failed' && (
            <Button variant="text" label={t('common.retry')} onPress={bridge.retry} />
          )}
        </View>
      )}
      <View style={styles.controls}>
        {(isReady || isExpanded) && (
          <IconButton
            {...controlProps}
            icon={isExpanded ? 'contract-outline' : 'expand-outline'}
            label={t(isExpanded ? 'map.collapse' : 'map.expand')}
            onPress={onToggleExpanded}
          />
        )}
        {isReady && isExpanded && (
          <IconButton
            {...controlProps}
            icon="scan-outline"
            label={t('map.fit')}
            onPress={bridge.fitContent}
          />
        )}
        {isReady && isExpanded && userPosition && (
          <IconButton
            {...controlProps}
            icon="locate-outline"
            label={t('map.centerOnUser')}
            onPress={bridge.centerOnUser}
          />
        )}
      </View>
      {isReady && (
        <Typography
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.attribution}
        >
          {t('map.attribution')}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { paddingHorizontal: spacing.lg, backgroundColor: colors.surfaceMuted },
  controls: { position: 'absolute', top: 6, right: 6, gap: spacing.sm },
  control: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
    fontSize: 10,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.control,
    backgroundColor: colors.mapLandFill,
  },
}));
