import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatter } from '@/context/LanguageProvider';
import { useChargeAt } from '@/hooks/useChargedSections';
import { useFeed } from '@/hooks/useFeed';
import { useRoadPosition } from '@/hooks/usePosition';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { getRouteDistance } from '@/lib/ahead/routeOrigin';
import { layout } from '@/theme/layout';
import { Tile } from './Tile';
import { useItemsAhead } from './useItemsAhead';

function RestAreasTile({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ahead = useItemsAhead(useFeed('rest-areas').items);
  const distance = ahead?.routeItems[0] && getRouteDistance(ahead.origin, ahead.routeItems[0].near);
  const subtitle = distance
    ? t('home.nextRestArea', {
        distance: formatter.formatDistance(distance.km, distance.isApproximate),
      })
    : t('home.restAreasHint');
  return (
    <Tile icon="cafe-outline" title={t('restAreas.title')} subtitle={subtitle} onPress={onPress} />
  );
}

function ChargesTile({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const position = useRoadPosition();
  const charge = useChargeAt(position);
  const subtitle = position
    ? t(`home.chargeHere.${charge?.chargeType ?? 'unlisted'}`)
    : t('home.chargesHint');
  return (
    <Tile icon="ticket-outline" title={t('charges.title')} subtitle={subtitle} onPress={onPress} />
  );
}

export function HomeTiles(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const tabNavigation = useTabNavigation();
  return (
    <>
      <SectionLabel>{t('home.onTheRoad')}</SectionLabel>
      <View style={layout.columns}>
        <Tile
          icon="traffic-cone"
          title={t('traffic.title')}
          subtitle={t('home.trafficHint')}
          onPress={() => tabNavigation.navigate('Traffic')}
        />
        <Tile
          icon="cctv"
          title={t('cameras.title')}
          subtitle={t('home.camerasHint')}
          onPress={() => navigate('Cameras')}
        />
      </View>
      <View style={layout.columns}>
        <RestAreasTile onPress={() => navigate('RestAreas')} />
        <ChargesTile onPress={() => navigate('Charges')} />
      </View>
      <SectionLabel>{t('home.more')}</SectionLabel>
      <View style={layout.columns}>
        <Tile icon="castle" title={t('sites.title')} onPress={() => navigate('Sites')} />
        <Tile
          icon="call-outline"
          title={t('contacts.title')}
          onPress={() => navigate('Contacts')}
        />
        <Tile icon="newspaper-outline" title={t('news.title')} onPress={() => navigate('News')} />
      </View>
    </>
  );
}
