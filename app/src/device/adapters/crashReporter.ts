import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../types';

// A request's address can hold a position, and a log line anything at all.
const PRIVATE_BREADCRUMBS = ['request', 'log'];

/** The native side starts Bugsnag first, and only when the build has a key. */
export function createCrashReporter(isOn: boolean): CrashReporter {
  if (isOn) {
    Bugsnag.start({
      logger: null,
      onBreadcrumb: ({ type }) => !PRIVATE_BREADCRUMBS.includes(type),
    });
  }

  return {
    report(error) {
      if (!isOn) return;
      // Bugsnag would attach the whole of any other value to the report.
      Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
    },
  };
}
