import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/context/LanguageProvider';
import type { HelpReport } from '@/lib/help/buildSmsText';
import { CARD_PADDING, spacing } from '@/theme/tokens';
import { buildScript } from './buildScript';

/** Each Slovak sentence in large type, with its meaning in the user's language. */
export function ScriptCard({ report }: { report: HelpReport }): ReactNode {
  const language = useLanguage();
  const translatedLines = language === 'sk' ? [] : buildScript(report, language);
  return (
    <ListCard>
      {buildScript(report, 'sk').map((line, index) => (
        <View key={index} style={styles.line}>
          <Typography variant="title" accessibilityLanguage="sk">
            {line}
          </Typography>
          {translatedLines[index] && (
            <Typography variant="label" color="textSecondary">
              {translatedLines[index]}
            </Typography>
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
});
