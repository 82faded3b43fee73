import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { Refusal } from '@kwian/core/contract/common/refusal';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import pLimit from 'p-limit';
import type { Actor } from '../actor';
import type { CommandContext } from '../context';
import { PACKAGE_DIR } from '../paths';
import type { DocumentDefinition } from './content';
import type { DocumentReply, DocumentRequest } from './messages';

export const MAX_QUEUED_PER_ACCOUNT = 50;
const RETRY_AFTER_SECONDS = 10;

// The child runs in the same form as this file: as source or as a bundle.
const ENTRY = import.meta.url.endsWith('.ts')
  ? { path: 'src/documentProcess.ts', execArgv: ['--import', 'tsx'] }
  : { path: 'dist/documentProcess.js', execArgv: [] };

interface DocumentProcess {
  child: ChildProcess;
  exitSignal: AbortSignal;
}

let documentProcess: DocumentProcess | undefined;
const processQueue = pLimit(1);
const accountQueues = new Map<string, pLimit.Limit>();

/** The child exits by itself when this process does, as its channel then closes. */
function startProcess(): DocumentProcess {
  const child = fork(ENTRY.path, {
    cwd: PACKAGE_DIR,
    execArgv: ENTRY.execArgv,
    serialization: 'advanced',
  });
  const exit = new AbortController();
  child.on('exit', () => exit.abort()).on('error', () => exit.abort());
  child.unref();
  child.channel?.unref();
  return { child, exitSignal: exit.signal };
}

async function sendRequest(request: DocumentRequest): Promise<Buffer> {
  if (!documentProcess || documentProcess.exitSignal.aborted) {
    documentProcess = startProcess();
  }
  const { child, exitSignal } = documentProcess;
  child.send(request);
  const [reply] = (await once(child, 'message', { signal: exitSignal })) as [
    DocumentReply,
  ];
  if ('bytes' in reply) return reply.bytes;
  throw 'refusal' in reply
    ? new Refusal(reply.refusal.code, reply.refusal.reason)
    : reply.error;
}

/**
 * Reads and renders a document in a child process, so that bids never wait for it. Documents
 * are made one at a time, and accounts take turns. `input` must be cloneable.
 */
export async function produceDocument<Input>(
  { settings, clock }: CommandContext,
  { userId }: Actor,
  { name }: DocumentDefinition<Input>,
  input: Input,
): Promise<Buffer> {
  const accountQueue = accountQueues.get(userId) ?? pLimit(1);
  if (accountQueue.pendingCount >= MAX_QUEUED_PER_ACCOUNT) {
    throw systemRefusals.rate_limited(RETRY_AFTER_SECONDS);
  }
  accountQueues.set(userId, accountQueue);
  const request = {
    name,
    input,
    dataDir: resolve(settings.DATA_DIR),
    nowMs: clock.now(),
  };
  return accountQueue(() =>
    processQueue(sendRequest, request).finally(() => {
      if (accountQueue.pendingCount === 0) accountQueues.delete(userId);
    }),
  );
}
