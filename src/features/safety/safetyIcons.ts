import type { IconName } from '@/components/ui/Icon';
import type { SafetyTopic } from '@/lib/help/safetyTopics';

export const SAFETY_ICONS: Record<SafetyTopic, IconName> = {
  breakdown: 'construct-outline',
  accident: 'medkit-outline',
  corridor: 'git-compare-outline',
  tunnel: 'mountain',
  speed: 'speedometer-outline',
};
