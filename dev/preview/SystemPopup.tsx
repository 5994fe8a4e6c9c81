import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { layout } from '@/theme/layout';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { AppLaunch } from '../fakes/fakeExternalApps';
import type { Preview } from './createPreview';

const APP_NAMES: Record<AppLaunch['app'], string> = {
  dialer: 'Dialer',
  composer: 'SMS composer',
  url: 'Link',
  share: 'Share sheet',
  appSettings: 'App settings',
  locationSettings: 'Location settings',
};

interface Popup {
  source: string;
  title?: string;
  text?: string;
  onOpen?: () => void;
}

function PopupCard({ popup, onClose }: { popup: Popup; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { source, title, text, onOpen } = popup;
  return (
    <View role="dialog" aria-label={source} style={styles.popup}>
      <Typography variant="overline" color="textSecondary">{`On a phone: ${source}`}</Typography>
      {title && <Typography variant="heading">{title}</Typography>}
      {text && <Typography selectable>{text}</Typography>}
      <View style={layout.columns}>
        <Button variant="secondary" label="Dismiss" onPress={onClose} style={layout.fill} />
        {onOpen && (
          <Button
            label="Open"
            onPress={() => {
              onClose();
              onOpen();
            }}
            style={layout.fill}
          />
        )}
      </View>
    </View>
  );
}

/** Shows what a phone would open or notify, which the browser cannot. */
export function SystemPopup({ externalApps, notifications }: Preview): ReactNode {
  const [popup, setPopup] = useState<Popup | null>(null);

  useEffect(
    () =>
      externalApps.onLaunch(({ app, target, text }) =>
        setPopup({ source: APP_NAMES[app], title: target, text }),
      ),
    [externalApps],
  );
  useEffect(
    () =>
      notifications.onShow(({ topic, title, body }) =>
        setPopup({
          source: 'Notification',
          title,
          text: body,
          onOpen: () => notifications.press(topic),
        }),
      ),
    [notifications],
  );

  return (
    popup && (
      <ThemeProvider>
        <PopupCard popup={popup} onClose={() => setPopup(null)} />
      </ThemeProvider>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  popup: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlTrack,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 40px ${colors.scrim}`,
  },
}));
