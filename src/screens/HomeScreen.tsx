import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedRefresh } from '@/components/feed/useFeedRefresh';
import { LocationAlert } from '@/components/position/LocationAlert';
import { ScrollContent } from '@/components/ScrollContent';
import { HomeTiles } from '@/features/home/HomeTiles';
import { PositionCard } from '@/features/home/PositionCard';
import { RestrictionBanner } from '@/features/home/RestrictionBanner';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useFeedRefresh();
  // When the app opens on Call for help, that screen is drawn before the rest of Home.
  const isContentShown = useDeferredValue(true, false);
  return (
    <View style={[layout.fill, { paddingTop: insets.top + spacing.xs }]}>
      <ScrollContent refreshControl={refreshControl}>
        <PositionCard />
        <LocationAlert message={t('home.locationHint')} />
        {isContentShown && <RestrictionBanner />}
        {isContentShown && <HomeTiles />}
      </ScrollContent>
    </View>
  );
}
