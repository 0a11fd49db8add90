import { View, type ViewProps } from 'react-native';

/**
 * TalkBack reads its content when it changes; for VoiceOver, see `useIosAnnouncement`. Without
 * `collapsable={false}`, view flattening would mount the children outside the region.
 */
export function LiveRegion(props: ViewProps) {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
