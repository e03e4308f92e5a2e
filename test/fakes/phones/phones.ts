import { ANDROID_PHONE } from './android-phone';
import { MID_RANGE_PHONE } from './mid-range-phone';
import { OLD_PHONE } from './old-phone';
import { PRO_PHONE } from './pro-phone';

export const PHONES = {
  pro: PRO_PHONE,
  midRange: MID_RANGE_PHONE,
  old: OLD_PHONE,
  android: ANDROID_PHONE,
};
