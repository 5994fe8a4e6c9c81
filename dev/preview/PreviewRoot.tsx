import type { ReactNode } from 'react';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { DevApp } from '../DevApp';
import type { Preview } from './createPreview';
import { PreviewLayout } from './PreviewLayout';
import { SystemPopup } from './SystemPopup';

/** With the panel hidden the app fills the window, so a benchmark times no part of the preview's frame. */
export function PreviewRoot({ preview }: { preview: Preview }): ReactNode {
  const app = (
    <>
      <DevApp services={preview.services} />
      <SystemPopup {...preview} />
    </>
  );
  if (preview.isPanelHidden) return app;
  return (
    <ThemeProvider>
      <PreviewLayout push={preview.services.push}>{app}</PreviewLayout>
    </ThemeProvider>
  );
}
