import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';

export function SmsPreview({ text, recipient }: { text: string; recipient: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Typography variant="overline" color="textSecondary" selectable>
        {t('help.sms.preview', { number: formatPhoneNumber(recipient) })}
      </Typography>
      <Typography variant="label" selectable>
        {text}
      </Typography>
    </Card>
  );
}
