import { useTranslation } from 'react-i18next';
import { commodityNames } from '../../../components/buyer/commodityNames';
import type { MergedField } from '../../../components/form/ConflictSheet';
import { formatCoordinates, pinOf } from '../../../components/map/coordinates';
import { useFormat } from '../../../i18n/useFormat';
import type { ProfileValues } from '../formValues';

const TEXT_FIELDS = [
  'companyName',
  'taxId',
  'branchNumber',
  'contactName',
  'phone',
  'address',
] as const;

/** How each field of the profile form is worded in a conflict with the `saved` values. */
export function useMergedFields(
  saved: ProfileValues,
): MergedField<ProfileValues>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const savedUrls = [
    saved.idDocUrl,
    ...(saved.documents ?? []).map(({ url }) => url),
  ];
  const describePhoto = (url: string): string =>
    t(
      savedUrls.includes(url)
        ? 'profile.edit.savedPhoto'
        : 'profile.edit.otherPhoto',
    );

  return [
    ...TEXT_FIELDS.map(name => ({
      names: [name],
      label: t(`profile.field.${name}`),
    })),
    {
      names: ['businessKind'],
      label: t('profile.field.businessKind'),
      describe: ({ businessKind }) =>
        businessKind ? t(`profile.businessKind.${businessKind}`) : '',
    },
    {
      names: ['commodities'],
      label: t('profile.field.commodities'),
      describe: ({ commodities }) => commodityNames(commodities || [], t),
    },
    {
      names: ['lat', 'lng'],
      label: t('profile.field.pin'),
      describe({ lat, lng }) {
        const pin = pinOf({ lat, lng });
        return pin ? formatCoordinates(pin) : '';
      },
    },
    {
      names: ['idDocUrl'],
      label: t('profile.paper.id'),
      describe: ({ idDocUrl }) => describePhoto(idDocUrl),
    },
    {
      names: ['documents'],
      label: t('profile.form.documents'),
      describe: ({ documents }) =>
        (documents ?? [])
          .map(({ kind, number, expiresOn, url }) =>
            format.join(
              t(`profile.paper.${kind}`),
              number,
              expiresOn,
              describePhoto(url),
            ),
          )
          .join('\n'),
    },
  ];
}
