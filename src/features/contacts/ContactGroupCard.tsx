import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useHandOff } from '@/hooks/useHandOff';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';
import { CONTACT_GROUPS, type Contact } from '@/lib/feed/types';
import { includesValue } from '@/lib/includesValue';

export function ContactGroupCard({
  group,
  contacts,
}: {
  group: string;
  contacts: Contact[];
}): ReactNode {
  const { t } = useTranslation();
  const { dialNumber } = useHandOff();
  return (
    <>
      <SectionLabel>
        {includesValue(CONTACT_GROUPS, group) ? t(`contacts.groups.${group}`) : group}
      </SectionLabel>
      <ListCard>
        {contacts.map(({ id, label, phone, tollFree }) => (
          <ListItem
            key={id}
            icon="call-outline"
            tone={group === 'emergency' ? 'danger' : 'accent'}
            title={label}
            subtitle={formatPhoneNumber(phone)}
            trailing={tollFree ? <Badge tone="success" label={t('contacts.tollFree')} /> : null}
            onPress={() => dialNumber(phone)}
          />
        ))}
      </ListCard>
    </>
  );
}
