import assert from 'node:assert';
import { Refusal } from '@kwian/core/contract/common/refusal';
import Database from 'better-sqlite3';
import { Store } from '../database/store';
import { databasePath } from '../paths';
import type { DocumentContent, DocumentDefinition } from './content';
import type { DocumentReply, DocumentRequest } from './messages';
import { renderPdf } from './renderPdf';
import { renderCsv, renderWorkbook } from './renderSheets';

type Definitions = readonly DocumentDefinition<never>[];

function buildContent(
  definitions: Definitions,
  { name, input, dataDir, nowMs }: DocumentRequest,
): DocumentContent {
  const definition = definitions.find(each => each.name === name);
  assert(definition, `Document "${name}" is not listed in documentProcess.ts`);
  const db = new Database(databasePath(dataDir), { readonly: true });
  const context = { store: new Store(db), clock: { now: () => nowMs } };
  try {
    return db.transaction(() => definition.build(context, input as never))();
  } finally {
    db.close();
  }
}

async function renderContent(
  content: DocumentContent,
  dataDir: string,
): Promise<Buffer> {
  switch (content.format) {
    case 'pdf':
      return renderPdf(content, dataDir);
    case 'xlsx':
      return renderWorkbook(content.sheets);
    case 'csv':
      return renderCsv(content.sheet);
  }
}

async function answerRequest(
  definitions: Definitions,
  request: DocumentRequest,
): Promise<DocumentReply> {
  try {
    const content = buildContent(definitions, request);
    return { bytes: await renderContent(content, request.dataDir) };
  } catch (error) {
    return error instanceof Refusal
      ? { refusal: { code: error.code, reason: error.reason } }
      : { error: error as Error };
  }
}

/** The child's side of `produceDocument`. */
export function serveDocuments(definitions: Definitions): void {
  process.on('message', (request: DocumentRequest) => {
    void answerRequest(definitions, request).then(
      // With a callback, a server that has exited meanwhile causes no uncaught error.
      reply => process.send?.(reply, () => undefined),
    );
  });
}
