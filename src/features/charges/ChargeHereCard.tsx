import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { useChargeAt } from '@/hooks/useChargedSections';
import { useRoadPosition } from '@/hooks/usePosition';
import { findBoundaryExit } from '@/lib/charges/chargedSpans';
import { getSpanEnds } from '@/lib/road/spans';

/** Whether the user's current section is listed. Nothing is shown away from a motorway. */
export function ChargeHereCard(): ReactNode {
  const { t } = useTranslation();
  const position = useRoadPosition();
  const charge = useChargeAt(position);
  if (!position) return null;

  const lastExit =
    charge && position.direction && findBoundaryExit(getSpanEnds(charge, position.direction).far);
  return (
    <ListCard>
      {charge ? (
        <ListItem
          icon="ticket-outline"
          title={t(`charges.neededHere.${charge.chargeType}`)}
          subtitle={
            lastExit
              ? t('charges.until', { road: position.road, name: lastExit.name })
              : position.road
          }
        />
      ) : (
        <ListItem icon="help-circle-outline" tone="neutral" title={t('charges.unlistedHere')} />
      )}
    </ListCard>
  );
}
