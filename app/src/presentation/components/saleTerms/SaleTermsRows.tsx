import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../display/DetailRow';
import { describeSaleTerms, type SaleTermsSource } from './describeSaleTerms';

/** A row for each stated term, for a card of details. */
export function SaleTermsRows(source: SaleTermsSource): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {describeSaleTerms(t, source).map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
    </>
  );
}
