import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { VEHICLE_COLOURS } from '@/lib/vehicles/vehicleForm';
import { VEHICLE_SWATCHES } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface ColourSwatchesProps {
  colour: string;
  onChange: (colour: string) => void;
}

export function ColourSwatches({ colour, onChange }: ColourSwatchesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('vehicles.swatches')} style={styles.grid}>
      {VEHICLE_COLOURS.map((swatch) => (
        <Touchable
          key={swatch}
          role="radio"
          aria-label={t(`colours.${swatch}`)}
          aria-checked={swatch === colour}
          onPress={() => onChange(swatch === colour ? '' : swatch)}
          style={[layout.centered, styles.cell]}
        >
          <View style={[styles.ring, swatch === colour && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: VEHICLE_SWATCHES[swatch] }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '20%', paddingVertical: 2 },
  ring: { padding: 3, borderRadius: radii.full, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accentText },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlTrack,
  },
}));
