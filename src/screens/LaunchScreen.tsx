import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroText, HeroTitle } from '@/components/position/HeroText';
import { useStores } from '@/context/AppContext';
import { HelpCard } from '@/features/home/HelpCard';
import { RoundHelpButton } from '@/features/home/RoundHelpButton';
import { useSetting } from '@/hooks/useRecords';
import { resolveLanguage } from '@/i18n/languages';
import { getMessages } from '@/i18n/messages';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

/** The first frame: Home's card at the same coordinates, without the navigators or i18next. */
export function LaunchScreen({ onCallForHelp }: { onCallForHelp: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const { languageCache } = useStores();
  const language = resolveLanguage(useSetting('language'), languageCache.getLanguageCodes());
  const { app, help, home, position } = getMessages(language);
  return (
    <View style={[layout.gutter, { paddingTop: insets.top + spacing.sm }]}>
      <HelpCard
        appName={app.name}
        helpButton={
          <RoundHelpButton label={help.title} onPress={onCallForHelp} activatesOnPressIn />
        }
      >
        <HeroTitle>{position.locating}</HeroTitle>
        <HeroText>{home.locatingHint}</HeroText>
      </HelpCard>
    </View>
  );
}
