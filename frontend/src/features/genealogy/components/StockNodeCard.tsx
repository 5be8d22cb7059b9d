import type { StockNode } from '@tankside/domain/genealogy';
import { getShortStrainName } from '@tankside/domain/strains';
import { StyleSheet, type ViewStyle } from 'react-native';

import { formatStockStatus } from '@/components/lab';
import { Column, Icon, panelStyle, Row, Touchable, type IconName } from '@/components/ui';
import { categoryTones, colors, radii, spacing, tones } from '@/theme';
import { joinDetails } from '@/utils';

import { TreeText } from './TreeText';

interface NodeMark {
  label: string;
  icon: IconName;
  text: string;
  surface: string;
}

const NODE_MARKS: Record<StockNode['kind'], NodeMark> = {
  root: { label: 'This stock', icon: 'fish', ...tones.success },
  descendant: { label: 'Offspring', icon: 'fish', ...tones.success },
  femaleParent: {
    label: 'Female parent',
    icon: 'female',
    text: colors.female,
    surface: colors.femaleSurface,
  },
  maleParent: {
    label: 'Male parent',
    icon: 'male',
    text: colors.male,
    surface: colors.maleSurface,
  },
  bothParents: { label: 'Both parents', icon: 'male-female', ...categoryTones.violet },
};

const APPEARANCES = {
  root: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    titleColor: 'onPrimary',
    detailColor: 'onPrimaryMuted',
  },
  live: {
    backgroundColor: colors.card,
    borderColor: colors.tintBorder,
    titleColor: 'text',
    detailColor: 'secondary',
  },
  archived: {
    backgroundColor: colors.page,
    borderColor: colors.border,
    titleColor: 'muted',
    detailColor: 'muted',
  },
} as const;

/** A longer name is shortened to its construct. */
const MAX_FULL_NAME_LENGTH = 18;
const DISC_SIZE = 36;

interface StockNodeCardProps {
  node: StockNode;
  strainName: string;
  generation: number;
  isCompact: boolean;
  frame: ViewStyle;
  onPress: () => void;
}

export function StockNodeCard({
  node: { kind, stock },
  strainName,
  generation,
  isCompact,
  frame,
  onPress,
}: StockNodeCardProps) {
  const isRoot = kind === 'root';
  const mark = NODE_MARKS[kind];
  const { titleColor, detailColor, ...cardColors } = APPEARANCES[isRoot ? 'root' : stock.status];
  const status = formatStockStatus(stock);
  const isNameShortened = isCompact || strainName.length > MAX_FULL_NAME_LENGTH;
  const distance = Math.abs(generation);
  const relation = distance > 1 ? `${mark.label}, ${distance} generations away` : mark.label;

  return (
    <Touchable
      aria-label={`${relation}: ${strainName}, ${stock.code}, ${status}`}
      disabled={isRoot}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard, cardColors, frame]}
    >
      {!isCompact && (
        <Column
          align="center"
          justify="center"
          style={[styles.disc, { backgroundColor: mark.surface }]}
        >
          <Icon name={mark.icon} size={18} color={mark.text} />
        </Column>
      )}
      <Column gap="none" fill>
        <TreeText variant={isCompact ? 'label' : 'strong'} color={titleColor}>
          {isNameShortened ? getShortStrainName(strainName) : strainName}
        </TreeText>
        <TreeText variant="small" color={detailColor}>
          {joinDetails(stock.code, !isCompact && status)}
        </TreeText>
        {isCompact && (
          <Row gap="xs">
            <Icon name={mark.icon} size={14} color={isRoot ? colors.onPrimary : mark.text} />
            <TreeText variant="small" color={detailColor}>
              {status}
            </TreeText>
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  compactCard: { paddingLeft: spacing.sm, paddingRight: 2 },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.pill },
});
