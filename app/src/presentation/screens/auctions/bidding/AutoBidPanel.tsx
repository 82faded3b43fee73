import type { AutoBidRequest } from '@kwian/core/contract/auctions/autoBids';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import {
  getActiveAutoBid,
  previewAutoBid,
} from '@kwian/core/rules/auctions/bidPreview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Row, Stack } from '../../../components/layout/Stack';
import { SheetPanel } from '../../../components/overlays/Sheet';
import { HaulageNotice } from '../../../components/saleTerms/HaulageNotice';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useOnline } from '../../../hooks/connection/useOnline';
import { BidRefusal } from './BidRefusal';
import { useButtonRowStyles } from './buttonRowStyles';
import { HeadroomRow, LotName, TotalRow } from './CommitmentParts';
import { PriceWarningNotice } from './PriceWarningNotice';
import { TermsFields } from './TermsFields';
import { usePanelNotice, type PanelProps } from './usePanelNotice';
import { useTermsForm } from './useTermsForm';

const RULES = ['method', 'partialFill', 'lastTenth', 'binding'] as const;

function AutoBidRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="none" role="list">
      {RULES.map(rule => (
        <Row key={rule} role="listitem" align="flex-start">
          <AppText aria-hidden variant="caption" color="muted">
            •
          </AppText>
          <Stack fill>
            <AppText variant="caption" color="muted">
              {t(`bidding.auto.rules.${rule}`)}
            </AppText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const isSameRequest = (
  a: AutoBidRequest | undefined,
  b: AutoBidRequest | undefined,
): boolean =>
  a !== undefined && a.maxPriceTHB === b?.maxPriceTHB && a.qtyT === b.qtyT;

/** Sets, changes or stops the buyer's automatic bid. */
export function AutoBidPanel({
  initial,
  ...panel
}: PanelProps & { initial: AutoBidRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useButtonRowStyles();
  const online = useOnline();
  const { auction, sheet, heading, totals, thbPerUsd } = panel;
  const lot = useQuoteFormat(auction.symbol);
  const form = useTermsForm(auction, {
    priceTHB: initial.maxPriceTHB,
    qtyT: initial.qtyT,
  });
  const [sentRequest, setSentRequest] = useState<AutoBidRequest>();
  const [verifiedTHB, setVerifiedTHB] = useState<number>();

  const { terms, inputError } = form;
  const request = terms && { maxPriceTHB: terms.priceTHB, qtyT: terms.qtyT };
  const current = isFinished(auction.status)
    ? undefined
    : getActiveAutoBid(auction);
  // Setting the same maximum again would only lose its place in a tie.
  const isUnchanged = isSameRequest(request, current);
  const preview = request && previewAutoBid(auction, request, lot.priceUnit);
  // A figure outside the lot's limits may be half typed, so its refusal waits for a submit.
  const isIncomplete =
    preview?.refusal?.reason.status === 422 && !form.isSubmitted;
  const checkedPreview = isUnchanged || isIncomplete ? undefined : preview;
  const { notice, isBlocked } = usePanelNotice(panel, {
    preview: checkedPreview,
    serverRefusal:
      !sentRequest || isSameRequest(request, sentRequest)
        ? sheet.refusal
        : undefined,
    onChangePrice: form.setPrice,
  });
  const warning = checkedPreview?.warning;
  const isVerified = verifiedTHB === terms?.priceTHB;
  const setVerified = (isMeant: boolean): void =>
    setVerifiedTHB(isMeant ? terms?.priceTHB : undefined);

  const submit = form.submit(() => {
    if (!request || preview?.refusal) return;
    setSentRequest(request);
    sheet.send({ kind: 'auto_bid', request });
  });

  function stopAutoBid(): void {
    setSentRequest(undefined);
    sheet.send({ kind: 'stop_auto_bid' });
  }

  const footer = (
    <>
      {inputError ? (
        <BidRefusal {...inputError} lot={lot} onChangePrice={form.setPrice} />
      ) : (
        notice
      )}
      <Row align="stretch">
        {current && (
          <Button
            variant="danger"
            label={t('bidding.auto.stop')}
            disabled={!online}
            loading={sheet.sendingKind === 'stop_auto_bid'}
            onPress={stopAutoBid}
            style={styles.side}
          />
        )}
        <Button
          label={
            terms
              ? t('bidding.auto.submit', { price: lot.price(terms.priceTHB) })
              : t('bidding.auto.open')
          }
          disabled={
            isBlocked || isUnchanged || (warning !== undefined && !isVerified)
          }
          loading={sheet.sendingKind === 'auto_bid'}
          onPress={submit}
          style={styles.main}
        />
      </Row>
    </>
  );

  return (
    <SheetPanel {...heading} footer={footer}>
      <LotName auction={auction} />
      <TermsFields
        form={form}
        goods={auction.symbol}
        priceLabel={t('bidding.auto.maximum')}
        invalidField={
          inputError?.field ?? checkedPreview?.refusal?.reason.field
        }
      />
      {terms && warning && (
        <PriceWarningNotice
          key={terms.priceTHB}
          kind="auto_bid"
          auction={auction}
          priceTHB={terms.priceTHB}
          warning={warning}
          onRetyped={setVerified}
        >
          {!warning.needsRetyping && (
            <Checkbox
              label={t('bidding.warning.meantIt', {
                price: lot.price(terms.priceTHB),
              })}
              checked={isVerified}
              onChange={setVerified}
            />
          )}
        </PriceWarningNotice>
      )}
      <Card variant="filled">
        <TotalRow
          label={t('bidding.confirm.mostOwed')}
          totalTHB={preview?.mostOwedTHB ?? 0}
          thbPerUsd={thbPerUsd}
        />
        {preview && <HeadroomRow preview={preview} totals={totals} />}
      </Card>
      <HaulageNotice auction={auction} onLeave={sheet.close} />
      <AutoBidRules />
    </SheetPanel>
  );
}
