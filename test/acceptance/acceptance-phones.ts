import { PHONES } from '../fakes/phones/phones';

/** Each acceptance check runs with the capabilities of an iPhone and of an Android phone. */
export const ACCEPTANCE_PHONES = [PHONES.pro, PHONES.android];
