import { labSchema, userSchema, type Entry, type Lab } from '../model';

interface NewLab {
  lab: Pick<Lab, 'id' | 'name' | 'mode' | 'timeZone' | 'createdAt'>;
  admin: { id: string; displayName: string; email: string };
}

/** Returns the two records that exist before a lab's first change set. */
export function createInitialEntries({ lab, admin }: NewLab): Entry[] {
  const syncMeta = { updatedAt: lab.createdAt, updatedBy: admin.id };
  const user = { ...admin, ...syncMeta, labId: lab.id, role: 'admin', active: true };
  return [
    { type: 'lab', data: labSchema.parse({ ...lab, ...syncMeta }) },
    { type: 'user', data: userSchema.parse(user) },
  ];
}
