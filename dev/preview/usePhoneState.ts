import { useSyncExternalStore } from 'react';
import type { PhoneState } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/simulatedPhone';

/** Omits `storage`, whose worker proxy throws when React's development build compares changed props. */
export type PhoneHandle = Pick<SimulatedPhone, 'controls' | 'getState' | 'subscribe'>;

export interface PhoneProps {
  phone: PhoneHandle;
}

export function usePhoneState(phone: PhoneHandle): PhoneState {
  return useSyncExternalStore(phone.subscribe, phone.getState);
}
