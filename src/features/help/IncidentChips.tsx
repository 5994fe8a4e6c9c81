import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStores } from '@/context/AppContext';
import { INCIDENT_TYPES, type IncidentType } from '@/lib/records/types';
import { layout } from '@/theme/layout';

export const IncidentChips = memo(function IncidentChips({
  selectedType,
}: {
  selectedType: IncidentType | null;
}): ReactNode {
  const { t } = useTranslation();
  const { helpDraft } = useStores();
  return (
    <View style={layout.tightStack}>
      <SectionLabel>{t('help.incidentQuestion')}</SectionLabel>
      <ChipRow>
        {INCIDENT_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`incidentType.${type}`)}
            isSelected={type === selectedType}
            onPress={() =>
              helpDraft.setState({ incidentType: type === selectedType ? null : type })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
});
