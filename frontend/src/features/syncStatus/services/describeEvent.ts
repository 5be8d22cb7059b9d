import type {
  Entry,
  EventType,
  StockEvent,
  VoidableEventType,
  VoidEvent,
  WaterReading,
} from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import {
  describeStockEvent,
  formatMeasurement,
  formatRecordName,
  formatTankLocation,
} from '@/components/lab';
import { formatCount, joinDetails } from '@/utils';

import type { EntryDescription } from './EntryDescription';

const STOCK_EVENT_GROUP_TITLES: Record<StockEvent['kind'], string> = {
  death: 'Deaths in',
  sickness: 'Sickness in',
  assign: 'Put fish in',
  move: 'Moved fish to',
  distribute: 'Distributed fish to',
  export: 'Exported fish from',
  recount: 'Recounted',
  displace: 'Took fish out of',
};

const VOIDED_EVENT_NOUNS: Record<VoidableEventType, string> = {
  healthEvent: 'a death or sickness',
  countEvent: 'a move or recount',
  waterReading: 'a water reading',
  roundEvent: 'a rack check',
};

export function describeEvent(state: LabState, { type, data }: Entry<EventType>): EntryDescription {
  switch (type) {
    case 'healthEvent':
    case 'countEvent':
      return describeTankEvent(state, data);
    case 'waterReading':
      return describeReading(state, data);
    case 'voidEvent':
      return describeVoid(state, data);
    case 'roundEvent': {
      const subject = formatRecordName(state, 'rack', data.rackId);
      return {
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: `Checked ${subject}`,
        detail: data.isFed ? 'Fed' : 'Not fed',
        formatGroupTitle: (count) => `Checked ${formatCount(count, 'rack')}`,
      };
    }
    case 'transferEvent': {
      const subject = formatRecordName(state, 'transfer', data.transferId);
      const verb = data.kind === 'complete' ? 'Completed' : 'Cancelled';
      return {
        icon: 'swap-horizontal-outline',
        tone: 'info',
        title: joinDetails(verb, subject),
        formatGroupTitle: (count) => `${verb} ${formatCount(count, 'transfer')}`,
      };
    }
  }
}

function describeTankEvent(state: LabState, event: StockEvent): EntryDescription {
  const { title, detail, ...appearance } = describeStockEvent(state, event);
  const subject = formatTankLocation(
    state,
    event.kind === 'assign' ? event.targetTankId : event.tankId,
  );
  // An assignment's detail repeats the location, and a recount's difference is derived later.
  const hasDetail = event.kind !== 'assign' && event.kind !== 'recount';
  return {
    ...appearance,
    title: joinDetails(title, subject),
    detail: joinDetails(
      `Stock ${formatRecordName(state, 'stock', event.stockId)}`,
      hasDetail && detail,
    ),
    formatGroupTitle: (count) =>
      `${STOCK_EVENT_GROUP_TITLES[event.kind]} ${formatCount(count, 'tank')}`,
  };
}

function describeReading(state: LabState, reading: WaterReading): EntryDescription {
  const subject = reading.rackId
    ? formatRecordName(state, 'rack', reading.rackId)
    : formatRecordName(state, 'waterSystem', reading.waterSystemId);
  return {
    icon: 'water-outline',
    tone: 'info',
    title: joinDetails(formatMeasurement(reading), subject),
    formatGroupTitle: (count) => joinDetails(formatCount(count, 'water reading'), subject),
  };
}

/** The voided event is missing from `state` if it is not loaded, or was itself rejected. */
function describeVoid(state: LabState, { eventType, eventId }: VoidEvent): EntryDescription {
  const data = state[eventType].get(eventId);
  const voided = data && describeEvent(state, { type: eventType, data } as Entry<EventType>);
  return {
    icon: 'arrow-undo-outline',
    tone: 'neutral',
    title: voided ? `Voided: ${voided.title}` : `Voided ${VOIDED_EVENT_NOUNS[eventType]}`,
    detail: voided?.detail,
    formatGroupTitle: (count) => `Voided ${formatCount(count, 'entry', 'entries')}`,
  };
}
