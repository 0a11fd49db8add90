import type { Command } from '../../domain/protocol/commands';
import type { ErrorInfo } from '../../domain/protocol/errors';

export interface OutboxEntry {
  id: string;
  /** Orders the entries, whatever happens to the phone's clock. */
  sequence: number;
  createdAt: number;
  command: Command;
  /**
   * pending: not acknowledged yet. sent: acknowledged, and kept until its documents arrive.
   * rejected: refused by the server, and left out of every view of the data.
   */
  status: 'pending' | 'sent' | 'rejected';
  /** The reason, when `status` is 'rejected'. */
  error: ErrorInfo | null;
}

export type SyncStatus = 'synced' | 'pending' | 'rejected';
