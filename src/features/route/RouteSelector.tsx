import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RoadShield } from '@/components/ui/RoadShield';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { getLocationKmLabel } from '@/i18n/labels';
import { joinParts } from '@/lib/format/text';
import { getDestination, getOppositeDirection, getRoadDestinations } from '@/lib/road/network';
import { layout } from '@/theme/layout';
import { CARD_PADDING, MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { RouteSelection } from './useRouteSelection';
import { useRouteSheets } from './useRouteSheets';

/** Shows the road, direction and start of a list, and lets the user change or reverse them. */
export function RouteSelector({ selection }: { selection: RouteSelection }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const showRouteSheets = useRouteSheets(selection);
  const { origin, choice, setChoice } = selection;
  const { location, direction, source } = origin;

  const destination =
    source === 'roadStart'
      ? getRoadDestinations(location.road)?.[direction]
      : getDestination(location, direction);
  const kmLabel =
    (source === 'position' || source === 'exit') && getLocationKmLabel(t, formatter, location);
  const reverseDirection = (): void =>
    setChoice({
      road: location.road,
      direction: getOppositeDirection(direction),
      exit: choice?.exit ?? null,
    });

  return (
    <Card variant="flush" style={styles.card}>
      <Touchable
        accessibilityHint={t('route.changeHint')}
        onPress={showRouteSheets}
        style={[layout.row, styles.route]}
      >
        <RoadShield road={location.road} isLarge />
        <View style={layout.fill}>
          <Typography weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('road.towards', { destination })}
          </Typography>
          <Typography
            variant="caption"
            color={source === 'undirectedPosition' ? 'warningText' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {joinParts([t(`route.source.${source}`, { name: choice?.exit?.name }), kmLabel])}
          </Typography>
        </View>
        <Icon name="chevron-down" color="accentText" size={18} />
      </Touchable>
      <IconButton
        icon="swap-horizontal"
        color="accentText"
        label={t('route.reverse')}
        onPress={reverseDirection}
        style={styles.reverse}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row' },
  route: { flex: 1, padding: spacing.sm, paddingLeft: CARD_PADDING },
  reverse: { width: 52, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
