import type { CrashReporter } from '../../app/src/ports/crashReporter';
import type { PhoneStore } from './phoneState';

export function createCrashReporter(store: PhoneStore): CrashReporter {
  return {
    setUserId: (crashReporterUserId) => store.setState({ crashReporterUserId }),
    reportError(error) {
      store.setState(({ crashReports, crashReporterUserId: userId }) => ({
        crashReports: [...crashReports, { kind: 'error', userId, error }],
      }));
    },
    reportApiFailure(report) {
      store.setState(({ crashReports, crashReporterUserId: userId }) => ({
        crashReports: [...crashReports, { kind: 'apiFailure', userId, ...report }],
      }));
    },
  };
}
