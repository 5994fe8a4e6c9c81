import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListHeader } from '@/components/feed/ListHeader';
import { Screen } from '@/components/Screen';
import { StorageAlert } from '@/components/StorageAlert';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { VirtualList } from '@/components/VirtualList';
import { useStores } from '@/context/AppContext';
import { useRequestLog } from '@/features/help/useRequestLog';
import { RequestCard } from '@/features/history/RequestCard';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRecord } from '@/hooks/useRecords';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { records } = useStores();
  const requests = useRecord('requests');
  const { deleteRequest } = useRequestLog();
  const askConfirmation = useConfirmation();

  const confirmDeletion = (title: string, onConfirm: () => void): void =>
    askConfirmation({
      title,
      message: t('history.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm,
    });
  const confirmClear = (): void =>
    confirmDeletion(t('history.clearTitle'), () => records.update('requests', () => []));

  return (
    <Screen title={t('history.title')}>
      <ListHeader>
        <StorageAlert />
      </ListHeader>
      <VirtualList
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RequestCard
            request={item}
            onDelete={() => confirmDeletion(t('history.deleteTitle'), () => deleteRequest(item.id))}
          />
        )}
        ListEmptyComponent={
          <EmptyView
            icon="time-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
        ListFooterComponent={
          requests.length > 0 ? (
            <Button variant="textDanger" label={t('history.clear')} onPress={confirmClear} />
          ) : null
        }
      />
    </Screen>
  );
}
