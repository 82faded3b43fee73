import type { BuyerFile } from '@kwian/core/contract/admin/buyers';
import { papersOf } from '@kwian/core/rules/members/profileDetails';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Section } from '../../../../components/layout/Section';
import { DocumentPhoto } from '../../../../components/photo/DocumentPhoto';
import { useFormat } from '../../../../i18n/useFormat';
import { useDetailWords } from '../useDetailWords';

const ON_AN_ID = ['contactName', 'companyName', 'taxId'] as const;
const ON_A_DOCUMENT = ['companyName', 'taxId', 'number', 'expiresOn'] as const;

/** Each document with the typed details that it should bear out. */
export function Papers({ buyer }: { buyer: BuyerFile }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useDetailWords();
  return papersOf(buyer).map(paper => {
    const label = t(`profile.paper.${paper.kind}`);
    const typed = { ...words.ofProfile(buyer), ...words.ofPaper(paper) };
    const fields = paper.kind === 'id' ? ON_AN_ID : ON_A_DOCUMENT;
    return (
      <Section key={paper.kind} title={label} gap="sm">
        <DocumentPhoto
          url={paper.url}
          label={label}
          caption={format.join(...fields.map(field => typed[field]))}
        />
        {fields.map(field => (
          <DetailRow
            key={field}
            label={t(`profile.field.${field}`)}
            value={typed[field] ?? t('admin.review.none')}
          />
        ))}
      </Section>
    );
  });
}
