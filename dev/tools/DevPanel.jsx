import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ChipGroup } from '../../src/components/ChipGroup';
import { IconButton } from '../../src/components/IconButton';
import { PageHeading } from '../../src/components/PageHeading';
import { useAndroidBackButton } from '../../src/hooks/useAndroidBackButton';
import { createThemedStyles, sizes, spacing } from '../../src/theme';

import { ClockSection } from './ClockSection';
import { useDevTools } from './DevToolsContext';
import { EmailsSection } from './EmailsSection';
import { PhoneSection } from './PhoneSection';
import { StaffSection } from './StaffSection';
import { TestCardsSection } from './TestCardsSection';

const SECTIONS = {
  Staff: StaffSection,
  Clock: ClockSection,
  Emails: EmailsSection,
  Cards: TestCardsSection,
  Phone: PhoneSection,
};

const SECTION_OPTIONS = Object.keys(SECTIONS).map((name) => ({ value: name, label: name }));

export function DevPanel({ initialSectionName }) {
  const styles = useStyles();
  const { closePanel } = useDevTools();
  const [sectionName, setSectionName] = useState(initialSectionName);
  const Section = SECTIONS[sectionName];
  useAndroidBackButton(closePanel);

  return (
    <SafeAreaView role="dialog" aria-label="Dev tools" style={styles.panel}>
      <View style={styles.header}>
        <PageHeading
          overline="Not in the release"
          title="Dev tools"
          trailing={<IconButton icon="close" label="Close dev tools" onPress={closePanel} />}
        />
        <ChipGroup
          label="Tool"
          options={SECTION_OPTIONS}
          value={sectionName}
          onChange={setSectionName}
        />
      </View>
      <ScrollView key={sectionName} contentContainerStyle={styles.content}>
        <Section />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  header: { gap: spacing.s, paddingVertical: spacing.s, paddingHorizontal: sizes.screenPadding },
  content: { gap: spacing.s, paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xl },
}));
