import { resultSheet } from './auctions/resultSheet/resultSheet';
import { tradeConfirmation } from './orders/documents/confirmation';
import { ordersCsv, ordersWorkbook } from './orders/documents/exports';
import { serveDocuments } from './platform/documents/serveDocuments';

serveDocuments([ordersCsv, ordersWorkbook, resultSheet, tradeConfirmation]);
