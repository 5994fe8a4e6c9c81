import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeedList } from '@/components/feed/FeedList';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { ListHeader } from '@/components/feed/ListHeader';
import { ListScreen } from '@/components/ListScreen';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { NewsCard } from '@/features/news/NewsCard';
import { useFeed } from '@/hooks/useFeed';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const feed = useFeed('news');
  const newestFirst = useMemo(
    () => [...feed.items].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)),
    [feed.items],
  );
  return (
    <ListScreen title={t('news.title')}>
      <ListHeader>
        <FeedNotices feed={feed} />
      </ListHeader>
      <FeedList
        feed={feed}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NewsCard item={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ListCard>
              <ListItem
                icon="shield-checkmark-outline"
                title={t('safety.title')}
                subtitle={t('safety.subtitle')}
                onPress={() => navigation.navigate('SafetyGuide')}
              />
            </ListCard>
            <SectionLabel>{t('news.latest')}</SectionLabel>
          </View>
        }
        empty={{
          icon: 'newspaper-outline',
          title: t('news.emptyTitle'),
          message: t('feed.pullToRefresh'),
        }}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
