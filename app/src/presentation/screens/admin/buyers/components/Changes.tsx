import type { BuyerFile } from '@kwian/core/contract/admin/buyers';
import {
  paperKind,
  type ProfileDetails,
} from '@kwian/core/contract/members/profile';
import { papersOf, type Paper } from '@kwian/core/rules/members/profileDetails';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { Row, Stack } from '../../../../components/layout/Stack';
import { PhotoViewer } from '../../../../components/photo/PhotoViewer';
import { useFormat } from '../../../../i18n/useFormat';
import { isResubmitted } from '../flags';
import { TYPED_FIELDS, useDetailWords } from '../useDetailWords';

interface Change {
  label: string;
  was: string | null;
  now: string | null;
  /** The photo that was replaced or removed. */
  earlierUrl?: string;
}

function useChanges(before: ProfileDetails, after: ProfileDetails): Change[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useDetailWords();
  const [was, now] = [words.ofProfile(before), words.ofProfile(after)];
  const describe = (paper?: Paper): string | null =>
    paper
      ? format.join(...Object.values(words.ofPaper(paper))) ||
        t('admin.review.attached')
      : null;

  const fields = TYPED_FIELDS.map((field): Change => ({
    label: t(`profile.field.${field}`),
    was: was[field],
    now: now[field],
  }));
  const papers = paperKind.options.map((kind): Change => {
    const [earlier, later] = [before, after].map(details =>
      papersOf(details).find(paper => paper.kind === kind),
    );
    return {
      label: t(`profile.paper.${kind}`),
      was: describe(earlier),
      now: describe(later),
      earlierUrl: earlier?.url === later?.url ? undefined : earlier?.url,
    };
  });
  return [...fields, ...papers].filter(
    change => change.was !== change.now || change.earlierUrl,
  );
}

function ChangeRow({ label, was, now, earlierUrl }: Change): ReactElement {
  const { t } = useTranslation();
  const [isViewing, setViewing] = useState(false);
  const none = t('admin.review.none');
  const earlierPhoto = t('admin.review.earlierPhoto');
  return (
    <Row role="listitem">
      <Stack gap="none" fill>
        <AppText variant="label" color="label">
          {label}
        </AppText>
        {earlierUrl && now ? (
          <AppText variant="strong">{t('admin.review.newPhoto')}</AppText>
        ) : null}
        {was !== now && (
          <>
            <AppText variant="strong">{now ?? none}</AppText>
            <AppText variant="caption" color="muted">
              {t('admin.review.was', { value: was ?? none })}
            </AppText>
          </>
        )}
      </Stack>
      {earlierUrl ? (
        <Button
          variant="link"
          label={earlierPhoto}
          onPress={() => setViewing(true)}
        />
      ) : null}
      {earlierUrl && isViewing ? (
        <PhotoViewer
          photos={[{ url: earlierUrl, label, caption: earlierPhoto }]}
          onClose={() => setViewing(false)}
        />
      ) : null}
    </Row>
  );
}

/** What differs from the details that the last decision was made on. */
export function Changes({ buyer }: { buyer: BuyerFile }): ReactElement | null {
  const { t } = useTranslation();
  const changes = useChanges(buyer.lastDecided ?? buyer, buyer);
  const title = t('admin.review.changes');
  if (changes.length === 0)
    return isResubmitted(buyer) ? (
      <Callout message={t('admin.review.unchanged')} />
    ) : null;
  return (
    <Section title={title}>
      <Card variant="filled" role="list" aria-label={title}>
        {changes.map(change => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </Card>
    </Section>
  );
}
