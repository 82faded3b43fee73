import type {
  DeliveryInput,
  Load,
  LoadInput,
} from '@kwian/core/contract/orders/loads';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useFormDraft } from '../../form/useFormDraft';
import { useSchemaForm, type SchemaForm } from '../../form/useSchemaForm';
import { useWeightEntry } from './useWeightEntry';
import {
  createWeighingSchema,
  type WeighingRules,
  type WeighingValues,
} from './weighingSchema';

interface Options extends WeighingRules {
  draftKey: string;
  saved?: Partial<Load>;
}

export interface WeighingForm extends SchemaForm<
  WeighingValues,
  DeliveryInput
> {
  /** As the form opened. A load whose answer was lost must not count against its own resending. */
  options: Options;
  currentLoads: readonly Load[];
  schema: z.ZodType<DeliveryInput, WeighingValues>;
  discardDraft: () => void;
  isClosed: boolean;
  /** Leaves the screen after a save. */
  close: () => void;
}

export const toLoadInput = ({
  weighedT = 0,
  ...input
}: DeliveryInput): LoadInput => ({ ...input, netT: weighedT });

export const toWeighingValues = (
  saved: Partial<Load> = {},
): WeighingValues => ({
  entry: 'net',
  weighedT: String(saved.netT ?? ''),
  grossKg: '',
  tareKg: '',
  drcPercent: String(saved.drcPercent ?? ''),
  moisturePercent: String(saved.moisturePercent ?? ''),
  transportReference: saved.transportReference ?? '',
  photoUrls: saved.photoUrls ?? [],
});

/** The form of a load, a last load or a buyer's reading, with its draft. */
export function useWeighingForm(currentOptions: Options): WeighingForm {
  const navigation = useNavigation();
  const [options] = useState(currentOptions);
  const [schema] = useState(() => createWeighingSchema(options));
  const { initialEntry, rememberEntry } = useWeightEntry(options.draftKey);
  const form = useSchemaForm(schema, {
    ...toWeighingValues(options.saved),
    entry: options.saved ? 'net' : initialEntry,
  });
  const discardDraft = useFormDraft(options.draftKey, form);

  // Leaving waits one render, in which the form's DiscardGuard unmounts.
  const [isClosed, setClosed] = useState(false);
  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [isClosed, navigation]);

  function close(): void {
    if (!options.saved) rememberEntry(form.getValues('entry'));
    discardDraft();
    setClosed(true);
  }

  return {
    ...form,
    options,
    currentLoads: currentOptions.order.loads,
    schema,
    discardDraft,
    isClosed,
    close,
  };
}
