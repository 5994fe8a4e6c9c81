import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadLine } from '@/components/RoadLine';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getKmLabel } from '@/i18n/labels';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';
import { joinParts } from '@/lib/format/text';
import { formatCoordinates, hasCoordinates } from '@/lib/geo/coordinates';
import type { AssistanceRequest } from '@/lib/records/types';
import { layout } from '@/theme/layout';

/** The largest scale at which an international number fits on one line of a small phone. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface RequestCardProps {
  request: AssistanceRequest;
  onDelete: () => void;
}

export function RequestCard({ request, onDelete }: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { channel, road, destination, km, tunnelName, accuracyM, fixAgeMinutes, status } = request;
  const time = formatter.formatDateTime(request.createdAt);
  const roadText = joinParts([
    destination && t('road.towards', { destination }),
    tunnelName && t('road.tunnel', { name: tunnelName }),
    km !== null && getKmLabel(t, formatter, km, request.isKmApproximate),
  ]);
  const gpsText = hasCoordinates(request)
    ? joinParts([
        formatCoordinates(request),
        accuracyM !== null && formatter.formatAccuracy(accuracyM),
        fixAgeMinutes !== undefined && t('history.fixAge', { minutes: fixAgeMinutes }),
      ])
    : t('history.noGps');

  return (
    <Card>
      <View style={layout.wideRow}>
        {!isLargeText && (
          <IconTile icon={channel === 'sms' ? 'chatbubble-outline' : 'call-outline'} />
        )}
        <View style={layout.fill}>
          <Typography weight="medium" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {t(`history.channel.${channel}`, { number: formatPhoneNumber(request.recipient) })}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {time}
          </Typography>
        </View>
        <IconButton
          icon="trash-outline"
          label={t('history.deleteLabel', { time })}
          onPress={onDelete}
        />
      </View>
      {road && <RoadLine road={road} text={roadText} color="textPrimary" />}
      <Typography variant="label" color="textSecondary" selectable>
        {gpsText}
      </Typography>
      <View style={layout.wrappingRow}>
        <Badge
          tone={status === 'opened' ? 'accent' : 'neutral'}
          label={t(`history.status.${status}`)}
        />
        <Typography variant="label" color="textSecondary" style={layout.shrink}>
          {joinParts([t(`incidentType.${request.incidentType}`), request.plate])}
        </Typography>
      </View>
    </Card>
  );
}
