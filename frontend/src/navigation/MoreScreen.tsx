import { CommonActions } from '@react-navigation/native';

import { Page } from '@/components/layout';
import { DividedRows, ListRow, Panel } from '@/components/ui';
import { useCurrentUser, useLab } from '@/hooks';
import { joinDetails } from '@/utils';

import type { ScreenProps } from './routes';
import { getSectionIcon, PHONE_SECTIONS, SIDEBAR_SECTIONS } from './sections';

const MORE_SECTIONS = SIDEBAR_SECTIONS.filter(
  ({ routeName }) => !PHONE_SECTIONS.some((section) => section.routeName === routeName),
);

/** The sections that have no tab on a phone. */
export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const user = useCurrentUser();
  const lab = useLab();
  return (
    <Page title="More" subtitle={joinDetails(user.displayName, lab.name)} isNarrow>
      <Panel padding="rows">
        <DividedRows>
          {MORE_SECTIONS.map((section) => (
            <ListRow
              key={section.routeName}
              title={section.label}
              icon={getSectionIcon(section, false)}
              onPress={() => navigation.dispatch(CommonActions.navigate(section.routeName))}
            />
          ))}
        </DividedRows>
      </Panel>
    </Page>
  );
}
