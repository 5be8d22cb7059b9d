import type { EventDescription } from '@/components/lab';

export type ChangeDescription = Omit<EventDescription, 'detail'>;

/** One record edit or event in the user's words. */
export interface EntryDescription extends ChangeDescription {
  /** The values of an event that its title leaves out. */
  detail?: string;
  /** Returns the title for `count` (two or more) entries of this kind. */
  formatGroupTitle: (count: number) => string;
}
