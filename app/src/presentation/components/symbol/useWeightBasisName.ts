import type { Definition } from '@kwian/core/contract/symbols/definition';
import { useTranslation } from 'react-i18next';

export function useWeightBasisName({
  commodity,
  weightBasis,
}: Pick<Definition, 'commodity' | 'weightBasis'>): string {
  const { t } = useTranslation();
  return commodity === 'rubber' && weightBasis === 'dry'
    ? t('symbols.weightBasis.dry.rubberName')
    : t(`symbols.weightBasis.${weightBasis}.name`);
}
