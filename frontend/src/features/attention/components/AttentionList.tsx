import { CommonActions, useIsFocused } from '@react-navigation/native';
import type { AttentionItem } from '@tankside/domain/attention';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageList } from '@/components/layout';
import { ListRow, SectionLabel, Typography } from '@/components/ui';
import { useCurrentUser, useLabCalendar, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import { formatNumber, joinDetails } from '@/utils';

import { describeItem } from '../services/describeItem';
import type { ItemGroup } from '../services/groupItems';
import type { SheetFix } from '../services/itemDescription';
import { FixSheet } from './FixSheet';

type AttentionRow = ItemGroup | AttentionItem;

export function AttentionList({ groups }: { groups: readonly ItemGroup[] }) {
  const navigation = useLabNavigation();
  const isFocused = useIsFocused();
  const state = useLabState();
  const user = useCurrentUser();
  const calendar = useLabCalendar();
  const { isPhone } = useLayout();
  const [openFix, setOpenFix] = useState<{ itemKey: string; fix: SheetFix }>();

  const rows = groups.flatMap((group): AttentionRow[] => [group, ...group.items]);
  // The sheet closes once its item is resolved, here or on another device.
  if (openFix && !rows.some((row) => 'key' in row && row.key === openFix.itemKey))
    setOpenFix(undefined);

  function renderRow(row: AttentionRow) {
    if ('items' in row)
      return (
        <View style={styles.heading}>
          <SectionLabel>{joinDetails(row.title, formatNumber(row.items.length))}</SectionLabel>
        </View>
      );
    const { icon, tone, title, detail, fixLabel, fix } = describeItem(state, row, user, calendar);
    return (
      <ListRow
        variant="card"
        icon={icon}
        tone={tone}
        title={title}
        subtitle={detail}
        trailing={
          !isPhone && (
            <Typography variant="label" color="primary">
              {fixLabel}
            </Typography>
          )
        }
        onPress={() =>
          'route' in fix
            ? navigation.dispatch(CommonActions.navigate(fix.route, fix.params))
            : setOpenFix({ itemKey: row.key, fix })
        }
      />
    );
  }

  return (
    <>
      <PageList
        data={rows}
        keyExtractor={(row) => ('items' in row ? row.title : row.key)}
        getItemType={(row) => ('items' in row ? 'heading' : 'item')}
        renderItem={({ item }) => renderRow(item)}
      />
      {openFix && isFocused && <FixSheet fix={openFix.fix} onClose={() => setOpenFix(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
