import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { TouristSite } from '@/lib/feed/types';
import { layout } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { SITE_ICONS } from './siteIcons';

/** The category's icon lies under the image, so it shows while that loads, fails or does not exist. */
export function SiteImage({ site: { id, imageUrl, category } }: { site: TouristSite }): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[layout.centered, styles.frame, imageUrl === null && styles.shortFrame]}
    >
      <Icon name={SITE_ICONS[category]} color="accentText" size={40} />
      {imageUrl !== null && (
        <Image source={{ uri: imageUrl }} recyclingKey={id} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: '100%', aspectRatio: 2, backgroundColor: colors.accentBackground },
  shortFrame: { aspectRatio: 4 },
}));
