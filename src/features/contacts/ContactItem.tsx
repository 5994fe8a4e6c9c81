import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CardSegment } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useExternalApps } from '@/hooks/useExternalApps';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';
import { CONTACT_GROUPS, type Contact } from '@/lib/feed/types';
import { includesValue } from '@/lib/includesValue';
import { spacing } from '@/theme/tokens';

export interface ContactRow {
  contact: Contact;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

export function ContactItem({ contact, isFirstOfGroup, isLastOfGroup }: ContactRow): ReactNode {
  const { t } = useTranslation();
  const { dialNumber } = useExternalApps();
  const { group, label, phone, tollFree } = contact;
  return (
    <View style={[styles.row, isLastOfGroup && styles.lastRow]}>
      {isFirstOfGroup && (
        <SectionLabel>
          {includesValue(CONTACT_GROUPS, group) ? t(`contacts.groups.${group}`) : group}
        </SectionLabel>
      )}
      <CardSegment isFirst={isFirstOfGroup} isLast={isLastOfGroup}>
        <ListItem
          icon="call-outline"
          tone={group === 'emergency' ? 'danger' : 'accent'}
          title={label}
          subtitle={formatPhoneNumber(phone)}
          trailing={tollFree ? <Badge tone="success" label={t('contacts.tollFree')} /> : null}
          onPress={() => dialNumber(phone)}
        />
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  lastRow: { paddingBottom: spacing.md },
});
