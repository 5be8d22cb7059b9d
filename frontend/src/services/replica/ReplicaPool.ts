import type { LabIdentity } from '../storage/DeviceStorage';
import { ignoreStorageError, StorageError } from '../storage/errors';
import { LabReplica, type ReplicaOptions } from './LabReplica';

/** The open replicas. A namespace has at most one, since a replica assumes that it alone writes. */
export class ReplicaPool {
  private readonly replicasByStorageId = new Map<string, LabReplica>();

  constructor(private readonly options: Omit<ReplicaOptions, 'storageId' | 'isSolo'>) {}

  find(storageId: string): LabReplica | undefined {
    return this.replicasByStorageId.get(storageId);
  }

  async open(storageId: string, { isSolo }: { isSolo: boolean }): Promise<LabReplica> {
    const openedReplica =
      this.find(storageId) ?? (await LabReplica.open({ ...this.options, storageId, isSolo }));
    // A concurrent call can have finished first.
    const replica = this.find(storageId) ?? openedReplica;
    this.replicasByStorageId.set(storageId, replica);
    return replica;
  }

  /** Unlike a server lab, an existing solo lab is never empty. */
  async openSoloLab({ storageId, userId }: LabIdentity): Promise<LabReplica> {
    const replica = await this.open(storageId, { isSolo: true });
    if (replica.visibleState.user.get(userId)) return replica;
    this.replicasByStorageId.delete(storageId);
    throw new StorageError(`The solo lab in namespace ${storageId} has no user ${userId}`);
  }

  /** Resolves to null if the lab is damaged or has a newer format. */
  async openReadableSoloLab(soloLab: LabIdentity): Promise<LabReplica | null> {
    return (await this.openSoloLab(soloLab).catch(ignoreStorageError)) ?? null;
  }

  /** Frees the keys of a solo lab that nothing refers to. An unreadable one is left alone. */
  async removeSoloLab(soloLab: LabIdentity): Promise<void> {
    const replica = await this.openReadableSoloLab(soloLab);
    this.replicasByStorageId.delete(soloLab.storageId);
    await replica?.removeAll().catch(ignoreStorageError);
  }

  async closeAll(): Promise<void> {
    const replicas = [...this.replicasByStorageId.values()];
    this.replicasByStorageId.clear();
    await Promise.all(replicas.map((replica) => replica.waitUntilIdle()));
  }
}
