import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroText, HeroTitle } from '@/components/position/HeroText';
import { KmMarker } from '@/components/position/KmMarker';
import { RoadLine } from '@/components/RoadLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RoadShield } from '@/components/ui/RoadShield';
import { Typography } from '@/components/ui/Typography';
import { useStores } from '@/context/AppContext';
import { getHelpDestination, type HelpLocation, type HelpRoad } from '@/lib/help/helpLocation';
import type { Position } from '@/lib/position/getPosition';
import { getSection } from '@/lib/road/network';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { describeSurroundings } from './describeSurroundings';
import { FixPanel } from './FixPanel';
import { HeroPill } from './HeroPill';
import { useDirectionOptions } from './useDirectionOptions';

function DirectionQuestion({ helpRoad }: { helpRoad: HelpRoad }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getDirectionOptions = useDirectionOptions();
  return (
    <>
      <Typography role="heading" weight="medium" color="inverseWarning">
        {t('help.directionQuestion')}
      </Typography>
      <View style={layout.columns}>
        {getDirectionOptions(helpRoad).map(({ direction, label, onSelect }) => (
          <Button
            key={direction}
            variant="inverse"
            label={label}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={onSelect}
            style={styles.directionButton}
          />
        ))}
      </View>
    </>
  );
}

function Headline({ helpRoad }: { helpRoad: HelpRoad }): ReactNode {
  const { t } = useTranslation();
  const { km, isKmApproximate, tunnelName } = helpRoad;
  if (tunnelName) return <HeroTitle>{t('road.tunnel', { name: tunnelName })}</HeroTitle>;
  return km !== null && <KmMarker km={km} isApproximate={isKmApproximate} variant="marker" />;
}

export function MeasuredLocationCard({
  location,
  position,
}: {
  location: HelpLocation;
  position: Position;
}): ReactNode {
  const { t } = useTranslation();
  const { overlay, helpDraft } = useStores();
  const getDirectionOptions = useDirectionOptions();
  const { helpRoad, isAbroad } = location;
  const destination = helpRoad && getHelpDestination(helpRoad);

  function startManualEntry(): void {
    const manualLocation = {
      road: helpRoad?.road ?? null,
      direction: helpRoad?.direction ?? null,
      kmText: '',
    };
    helpDraft.setState({ manualLocation });
  }

  function showCourseOptions(): void {
    const roadPositions = position.roadPosition
      ? [position.roadPosition, ...position.alternatives]
      : [];
    const courseOptions = roadPositions.flatMap(({ road, sectionId }) =>
      getDirectionOptions({ road, destinations: getSection(sectionId).destinations }).map(
        (option) => ({
          ...option,
          leading: <RoadShield road={road} isLarge />,
          isSelected: road === helpRoad?.road && option.direction === helpRoad.direction,
        }),
      ),
    );
    const manualOption = {
      label: t('help.manual.enterByHand'),
      leading: <IconTile icon="milestone" />,
      onSelect: startManualEntry,
    };
    overlay.showSheet({ title: t('help.changeTitle'), options: [...courseOptions, manualOption] });
  }

  function renderHeader(): ReactNode {
    if (isAbroad) return <HeroTitle>{t('position.abroad')}</HeroTitle>;
    if (!helpRoad)
      return (
        <HeroTitle>
          {t(position.isInaccurate ? 'position.roadUnknown' : 'position.offMotorway')}
        </HeroTitle>
      );
    const text = destination ? t('road.towards', { destination }) : '';
    return <RoadLine road={helpRoad.road} text={text} variant="heading" color="inverseText" />;
  }

  return (
    <Card variant="hero" style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>{renderHeader()}</View>
        {helpRoad && (
          <HeroPill icon="swap-horizontal" label={t('common.change')} onPress={showCourseOptions} />
        )}
        {!helpRoad && !isAbroad && (
          <HeroPill
            icon="create-outline"
            label={t('help.manual.enterKm')}
            onPress={startManualEntry}
          />
        )}
      </View>
      {helpRoad && <Headline helpRoad={helpRoad} />}
      {helpRoad && !destination && <DirectionQuestion helpRoad={helpRoad} />}
      <HeroText>{isAbroad ? t('help.abroad.message') : describeSurroundings(t, position)}</HeroText>
      <FixPanel position={position} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  directionButton: {
    flex: 1,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.inverseTextSecondary,
  },
}));
