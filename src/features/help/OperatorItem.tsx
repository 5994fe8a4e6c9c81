import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { useContacts } from '@/hooks/useContacts';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';
import { findOperatorContact, OPERATOR_NAMES } from '@/lib/contacts/mergeContacts';
import type { RoadOperator } from '@/lib/road/types';
import { useHelpCall } from './useHelpCall';

/** Names the operator of a section that NDS does not run, and dials it if the contacts have its number. */
export function OperatorItem({ operator }: { operator: RoadOperator }): ReactNode {
  const { t } = useTranslation();
  const callNumber = useHelpCall();
  const contact = findOperatorContact(useContacts(), operator);
  const title = t('help.operator.title', { name: OPERATOR_NAMES[operator] });
  if (!contact)
    return (
      <ListItem icon="business-outline" title={title} subtitle={t('help.operator.noNumber')} />
    );
  return (
    <ListItem
      icon="business-outline"
      title={title}
      subtitle={t('help.operator.call', { number: formatPhoneNumber(contact.phone) })}
      trailing={<Icon name="call-outline" color="accentText" />}
      onPress={() => callNumber(contact.phone)}
    />
  );
}
