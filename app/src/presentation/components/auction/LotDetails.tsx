import type { Lot } from '@kwian/core/contract/auctions/lot';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { Section } from '../layout/Section';
import { PhotoGrid } from '../photo/PhotoGrid';
import { DefinitionCard, type NarrowingTerms } from '../symbol/DefinitionCard';

// The terms are separate props, so that a new bid does not defeat `memo`.
interface LotDetailsProps extends NarrowingTerms {
  definition: ComponentProps<typeof DefinitionCard>['definition'];
  lot: Lot;
}

/** What is for sale: the cooperative's own evidence, then the definition with the measured values. */
export const LotDetails = memo(function LotDetails({
  definition,
  lot,
  ...terms
}: LotDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { photoUrls, cropYear, note, measurements } = lot;
  const hasPhotos = photoUrls.length > 0;
  return (
    <>
      {(hasPhotos || cropYear !== null || note !== null) && (
        <Section title={t('auctions.lot.title')}>
          {hasPhotos && <PhotoGrid urls={photoUrls} isPublic />}
          {cropYear !== null && (
            <DetailRow label={t('auctions.lot.cropYear')} value={cropYear} />
          )}
          {note !== null && <AppText>{note}</AppText>}
        </Section>
      )}
      <Section title={t('symbols.definition.title')}>
        <DefinitionCard
          definition={definition}
          measurements={measurements}
          terms={terms}
        />
      </Section>
    </>
  );
});
