import type { OverflowNode } from '@tankside/domain/genealogy';
import { searchStocks, sortStocks } from '@tankside/domain/stocks';
import { useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { describeStock } from '@/components/lab';
import { OptionSheet, panelStyle, Touchable } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { colors } from '@/theme';
import { formatCount, formatNumber } from '@/utils';

import { formatGeneration } from '../services/genealogyText';
import { TreeText } from './TreeText';

interface OverflowNodeCardProps {
  node: OverflowNode;
  frame: ViewStyle;
  isPressIgnored: () => boolean;
  onPick: (stockId: string) => void;
}

/** Stands for the stocks of a generation that have no node, and opens a list of the generation. */
export function OverflowNodeCard({ node, frame, isPressIgnored, onPick }: OverflowNodeCardProps) {
  const state = useLabState();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const title = formatGeneration(node.generation);
  const label = `+${formatNumber(node.hiddenCount)} more`;
  const stocks = isOpen ? sortStocks(node.stocks) : [];
  return (
    <>
      <Touchable
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(!isPressIgnored())}
        style={[styles.card, frame]}
      >
        <TreeText variant="strong" color="primary">
          {label}
        </TreeText>
        <TreeText variant="small" color="secondary">
          See all {formatNumber(node.stocks.length)}
        </TreeText>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          subtitle={formatCount(stocks.length, 'stock')}
          searchLabel="Search stocks"
          listOptions={(query) => searchStocks(state, stocks, query)}
          describeOption={(stock) => describeStock(state, stock, today)}
          onPick={(stock) => {
            setIsOpen(false);
            onPick(stock.id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    ...panelStyle,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
});
