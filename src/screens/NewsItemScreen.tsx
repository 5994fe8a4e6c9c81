import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItemScreen } from '@/components/feed/MissingItemScreen';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useFeed } from '@/hooks/useFeed';
import type { RouteProps } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';

export function NewsItemScreen({ route }: RouteProps<'NewsItem'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const feed = useFeed('news');
  const item = feed.items.find(({ id }) => id === route.params.id);
  if (!item) return <MissingItemScreen title={t('news.title')} feed={feed} />;
  return (
    <Screen title={t('news.title')}>
      <ScrollContent>
        <Card style={layout.wideStack}>
          <Typography variant="label" color="textSecondary">
            {formatter.formatDateTime(item.publishedAt)}
          </Typography>
          <Typography role="heading" variant="title" selectable>
            {item.title}
          </Typography>
          <Typography selectable>{item.body}</Typography>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
