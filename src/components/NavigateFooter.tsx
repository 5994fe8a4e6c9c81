import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices, useStores } from '@/context/AppContext';
import { formatCoordinates, type Coordinates } from '@/lib/geo/coordinates';
import { getNavigationUrl } from '@/lib/geo/mapUrls';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { Button } from './ui/Button';

export function NavigateFooter({ target }: { target: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { overlay } = useStores();

  function openMapsApp(): void {
    linkOpener.openUrl(getNavigationUrl(target, Platform.OS)).catch(() =>
      overlay.showSheet({
        title: t('externalApps.mapsFailedTitle'),
        message: t('externalApps.mapsFailedMessage', { coordinates: formatCoordinates(target) }),
      }),
    );
  }

  return (
    <ScreenFooter>
      <Button
        icon="navigate"
        label={t('common.navigate')}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={openMapsApp}
      />
    </ScreenFooter>
  );
}
