import { extname } from 'node:path';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import type { CommandContext } from '../../platform/context';
import type { DocumentDefinition } from '../../platform/documents/content';
import { produceDocument } from '../../platform/documents/produceDocument';
import { handle, type Handler } from '../../platform/http/handler';
import type { FileAnswer } from '../../platform/http/respond';
import { findVisibleOrder } from '../orderRows';
import { orderReference } from '../reference';
import { tradeConfirmation } from './confirmation';
import { ordersCsv, ordersWorkbook, type ExportInput } from './exports';

const exportOrders = async (
  context: CommandContext,
  document: DocumentDefinition<ExportInput>,
  { actor, query, language }: ExportInput,
): Promise<FileAnswer> => ({
  fileName: `kwian-orders-${query.from}-${query.to}${extname(document.name)}`,
  content: await produceDocument(context, actor, document, {
    actor,
    query,
    language,
  }),
});

export const orderDocumentHandlers: Handler[] = [
  handle(orderRoutes.export, (context, call) =>
    exportOrders(context, ordersCsv, call),
  ),
  handle(orderRoutes.exportWorkbook, (context, call) =>
    exportOrders(context, ordersWorkbook, call),
  ),
  handle(
    orderRoutes.confirmation,
    async (context, { actor, params, language }) => {
      const { id, number } = findVisibleOrder(context, actor, params.id);
      return {
        fileName: `${orderReference(number)}.pdf`,
        content: await produceDocument(context, actor, tradeConfirmation, {
          orderId: id,
          language,
        }),
      };
    },
  ),
];
