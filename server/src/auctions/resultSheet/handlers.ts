import { resultSheetRoutes } from '@kwian/core/contract/auctions/resultSheet';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { produceDocument } from '../../platform/documents/produceDocument';
import { handle, type Handler } from '../../platform/http/handler';
import { visibleAuction } from '../queries/reading';
import { resultSheet } from './resultSheet';

export const resultSheetHandlers: Handler[] = [
  handle(
    resultSheetRoutes.resultSheet,
    async (context, { actor, params, language }) => {
      const row = visibleAuction(context, actor, params.id);
      if (row.status !== 'closed') throw auctionRefusals.auction_not_closed();
      return {
        fileName: `kwian-lot-${row.lot_number}-result-${language}.pdf`,
        content: await produceDocument(context, actor, resultSheet, {
          auctionId: row.id,
          language,
        }),
      };
    },
  ),
];
