import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { parseKm } from '@/lib/help/manualLocation';
import { ROADS } from '@/lib/road/network';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import type { FakePush } from '../fakes/fakePush';
import { DEV_OPTIONS, devSettings } from '../simulation/devSettings';
import { TEST_MESSAGES } from '../simulation/testMessages';

const OPTION_VALUES = { ...DEV_OPTIONS, road: ROADS };

type OptionName = keyof typeof OPTION_VALUES;

const OPTION_LABELS: Record<OptionName, string> = {
  position: 'Position',
  road: 'Road',
  direction: 'Direction (A is increasing km)',
  speedKmh: 'Drive at km/h',
  accuracyM: 'Accuracy in metres (500 restarts the app)',
  fixAge: 'Fix age',
  locationAccess: 'Location access (disabled is GPS off)',
  network: 'Network',
  feed: 'Feed scenario (restarts the app)',
  composerResult: 'SMS composer result (preview only)',
  externalApps: 'Dialer, maps and links (preview only)',
  pushRegistration: 'Push registration',
  notificationPermission: 'Notification permission (preview only)',
  storage: 'Storage',
  rendering: 'Rendering (crash affects Settings and Call for help)',
};

function ControlGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <SectionLabel>{label}</SectionLabel>
      <View style={layout.wrappingRow}>{children}</View>
    </View>
  );
}

function OptionGroup({ name }: { name: OptionName }): ReactNode {
  const selectedValue = useStore(devSettings, (settings) => settings[name]);
  return (
    <ControlGroup label={OPTION_LABELS[name]}>
      {OPTION_VALUES[name].map((value) => (
        <Chip
          key={value}
          label={value}
          isSelected={value === selectedValue}
          onPress={() => devSettings.setState({ [name]: value })}
        />
      ))}
    </ControlGroup>
  );
}

function KmField(): ReactNode {
  const km = useStore(devSettings, (settings) => settings.km);
  return (
    <TextField
      label="Km"
      inputMode="decimal"
      value={km}
      error={parseKm(km) === null ? 'Enter a number up to 999.' : undefined}
      onChangeText={(text) => devSettings.setState({ km: text })}
    />
  );
}

export function ControlPanel({ push }: { push: FakePush }): ReactNode {
  const [position, road, ...otherNames] = Object.keys(OPTION_LABELS) as OptionName[];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Typography role="heading" variant="title">
        Control panel
      </Typography>
      <OptionGroup name={position!} />
      <OptionGroup name={road!} />
      <KmField />
      {otherNames.map((name) => (
        <OptionGroup key={name} name={name} />
      ))}
      <ControlGroup label="Emit a message (needs opt-in to its topic)">
        {Object.entries(TEST_MESSAGES).map(([label, message]) => (
          <Chip
            key={label}
            icon="notifications-outline"
            label={label}
            isSelected={false}
            onPress={() => push.emitMessage(message)}
          />
        ))}
      </ControlGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs, padding: spacing.xl } });
