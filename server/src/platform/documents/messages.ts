import type { RefusalReason } from '@kwian/core/contract/common/refusal';

export interface DocumentRequest {
  name: string;
  input: unknown;
  dataDir: string;
  nowMs: number;
}

export type DocumentReply =
  | { bytes: Buffer }
  | { refusal: { code: string; reason: RefusalReason } }
  | { error: Error };
