import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { CARD_PADDING, radii } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface InlineAlertProps {
  title: string;
  message?: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function InlineAlert({
  title,
  message,
  icon,
  tone = 'warning',
  action,
}: InlineAlertProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'warning' || tone === 'danger' ? title : null);
  return (
    <View style={[styles.alert, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View accessible style={styles.text}>
        <Typography variant="label" color={foreground} weight={message ? 'medium' : 'regular'}>
          {title}
        </Typography>
        {message && (
          <Typography variant="caption" color={foreground}>
            {message}
          </Typography>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[layout.centered, styles.action]}>
          <Typography variant="label" weight="medium" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '38%' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
