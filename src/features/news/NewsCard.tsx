import { memo, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { NewsItem } from '@/lib/feed/types';
import { collapseWhitespace } from '@/lib/format/text';
import { layout } from '@/theme/layout';

/** More than the two lines of a card can show, and short enough for a screen reader to speak. */
const PREVIEW_LENGTH = 200;

export const NewsCard = memo(function NewsCard({ item }: { item: NewsItem }): ReactNode {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('NewsItem', { id: item.id })}
      style={layout.tightStack}
    >
      <Typography variant="caption" color="textSecondary">
        {formatter.formatDateTime(item.publishedAt)}
      </Typography>
      <Typography weight="medium" numberOfLines={3}>
        {item.title}
      </Typography>
      <Typography variant="label" color="textSecondary" numberOfLines={2}>
        {collapseWhitespace(item.body.slice(0, PREVIEW_LENGTH))}
      </Typography>
    </Card>
  );
});
