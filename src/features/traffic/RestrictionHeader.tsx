import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoadLine } from '@/components/RoadLine';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { getDirectionLabel } from '@/i18n/labels';
import { joinParts } from '@/lib/format/text';
import type { RestrictionEntry } from '@/lib/traffic/listRestrictions';
import { layout } from '@/theme/layout';
import { getRestrictionTone, RESTRICTION_ICONS } from './restrictionAppearance';

/** The type, severity or phase, section and direction of a restriction. */
export function RestrictionHeader({ restriction, phase }: RestrictionEntry): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tone = getRestrictionTone({ restriction, phase });
  const { type, severity, road, kmFrom, kmTo } = restriction;
  return (
    <View style={layout.wideRow}>
      <IconTile icon={RESTRICTION_ICONS[type]} tone={tone} />
      <View style={[layout.fill, styles.text]}>
        <View style={[layout.wrappingRow, styles.titleRow]}>
          <Typography weight="medium" style={layout.shrink}>
            {t(`restrictionType.${type}`)}
          </Typography>
          <Badge
            tone={tone}
            label={
              phase === 'active'
                ? t(`severity.${severity}`)
                : t(phase === 'planned' ? 'traffic.planned' : 'traffic.ended')
            }
          />
        </View>
        <RoadLine
          road={road}
          text={joinParts([
            formatter.formatKmRange(kmFrom, kmTo),
            getDirectionLabel(t, restriction),
          ])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  titleRow: { justifyContent: 'space-between' },
});
