import { clock as systemClock } from '../../device/system';
import { usePhoneState } from './phoneState';

/** The simulated phone's clock, which the controls can set. */
export const clock = { ...systemClock, now: () => systemClock.now() + usePhoneState.getState().clockOffsetMs };
