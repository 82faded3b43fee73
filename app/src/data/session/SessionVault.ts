import {
  sessionSchema,
  type Session as Grant,
} from '@kwian/core/contract/members/auth';
import { z } from 'zod';
import type { Vault } from '../../domain/device';

const pendingLogoutsSchema = z.object({ pendingLogouts: z.array(z.string()) });

export interface StoredTokens {
  readonly grant: Grant | null;
  /** Refresh tokens of sessions that ended on this phone, but not yet on the server. */
  readonly pendingLogouts: readonly string[];
}

/** Keeps all tokens in the vault's one secret. If the keychain fails, they last until the app closes. */
export class SessionVault {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly vault: Vault) {}

  async read(): Promise<StoredTokens> {
    const stored = await this.vault
      .read()
      .then(secret => JSON.parse(secret ?? 'null') as unknown)
      .catch(() => null);
    return {
      grant: sessionSchema.safeParse(stored).data ?? null,
      pendingLogouts:
        pendingLogoutsSchema.safeParse(stored).data?.pendingLogouts ?? [],
    };
  }

  /** Writes run in order, so that a slow one cannot bring back an ended session. */
  async write(tokens: StoredTokens): Promise<void> {
    this.lastWrite = this.lastWrite
      .then(() => this.writeSecret(tokens))
      .catch(() => null);
    await this.lastWrite;
  }

  private writeSecret({ grant, pendingLogouts }: StoredTokens): Promise<void> {
    const secret =
      pendingLogouts.length > 0 ? { ...grant, pendingLogouts } : grant;
    return secret
      ? this.vault.write(JSON.stringify(secret))
      : this.vault.clear();
  }
}
