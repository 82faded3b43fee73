import { v7 as createUuidV7 } from 'uuid';

/** Time-ordered, so new rows share the last pages of an index. */
export const newId = (): string => createUuidV7();
