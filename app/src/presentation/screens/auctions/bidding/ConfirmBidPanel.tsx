import type { BidRequest } from '@kwian/core/contract/auctions/bids';
import {
  previewAutoBid,
  previewBid,
} from '@kwian/core/rules/auctions/bidPreview';
import { suggestBid } from '@kwian/core/rules/auctions/bidSuggestions';
import type { PriceWarning } from '@kwian/core/rules/auctions/priceWarning';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import type { Action } from '../../../components/display/Callout';
import { Row } from '../../../components/layout/Stack';
import { SheetPanel } from '../../../components/overlays/Sheet';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { BidSummary } from './BidSummary';
import { useButtonRowStyles } from './buttonRowStyles';
import { PriceWarningNotice } from './PriceWarningNotice';
import { usePanelNotice, type PanelProps } from './usePanelNotice';

/** What the bid would get follows the market. Its price changes only by the buyer's own tap. */
export function ConfirmBidPanel({
  request,
  ...panel
}: PanelProps & { request: BidRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useButtonRowStyles();
  const { auction, sheet, heading } = panel;
  const lot = useQuoteFormat(auction.symbol);
  const [isRetyped, setRetyped] = useState(false);
  const preview = useMemo(
    () => previewBid(auction, request, lot.priceUnit),
    [auction, request, lot.priceUnit],
  );
  const changePrice = (priceTHB: number): void =>
    sheet.open({ kind: 'bid', request: { ...request, priceTHB } });
  const { notice, isBlocked } = usePanelNotice(panel, {
    preview,
    serverRefusal: sheet.refusal,
    onChangePrice: changePrice,
  });
  const warning = isBlocked ? undefined : preview.warning;

  const asMaximum = { maxPriceTHB: request.priceTHB, qtyT: request.qtyT };
  // An automatic bid would take over the standing bid, not add to it.
  const isExtraBid = auction.myPosition !== null && !request.replacesBidId;
  const offersAutoBid =
    warning &&
    warning.jumpTHB === undefined &&
    !isExtraBid &&
    !previewAutoBid(auction, asMaximum).refusal;

  function getSafeAction({ referenceTHB, jumpTHB }: PriceWarning): Action {
    if (jumpTHB !== undefined)
      return { label: t('bidding.warning.skipBid'), onPress: sheet.close };
    const raised = auction.myBids.find(
      ({ id }) => id === request.replacesBidId,
    );
    return suggestBid(auction, request.qtyT, raised)
      ? {
          label: t('bidding.changeTo', { price: lot.price(referenceTHB) }),
          onPress: () => changePrice(referenceTHB),
        }
      : { label: t('bidding.warning.keepBid'), onPress: sheet.close };
  }

  // With a warning, the safe choice takes the place where a thumb expects Confirm.
  const footer = (
    <>
      {notice}
      <Row align="stretch">
        {offersAutoBid && (
          <Button
            small
            variant="secondary"
            label={t('bidding.auto.open')}
            disabled={heading.busy}
            onPress={() => sheet.open({ kind: 'auto_bid', request: asMaximum })}
            style={styles.side}
          />
        )}
        <Button
          small={warning !== undefined}
          variant={warning ? 'danger' : 'primary'}
          label={t('bidding.confirm.submit', {
            price: lot.price(request.priceTHB),
          })}
          disabled={isBlocked || (warning?.needsRetyping && !isRetyped)}
          loading={heading.busy}
          onPress={() => sheet.send({ kind: 'bid', request })}
          style={styles.main}
        />
      </Row>
      {warning && (
        <Button {...getSafeAction(warning)} disabled={heading.busy} />
      )}
    </>
  );

  // Keyed, so that the double-tap shield returns when the market moves the buttons.
  return (
    <SheetPanel
      key={warning ? 'warning' : 'plain'}
      {...heading}
      footer={footer}
    >
      {warning && (
        <PriceWarningNotice
          kind="bid"
          auction={auction}
          priceTHB={request.priceTHB}
          warning={warning}
          onRetyped={setRetyped}
        />
      )}
      <BidSummary
        auction={auction}
        totals={panel.totals}
        thbPerUsd={panel.thbPerUsd}
        request={request}
        preview={preview}
        showsFill={!isBlocked}
        onLeave={sheet.close}
      />
    </SheetPanel>
  );
}
