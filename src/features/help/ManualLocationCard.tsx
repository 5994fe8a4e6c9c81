import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { HeroText, HeroTitle } from '@/components/position/HeroText';
import { Card } from '@/components/ui/Card';
import { RoadShield } from '@/components/ui/RoadShield';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useStores } from '@/context/AppContext';
import { useFormatter } from '@/context/LanguageProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getRoadName } from '@/i18n/labels';
import { getHelpDestination, type HelpLocation } from '@/lib/help/helpLocation';
import { MAX_MANUAL_KM, parseKm, type ManualLocation } from '@/lib/help/manualLocation';
import { ROADS } from '@/lib/road/network';
import { useFontStyle } from '@/theme/fonts';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, radii, spacing, textStyles } from '@/theme/tokens';
import { createThemedStyles, useColors } from '@/theme/useTheme';
import { FixPanel } from './FixPanel';
import { HeroPill } from './HeroPill';
import { useDirectionOptions } from './useDirectionOptions';

const EXAMPLE_KM = 41.5;

function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Typography
      variant="overline"
      color="inverseTextSecondary"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {children}
    </Typography>
  );
}

interface ChoiceFieldProps {
  label: string;
  value: string | null;
  onPress: () => void;
}

function ChoiceField({ label, value, onPress }: ChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <Typography weight="medium" color="inverseText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {value ?? t('common.choose')}
      </Typography>
    </Touchable>
  );
}

export function ManualLocationCard({
  manual,
  location: { position, helpRoad },
}: {
  manual: ManualLocation;
  location: HelpLocation;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const fontStyle = useFontStyle('medium');
  const formatter = useFormatter();
  const { overlay, helpDraft } = useStores();
  const getDirectionOptions = useDirectionOptions();
  const enteredRoad = manual.road === null ? null : helpRoad;
  // While the field is empty, the report has the measured km.
  const kmPlaceholder =
    typeof helpRoad?.km === 'number'
      ? `${helpRoad.isKmApproximate ? '≈' : ''}${formatter.formatKmValue(helpRoad.km)}`
      : t('help.manual.kmPlaceholder');

  const updateManualLocation = (changes: Partial<ManualLocation>): void =>
    helpDraft.setState({ manualLocation: { ...manual, ...changes } });

  function showRoadOptions(): void {
    const options = ROADS.map((road) => ({
      label: getRoadName(road),
      leading: <RoadShield road={road} isLarge />,
      isSelected: road === manual.road,
      onSelect: () =>
        updateManualLocation({ road, direction: road === manual.road ? manual.direction : null }),
    }));
    overlay.showSheet({ title: t('help.manual.roadQuestion'), options });
  }

  function showDirectionOptions(): void {
    if (!enteredRoad) return showRoadOptions();
    const options = getDirectionOptions(enteredRoad).map((option) => ({
      ...option,
      isSelected: option.direction === enteredRoad.direction,
    }));
    overlay.showSheet({ title: t('help.directionQuestion'), options });
  }

  function getError(): string | null {
    if (manual.kmText.trim() === '') return null;
    if (parseKm(manual.kmText) === null) {
      return t('help.manual.invalidKm', {
        max: MAX_MANUAL_KM,
        example: formatter.formatKmValue(EXAMPLE_KM),
      });
    }
    return manual.road === null ? t('help.manual.roadMissing') : null;
  }
  const error = getError();
  useAnnouncement(error);

  return (
    <Card variant="hero" style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <HeroTitle>{t('help.manual.title')}</HeroTitle>
        </View>
        {position && (
          <HeroPill
            icon="locate-outline"
            label={t('help.manual.useGps')}
            onPress={() => helpDraft.setState({ manualLocation: null })}
          />
        )}
      </View>
      <HeroText>{t('help.manual.hint')}</HeroText>
      <View style={styles.fields}>
        <ChoiceField label={t('road.road')} value={manual.road} onPress={showRoadOptions} />
        <ChoiceField
          label={t('help.manual.towards')}
          value={enteredRoad && getHelpDestination(enteredRoad)}
          onPress={showDirectionOptions}
        />
        <View style={styles.kmField}>
          <View style={styles.kmLabel}>
            <FieldLabel>{t('help.manual.km')}</FieldLabel>
          </View>
          <TextInput
            aria-label={t('help.manual.kmLabel')}
            inputMode="decimal"
            returnKeyType="done"
            placeholder={kmPlaceholder}
            placeholderTextColor={colors.inverseTextSecondary}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            value={manual.kmText}
            onChangeText={(kmText) => updateManualLocation({ kmText })}
            style={[styles.kmInput, fontStyle]}
          />
        </View>
      </View>
      {error && (
        <Typography role="alert" variant="label" color="inverseWarning">
          {error}
        </Typography>
      )}
      {position && <FixPanel position={position} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => {
  const fieldBackground = {
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurfaceRaised,
  };
  return {
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
    field: {
      ...fieldBackground,
      flexGrow: 1,
      flexShrink: 1,
      gap: 2,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    kmField: { ...fieldBackground, flexGrow: 1, flexBasis: 76 },
    // The input fills the field, so a tap on the label focuses it too.
    kmLabel: { position: 'absolute', top: 10, left: spacing.md, pointerEvents: 'none' },
    kmInput: {
      width: '100%',
      minHeight: 60,
      paddingTop: 28,
      paddingBottom: 10,
      paddingHorizontal: spacing.md,
      borderRadius: radii.card,
      fontSize: textStyles.body.fontSize,
      color: colors.inverseText,
    },
  };
});
