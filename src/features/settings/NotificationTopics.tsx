import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { RoadShield } from '@/components/ui/RoadShield';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { Typography } from '@/components/ui/Typography';
import { useStores } from '@/context/AppContext';
import { useSetting } from '@/hooks/useRecords';
import { getRoadName } from '@/i18n/labels';
import { ROADS } from '@/lib/road/network';
import { toggleItem } from '@/lib/toggleItem';

export function NotificationTopics(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useStores();
  const notifyNews = useSetting('notifyNews');
  const notifyRoads = useSetting('notifyRoads');
  return (
    <>
      <ListCard>
        <SwitchItem
          icon="newspaper-outline"
          title={t('news.title')}
          subtitle={t('notifications.newsHint')}
          isOn={notifyNews}
          onChange={(isOn) => void notifications.updateTopics({ notifyNews: isOn })}
        />
      </ListCard>
      <SectionLabel>{t('notifications.roads')}</SectionLabel>
      {notifyRoads.length === 0 && (
        <Typography variant="label" color="textSecondary">
          {t('notifications.noRoads')}
        </Typography>
      )}
      <ListCard>
        {ROADS.map((road) => (
          <SwitchItem
            key={road}
            leading={<RoadShield road={road} isLarge />}
            title={getRoadName(road)}
            isOn={notifyRoads.includes(road)}
            onChange={() =>
              void notifications.updateTopics({ notifyRoads: toggleItem(notifyRoads, road) })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
