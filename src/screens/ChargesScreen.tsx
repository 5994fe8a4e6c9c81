import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { useFeedRefresh } from '@/components/feed/useFeedRefresh';
import { ListScreen } from '@/components/ListScreen';
import { MapLayout } from '@/components/map/MapLayout';
import { CardSegment } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VirtualList } from '@/components/VirtualList';
import { useStores } from '@/context/AppContext';
import { ChargedSectionItem } from '@/features/charges/ChargedSectionItem';
import { ChargeGuide } from '@/features/charges/ChargeGuide';
import { ChargeHereCard } from '@/features/charges/ChargeHereCard';
import { useChargedSections } from '@/hooks/useChargedSections';
import { useFeed } from '@/hooks/useFeed';
import { useSetting } from '@/hooks/useRecords';
import { getChargedPolylines, listChargedSections } from '@/lib/charges/chargedSpans';
import { VEHICLE_CLASSES, type ChargedSection } from '@/lib/feed/types';
import type { MapContent, MapLine } from '@/lib/map/protocol';
import { spacing } from '@/theme/tokens';

function buildChargeMap(sections: ChargedSection[]): MapContent {
  const lines = sections.flatMap((section) =>
    getChargedPolylines(section).map((polyline, index): MapLine => ({
      id: `${section.id}/${index}`,
      polyline,
      tone: 'accent',
    })),
  );
  return { pins: [], lines };
}

export function ChargesScreen(): ReactNode {
  const { t } = useTranslation();
  const { records } = useStores();
  const feed = useFeed('charged-sections');
  const refreshControl = useFeedRefresh();
  const vehicleClass = useSetting('vehicleClass');
  const { sections: allSections, isBundled } = useChargedSections();
  const sections = useMemo(
    () => listChargedSections(allSections, vehicleClass),
    [allSections, vehicleClass],
  );
  const mapContent = useMemo(() => buildChargeMap(sections), [sections]);

  const header = (
    <>
      <SegmentedControl
        label={t('charges.vehicleWeight')}
        values={VEHICLE_CLASSES}
        selectedValue={vehicleClass}
        getLabel={(value) => t(`charges.weight.${value}`)}
        onSelect={(value) => records.updateSettings({ vehicleClass: value })}
      />
      <ChargeHereCard />
    </>
  );
  const notices = (
    <View style={styles.notices}>
      {isBundled ? (
        <InlineAlert icon="information-circle-outline" title={t('charges.unofficial')} />
      ) : (
        <FeedNotices feed={feed} />
      )}
    </View>
  );

  return (
    <ListScreen title={t('charges.title')}>
      <MapLayout content={mapContent} header={header}>
        <VirtualList
          key={vehicleClass}
          isContinuous
          data={sections}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === sections.length - 1}>
              <ChargedSectionItem section={item} />
            </CardSegment>
          )}
          refreshControl={refreshControl}
          ListHeaderComponent={notices}
          ListEmptyComponent={
            <EmptyView
              icon="ticket-outline"
              title={t('charges.emptyTitle')}
              message={t('charges.emptyMessage')}
            />
          }
          ListFooterComponent={ChargeGuide}
        />
      </MapLayout>
    </ListScreen>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, paddingBottom: spacing.xs } });
