import { countOf } from '@veteran-fitness/core/contract';
import type { Limit, Limiter } from '../../platform/limiter';

function hourly(name: string, max: number, reason: string): Limit {
  return {
    name,
    max,
    window: 3600,
    refusal: ({ seconds }) => `${reason} Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}.`,
  };
}

export interface SignInLimits {
  perAddress: Limit;
  /** Roomy, since a clinic or a care home shares one network address. */
  perNetwork: Limit;
}

export const FAILURES: SignInLimits = {
  perAddress: hourly('sign-in-failures', 10, 'Too many wrong tries.'),
  perNetwork: hourly('sign-in-failures', 100, 'Too many wrong tries from your network.'),
};

export const CODES_SENT: SignInLimits = {
  perAddress: hourly('codes-sent', 10, 'Too many codes were sent to this address.'),
  perNetwork: hourly('codes-sent', 100, 'Too many codes were asked for from your network.'),
};

/** Takes a use of both limits or of neither, and returns the function that refunds them. */
export async function takeBoth(
  limiter: Limiter,
  limits: SignInLimits,
  { email, network }: { email: string; network?: string },
): Promise<() => Promise<void>> {
  const ofNetwork = network ? await limiter.take(limits.perNetwork, network) : undefined;
  const ofAddress = await limiter.take(limits.perAddress, email).catch(async (error) => {
    await ofNetwork?.refund();
    throw error;
  });
  return async () => {
    await ofAddress.refund();
    await ofNetwork?.refund();
  };
}
