import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { PHONE_SECTIONS } from './sections';
import { SectionTabs, type SectionBarProps } from './SectionTabs';
import { SideFrame } from './SideFrame';

/** The tabs of a phone in landscape, which has width to spare but no height. */
export function PhoneRail(barProps: SectionBarProps) {
  return (
    <SideFrame width={sizes.rail}>
      <SectionTabs
        {...barProps}
        sections={PHONE_SECTIONS}
        hasLabels={false}
        contentStyle={styles.tabs}
      />
    </SideFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, justifyContent: 'space-evenly' },
});
