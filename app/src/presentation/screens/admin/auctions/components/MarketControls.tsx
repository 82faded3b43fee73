import { adminAuctionRoutes } from '@kwian/core/contract/admin/auctions';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { ScreenFooter } from '../../../../components/layout/Screen';
import { Row } from '../../../../components/layout/Stack';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { ReasonButton } from './ReasonButton';

/** Holds or resumes every live lot. */
export function MarketControls(): ReactElement | null {
  const { t } = useTranslation();
  const { running = 0, held = 0 } =
    useApiQuery(adminAuctionRoutes.liveCounts, {}).data ?? {};
  const holdAll = useApiMutation(interventionRoutes.holdAll);
  const resumeAll = useApiMutation(interventionRoutes.resumeAll);
  if (running + held === 0) return null;
  return (
    <ScreenFooter>
      <Row wrap>
        {running > 0 && (
          <ReasonButton
            small
            variant="secondary"
            style={styles.button}
            label={t('adminAuctions.hold.all', { total: running })}
            question={t('adminAuctions.hold.allTitle')}
            message={t('adminAuctions.hold.message')}
            suggestions={READY_REASONS.holdMarket}
            onSubmit={reason => holdAll.mutateAsync({ body: { reason } })}
          />
        )}
        {held > 0 && (
          <ConfirmButton
            small
            variant="primary"
            style={styles.button}
            label={t('adminAuctions.resume.all', { total: held })}
            question={t('adminAuctions.resume.allTitle')}
            message={t('adminAuctions.resume.allMessage')}
            onConfirm={() => resumeAll.mutateAsync({})}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
