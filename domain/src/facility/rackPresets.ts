import type { Rack } from '../model';

export type RackLayout = Pick<Rack, 'template' | 'rows' | 'cols' | 'defaultVolumeL'>;

/** The ZebTEC figures are typical, not from the maker's catalogue, so forms keep them editable. */
export const RACK_PRESETS = {
  generic: { template: 'generic', rows: 5, cols: 8, defaultVolumeL: 3.5 },
  zebtecStandard: { template: 'makerPreset', rows: 6, cols: 10, defaultVolumeL: 3.5 },
  zebtecSmall: { template: 'makerPreset', rows: 6, cols: 15, defaultVolumeL: 1.1 },
} as const satisfies Record<string, RackLayout>;

export type RackPresetName = keyof typeof RACK_PRESETS;

const ZEBTEC_WIDE_TANK_VOLUME_L = 8;

export function getRackPresetName(rack: RackLayout): RackPresetName {
  if (rack.template === 'generic') return 'generic';
  return rack.defaultVolumeL <= RACK_PRESETS.zebtecSmall.defaultVolumeL
    ? 'zebtecSmall'
    : 'zebtecStandard';
}

/** Returns how many slots a tank of `volumeL` usually spans on `rack`. */
export function getDefaultColumnSpan(rack: Pick<Rack, 'template'>, volumeL: number): number {
  return rack.template === 'makerPreset' && volumeL >= ZEBTEC_WIDE_TANK_VOLUME_L ? 2 : 1;
}
