import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontStyle } from '@/theme/fonts';
import { layout } from '@/theme/layout';
import { CARD_PADDING, radii, sizes, textStyles } from '@/theme/tokens';
import { createThemedStyles, useColors } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const fontStyle = useFontStyle('regular');
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography variant="label" weight="medium">
        {label}
      </Typography>
      <TextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <View role="alert" style={layout.row}>
          <Icon name="alert-circle-outline" color="dangerText" size={16} />
          <Typography variant="label" color="dangerText" style={layout.fill}>
            {error}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: CARD_PADDING,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.controlTrack,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
}));
